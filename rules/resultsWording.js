// Every sentence on Results, worked out from the figures in results.js and from nothing else.
import { isStretch } from './lesson.mjs';
import { GOOD_SHARE, shareOf } from './results';
import { formatCount, formatDuration, formatList } from './wording';

const HEADINGS = [
  [1, 'Full marks!'],
  [0.8, 'Great work!'],
  [GOOD_SHARE, 'Good work!'],
  [0.4, 'Getting there'],
  [0, 'Some to learn'],
];

export function headingFor({ summary, pace }) {
  if (pace?.verdict === 'too-quick') return 'Take your time';
  return HEADINGS.find(([share]) => shareOf(summary) >= share)[1];
}

export function pieLine({ turnedGreen, turnedRed }) {
  if (turnedGreen && turnedRed) return `${turnedGreen} turned green, ${turnedRed} red`;
  if (turnedGreen) return `${turnedGreen} turned green`;
  return turnedRed ? `${turnedRed} turned red` : 'The pie is unchanged';
}

export const milestoneLine = ({ milestone, counts }) =>
  ({
    'all-green': `All ${counts.correct} are green!`,
    'no-red': 'The red slice is gone!',
  })[milestone];

/** Such as "2 stars won, 7 kept, 1 lost". Empty if the test did none of these. */
export function starsLine({ won, kept, lost }) {
  return Object.entries({ won, kept, lost })
    .filter(([, ids]) => ids.length > 0)
    .map(
      ([verb, { length }], turn) => `${turn === 0 ? formatCount(length, 'star') : length} ${verb}`,
    )
    .join(', ');
}

/** Why some right answers have no star. Null if they all have one. */
export function starsToComeLine({ toCome: { length } }) {
  if (length === 0) return null;
  return `Get ${length} of these right again days later to win ${length === 1 ? 'its star' : 'their stars'}.`;
}

export const trophiesLine = (topics) =>
  `A star on every question in ${formatList(topics.map(({ title }) => title))}!`;

const VERDICTS = {
  'too-slow': 'too slow for now',
  borderline: 'half were in time',
  'too-quick': 'too quick to read',
  'in-time': 'fast enough',
};

function paceReason({ verdict, answered, slow, guideSeconds }) {
  if (verdict === 'too-quick') return 'There is time to read every choice before you tap.';
  const guide = guideSeconds ? `the ${guideSeconds} s guide` : 'their topic’s guide';
  if (answered === 1) return `Your answer was ${slow ? 'over' : 'inside'} ${guide}.`;
  if (slow === 0)
    return `${answered === 2 ? 'Both' : `All ${answered}`} answers were inside ${guide}.`;
  return `${slow} of ${answered} answers went over ${guide}.`;
}

export function paceLines({ summary, pace }) {
  const total = `${formatDuration(summary.timeMs)} in all`;
  if (!pace) return { title: total, detail: 'Every question was skipped.' };
  return {
    title: `${formatDuration(pace.medianMs)} a question: ${VERDICTS[pace.verdict]}`,
    detail: `${paceReason(pace)}\n${total}.`,
  };
}

export function scoresHeading(scores) {
  return shareOf(scores[0]) < shareOf(scores.at(-1)) ? 'By topic, weakest first' : 'By topic';
}

/** What a row adds under its key word, so that its cross is not read as marking that word wrong. */
export function missLine({ chosenIndex, isCorrect }, question) {
  if (isCorrect || !question) return null;
  const miss = chosenIndex === null ? 'Skipped' : `You chose ${question.options[chosenIndex]}`;
  return isStretch(question) ? `${miss} · a stretch question` : miss;
}
