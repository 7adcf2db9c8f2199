import { useEffect } from 'react';

// One spare history entry is all that the browser's Back needs; the address never changes.
function holdBack() {
  if (!window.history.state?.holdsBack) window.history.pushState({ holdsBack: true }, '');
}

function focusTitle() {
  const titles = [...document.querySelectorAll('h1')];
  const title = titles.find((each) => !each.closest('[aria-hidden="true"]'));
  if (!title) return;
  title.tabIndex = -1;
  title.style.outline = 'none';
  title.focus({ preventScroll: true });
}

/** Makes the browser's Back work like Android's, and starts each screen's focus at its title. */
export function useBrowserNavigation(navigation) {
  useEffect(() => {
    function onBack({ state }) {
      if (state?.holdsBack) return;
      if (!navigation.canGoBack()) return window.history.back();
      holdBack();
      navigation.goBack();
    }
    const stopListening = navigation.addListener('state', () => {
      if (navigation.canGoBack()) holdBack();
      if (!document.querySelector('[aria-modal]')) focusTitle();
    });
    window.addEventListener('popstate', onBack);
    return () => {
      stopListening();
      window.removeEventListener('popstate', onBack);
    };
  }, [navigation]);
}
