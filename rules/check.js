import { SHORT_PRACTICE } from './selection';
import { DAYS_LATER_MS } from './stars';

// A date in the future means that the clock was put back. Waiting for that date could take years.
const ageOf = ({ at }, now) => (at > now ? DAYS_LATER_MS : now - at);

function readyToCheck(questions, progress, now) {
  return questions.filter(({ id }) => {
    const latest = progress.questions[id]?.latest;
    return latest?.isCorrect && ageOf(latest, now) >= DAYS_LATER_MS;
  });
}

/** Age and past misses make a word likelier to be forgotten, and each time remembered less likely. */
const riskOf = ({ latest, misses, run }, now) =>
  (ageOf(latest, now) * (1 + misses) ** 2) / 3 ** run;

/** What Check asks: of the questions last answered right, days ago, those likeliest to be forgotten. */
export function questionsToCheck(questions, progress, now) {
  const risk = ({ id }) => riskOf(progress.questions[id], now);
  return readyToCheck(questions, progress, now)
    .sort((a, b) => risk(b) - risk(a))
    .slice(0, SHORT_PRACTICE);
}

export const sizeOfCheck = (questions, progress, now) =>
  Math.min(readyToCheck(questions, progress, now).length, SHORT_PRACTICE);
