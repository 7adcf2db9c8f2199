// The figures of a finished test. The sentences about them are in resultsWording.js.
import { paceOf } from './pace';
import { countStatuses, isMastered, statusOf } from './progress';
import { summarise } from './scoring';
import { hasStar, hasTrophy } from './stars';

/** The least share of right answers that earns praise of any kind. */
export const GOOD_SHARE = 0.6;

export const shareOf = ({ correct, total }) => correct / total;

/** The score in each topic that was asked, weakest first. */
function topicScores(answers, topics) {
  return topics
    .map((topic) => ({ topic, ...summarise(answers.filter((each) => each.topicId === topic.id)) }))
    .filter(({ total }) => total > 0)
    .sort((a, b) => shareOf(a) - shareOf(b));
}

function milestoneOf({ questions }, before, after) {
  const [was, is] = [before, after].map((progress) => countStatuses(questions, progress));
  if (isMastered(is) && !isMastered(was)) return 'all-green';
  return was.incorrect > 0 && is.incorrect === 0 ? 'no-red' : null;
}

function pieChange(topic, before, after, wentWell) {
  const turned = (status) =>
    topic.questions.filter(
      ({ id }) => statusOf(after, id) === status && statusOf(before, id) !== status,
    ).length;
  return {
    counts: countStatuses(topic.questions, after),
    turnedGreen: turned('correct'),
    turnedRed: turned('incorrect'),
    milestone: wentWell ? milestoneOf(topic, before, after) : null,
  };
}

/** Lists of question ids. `toCome` were right, but must be right again days later for a star. */
function starChange(answers, before, after) {
  const stars = { won: [], kept: [], lost: [], toCome: [] };
  for (const { questionId: id, isCorrect } of answers.filter(({ isRetired }) => !isRetired)) {
    const [had, has] = [hasStar(before, id), hasStar(after, id)];
    if (has) (had ? stars.kept : stars.won).push(id);
    else if (had) stars.lost.push(id);
    else if (isCorrect) stars.toCome.push(id);
  }
  return stars;
}

const trophiesWon = (scores, before, after) =>
  scores
    .map(({ topic }) => topic)
    .filter(({ questions }) => hasTrophy(questions, after) && !hasTrophy(questions, before));

/**
 * Each answer carries its `topicId`, `guideSeconds` and whether it `isRetired`. A test that has just
 * ended comes with the progress `before` and `after` it. It then has `stars`, and a `pie` if it kept
 * to one topic.
 */
export function resultsOf(answers, topics, { before, after } = {}) {
  const summary = summarise(answers);
  const scores = topicScores(answers, topics);
  const topic = scores.length === 1 ? scores[0].topic : null;
  const wentWell = shareOf(summary) >= GOOD_SHARE;
  return {
    summary,
    scores,
    topic,
    wentWell,
    pace: paceOf(answers),
    pie: before && topic && pieChange(topic, before, after, wentWell),
    stars: before && starChange(answers, before, after),
    trophies: before && wentWell ? trophiesWon(scores, before, after) : [],
  };
}
