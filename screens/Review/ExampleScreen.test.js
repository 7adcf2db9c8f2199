import { screen, within } from '@testing-library/react-native';
import { loadBank } from '../../services/bank';
import { useBankStore } from '../../stores/bankStore';
import { progress, quiz, topic } from '../../testing/child';
import { openDevice } from '../../testing/device';
import { disk } from '../../testing/fakeDisk';
import { control } from '../../testing/finger';
import { button, openUnlock, press, pressAtOnce } from '../../testing/phone';

const ORDER = 'alphabetical-order';
// Its own questions stand in as examples, so that there are two forms whatever the bank holds.
const [forwards, backwards] = ['order', 'order-backwards'].map((form) =>
  topic(ORDER).questions.find((question) => question.form === form),
);

async function openWith(topicId, examples) {
  const { topicsById } = loadBank();
  topicsById.set(topicId, { ...topicsById.get(topicId), examples });
  useBankStore.setState({ topicsById });
  await openDevice();
}

async function openExamples() {
  await openWith(ORDER, [forwards, backwards]);
  await press(`topic-${ORDER}`);
  await press('how-it-works');
}

test('she tries each example as in the quiz, then reads its lesson, and nothing is recorded', async () => {
  await openExamples();
  const writes = disk.changedKeys().length;
  const page = within(control(`question-${forwards.id}`));
  expect(page.getByText(topic(ORDER).instructions)).toBeVisible();
  expect(page.getByText(/example 1 of 2/)).toBeVisible();
  forwards.options.forEach((word, index) =>
    expect(button(word)).toHaveProp('testID', `option-${index}`),
  );
  expect(screen.queryByTestId('tip')).toBeNull();

  const wrong = (forwards.correctIndex + 1) % forwards.options.length;
  await press(`option-${wrong}`);
  expect(control(`option-${wrong}`)).toHaveTextContent(/Your answer/);
  expect(control('tip')).toHaveTextContent(topic(ORDER).tip, { exact: false });

  await press('Next example');
  expect(control(`question-${backwards.id}`)).toHaveTextContent(/example 2 of 2/);
  await press('Show me');
  expect(control(`option-${backwards.correctIndex}`)).toHaveTextContent(/Correct answer/);
  expect(screen.queryByText(/Your answer|Skipped|Next example/)).toBeNull();

  await press('Got it');
  expect(button('Start')).toBeVisible();
  expect([quiz().phase, progress().questions]).toEqual(['idle', {}]);
  expect(disk.changedKeys()).toHaveLength(writes);
});

test('a double tap skips neither a lesson nor the next example', async () => {
  await openExamples();
  await press('Show me');
  await pressAtOnce('Next example');
  expect(control('tip')).toBeVisible();
  await press('Next example');
  await pressAtOnce('option-0');
  expect(button('Show me')).toBeVisible();
});

test('on Unlock, a topic whose examples were all dropped still gives its tip', async () => {
  await openWith('antonym-pairs', []);
  await openUnlock();
  await press('example-antonym-pairs');
  expect(screen.getByText(topic('antonym-pairs').tip)).toBeVisible();
  await press('Got it');
  expect(control('example-antonym-pairs')).toBeVisible();
});
