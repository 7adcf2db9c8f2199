import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Rect } from 'react-native-svg';
import bundled from '../../assets/questionBank.json';
import { MISSING_QUESTION } from '../../rules/wording';
import { loadBank } from '../../services/bank';
import { useBankStore } from '../../stores/bankStore';
import { mockMoves, relaunch, takeMock } from '../../testing/child';
import { PHONE, setWindow, TURNED_PHONE } from '../../testing/device';
import { disk } from '../../testing/fakeDisk';
import { formatOneHistory } from '../../testing/formatOne';
import { button, newPhone, openApp, play, press, setAppState, wait } from '../../testing/phone';
import { placeSentTo, scrollPage } from '../../testing/scrolling';
import formatOne from '../../testing/storedFormats/1.json';
import { CHART_HEIGHT } from './Bars';

const barNumbers = () =>
  screen.getAllByTestId(/^mock-bar-/).map(({ props }) => Number(props.testID.split('-')[2]));

/** A topic that loses all its questions goes too, as it would from a valid bank. */
function keepQuestions(keep) {
  const questions = bundled.questions.filter(keep);
  const topics = bundled.topics.filter(({ id }) => questions.some(({ topicId }) => topicId === id));
  useBankStore.setState(loadBank({ ...bundled, topics, questions }));
}

async function openHub() {
  await openApp();
  await press('mock-card');
}

beforeEach(async () => {
  setWindow(PHONE);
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

test('a new mock adds its row and brings its bar into view, with the old bar no longer chosen', async () => {
  await takeMock(10);
  await openHub();
  await press('mock-bar-1');
  expect(screen.getByTestId('mock-bar-1')).toBeSelected();
  scrollPage('mock-row-1', 400);
  await press('Start Mock');
  await play(mockMoves(41));
  await press('Done');
  expect(placeSentTo('mock-row-1')).toBe(0);
  expect(screen.getByTestId('mock-row-2')).toHaveTextContent(/41\/50/);
  expect(barNumbers()).toEqual([1, 2]);
  expect(screen.getByTestId('mock-bar-1')).not.toBeSelected();
  expect(screen.getByTestId('mock-caption')).toHaveTextContent(/^Tap a bar/);
});

test('bars are drawn out of 50, and a score is never squeezed', async () => {
  await takeMock(50);
  await takeMock(20);
  await openHub();
  const [full, part] = [1, 2].map(
    (number) =>
      within(screen.getByTestId(`mock-bar-${number}`)).UNSAFE_getByType(Rect).props.height,
  );
  expect(full / CHART_HEIGHT).toBeGreaterThan(0.9);
  expect(full).toBeLessThanOrEqual(CHART_HEIGHT);
  expect(part / full).toBeCloseTo(20 / 50);
  expect(screen.getByText('20/50')).toHaveStyle({ flexShrink: 0 });
});

test('a past mock does not open if she leaves the hub while it is being read', async () => {
  await takeMock(10);
  await openHub();
  await wait(400);
  fireEvent.press(screen.getByTestId('mock-row-1'));
  fireEvent.press(button('Back'));
  await wait(400);
  expect(screen.getByTestId('mock-card')).toBeVisible();
  expect(screen.queryByTestId('score')).toBeNull();
});

describe('with 400 mocks', () => {
  const chart = () => screen.getByTestId('mock-chart');
  const range = () => screen.getByTestId('mock-range');

  /** Does the native view's part: it goes where it was last sent, and says so. */
  function letChartMove() {
    const [{ x }] = ScrollView.prototype.scrollTo.mock.lastCall;
    const nativeEvent = {
      contentOffset: { x, y: 0 },
      contentSize: { width: 10_000, height: CHART_HEIGHT },
      layoutMeasurement: { width: 300, height: CHART_HEIGHT },
    };
    fireEvent.scroll(chart(), { nativeEvent });
  }

  async function move(arrow) {
    await press(arrow);
    letChartMove();
  }

  beforeEach(async () => {
    disk.values = formatOneHistory(400).values;
    await relaunch();
    await openHub();
  });

  test('the hub opens on the newest, and mounts only a few bars and rows', () => {
    expect(range()).toHaveTextContent('Mocks 389 to 400 of 400');
    expect(barNumbers()).toEqual(Array.from({ length: 12 }, (_, index) => 389 + index));
    expect(screen.getAllByTestId(/^mock-row-/).length).toBeLessThan(10);
    expect(button('Later mocks')).toBeDisabled();
  });

  test('each arrow moves the chart twelve bars its own way', async () => {
    await move('Earlier mocks');
    await move('Earlier mocks');
    expect(range()).toHaveTextContent('Mocks 365 to 376 of 400');
    await move('Later mocks');
    expect(range()).toHaveTextContent('Mocks 377 to 388 of 400');
  });

  test("a turn of the phone keeps the chart's place and its chosen bar", async () => {
    await press('mock-bar-395');
    await move('Earlier mocks');
    setWindow(TURNED_PHONE);
    fireEvent(chart(), 'contentSizeChange', 12_000, CHART_HEIGHT);
    letChartMove();
    expect(range()).toHaveTextContent('Mocks 377 to 388 of 400');
    expect(screen.getByTestId('mock-caption')).toHaveTextContent(/^Mock 395:/);
  });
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

test('the rows catch up with the chart when a read works on her return to the app', async () => {
  await takeMock(20);
  await openApp();
  disk.fail('read', 'mocks');
  await press('mock-card');
  expect(screen.queryByTestId('mock-row-1')).toBeNull();
  disk.heal();
  await setAppState('active');
  await wait();
  expect(screen.getByTestId('mock-row-1')).toHaveTextContent(/20\/50/);
});
