import { pie, play, quiz, relaunch, topic } from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { seededRandom } from '../testing/seededRandom.cjs';
import { abandon, answer, resume, startMock, startPractice } from './quizStore';

beforeEach(relaunch);

async function relaunchWithSaved(change) {
  disk.values.set('activeSession', JSON.stringify(change(disk.json('activeSession'))));
  await relaunch();
}

test('a locked topic, an empty slice and a second Start begin nothing', () => {
  expect(startPractice(topic('odd-word-out'), 'all', 5)).toBe(false);
  expect(startPractice(topic('synonyms'), 'incorrect', 'all')).toBe(false);
  expect(startPractice(topic('synonyms'), 'all', 5)).toBe(true);
  const { session } = quiz();
  expect(startMock()).toBe(false);
  expect(quiz().session).toBe(session);
});

test('an unpaid mock is 17, 17 and 16 from the free topics', () => {
  startMock();
  const shares = ['alphabetical-order', 'antonyms', 'synonyms'].map(
    (id) =>
      topic(id).questions.filter((each) => quiz().session.questionIds.includes(each.id)).length,
  );
  expect(shares.sort()).toEqual([16, 17, 17]);
});

test('progress is written once, when the test is completed', async () => {
  startPractice(topic('synonyms'), 'all', 5);
  await play('rrrr');
  expect(pie('synonyms').correct).toBe(0);
  await play('r');
  expect(answer(0, 1)).toBeNull();
  expect(pie('synonyms').correct).toBe(5);
});

test.each([
  ['practice', () => startPractice(topic('antonyms'), 'all', 10), 'rwsrrswwrr'],
  ['mock', startMock, 'rwsrr'.repeat(10)],
])('a %s resumed after any answer ends like an unbroken one', async (_, start, moves) => {
  async function outcome(killAfter) {
    disk.wipe();
    await relaunch();
    Math.random = seededRandom(9);
    start();
    await disk.idle();
    await play(moves.slice(0, killAfter ?? 0));
    if (killAfter !== undefined) {
      await relaunch();
      expect(quiz().phase).toBe('interrupted');
      resume();
    }
    const { answers } = await play(moves.slice(killAfter ?? 0));
    return { answers, pie: pie('antonyms') };
  }
  const unbroken = await outcome();
  for (let killAfter = 0; killAfter < moves.length; killAfter += 1) {
    expect(await outcome(killAfter)).toEqual(unbroken);
  }
});

describe('a saved test', () => {
  beforeEach(async () => {
    startMock();
    await play('rw');
  });

  test('that is discarded is not offered again and counts for nothing', async () => {
    await relaunch();
    abandon();
    await disk.idle();
    expect(disk.values.size).toBe(0);
  });

  test('keeps its answers and its length when a question has gone or is locked', async () => {
    const locked = topic('odd-word-out').questions[0].id;
    await relaunchWithSaved((saved) => ({
      ...saved,
      questionIds: [
        'gone',
        saved.questionIds[1],
        'gone-too',
        locked,
        ...saved.questionIds.slice(4),
      ],
      answers: [{ ...saved.answers[0], questionId: 'gone' }, saved.answers[1]],
    }));
    resume();
    const { questionIds, answers } = await play('s'.repeat(48));
    expect(new Set(questionIds).size).toBe(50);
    expect(questionIds).not.toContain(locked);
    expect(answers[0]).toMatchObject({ questionId: 'gone', isCorrect: true });
  });

  test.each([
    [
      'is in a locked topic',
      {
        kind: 'practice',
        topicId: 'odd-word-out',
        answers: [],
        questionIds: [topic('odd-word-out').questions[0].id],
      },
    ],
    ['is in no topic', { kind: 'practice', topicId: 'riddles' }],
    ['has no questions', { questionIds: [] }],
    ['has answers to other questions', { questionIds: ['a', 'b', 'c'] }],
    ['has a broken answer', { answers: [null] }],
  ])('that %s is not offered and blocks nothing', async (_, damage) => {
    await relaunchWithSaved((saved) => ({ ...saved, ...damage }));
    expect(quiz().phase).toBe('idle');
    expect(startMock()).toBe(true);
  });
});
