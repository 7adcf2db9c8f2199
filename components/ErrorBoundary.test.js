import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { newPhone, openApp, play, press, startPractice } from '../testing/phone';

test('an unexpected error shows a kind page, and Home offers the test again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  newPhone();
  await openApp();
  await startPractice('synonyms', 5);
  await play('rr');

  useKeepAwake.mockImplementation(() => {
    throw new Error('A native module failed');
  });
  await press('Quit');
  expect(screen.getByText('That was our mistake, not yours.')).toBeVisible();

  useKeepAwake.mockReset();
  await press('Go Home');
  await press('Resume');
  expect(screen.getByText('Question 3 of 5')).toBeVisible();
});
