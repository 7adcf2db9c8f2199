import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Scroller } from './Scroller';

test('an arrow shows just while there is more below', () => {
  render(<Scroller />);
  function hasArrowAfter(...event) {
    fireEvent(screen.UNSAFE_getByType(ScrollView), ...event);
    return screen.queryByTestId('more-below') !== null;
  }
  const scrollTo = (y) => ['scroll', { nativeEvent: { contentOffset: { y } } }];

  expect(hasArrowAfter('layout', { nativeEvent: { layout: { height: 500 } } })).toBe(false);
  expect(hasArrowAfter('contentSizeChange', 390, 500)).toBe(false);
  expect(hasArrowAfter('contentSizeChange', 390, 800)).toBe(true);
  expect(hasArrowAfter(...scrollTo(300))).toBe(false);
  expect(hasArrowAfter(...scrollTo(100))).toBe(true);
});
