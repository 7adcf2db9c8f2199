import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { quiz } from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { newPhone, openApp, press, wait } from '../testing/phone';

async function read() {
  for (let pause = 0; pause < 10; pause += 1) await wait(50);
}

test('the quiz is rendered while a topic is read, and leaves no view, test or write', async () => {
  newPhone();
  await openApp();
  await read();
  await press('topic-synonyms');
  expect(useKeepAwake).not.toHaveBeenCalled();
  await read();

  // Only QuizScreen calls this hook, so the quiz has been rendered.
  expect(useKeepAwake).toHaveBeenCalled();
  expect(screen.queryByTestId(/^(option|question)-/, { includeHiddenElements: true })).toBeNull();
  expect(quiz()).toMatchObject({ phase: 'idle', session: null });
  expect(disk.changedKeys()).toEqual([]);
});
