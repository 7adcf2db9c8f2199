import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { play, progress, quiz, relaunch, topic } from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { seededRandom } from '../testing/seededRandom.cjs';
import { readMocks, resetHistory, retryFailedSave } from './historyStore';
import { abandon, resume, startMock, startPractice } from './quizStore';

const isIos = Platform.OS === 'ios';
const KEYS = ['progress', 'sessions', 'answers', 'mocks', 'activeSession'];
// iOS destroys a large value that fails to read. Only progress can be made again, from answers.
const READ_FAULTS = isIos ? ['progress', 'mocks', 'activeSession'] : [...KEYS, undefined];

const anyStep = fc.record({
  action: fc.constantFrom('finish', 'finish', 'finish', 'answer', 'quit', 'reset', 'relaunch'),
  isMock: fc.boolean(),
  moves: fc.string({ unit: fc.constantFrom(...'rws'), minLength: 1, maxLength: 5 }),
  fault: fc.oneof(
    fc.constant({ kind: 'none' }),
    fc.record({ kind: fc.constantFrom('kill', 'fail'), allowed: fc.nat(7) }),
    fc.record({ kind: fc.constant('read'), key: fc.constantFrom(...READ_FAULTS) }),
    fc.record({ kind: fc.constantFrom('write', 'remove', 'list') }),
  ),
});
const anyEpisode = fc.record({
  steps: fc.array(anyStep, { minLength: 1, maxLength: 4 }),
  corruptKey: fc.option(fc.constantFrom(...KEYS), { freq: 2 }),
});

/** The reference: the tests that count towards the pies, and those that count as mocks. */
const EMPTY = { pies: [], mocks: [] };
const withTest = ({ pies, mocks }, session) => ({
  pies: [...pies, session],
  mocks: session.kind === 'mock' ? [...mocks, session] : mocks,
});

function expectedOf({ pies, mocks }) {
  const questions = {};
  for (const { answers, finishedAt } of pies) {
    for (const { questionId, isCorrect } of answers.filter((each) => each.chosenIndex !== null)) {
      const attempts = (questions[questionId]?.attempts ?? 0) + 1;
      questions[questionId] = {
        status: isCorrect ? 'correct' : 'incorrect',
        lastAnsweredAt: finishedAt,
        attempts,
      };
    }
  }
  return {
    questions,
    mocks: mocks.map(({ id, answers }) => [id, answers.filter((each) => each.isCorrect).length]),
  };
}

function arm({ kind, allowed, key }) {
  if (kind === 'kill' || kind === 'fail') disk.breakAfterChanges(allowed, kind);
  else disk.fail(kind, key);
}

async function reachLastQuestion({ isMock, moves }) {
  if (quiz().phase === 'interrupted') resume();
  else if (isMock) startMock();
  else startPractice(topic('synonyms'), 'all', 5);
  await disk.idle();
  const { questionIds, answers } = quiz().session;
  await play(moves.repeat(50).slice(0, questionIds.length - answers.length - 1));
}

/** Takes one step under its fault, and returns every history that the disk may now hold. */
async function take(step, histories) {
  const { action, fault, moves } = step;
  if (['finish', 'answer', 'quit'].includes(action)) await reachLastQuestion(step);
  arm(fault);
  let after = histories;
  if (action === 'finish') {
    const session = await play(moves[0]);
    const counted = histories.map((history) => withTest(history, session));
    const isKilledFirst = fault.kind === 'kill' && fault.allowed === 0;
    after = isKilledFirst ? [...histories, ...counted] : counted;
  } else if (action === 'reset') {
    resetHistory();
    const cannotBegin = fault.kind === 'write' || (fault.kind === 'kill' && fault.allowed === 0);
    after = cannotBegin ? histories : [EMPTY];
  } else if (action === 'quit') abandon();
  else if (action === 'relaunch') await relaunch();
  await disk.idle();

  const { wasKilled } = disk;
  disk.heal();
  if (wasKilled) await relaunch();
  else retryFailedSave();
  await disk.idle();
  return after;
}

test('whatever is killed, fails or rots, every finished test counts exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyEpisode, { minLength: 1, maxLength: 4 }), async (episodes) => {
      Math.random = seededRandom(1);
      disk.wipe();
      await relaunch();
      let history = EMPTY;
      let canRecount = true;
      for (const { steps, corruptKey } of episodes) {
        let histories = [history];
        for (const step of steps) {
          const destroysProgress = isIos && step.fault.key === 'progress' && !canRecount;
          if (!destroysProgress) histories = await take(step, histories);
        }
        await relaunch();

        const found = {
          questions: progress().questions,
          mocks: (await readMocks()).map(({ id, score }) => [id, score]),
        };
        expect(histories.map(expectedOf)).toContainEqual(found);
        history = histories.findLast((each) => isDeepStrictEqual(expectedOf(each), found));
        expect([...disk.values.keys()].filter((key) => /^(finished|resetting)/.test(key))).toEqual(
          [],
        );

        if (!corruptKey) continue;
        disk.values.set(corruptKey, '{"v":1,"rotten');
        await relaunch();
        if (corruptKey === 'progress' || corruptKey === 'answers') canRecount = false;
        if (corruptKey === 'progress') history = { ...history, pies: [] };
        if (corruptKey === 'mocks') history = { ...history, mocks: [] };
      }
    }),
    { numRuns: 150 },
  );
});
