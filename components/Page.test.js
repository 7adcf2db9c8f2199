import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { PHONE, setWindow, TURNED_PHONE } from '../testing/device';
import { placeSentTo, scrollerOf, scrollPage } from '../testing/scrolling';
import { ThemeProvider } from '../theme/theme';
import { Button } from './Button';
import { ListPage } from './ListPage';
import { Page } from './Page';

const LEAD_HEIGHT = 300;
const mounted = jest.fn();

function Part({ name }) {
  useEffect(() => void mounted(name), [name]);
  return <View testID={name} />;
}

const isOneColumn = () =>
  scrollerOf(screen.getByTestId('lead')) === scrollerOf(screen.getByTestId('row'));

function turnTo(size) {
  setWindow(size);
  const layout = { width: 350, height: LEAD_HEIGHT };
  let pane = screen.getByTestId('lead');
  while (!pane.props.onLayout) pane = pane.parent;
  fireEvent(pane.parent, 'layout', { nativeEvent: { layout } });
  act(() => jest.advanceTimersByTime(20));
}

describe.each([
  ['children', Page, { children: <Part name="row" /> }],
  ['a list', ListPage, { list: { data: ['row'], renderItem: ({ item }) => <Part name={item} /> } }],
])('a page with %s', (_, Frame, body) => {
  beforeEach(() => {
    jest.useFakeTimers();
    mounted.mockClear();
    setWindow(PHONE);
    const parts = { lead: <Part name="lead" />, footer: <Part name="footer" />, ...body };
    render(<Frame {...parts} />, { wrapper: ThemeProvider });
    turnTo(PHONE);
  });

  test('turns into two panes and back, and mounts nothing twice', () => {
    expect(isOneColumn()).toBe(true);
    turnTo(TURNED_PHONE);
    expect(isOneColumn()).toBe(false);
    turnTo(PHONE);
    expect(isOneColumn()).toBe(true);
    expect(mounted.mock.calls.flat()).toEqual(['lead', 'row', 'footer']);
  });

  test('stays in one column beside a footer that would fill a small pane', () => {
    turnTo({ width: 568, height: 272 });
    fireEvent(screen.getByTestId('page-footer'), 'layout', {
      nativeEvent: { layout: { height: 190 } },
    });
    expect(isOneColumn()).toBe(true);
    expect(mounted).toHaveBeenCalledTimes(3);
  });

  test('keeps her place in the body through a turn, either way', () => {
    scrollPage('row', LEAD_HEIGHT + 500);
    turnTo(TURNED_PHONE);
    expect(placeSentTo('row')).toBe(500);
    scrollPage('row', 700);
    turnTo(PHONE);
    expect(placeSentTo('row')).toBe(LEAD_HEIGHT + 700);
  });
});

test('a footer that came after the page ignores a tap just after a toast has moved it', () => {
  jest.useFakeTimers();
  const onPress = jest.fn();
  const resizeTo = (height) =>
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
  render(<Page />);
  resizeTo(800);
  screen.rerender(<Page footer={<Button label="Start" onPress={onPress} />} />);
  jest.advanceTimersByTime(1000);

  resizeTo(740);
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).not.toHaveBeenCalled();
  jest.advanceTimersByTime(400);
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(1);
});
