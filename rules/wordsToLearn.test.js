import fc from 'fast-check';
import { countSession, NO_PROGRESS } from './progress';
import { longestWaiting, wordsToLearn } from './wordsToLearn';

const RIGHT = 0;
const IDS = [...'abcdefghijklmnop'];
const QUESTIONS = IDS.map((id) => ({ id }));

const anyHistory = fc.array(fc.tuple(fc.constantFrom(...IDS), fc.constantFrom(RIGHT, 1, 2, null)), {
  maxLength: 60,
  size: 'max',
});

test('a word waits while its latest answer is not right, and the ten oldest are practised', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      let progress = NO_PROGRESS;
      const waiting = new Map();
      history.forEach(([questionId, chosenIndex], finishedAt) => {
        const answers = [{ questionId, chosenIndex, isCorrect: chosenIndex === RIGHT, timeMs: 1 }];
        progress = countSession(progress, { finishedAt, answers });
        waiting.delete(questionId);
        if (chosenIndex !== RIGHT) waiting.set(questionId, chosenIndex);
      });

      const listed = wordsToLearn(QUESTIONS, progress);
      expect(listed.map(({ answer }) => [answer.questionId, answer.chosenIndex])).toEqual([
        ...waiting,
      ]);
      const practised = longestWaiting(listed);
      expect(practised.map(({ id }) => id)).toEqual([...waiting.keys()].slice(0, 10));
    }),
  );
});
