import { startTransition, Suspense, use, useEffect, useState } from 'react';
import { loadDataFor, nextToRehearse, rehearsalOf } from './rehearsals';

// Long enough for the screen in view to be painted first.
const PAUSE_MS = 30;
const NEVER = new Promise(() => {});

// Code stays loaded until the app closes, so one rehearsal of a screen is enough.
const rehearsed = new Set();

/** React renders what comes before this, then throws it away unmounted, with no effect run. */
function Abandon() {
  use(NEVER);
}

function Done({ onDone }) {
  useEffect(() => onDone(), [onDone]);
  return null;
}

/**
 * While the child reads one screen, renders the screens that may follow it and shows nothing. That
 * loads their code, styles and data, which is about half of what a first opening costs. React does
 * it in short slices, and a tap interrupts it.
 */
export function Rehearsal({ after, navigation }) {
  const [screen, setScreen] = useState(null);
  useEffect(() => {
    if (screen) return undefined;
    const pause = setTimeout(() => {
      const next = nextToRehearse(after, rehearsed);
      if (!next) return;
      rehearsed.add(next);
      loadDataFor(next).then(() => startTransition(() => setScreen(next)));
    }, PAUSE_MS);
    return () => clearTimeout(pause);
  }, [after, screen]);

  return (
    screen && (
      <Suspense fallback={<Done onDone={() => setScreen(null)} />}>
        {rehearsalOf(screen, navigation)}
        <Abandon />
      </Suspense>
    )
  );
}
