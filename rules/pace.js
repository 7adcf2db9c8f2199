import { tenthsOf } from './wording';

const TOO_QUICK_TO_READ_MS = 2000;

// Times are compared as they are shown, so that "30.0 s" is never called slower than 30 s.
const isOver = (ms, limitMs) => tenthsOf(ms) > tenthsOf(limitMs);

/** `answer.guideSeconds` is the guide time of its own topic. A skip is never slow. */
export const isSlow = ({ chosenIndex, timeMs, guideSeconds }) =>
  chosenIndex !== null && isOver(timeMs, guideSeconds * 1000);

function median(values) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

function verdictOn({ answered, slow, right, medianMs }) {
  if (slow > answered / 2) return 'too-slow';
  // With exactly half slow, the median lies between a quick answer and a slow one, and can be either.
  if (slow === answered / 2) return 'borderline';
  return isOver(TOO_QUICK_TO_READ_MS, medianMs) && right < answered / 2 ? 'too-quick' : 'in-time';
}

/**
 * The pace of these answers, with skips left out, or null if there are only skips. `guideSeconds` is
 * null if they do not all share one guide.
 */
export function paceOf(answersAndSkips) {
  const answers = answersAndSkips.filter(({ chosenIndex }) => chosenIndex !== null);
  if (answers.length === 0) return null;
  const [{ guideSeconds }] = answers;
  const figures = {
    answered: answers.length,
    slow: answers.filter(isSlow).length,
    right: answers.filter(({ isCorrect }) => isCorrect).length,
    medianMs: median(answers.map(({ timeMs }) => timeMs)),
    guideSeconds: answers.every((each) => each.guideSeconds === guideSeconds) ? guideSeconds : null,
  };
  return { ...figures, verdict: verdictOn(figures) };
}

/** The pace of the latest answer to each of a topic's questions. */
export function topicPace({ questions, guideSeconds }, progress) {
  const latest = questions.flatMap(({ id }) => progress.questions[id]?.latest ?? []);
  return paceOf(latest.map((answer) => ({ ...answer, guideSeconds })));
}
