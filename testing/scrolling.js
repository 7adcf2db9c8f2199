import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

/** The scroll view that a finger on `element` would move up and down. */
export function scrollerOf(element) {
  const { horizontal, scrollEnabled = true } = element.props;
  const scrolls = element.type === ScrollView && scrollEnabled && !horizontal;
  return scrolls ? element : scrollerOf(element.parent);
}

/** Scrolls the page that holds `testId` down to `y`, and forgets where the app has sent it so far. */
export function scrollPage(testId, y) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { width: 390, height: y + 2000 },
    layoutMeasurement: { width: 390, height: 600 },
  };
  fireEvent.scroll(scrollerOf(screen.getByTestId(testId)), { nativeEvent });
  ScrollView.prototype.scrollTo.mockClear();
}

/** The last `y` that the app sent that page to, or undefined if it has left the page alone. */
export function placeSentTo(testId) {
  const { instance } = scrollerOf(screen.getByTestId(testId));
  const { calls, contexts } = ScrollView.prototype.scrollTo.mock;
  return calls.findLast((_, index) => contexts[index] === instance)?.[0].y;
}
