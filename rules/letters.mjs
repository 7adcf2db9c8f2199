const range = (from, to) =>
  Array.from({ length: Math.max(to - from, 0) }, (_, step) => from + step);

function sharedStart(a, b) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
}

/** For each word of a sorted list, the positions of the letters that part it from its neighbours. */
export function decidingPositions(words) {
  return words.map((word, index) => {
    const neighbours = [words[index - 1], words[index + 1]].filter(Boolean);
    const positions = neighbours.map((other) => sharedStart(word, other));
    return [...new Set(positions)].filter((position) => position < word.length);
  });
}

/** A double letter is remembered as a pair, so it counts as one run. */
const runsOf = (word) => word.match(/(.)\1*/g);

function mendedRuns(wrong, right) {
  if (wrong.length === right.length) {
    return range(0, right.length).filter((index) => wrong[index] !== right[index]);
  }
  const start = sharedStart(wrong, right);
  const reversedRest = (runs) => runs.slice(start).reverse();
  const end = right.length - sharedStart(reversedRest(wrong), reversedRest(right));
  // A letter too many leaves nothing to light but the sides of the gap.
  return start === end ? [start - 1, start] : range(start, end);
}

/** The positions in the right spelling that the wrong one got wrong. */
export function mendedPositions(wrong, right) {
  const runs = runsOf(right);
  const mended = mendedRuns(runsOf(wrong), runs);
  const runAt = runs.flatMap((run, index) => [...run].map(() => index));
  return range(0, right.length).filter((position) => mended.includes(runAt[position]));
}

/** The positions of the letters that `word` has and `other` cannot supply. */
export function unmatchedPositions(word, other) {
  const spare = [...other];
  return range(0, word.length).filter((position) => {
    const match = spare.indexOf(word[position]);
    if (match >= 0) spare.splice(match, 1);
    return match < 0;
  });
}
