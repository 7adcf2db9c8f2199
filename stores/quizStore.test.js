import retired from '../assets/retiredQuestions.json';
import { outcomeOf } from '../rules/scoring';
import {
  currentQuestion,
  indexFor,
  pie,
  play,
  progress,
  quiz,
  relaunch,
  topic,
} from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { seededRandom } from '../testing/seededRandom.cjs';
import { useBankStore } from './bankStore';
import { abandon, answer, resume, shownPosition, titleOf } from './quizStore';
import { startCheck, startMock, startPractice, startWordsPractice } from './starts';
import { useUnlockStore } from './unlockStore';

const idsOf = (questions) => questions.map(({ id }) => id);

function removeFromBank(ids) {
  const { topics, questionsById } = useBankStore.getState();
  const stays = ({ id }) => !ids.includes(id);
  const kept = topics.map((each) => ({ ...each, questions: each.questions.filter(stays) }));
  useBankStore.setState({
    topics: kept,
    topicsById: new Map(kept.map((each) => [each.id, each])),
    questionsById: new Map([...questionsById].filter(([, question]) => stays(question))),
  });
}

beforeEach(() => {
  useBankStore.setState(useBankStore.getInitialState());
  return relaunch();
});

test('a locked topic, an empty slice and a second Start begin nothing', async () => {
  expect(await startPractice(topic('odd-word-out'), 'all', 5)).toBe(false);
  expect(await startWordsPractice(topic('odd-word-out').questions)).toBe(false);
  expect(await startPractice(topic('synonyms'), 'incorrect', 'all')).toBe(false);
  const starts = [startPractice(topic('synonyms'), 'all', 5), startMock()];
  expect(await Promise.all(starts)).toEqual([true, false]);
  expect(quiz().session.kind).toBe('practice');
});

test.each([
  ['practice', (synonyms) => startPractice(synonyms, 'all', 'all')],
  ['practice of words', (synonyms) => startWordsPractice(synonyms.questions)],
])('a %s has its questions in a new order each time', async (_, start) => {
  const orders = [idsOf(topic('synonyms').questions)];
  for (let turn = 0; turn < 2; turn += 1) {
    await start(topic('synonyms'));
    orders.push(quiz().session.questionIds);
    abandon();
  }
  expect(new Set(orders.map(String)).size).toBe(3);
  expect(new Set(orders.map((ids) => String([...ids].sort()))).size).toBe(1);
});

test('a practice of words is named for its list, also in one topic and after a relaunch', async () => {
  const [synonyms, antonyms] = ['synonyms', 'antonyms'].map((id) => topic(id).questions);
  await startWordsPractice(synonyms.slice(0, 2));
  expect(titleOf(quiz().session)).toBe('Words to learn');
  abandon();
  await startWordsPractice([synonyms[0], antonyms[0]]);
  await play('r');
  await relaunch();
  expect(quiz()).toMatchObject({ phase: 'interrupted', session: { topicId: null } });
  expect(titleOf(quiz().session)).toBe('Words to learn');
});

test('an unpaid mock is 17, 17 and 16 from the free topics, under a uuid', async () => {
  await startMock();
  const { id, questionIds } = quiz().session;
  const shares = ['alphabetical-order', 'antonyms', 'synonyms'].map(
    (topicId) =>
      idsOf(topic(topicId).questions).filter((each) => questionIds.includes(each)).length,
  );
  expect(shares.sort()).toEqual([16, 17, 17]);
  expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test('the last answer counts the test once, and leaves its question shown', async () => {
  await startPractice(topic('synonyms'), 'all', 5);
  await play('rrrr');
  const [before, lastQuestion] = [progress(), currentQuestion()];
  expect(pie('synonyms').correct).toBe(0);
  const { session, progressBefore } = answer(indexFor('r'), 1);
  expect(answer(0, 1)).toBeNull();
  expect(pie('synonyms').correct).toBe(5);
  expect(progressBefore).toBe(before);
  expect(session.answers).toHaveLength(5);
  expect([shownPosition(quiz()), currentQuestion()]).toEqual([4, lastQuestion]);
});

test.each([
  ['practice', () => startPractice(topic('antonyms'), 'all', 10), 'rwsrrswwrr'],
  ['mock', startMock, 'rwsrr'.repeat(10)],
])('a %s resumed after any answer ends like an unbroken one', async (_, start, moves) => {
  async function outcome(killAfter) {
    disk.wipe();
    await relaunch();
    Math.random = seededRandom(9);
    await start();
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
  test('that is discarded is not offered again and counts for nothing', async () => {
    await startMock();
    await play('rw');
    await relaunch();
    abandon();
    await disk.idle();
    expect(disk.values.size).toBe(0);
  });

  test.each([
    ['keeps its origin', (origin) => origin],
    ['whose origin is damaged is still offered', () => undefined],
  ])('%s', async (_, expected) => {
    const origin = { place: 'words', topicId: 'synonyms' };
    await startCheck(topic('synonyms').questions.slice(0, 2), 'synonyms');
    await play('r');
    disk.edit('activeSession', (saved) => expected(origin) ?? (saved.origin = 7));
    await relaunch();
    expect(quiz().session.origin).toEqual(expected(origin));
    resume();
    await play('r');
    await relaunch();
    expect([quiz().phase, pie('synonyms').correct]).toEqual(['idle', 2]);
  });

  test('keeps its own questions, locked or retired', async () => {
    useUnlockStore.setState({ fullUnlocked: true });
    await startMock();
    await play('rw');
    const { questionIds, answers } = quiz().session;
    const saved = disk.values.get('activeSession');
    disk.values.set('activeSession', saved.replace(questionIds[2], retired[0].id));
    await relaunch();
    expect(useUnlockStore.getState().fullUnlocked).toBe(false);
    resume();
    expect(currentQuestion()).toEqual(retired[0]);
    const finished = await play('r'.repeat(48));
    expect(finished.answers.slice(0, 2)).toEqual(answers);
    expect(finished.questionIds).toEqual(questionIds.with(2, retired[0].id));
    expect(progress().lastMock.score).toBe(49);
  });

  test('skips the questions that cannot be shown, the last one too', async () => {
    await startPractice(topic('synonyms'), 'all', 5);
    await play('r');
    const { questionIds } = quiz().session;
    removeFromBank([questionIds[1], questionIds[4]]);
    await relaunch();
    resume();
    const finished = await play('rr');
    expect(finished.questionIds).toEqual(questionIds);
    expect(finished.answers.map(outcomeOf).join()).toBe('correct,skipped,correct,correct,skipped');
    expect(currentQuestion().id).toBe(questionIds[3]);
  });

  test('with nothing left that can be shown keeps its answers and blocks nothing', async () => {
    await startPractice(topic('synonyms'), 'all', 5);
    await play('r');
    removeFromBank(quiz().session.questionIds.slice(1));
    await relaunch();
    expect(pie('synonyms').correct).toBe(1);
    expect(await startMock()).toBe(true);
  });

  test.each([
    ['asks a question twice', (text) => text.replace(/ (\w+)"/, ' $1 $1"')],
    ['has an answer out of turn', (text) => text.replace(/"]/, ':0:1:5"]')],
    ['has option 9', (text) => text.replace(/:\d:/, ':9:')],
    ['has a broken answer', (text) => text.replace(':1000', ':soon')],
  ])('that %s is not offered and blocks nothing', async (_, damage) => {
    await startPractice(topic('synonyms'), 'all', 5);
    await play('r');
    disk.values.set('activeSession', damage(disk.values.get('activeSession')));
    await relaunch();
    expect(await startMock()).toBe(true);
  });
});
