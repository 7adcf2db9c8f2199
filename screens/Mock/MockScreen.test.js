import { fireEvent, screen } from '@testing-library/react-native';
import bundled from '../../assets/questionBank.json';
import { MISSING_QUESTION } from '../../rules/wording';
import { loadBank } from '../../services/bank';
import { useBankStore } from '../../stores/bankStore';
import { mockMoves, relaunch, takeMock } from '../../testing/child';
import { disk } from '../../testing/fakeDisk';
import { formatOneHistory } from '../../testing/formatOne';
import { button, newPhone, openApp, play, press } from '../../testing/phone';
import formatOne from '../../testing/storedFormats/1.json';

const barNumbers = () =>
  screen.getAllByTestId(/^mock-bar-/).map(({ props }) => Number(props.testID.split('-')[2]));

function keepQuestions(keep) {
  useBankStore.setState(loadBank({ ...bundled, questions: bundled.questions.filter(keep) }));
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
  await press('mock-bar-1');
  expect(screen.getByTestId('mock-caption')).toHaveTextContent('Mock 1: 0/50 on 9 Mar 2027, 16:05');
});

test('a new mock adds its bar and row, and the old bar is no longer chosen', async () => {
  await takeMock(10);
  await openHub();
  await press('mock-bar-1');
  expect(screen.getByTestId('mock-bar-1')).toBeSelected();
  await press('Start Mock');
  await play(mockMoves(41));
  await press('Done');
  expect(screen.getByTestId('mock-row-2')).toHaveTextContent(/41\/50/);
  expect(barNumbers()).toEqual([1, 2]);
  expect(screen.getByTestId('mock-bar-1')).not.toBeSelected();
  expect(screen.getByTestId('mock-caption')).toHaveTextContent(/^Tap a bar/);
});

test('400 mocks mount a few bars and rows, and the bars follow a jump at once', async () => {
  disk.values = formatOneHistory(400).values;
  await relaunch();
  await openHub();
  expect(screen.getByText('Mocks 389 to 400 of 400')).toBeVisible();
  expect(button('Later mocks')).toBeDisabled();
  expect(screen.getAllByTestId(/^mock-(bar|row)-/).length).toBeLessThan(20);

  const nativeEvent = { contentOffset: { x: 2500 }, contentSize: { width: 10_000 } };
  fireEvent.scroll(screen.getByTestId('mock-chart'), { nativeEvent });
  expect(screen.getByText('Mocks 101 to 112 of 400')).toBeVisible();
  expect(barNumbers()).toEqual(Array.from({ length: 14 }, (_, index) => 100 + index));
});

test('scores that cannot be read are not called none, and Try again reads them', async () => {
  await takeMock(27);
  disk.fail('read', 'mocks');
  await openHub();
  expect(screen.getByText('Your mock scores could not be read')).toBeVisible();
  expect(screen.queryByText('No mock tests yet')).toBeNull();
  disk.heal();
  await press('Try again');
  expect(screen.getByTestId('mock-row-1')).toHaveTextContent(/27\/50/);
});

test('a past mock keeps its score when a question has left the bank', async () => {
  const { questionIds } = await takeMock(38);
  keepQuestions(({ id }) => id !== questionIds[0]);
  await openHub();
  await press('mock-row-1');
  expect(screen.getByTestId('score')).toHaveTextContent('76%');
  await press('result-1');
  expect(screen.getByText(MISSING_QUESTION)).toBeVisible();
  await press('Next');
  expect(screen.getByTestId('explanation')).toBeVisible();
});

test.each([1, 2])(
  'every question of mock %i from release 1.0.0 opens in Review',
  async (number) => {
    disk.values = new Map(Object.entries(formatOne));
    await openApp();
    await press('Discard');
    await press('mock-card');
    await press(`mock-row-${number}`);
    await press('Review all');
    const [, , answers] = JSON.parse(formatOne[number === 1 ? 'answers' : 'answers:2']).records[0];
    expect(answers).toHaveLength(50);
    for (const [position, [questionId, chosenIndex]] of answers.entries()) {
      expect(screen.getByTestId(`question-${questionId}`)).toBeVisible();
      expect(screen.getByTestId(`option-${chosenIndex}`)).toHaveTextContent(/Your answer/i);
      expect(screen.getByTestId('explanation')).toBeVisible();
      await press(position < 49 ? 'Next' : 'Finish');
    }
  },
);
