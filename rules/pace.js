/** A paper commonly allows about 37 s a question, over longer kinds than ours. */
export const GUIDE_MS = 30_000;

export const isSlow = (timeMs) => timeMs > GUIDE_MS;

/** The median time of the latest answers to these questions, skips apart. Null without any. */
export function usualTimeMs(questions, progress) {
  const times = questions
    .map(({ id }) => progress.questions[id]?.latest)
    .filter((latest) => latest && latest.chosenIndex !== null)
    .map(({ timeMs }) => timeMs)
    .sort((a, b) => a - b);
  if (times.length === 0) return null;
  const middle = (times.length - 1) / 2;
  return (times[Math.floor(middle)] + times[Math.ceil(middle)]) / 2;
}
