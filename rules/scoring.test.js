import fc from 'fast-check';
import { countSession, NO_PROGRESS } from './progress';
import { summarise } from './scoring';
import { addAnswer } from './session';

const anyMoves = fc.array(
  fc.record({ correctIndex: fc.nat(4), chosen: fc.option(fc.nat(4)), timeMs: fc.nat(600_000) }),
  { minLength: 1, maxLength: 50 },
);

const sessionOf = (id, moves) =>
  moves.reduce(
    (session, { correctIndex, chosen, timeMs }, index) =>
      addAnswer(session, { id: `q${index}`, correctIndex }, chosen, timeMs),
    { id, finishedAt: 7, answers: [] },
  );

test('the score counts right answers, and the three outcomes add up to the total', () => {
  fc.assert(
    fc.property(anyMoves, (moves) => {
      const { answers } = sessionOf('one', moves);
      const correct = moves.filter(({ chosen, correctIndex }) => chosen === correctIndex).length;
      const skipped = moves.filter(({ chosen }) => chosen === null).length;
      expect(summarise(answers)).toEqual({
        correct,
        skipped,
        incorrect: moves.length - correct - skipped,
        total: moves.length,
        timeMs: moves.reduce((sum, { timeMs }) => sum + timeMs, 0),
      });
    }),
  );
});

test('the latest answer sets the status, and a skip changes only the latest answer', () => {
  const [right, wrong, skip] = [0, 1, null].map((chosen) => ({
    correctIndex: 0,
    chosen,
    timeMs: 1,
  }));
  const sessions = [
    sessionOf('a', [right, wrong, right, skip]),
    sessionOf('b', [wrong, right, skip, skip]),
  ];
  const latest = (chosenIndex) => ({ chosenIndex, isCorrect: chosenIndex === 0, timeMs: 1, at: 7 });
  expect(sessions.reduce(countSession, NO_PROGRESS).questions).toMatchObject({
    q0: { status: 'incorrect', attempts: 2, lastAnsweredAt: 7, latest: latest(1) },
    q1: { status: 'correct', attempts: 2, lastAnsweredAt: 7, latest: latest(0) },
    q2: { status: 'correct', attempts: 1, lastAnsweredAt: 7, latest: latest(null) },
    q3: { status: 'unattempted', attempts: 0, lastAnsweredAt: null, latest: latest(null) },
  });
});
