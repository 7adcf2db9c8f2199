import { fault } from './faults.mjs';
import { questionsByTopic } from './questions.mjs';
import { OPTIONS_PER_QUESTION, POSITIONS } from './standard.mjs';

const LONGEST_RUN = 3;
// Eight answers in a row that each repeat the one a fixed distance before are a pattern, not chance.
const ECHOES_IN_A_CYCLE = 8;

function imbalances(topicId, questions) {
  const fairShare = questions.length / OPTIONS_PER_QUESTION;
  return POSITIONS.flatMap((position) => {
    const count = questions.filter(({ correctIndex }) => correctIndex === position).length;
    if (Math.abs(count - fairShare) < 1) return [];
    return [fault(topicId, `correctIndex is ${position} in ${count} questions, not ${fairShare}`)];
  });
}

/** Finds `echoes` questions in a row whose positions recur `period` later, and returns the first. */
function startOfRepeat(questions, period, echoes) {
  const isEchoed = ({ correctIndex }, index) =>
    correctIndex === questions[index + period]?.correctIndex;
  const marks = questions.map((question, index) => (isEchoed(question, index) ? 'x' : '-'));
  return questions[marks.join('').indexOf('x'.repeat(echoes))];
}

function patterns(questions) {
  const runStart = startOfRepeat(questions, 1, LONGEST_RUN);
  if (runStart) {
    return [fault(runStart.id, `starts a run of over ${LONGEST_RUN} answers in the same position`)];
  }
  for (let period = 2; period < questions.length; period += 1) {
    const cycleStart = startOfRepeat(questions, period, ECHOES_IN_A_CYCLE);
    if (cycleStart) {
      return [
        fault(cycleStart.id, `starts answer positions that repeat every ${period} questions`),
      ];
    }
  }
  return [];
}

export const checkPositions = (bank) =>
  questionsByTopic(bank).flatMap(([topicId, questions]) => [
    ...imbalances(topicId, questions),
    ...patterns(questions),
  ]);
