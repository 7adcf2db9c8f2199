import fc from 'fast-check';
import { Platform } from 'react-native';
import { history, play, practise, progress, quiz, relaunch, topic } from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { recount } from '../testing/recount';
import { seededRandom } from '../testing/seededRandom.cjs';
import formatOne from '../testing/storedFormats/1.json';
import { loadMocks, readMockAnswers, resetHistory, retryFailedSave } from './historyStore';
import { abandon, resume, retryFailedReads } from './quizStore';
import { startMock, startPractice } from './starts';

const SUMMARIES = ['progress', 'sessions', 'mocks'];
const LOG_PAGES = ['answers', 'answers:2'];
const HOUR_MS = 3_600_000;
const isIos = Platform.OS === 'ios';

const anyStep = (readFaults) =>
  fc.record({
    action: fc.constantFrom('finish', 'finish', 'finish', 'answer', 'quit', 'reset', 'relaunch'),
    hoursLater: fc.constantFrom(0, 1, 24, 36, 59, 60, 61, 200, -30),
    isMock: fc.boolean(),
    moves: fc.string({ unit: fc.constantFrom(...'rws'), minLength: 1, maxLength: 5 }),
    fault: fc.oneof(
      fc.constant({ kind: 'none' }),
      fc.record({ kind: fc.constantFrom('kill', 'fail'), allowed: fc.nat(5) }),
      fc.record({ kind: fc.constant('read'), key: fc.constantFrom(...readFaults) }),
      fc.record({ kind: fc.constantFrom('write', 'remove', 'list') }),
    ),
  });

/**
 * A random run of steps, faults and damage. A test is rightly lost if both its page of the log and a
 * summary are destroyed, so each run damages only `fragileKeys`. On iOS a failed read counts as
 * damage too, because the value is then forgotten.
 */
function anyLife(fragileKeys) {
  const readFaults = ['activeSession', ...(isIos ? [] : [...SUMMARIES, ...LOG_PAGES, undefined])];
  const isLog = fragileKeys === LOG_PAGES;
  const episode = fc.record({
    // Only an episode's first step may damage the log, because the summaries are up to date then.
    first: anyStep([...readFaults, ...fragileKeys]),
    rest: fc.array(anyStep(isLog ? readFaults : [...readFaults, ...fragileKeys]), { maxLength: 3 }),
    rottenKey: fc.option(fc.constantFrom(...fragileKeys), { freq: 2 }),
  });
  return fc.array(episode, { minLength: 1, maxLength: 4 });
}

/** The reference: what a list of finished tests should show. */
function expectedOf(tests) {
  const mocks = tests
    .filter(({ kind }) => kind === 'mock')
    .map(({ id, answers }) => [id, answers.filter((each) => each.isCorrect).length]);
  return { questions: recount(tests), mocks, lastMockId: mocks.at(-1)?.[0] };
}

async function shown() {
  const mocks = (await loadMocks()).mocks.map(({ id, score }) => [id, score]);
  return { questions: progress().questions, mocks, lastMockId: progress().lastMock?.id };
}

async function reachLastQuestion({ isMock, moves }) {
  if (quiz().phase === 'idle')
    await (isMock ? startMock() : startPractice(topic('synonyms'), 'all', 5));
  if (quiz().phase === 'interrupted') resume();
  await disk.idle();
  const { questionIds, answers } = quiz().session;
  await play(moves.repeat(50).slice(0, questionIds.length - answers.length - 1));
}

/** Takes one step under its fault, and returns the tests that should now count. */
async function take(step, tests) {
  const { action, fault, moves, hoursLater } = step;
  jest.setSystemTime(Date.now() + hoursLater * HOUR_MS);
  if (['finish', 'answer', 'quit'].includes(action)) await reachLastQuestion(step);
  // Settings cannot be reached from inside a test.
  if (action === 'reset') abandon();
  await disk.idle();
  if ('allowed' in fault) disk.breakAfterChanges(fault.allowed, fault.kind);
  else disk.fail(fault.kind, fault.key);
  const isKilledFirst = fault.kind === 'kill' && fault.allowed === 0;

  let session;
  if (action === 'finish') session = await play(moves[0]);
  if (action === 'reset') resetHistory();
  if (action === 'quit') abandon();
  if (action === 'relaunch') await relaunch();
  await disk.idle();
  if (action === 'finish' && fault.kind === 'write') expect(history().isUnsaved).toBe(true);

  const { wasKilled } = disk;
  disk.heal();
  if (wasKilled) await relaunch();
  retryFailedSave();
  await retryFailedReads();
  await disk.idle();
  expect(history().isUnsaved).toBe(false);

  if (action === 'reset') return fault.kind === 'write' || isKilledFirst ? tests : [];
  if (!session || tests.some(({ id }) => id === session.id)) return tests;
  if (!isKilledFirst) return [...tests, session];
  expect(quiz()).toMatchObject({ phase: 'interrupted', session: { id: session.id } });
  return tests;
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 4) }));

test.each([
  ['summaries', SUMMARIES],
  ['log', LOG_PAGES],
])(
  'whatever is killed or fails, and with damage to the %s, each test counts once and earns its stars',
  async (_, fragileKeys) => {
    await fc.assert(
      fc.asyncProperty(anyLife(fragileKeys), async (episodes) => {
        Math.random = seededRandom(1);
        disk.wipe();
        disk.values.set('entitlement', formatOne.entitlement);
        await relaunch();
        // Eight tests nearly fill a page of the log, so the steps that follow start a new one.
        let tests = [];
        for (let turn = 0; turn < 8; turn += 1) {
          jest.setSystemTime(Date.now() + 20 * HOUR_MS);
          tests.push(await practise('antonyms', 'rwsrr'));
        }

        for (const { first, rest, rottenKey } of episodes) {
          for (const step of [first, ...rest]) tests = await take(step, tests);
          await relaunch();
          expect(await shown()).toEqual(expectedOf(tests));
          if (disk.values.has(rottenKey)) disk.values.set(rottenKey, '{"v":2,"rotten');
          await relaunch();
          expect(await shown()).toEqual(expectedOf(tests));
        }

        expect(disk.values.get('entitlement')).toBe(formatOne.entitlement);
        for (const mock of fragileKeys === SUMMARIES ? (await loadMocks()).mocks : []) {
          expect(await readMockAnswers(mock)).toEqual(
            tests.find(({ id }) => id === mock.id).answers,
          );
        }
      }),
      { numRuns: 60 },
    );
  },
);
