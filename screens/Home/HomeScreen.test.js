import { act, screen } from '@testing-library/react-native';
import bundled from '../../assets/questionBank.json';
import { loadBank } from '../../services/bank';
import { useBankStore } from '../../stores/bankStore';
import { practise, takeMock, topic } from '../../testing/child';
import { openDevice } from '../../testing/device';
import { control } from '../../testing/finger';
import { play, press, startPractice, wait } from '../../testing/phone';

const FREE = ['alphabetical-order', 'antonyms', 'synonyms'];
const LOCKED_COUNT = bundled.topics.length - FREE.length;

const cards = () => screen.getAllByTestId(/^topic-/);
const lockedCards = () => screen.queryAllByRole('button', { name: /, locked$/ });

test('a new device has every topic untried, all but three of them locked, and no words or mocks', async () => {
  await openDevice();
  expect(cards()).toHaveLength(bundled.topics.length);
  cards().forEach((card, index) => {
    const { id, order, title, summary } = topic(card.props.testID.replace('topic-', ''));
    const lock = FREE.includes(id) ? '' : ', locked';
    expect(order).toBe(index + 1);
    expect(card).toHaveAccessibleName(`${title}, ${summary}, 0/40 correct${lock}`);
  });
  expect(control('words-card')).toHaveTextContent(/None waiting/);
  expect(control('mock-card')).toHaveTextContent(/No mock tests yet/);
  expect(control('unlock-banner')).toHaveTextContent(`${LOCKED_COUNT} more topics`, {
    exact: false,
  });
});

test('a locked topic opens the gate, not the topic', async () => {
  await openDevice();
  await press('topic-odd-word-out');
  expect(control('gate-question')).toBeVisible();
  expect(screen.queryByTestId('pie')).toBeNull();
});

test('a paid device has no locks or banner, and shows the latest mock', async () => {
  const past = () => takeMock(40).then(() => takeMock(0));
  await openDevice({ isPaid: true, past });
  expect(lockedCards()).toEqual([]);
  expect(screen.queryByTestId('unlock-banner')).toBeNull();
  expect(control('mock-card')).toHaveTextContent(/Last score 0\/50/);
});

test('Home follows a test: the tally, the stars, the words waiting and a finished topic', async () => {
  await openDevice({ past: () => practise('antonyms', 'r'.repeat(40)) });
  await startPractice('synonyms', 5);
  await play('rrrws');
  await press('Done');
  await press('Back');
  expect(control('topic-synonyms')).toHaveAccessibleName(/3\/40 correct, 3 stars$/);
  expect(control('topic-antonyms')).toHaveAccessibleName(/40\/40 correct, 100%, 40 stars, trophy$/);
  expect(control('words-card')).toHaveTextContent(/2 waiting/);
});

test('invalid questions cost only themselves, even when they are all of a locked topic', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const [synonym] = topic('synonyms').questions;
  const isSpoilt = ({ id, topicId }) => id === synonym.id || topicId === 'odd-word-out';
  const questions = bundled.questions.map((each) =>
    isSpoilt(each) ? { ...each, prompt: '' } : each,
  );
  useBankStore.setState(loadBank({ ...bundled, questions }));
  await openDevice();
  await wait(5000);
  expect(control('topic-synonyms')).toHaveTextContent(/0\/39 correct/);
  expect(control('unlock-banner')).toHaveTextContent(`${LOCKED_COUNT - 1} more topics`, {
    exact: false,
  });
  warn.mockRestore();
  act(() => useBankStore.setState(useBankStore.getInitialState()));
});
