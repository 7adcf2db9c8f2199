import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { elapsedMs, NEW_TIMER, setRunning } from '../../rules/timer';

const isInFront = (appState) => appState !== 'background' && appState !== 'inactive';

function createClock() {
  let timer = NEW_TIMER;
  let isCovered = false;
  let inFront = isInFront(AppState.currentState);
  const shownAtRef = { current: Infinity };
  const update = () => {
    timer = setRunning(timer, inFront && !isCovered, performance.now());
  };

  return {
    /** When the question last came into view, for the press guard. */
    shownAtRef,
    /** The question's time. No press counts again until the next question is in view. */
    take() {
      shownAtRef.current = Infinity;
      return elapsedMs(timer, performance.now());
    },
    restart() {
      timer = NEW_TIMER;
      shownAtRef.current = performance.now();
      update();
    },
    setCovered(value) {
      isCovered = value;
      shownAtRef.current = isCovered ? Infinity : performance.now();
      update();
    },
    setAppState(appState) {
      inFront = isInFront(appState);
      update();
    },
  };
}

/** The invisible timer. It stands still while the app is away or the question is covered. */
export function useQuestionClock(isCovered) {
  const [clock] = useState(createClock);
  useLayoutEffect(() => clock.setCovered(isCovered), [clock, isCovered]);
  useEffect(() => {
    const listener = AppState.addEventListener('change', clock.setAppState);
    return () => listener.remove();
  }, [clock]);
  return clock;
}
