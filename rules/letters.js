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

/** The positions in the right spelling that the wrong one got wrong. */
export function mendedPositions(wrong, right) {
  const start = sharedStart(wrong, right);
  const reversedRest = (word) => [...word.slice(start)].reverse();
  let end = right.length - sharedStart(reversedRest(wrong), reversedRest(right));
  if (start === end) {
    // A letter too many leaves nothing to light but the letter that it doubled, or the gap's sides.
    const wasDoubled = wrong[start] === right[start - 1];
    return range(Math.max(start - 1, 0), Math.min(wasDoubled ? start : start + 1, right.length));
  }
  // A double letter is remembered as a pair.
  const from = right[start - 1] === right[start] ? start - 1 : start;
  if (right[end] === right[end - 1]) end += 1;
  return range(from, end);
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
