import { useEffect, useEffectEvent } from 'react';

const handlers = [];

// One spare history entry is all that the browser's Back needs; the address never changes.
function holdBack() {
  if (!window.history.state?.holdsBack) window.history.pushState({ holdsBack: true }, '');
}

window.addEventListener('popstate', ({ state }) => {
  if (state?.holdsBack) return;
  if (handlers.length === 0) return window.history.back();
  holdBack();
  handlers.at(-1)();
});

/** Makes the browser's Back work like Android's: the latest screen or dialog to mount answers it. */
export function useBrowserBack(onBack) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const handler = () => handleBack();
    handlers.push(handler);
    holdBack();
    return () => handlers.splice(handlers.indexOf(handler), 1);
  }, []);
}
