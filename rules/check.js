import { SHORT_PRACTICE } from './selection';
import { DAYS_LATER_MS } from './stars';

// A date in the future means that the clock was put back. Waiting for that date could take years.
const ageOf = ({ at }, now) => (at > now ? DAYS_LATER_MS : now - at);

/**
 * What Check asks: the few questions last answered right, days ago, that are likeliest to have been
 * forgotten. Age and past misses make that likelier, and each time it was remembered less likely.
 */
export function questionsToCheck(questions, progress, now) {
  const ready = [];
  for (const question of questions) {
    const { latest, misses, run } = progress.questions[question.id] ?? {};
    const age = latest?.isCorrect ? ageOf(latest, now) : 0;
    if (age >= DAYS_LATER_MS) ready.push({ question, risk: (age * (1 + misses) ** 2) / 3 ** run });
  }
  return ready
    .sort((a, b) => b.risk - a.risk)
    .slice(0, SHORT_PRACTICE)
    .map(({ question }) => question);
}
