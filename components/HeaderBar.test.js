import { act, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { openDevice, TABLET } from '../testing/device';
import { press } from '../testing/phone';

const isIos = Platform.OS === 'ios';

function resizeWindow(size) {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 }, screen: TABLET }));
}

test.each([
  ['26.1', isIos ? 72 : 0],
  ['18.6', 0],
])("in a window on system %s, the header leaves %i px for an iPad's controls", async (os, room) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(os);
  if (isIos) jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
  await openDevice({ size: TABLET });
  await press('Settings');
  resizeWindow({ width: 500, height: 700 });
  expect(screen.getByTestId('header-bar')).toHaveStyle({ marginLeft: room });
  resizeWindow(TABLET);
  expect(screen.getByTestId('header-bar')).toHaveStyle({ marginLeft: 0 });
});
