import { screen } from '@testing-library/react-native';
import { newPhone, openApp, wait } from './testing/phone';

jest.mock('expo-font', () => ({ loadAsync: () => new Promise(() => {}), isLoaded: () => false }));

test('fonts that never arrive hold the app up for three seconds only', async () => {
  newPhone();
  await openApp();
  expect(screen.queryByTestId('mock-card')).toBeNull();
  await wait(3000);
  expect(screen.getByTestId('mock-card')).toBeVisible();
});
