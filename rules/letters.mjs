const range = (from, to) =>
  Array.from({ length: Math.max(to - from, 0) }, (_, step) => from + step);

function sharedStart(a, b) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
}

/** For each word of a sorted list, the positions at which it first differs from each neighbour. */
export function decidingPositions(words) {
  return words.map((word, index) => {
    const neighbours = [words[index - 1], words[index + 1]].filter(Boolean);
    const positions = neighbours.map((other) => sharedStart(word, other));
    return [...new Set(positions)].filter((position) => position < word.length);
  });
}

/** Splits "rabbit" into r, a, bb, i, t: a child learns a double letter as one thing. */
const runsOf = (word) => word.match(/(.)\1*/g);

function mendedRuns(wrong, right) {
  if (wrong.length === right.length) {
    return range(0, right.length).filter((index) => wrong[index] !== right[index]);
  }
  const start = sharedStart(wrong, right);
  const reversedRest = (runs) => runs.slice(start).reverse();
  const end = right.length - sharedStart(reversedRest(wrong), reversedRest(right));
  // If the mistake is an extra letter, the right spelling lacks it, so its neighbours are lit.
  return start === end ? [start - 1, start] : range(start, end);
}

/** The positions in the `right` spelling at which the `wrong` one has its mistake. */
export function mendedPositions(wrong, right) {
  const runs = runsOf(right);
  const mended = mendedRuns(runsOf(wrong), runs);
  const runAt = runs.flatMap((run, index) => [...run].map(() => index));
  return range(0, right.length).filter((position) => mended.includes(runAt[position]));
}

/** The positions of the letters of `word` that are left over after pairing them off with `other`. */
export function unmatchedPositions(word, other) {
  const spare = [...other];
  return range(0, word.length).filter((position) => {
    const match = spare.indexOf(word[position]);
    if (match >= 0) spare.splice(match, 1);
    return match < 0;
  });
}
