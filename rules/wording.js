import { totalOf } from './progress';
import { MOCK_LENGTH } from './selection';

export const MISSING_QUESTION = 'This question is no longer in the app';

export function formatPercent(part, whole) {
  return `${whole === 0 ? 0 : Math.round((part / whole) * 1000) / 10}%`;
}

export const tenthsOf = (ms) => Math.round(ms / 100);

export function formatDuration(ms) {
  const tenths = tenthsOf(ms);
  if (tenths < 600) return `${(tenths / 10).toFixed(1)} s`;
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)} min ${String(seconds % 60).padStart(2, '0')} s`;
}

/** For a typical time, where tenths would only be noise. */
export function formatRoughDuration(ms) {
  const seconds = Math.max(Math.round(ms / 1000), 1);
  return seconds < 60 ? `${seconds} s` : formatDuration(seconds * 1000);
}

export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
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

/** The first few items, and how many more there are. */
export function formatSample(items, shown) {
  const hidden = items.length - shown;
  return formatList(hidden > 0 ? [...items.slice(0, shown), `${hidden} more`] : items);
}

export function formatPlace(position, total) {
  return `Question ${position + 1} of ${total}`;
}

/** What a practice of `length` questions holds, from a slice of `poolSize` with `skipped` in it. */
export function formatPractice(filter, length, { poolSize, skipped }) {
  const questions = formatCount(length, 'question');
  if (filter === 'all') return questions;
  if (filter !== 'unattempted')
    return `${questions} you got ${filter === 'correct' ? 'right' : 'wrong'}`;
  if (skipped === poolSize) return `${questions} you skipped`;
  return formatCount(length, skipped === 0 ? 'new question' : 'unanswered question');
}
