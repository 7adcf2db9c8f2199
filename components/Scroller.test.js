import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Scroller } from './Scroller';

test('its bar says that there is more below only while there is', () => {
  render(<Scroller />);
  function showsMoreAfter(...event) {
    fireEvent(screen.UNSAFE_getByType(ScrollView), ...event);
    return screen.queryByTestId('more-below') !== null;
  }
  const scrollTo = (y) => ['scroll', { nativeEvent: { contentOffset: { y } } }];

  expect(showsMoreAfter('layout', { nativeEvent: { layout: { height: 500 } } })).toBe(false);
  expect(showsMoreAfter('contentSizeChange', 390, 500)).toBe(false);
  expect(showsMoreAfter('contentSizeChange', 390, 800)).toBe(true);
  expect(showsMoreAfter(...scrollTo(300))).toBe(false);
  expect(showsMoreAfter(...scrollTo(100))).toBe(true);
});
