import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { elapsedMs, NEW_TIMER, setRunning } from '../../rules/timer';

const isAway = (appState) => appState === 'background' || appState === 'inactive';

function createClock() {
  let timer = NEW_TIMER;
  const pauses = { isAway: isAway(AppState.currentState), isShaded: false, isCovered: false };
  function pause(change) {
    const isPaused = Object.values(Object.assign(pauses, change)).includes(true);
    timer = setRunning(timer, !isPaused, performance.now());
  }

  return {
    pause,
    read: () => elapsedMs(timer, performance.now()),
    restart() {
      timer = NEW_TIMER;
      pause({});
    },
  };
}

/** The invisible timer. It stands still while the app is away or the question is covered. */
export function useQuestionClock(isCovered) {
  const [clock] = useState(createClock);
  useLayoutEffect(() => clock.pause({ isCovered }), [clock, isCovered]);
  useEffect(() => {
    const handlers = {
      change: (appState) => clock.pause({ isAway: isAway(appState) }),
      // Android's notification shade takes the focus and leaves the app's state as it was.
      ...(Platform.OS === 'android' && {
        blur: () => clock.pause({ isShaded: true }),
        focus: () => clock.pause({ isShaded: false }),
      }),
    };
    const listeners = Object.entries(handlers).map((entry) => AppState.addEventListener(...entry));
    return () => listeners.forEach((listener) => listener.remove());
  }, [clock]);
  return clock;
}
