import { isMastered } from './progress';
import { summarise } from './scoring';

const HEADINGS = [
  [1, 'Full marks!'],
  [0.8, 'Great work!'],
  [0.6, 'Good work!'],
  [0.4, 'Getting there'],
  [0, 'Some words to learn'],
];

export function headingFor({ correct, total }) {
  return HEADINGS.find(([share]) => correct / total >= share)[1];
}

const areOrIs = (count) => (count === 1 ? 'is' : 'are');

/** What a test did to a pie. A cleared red slice and a finished topic are milestones. */
export function pieChange(before, after) {
  if (isMastered(after)) {
    return { words: `All ${after.correct} are green!`, isMilestone: !isMastered(before) };
  }
  if (before.incorrect > 0 && after.incorrect === 0) {
    return { words: 'The red slice is gone!', isMilestone: true };
  }
  const [greens, reds] = ['correct', 'incorrect'].map((status) => after[status] - before[status]);
  if (greens > 0) return { words: `${greens} more ${areOrIs(greens)} green` };
  if (reds > 0) return { words: `${reds} more to practise` };
  return { words: 'The pie is unchanged' };
}

/** The score in each topic that was asked, weakest first. `topicIdOf` takes an answer. */
export function topicScores(answers, topics, topicIdOf) {
  const topicIds = answers.map((answer) => topicIdOf(answer));
  return topics
    .map((topic) => ({
      topic,
      ...summarise(answers.filter((_, position) => topicIds[position] === topic.id)),
    }))
    .filter(({ total }) => total > 0)
    .sort((a, b) => a.correct / a.total - b.correct / b.total);
}
