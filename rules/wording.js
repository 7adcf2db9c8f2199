import { totalOf } from './progress';
import { MOCK_LENGTH } from './selection';

export const RETIRED_QUESTION = 'This question is no longer in the app';

export function formatPercent(part, whole) {
  return `${whole === 0 ? 0 : Math.round((part / whole) * 1000) / 10}%`;
}

export function formatDuration(ms) {
  const tenths = Math.round(ms / 100);
  if (tenths < 600) return `${(tenths / 10).toFixed(1)} s`;
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)} min ${String(seconds % 60).padStart(2, '0')} s`;
}

export function formatCorrect(counts) {
  return `${counts.correct}/${totalOf(counts)} correct`;
}

export function formatMockScore(score) {
  return `${score}/${MOCK_LENGTH}`;
}

export function formatList(items) {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** What tells one question from the others in a list. */
export function questionLabel({ prompt, options }) {
  const isFixedQuestion = prompt.endsWith('?');
  return isFixedQuestion ? options.join(', ') : prompt;
}

/** The bracketed groups of "(a, b, c) (d, e, f)"; null for any other prompt. */
export function wordGroups(prompt) {
  return prompt.match(/\([^)]+\)/g);
}

/** Splits text so that every second piece is a word in capitals, such as SAME or OPPOSITE. */
export function splitAtCapitals(text) {
  return text.split(/\b([A-Z]{3,})\b/);
}

export function formatPlace(position, total) {
  return `Question ${position + 1} of ${total}`;
}

const wordsIn = (texts) =>
  texts
    .join(' ')
    .toLowerCase()
    .match(/[a-z]+/g) ?? [];

/**
 * Splits the explanation so that every second piece is the first mention of a word to stress: one
 * of the right answer or the child's own, or a corrected spelling or joined word.
 */
export function splitAtKeyWords(
  { explanation, prompt, options, correctIndex, words },
  chosenIndex,
) {
  const shown = wordsIn([prompt, ...options]);
  const revealed = words.filter((word) => !shown.includes(word));
  const wanted = new Set(wordsIn([options[correctIndex], options[chosenIndex], ...revealed]));
  const pieces = [''];
  for (const token of explanation.split(/([A-Za-z'-]+)/)) {
    if (wanted.delete(token.toLowerCase())) pieces.push(token, '');
    else pieces[pieces.length - 1] += token;
  }
  return pieces;
}
