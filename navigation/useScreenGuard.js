import { useRef } from 'react';
import { endGuard, noteViewChange } from '../components/tapGuard';

// The app's own code never gives a pop a `target`. The native stack does, when it reports a swipe.
const isNativeDismissal = ({ type, target }) => type === 'POP' && Boolean(target);

/**
 * Screen listeners that start the tap guard whenever a screen comes to the top, except after a
 * swipe back. A swipe is reported only when its slide has ended, so she has already seen the screen.
 */
export function useScreenGuard() {
  const wasSwiped = useRef(false);
  return {
    beforeRemove: ({ data }) => (wasSwiped.current = isNativeDismissal(data.action)),
    focus() {
      if (wasSwiped.current) endGuard();
      else noteViewChange();
      wasSwiped.current = false;
    },
  };
}
