import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { Flourish } from './Flourish';

test.each([
  [false, true],
  [true, false],
])('with reduced motion %s, it moves: %s', async (isReduced, moves) => {
  jest.useFakeTimers();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
  // A phone runs the animation natively, so no style changes that a test could watch.
  const animate = jest.spyOn(Animated.Value.prototype, 'animate').mockClear();
  render(<Flourish />);
  await act(async () => {});
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(animate.mock.calls.length > 0).toBe(moves);
});
