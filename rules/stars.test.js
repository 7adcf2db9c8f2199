import { countSession, NO_PROGRESS } from './progress';
import { countStars, hasStar, hasTrophy } from './stars';

const HOUR_MS = 60 * 60 * 1000;

/** `history` reads like "r0 w5 s9": right at hour 0, wrong at hour 5, skipped at hour 9. */
function progressAfter(history, kind = 'practice') {
  return history.split(' ').reduce((progress, [move, ...hours]) => {
    const answer = {
      questionId: 'a',
      chosenIndex: move === 's' ? null : 0,
      isCorrect: move === 'r',
      timeMs: 1,
    };
    return countSession(progress, {
      kind,
      finishedAt: hours.join('') * HOUR_MS,
      answers: [answer],
    });
  }, NO_PROGRESS);
}

test.each([
  ['right first time', 'r0', { misses: 0, run: 1, since: 0 }],
  ['wrong', 'w0', { misses: 1, run: 0 }],
  ['skipped', 's0', { misses: 1, run: 0 }],
  ['right just after a miss', 'w0 r1', { misses: 1, run: 0, since: 1 }],
  ['right weeks after a miss', 'w0 r900', { misses: 1, run: 0, since: 900 }],
  ['right after a skip, which was her first sight of it', 's0 r1', { misses: 1, run: 0, since: 1 }],
  ['right again 59 hours later', 'w0 r1 r60', { misses: 1, run: 0, since: 1 }],
  ['right again 60 hours later', 'w0 r1 r61', { misses: 1, run: 1, since: 61 }],
  ['right every day', 'w0 r0 r24 r48 r72', { misses: 1, run: 1, since: 72 }],
  ['right every week', 'r0 r168 r336', { misses: 0, run: 3, since: 336 }],
  ['wrong after a long run', 'r0 r168 w336', { misses: 1, run: 0 }],
  ['mended twice', 'w0 r1 w100 r200', { misses: 2, run: 0, since: 200 }],
  ['right again once the clock is put back', 'w500 r500 r0', { misses: 1, run: 0, since: 500 }],
])('%s (%s)', (_, history, { since, ...expected }) => {
  for (const kind of ['practice', 'mock']) {
    const progress = progressAfter(history, kind);
    expect(progress.questions.a).toMatchObject(expected);
    expect(progress.questions.a.since).toBe(since === undefined ? null : since * HOUR_MS);
    expect(hasStar(progress, 'a')).toBe(expected.run >= 1);
  }
});

test('a skip keeps the green and takes the star', () => {
  expect(progressAfter('r0 s1').questions.a).toMatchObject({
    status: 'correct',
    misses: 1,
    run: 0,
  });
});

test('the trophy needs a star on every question', () => {
  const progress = progressAfter('r0');
  const [one, two] = [[{ id: 'a' }], [{ id: 'a' }, { id: 'unmet' }]];
  expect([countStars(two, progress), hasTrophy(two, progress)]).toEqual([1, false]);
  expect(hasTrophy(one, progress)).toBe(true);
});
