// Every sentence on Results, worked out from the figures in results.js and from nothing else.
import { isStretch } from './lesson.mjs';
import { GOOD_SHARE, shareOf } from './results';
import { formatCount, formatDuration } from './wording';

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
    trophy: 'A star on every question!',
    'all-green': `All ${counts.correct} are green!`,
    'no-red': 'The red slice is gone!',
  })[milestone];

/** Empty if the test did nothing for her stars. */
export function starsLine({ won, kept, lost, toCome }) {
  const stars = ({ length }) => formatCount(length, 'star');
  return [
    won.length > 0 && `${stars(won)} won.`,
    kept.length > 0 && `${stars(kept)} kept.`,
    lost.length > 0 && `${stars(lost)} lost, for now.`,
    toCome.length > 0 && `${stars(toCome)} to win if you are right again in 3 days.`,
  ]
    .filter(Boolean)
    .join(' ');
}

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
  if (slow === 0) return `All ${answered} answers were inside ${guide}.`;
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
