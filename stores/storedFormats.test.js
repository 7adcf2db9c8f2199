import { attempts, pie, quiz, relaunch, toast } from '../testing/child';
import { disk } from '../testing/fakeDisk';
import formatOne from '../testing/storedFormats/1.json';
import { readMockAnswers, readMocks } from './historyStore';
import { useUnlockStore } from './unlockStore';

// The fixture is what a device holds. Never edit it: every later release has to open it as it is.
test('format 1 opens whole', async () => {
  disk.values = new Map(Object.entries(formatOne));
  await relaunch();

  expect(toast()).toBeUndefined();
  expect([...disk.values.keys()].filter((key) => key.startsWith('corrupt'))).toEqual([]);
  expect(useUnlockStore.getState().fullUnlocked).toBe(true);
  expect(attempts()).toBe(120);
  expect(pie('synonyms')).toEqual({ correct: 14, incorrect: 5, unattempted: 21 });
  expect(pie('antonyms')).toEqual({ correct: 9, incorrect: 3, unattempted: 28 });

  const mocks = await readMocks();
  expect(mocks.map(({ score }) => score)).toEqual([31, 42]);
  for (const mock of mocks) {
    const answers = await readMockAnswers(mock);
    expect(answers).toHaveLength(50);
    expect(answers.filter(({ isCorrect }) => isCorrect)).toHaveLength(mock.score);
  }

  expect(quiz()).toMatchObject({
    phase: 'interrupted',
    session: {
      topicId: 'odd-word-out',
      answers: [
        { isCorrect: true, timeMs: 1000 },
        { chosenIndex: null, timeMs: 2000 },
      ],
    },
  });
});
