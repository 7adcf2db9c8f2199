import { attempts, history, progress, quiz, relaunch, scores, toast } from '../testing/child';
import { disk } from '../testing/fakeDisk';
import formatOne from '../testing/storedFormats/1.json';
import formatTwo from '../testing/storedFormats/2.json';
import formatThree from '../testing/storedFormats/3.json';
import { findQuestion } from './bankStore';
import { loadMocks, readMockAnswers } from './historyStore';
import { useUnlockStore } from './unlockStore';

function statusCounts(topicId) {
  const statuses = Object.entries(progress().questions)
    .filter(([id]) => findQuestion(id).topicId === topicId)
    .map(([, { status }]) => status);
  return ['correct', 'incorrect'].map(
    (status) => statuses.filter((each) => each === status).length,
  );
}

const withRunOf = (least) => Object.values(progress().questions).filter(({ run }) => run >= least);

// A fixture is what a release left on a device. Never edit one, since every later release must open it.
test.each([
  [1, formatOne],
  [2, formatTwo],
])('format %i opens whole', async (_, fixture) => {
  disk.values = new Map(Object.entries(fixture));
  await relaunch();

  expect(toast()).toBeUndefined();
  expect([...disk.values.keys()].filter((key) => /^(corrupt|finished)/.test(key))).toEqual([]);
  expect(useUnlockStore.getState().fullUnlocked).toBe(true);
  expect(disk.values.get('entitlement')).toBe(fixture.entitlement);
  expect(attempts()).toBe(120);
  // These tests were all taken on one day, so only the questions that she never missed have a star.
  expect([withRunOf(1).length, withRunOf(2).length]).toEqual([69, 0]);
  expect([statusCounts('synonyms'), statusCounts('antonyms')]).toEqual([
    [14, 5],
    [9, 3],
  ]);
  expect(progress().questions.q2j6m.latest).toEqual({
    chosenIndex: null,
    isCorrect: false,
    timeMs: 5000,
    at: 1799217497051,
  });

  expect([progress().lastMock.score, await scores()]).toEqual([42, [31, 42]]);
  for (const mock of (await loadMocks()).mocks) {
    const answers = await readMockAnswers(mock);
    expect(answers).toHaveLength(50);
    const rightAnswers = answers.filter(
      (each) => each.chosenIndex === findQuestion(each.questionId).correctIndex,
    );
    expect(answers.filter(({ isCorrect }) => isCorrect)).toEqual(rightAnswers);
    expect(rightAnswers).toHaveLength(mock.score);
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

// Format 2's history, with a Check three days later and another under way.
test('format 3 opens whole', async () => {
  disk.values = new Map(Object.entries(formatThree));
  await relaunch();

  expect([toast(), useUnlockStore.getState().fullUnlocked]).toEqual([undefined, true]);
  expect([attempts(), statusCounts('synonyms'), await scores()]).toEqual([129, [13, 6], [31, 42]]);
  expect([withRunOf(1).length, withRunOf(2).length]).toEqual([70, 5]);
  expect(progress().questions.qbr8b).toMatchObject({ misses: 0, run: 2, since: 1799476752052 });
  expect(history().dismissedReplacements).toBe(7);
  expect(quiz()).toMatchObject({
    phase: 'interrupted',
    session: {
      filter: 'correct',
      origin: { place: 'words', topicId: 'synonyms' },
      questionIds: ['qkm22', 'qhm6p', 'q693d'],
      answers: [{ isCorrect: true }],
    },
  });
});
