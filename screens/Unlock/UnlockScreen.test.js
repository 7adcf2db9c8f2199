import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { currentQuestion } from '../../testing/child';
import { billing } from '../../testing/fakeBilling';
import {
  button,
  newPhone,
  openApp,
  openUnlock,
  play,
  press,
  setAppState,
  startPractice,
  wait,
} from '../../testing/phone';

const locks = () => screen.queryAllByRole('button', { name: /, locked$/ }).length;

beforeEach(async () => {
  newPhone();
  await openApp();
});

test("Unlock lists the locked topics at the store's price, and a double tap buys once", async () => {
  expect(locks()).toBe(6);
  expect(screen.queryByText('£3.49')).toBeNull();
  await openUnlock();
  expect(screen.getAllByText('40 questions')).toHaveLength(6);
  expect(screen.getByText('£3.49')).toBeVisible();
  expect(screen.queryByText(/Test store/)).toBeNull();

  billing.sheetAnswer = null;
  await press('Buy');
  await press('Buying…');
  billing.answerSheet('pay');
  await wait();
  expect(billing.count('requestPurchase')).toBe(1);
  expect(screen.getByText('All topics unlocked')).toBeVisible();
  expect(screen.getByTestId('mock-card')).toBeVisible();
  expect(screen.queryByTestId('unlock-banner')).toBeNull();
  expect(locks()).toBe(0);
});

test('a price that never comes can be left, times out with one message, and tried again', async () => {
  billing.faults.fetchProducts = 'hang';
  await openUnlock();
  expect(screen.getByLabelText('Getting the price')).toBeVisible();
  expect(button('Buy')).toBeDisabled();
  await press('Back');
  await openUnlock();
  await wait(60_000);
  await press('Buy');
  expect(screen.getAllByText('Store unavailable, try later')).toHaveLength(1);
  billing.faults = {};
  await press('Try again');
  expect(screen.getByText('£3.49')).toBeVisible();
  expect(screen.queryByText('Store unavailable, try later')).toBeNull();
});

test('an approval during a quiz unlocks without disturbing it, and is announced afterwards', async () => {
  billing.sheetAnswer = 'ask';
  await openUnlock();
  await press('Buy');
  expect(screen.getByText('Waiting for approval')).toBeVisible();
  expect(button('Buy')).toBeEnabled();
  await press('Back');
  await startPractice('synonyms', 5);
  const { id } = currentQuestion();

  act(() => billing.approve());
  await wait(10_000);
  expect(screen.getByTestId(`question-${id}`)).toBeVisible();
  expect(screen.queryByText('All topics unlocked')).toBeNull();
  await play('rrrrr');
  expect(screen.getByText('All topics unlocked')).toBeVisible();
});

test('Settings restores with no gate, and shows the version and privacy statement', async () => {
  await press('Settings');
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  expect(screen.getByText(/This app collects nothing/)).toBeVisible();
  await press('Restore purchase');
  expect(screen.getByText('No purchase found')).toBeVisible();
  billing.own();
  await press('Restore purchase');
  await press('Back');
  expect(locks()).toBe(0);
});

test('a refund closes an open topic on iOS, which is the only store to report one', async () => {
  await openUnlock();
  await press('Buy');
  await press('topic-odd-word-out');
  billing.refund();
  setAppState('active');
  await wait();
  expect(screen.queryAllByTestId('pie')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  expect(locks()).toBe(Platform.OS === 'ios' ? 6 : 0);
});
