// Text to be drawn with emphasis is a list of pieces: plain strings, and `{ text, mark }`.

export const marked = (mark, text) => ({ text, mark });

/** A phone ignores padding inside running text, so no-break spaces set these letters apart. */
export const looseLetters = (letters) => marked('lit', `\u00A0${letters}\u00A0`);

/** Splits `text` into pieces, passing each match of `pattern`'s one group through `markMatch`. */
function markMatches(text, pattern, markMatch) {
  const pieces = [];
  text.split(pattern).forEach((part, index) => {
    const piece = index % 2 === 1 ? markMatch(part) : part;
    if (typeof piece === 'string' && typeof pieces.at(-1) === 'string')
      pieces.push(pieces.pop() + piece);
    else if (piece !== '') pieces.push(piece);
  });
  return pieces;
}

/** Stresses the words in capitals, such as SAME or OPPOSITE. */
export function markInstructions(text) {
  return markMatches(text, /\b([A-Z]{3,})\b/, (word) => marked('stressed', word));
}

/** Stresses the words that vary from one order question to the next, which are easy to miss. */
export function markQuestion(text) {
  const pattern = /\b(first|second|third|fourth|fifth|reverse|backwards)\b/;
  return markMatches(text, pattern, (word) => marked('stressed', word));
}

/** Stresses the first mention of each of `words`, and lights loose letters written as "[ance]". */
export function markExplanation(text, words) {
  const unmentioned = new Set(words);
  return markMatches(text, /(\[[^\]]+\]|[A-Za-z'-]+)/, (token) => {
    if (token.startsWith('[')) return looseLetters(token.slice(1, -1));
    return unmentioned.delete(token.toLowerCase()) ? marked('stressed', token) : token;
  });
}

export function lightLetters(word, positions) {
  let position = -1;
  return markMatches(word, /(.)/, (letter) => {
    position += 1;
    return positions.includes(position) ? marked('lit', letter) : letter;
  });
}

/** Letter by letter, for a screen reader. */
export const spellOut = (word) => [...word].join(', ');
