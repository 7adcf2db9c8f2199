import { fireEvent, screen } from '@testing-library/react-native';
import bundled from '../../assets/questionBank.json';
import { readBank } from '../../services/bank';
import { useBankStore } from '../../stores/bankStore';
import { relaunch, takeMock } from '../../testing/child';
import { button, newPhone, openApp, press, wait } from '../../testing/phone';

function keepQuestions(keep) {
  useBankStore.setState(readBank({ ...bundled, questions: bundled.questions.filter(keep) }));
}

async function openHub() {
  await openApp();
  await press('mock-card');
}

beforeEach(async () => {
  keepQuestions(() => true);
  newPhone();
  await relaunch();
});

test('an unpaid hub names its topics, and Quit comes back to it', async () => {
  await openHub();
  expect(screen.getByText('No mock tests yet')).toBeVisible();
  expect(screen.getByText(/from Alphabetical order, Antonyms and Synonyms\./)).toBeVisible();
  await press('Start Mock');
  expect(screen.getByText('Question 1 of 50')).toBeVisible();
  await press('Quit');
  await press('dialog-confirm');
  expect(button('Start Mock')).toBeVisible();
});

test('with fewer than 50 playable questions, Start Mock is disabled and says why', async () => {
  keepQuestions(({ topicId }) => topicId !== 'synonyms' && topicId !== 'antonyms');
  await openHub();
  expect(button('Start Mock')).toBeDisabled();
  expect(screen.getByText('Unlock all topics to take a 50-question mock')).toBeVisible();
});

test('a score of 0 is on Home, and its bar shows its date and score', async () => {
  jest.setSystemTime(new Date(2027, 2, 9, 16, 5));
  await takeMock(0);
  await openApp();
  expect(screen.getByText('Last score 0/50')).toBeVisible();
  await press('mock-card');
  fireEvent(screen.getByTestId('mock-plot'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await press('mock-bar-1');
  expect(screen.getByTestId('mock-caption')).toHaveTextContent('Mock 1: 0/50 on 9 Mar 2027, 16:05');
});

test('a past mock keeps its score when a question has left the bank', async () => {
  const { questionIds } = await takeMock(38);
  keepQuestions(({ id }) => id !== questionIds[0]);
  await openHub();
  await press('mock-row-1');
  expect(screen.getByTestId('score')).toHaveTextContent('76%');
  await wait(400);
  await press('result-1');
  expect(screen.getByText('This question is no longer in the app')).toBeVisible();
  await press('Next');
  expect(screen.getByTestId('explanation')).toBeVisible();
});
