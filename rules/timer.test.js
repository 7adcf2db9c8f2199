import fc from 'fast-check';
import { elapsedMs, NEW_TIMER, setRunning } from './timer';

test('the time is the sum of the running spells, capped at ten minutes', () => {
  const spells = fc.array(fc.record({ isRunning: fc.boolean(), ms: fc.nat(300_000) }));
  fc.assert(
    fc.property(spells, fc.nat(), (history, start) => {
      let [timer, now, running] = [NEW_TIMER, start, 0];
      for (const { isRunning, ms } of history) {
        timer = setRunning(timer, isRunning, now);
        now += ms;
        if (isRunning) running += ms;
        expect(elapsedMs(timer, now)).toBe(Math.min(running, 600_000));
      }
    }),
  );
});
