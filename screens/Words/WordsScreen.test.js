import { screen } from '@testing-library/react-native';
import { findQuestion, lookUp } from '../../stores/bankStore';
import { pie, practise, quiz } from '../../testing/child';
import { openDevice } from '../../testing/device';
import { billing } from '../../testing/fakeBilling';
import { disk } from '../../testing/fakeDisk';
import { control } from '../../testing/finger';
import { button, openApp, play, press, pressAtOnce } from '../../testing/phone';

const listed = () =>
  screen.queryAllByTestId(/^word-/).map(({ props }) => props.testID.replace('word-', ''));
const sorted = (ids) => [...ids].sort();

/** Takes each practice a minute after the last. Resolves to the ids missed in each. */
async function openAfter(practices, device) {
  const missed = [];
  async function past() {
    for (const [topicId, moves] of practices) {
      jest.setSystemTime(Date.now() + 60_000);
      const { answers } = await practise(topicId, moves);
      missed.push(answers.filter(({ isCorrect }) => !isCorrect).map((each) => each.questionId));
    }
  }
  await openDevice({ past, ...device });
  return missed;
}

test('an empty list says how words get there, and has nothing to start', async () => {
  await openAfter([['synonyms', 'rr']]);
  await press('words-card');
  expect(screen.getByText(/When you get a question wrong or skip it/)).toBeVisible();
  expect(screen.queryByText('Practise these')).toBeNull();
});

test('Home lists wrong and skipped words by topic, and a row pages on through them', async () => {
  const [[wrong], [skipped]] = await openAfter([
    ['synonyms', 'rw'],
    ['antonyms', 'sr'],
  ]);
  await press('words-card');
  expect(listed()).toEqual([skipped, wrong]);
  for (const name of ['Antonyms', 'Synonyms'])
    expect(screen.getByRole('heading', { name })).toBeVisible();
  for (const id of [skipped, wrong]) {
    const { keyWord } = findQuestion(id);
    const { meaning } = lookUp(keyWord);
    expect(control(`word-${id}`)).toHaveTextContent(keyWord + meaning, { exact: false });
    expect(control(`word-${id}`)).toHaveAccessibleName(`${keyWord}, ${meaning}`);
  }

  await press(`word-${wrong}`);
  expect(screen.getByText('Synonyms · word 2 of 2')).toBeVisible();
  const hers = (findQuestion(wrong).correctIndex + 1) % 5;
  expect(control(`option-${hers}`)).toHaveTextContent(/Your answer/);
  await press('Previous');
  expect(control(`question-${skipped}`)).toHaveTextContent(/Skipped/);
});

test('a topic opens its own part, and a right answer takes a word off', async () => {
  const [missed] = await openAfter([
    ['synonyms', 'wws'],
    ['antonyms', 'w'],
  ]);
  await press('topic-synonyms');
  expect(control('words-row')).toHaveTextContent(/3 words to learn/);
  for (const id of missed) {
    expect(control('words-row')).toHaveTextContent(findQuestion(id).keyWord, { exact: false });
  }
  await press('words-row');
  expect(screen.getByText('Synonyms only')).toBeVisible();
  expect(sorted(listed())).toEqual(sorted(missed));
  expect(screen.getByText(/^3 questions\. Timed/)).toBeVisible();

  await press('Practise these');
  await play('rwr');
  expect(control('pie-change')).toHaveTextContent('2 turned green');
  await press('Done');
  expect(listed()).toEqual([quiz().session.questionIds[1]]);
});

test('"Practise these" asks the ten that have waited longest, across topics', async () => {
  const [oldest, older] = await openAfter([
    ['synonyms', 'wwwwww'],
    ['antonyms', 'ssss'],
    ['alphabetical-order', 'www'],
  ]);
  await press('words-card');
  expect(screen.getByText(/^The 10 waiting longest\. Timed/)).toBeVisible();
  await press('Practise these');
  expect(sorted(quiz().session.questionIds)).toEqual(sorted([...oldest, ...older]));
  await press('Quit');
  await press('Yes, quit');

  await press('Practise these');
  await play('r'.repeat(10));
  expect(screen.getAllByTestId(/^score-/)).toHaveLength(2);
  await press('Done');
  expect(listed()).toHaveLength(3);
  expect(button('Practise these')).toBeEnabled();
});

test('skipping a word that was right lists it, and leaves it green', async () => {
  const [, skipped] = await openAfter([
    ['synonyms', 'r'.repeat(40)],
    ['synonyms', 's'],
  ]);
  await press('words-card');
  expect(listed()).toEqual(skipped);
  expect(pie('synonyms').correct).toBe(40);
});

test("a topic that locks again takes its words off the list and off Home's count", async () => {
  const practices = [
    ['synonyms', 'w'],
    ['odd-word-out', 'ww'],
  ];
  const [free] = await openAfter(practices, { isPaid: true });
  expect(control('words-card')).toHaveTextContent(/3 waiting/);
  billing.refund();
  disk.values.delete('entitlement');
  await openApp();
  expect(control('words-card')).toHaveTextContent(/1 waiting/);
  await press('words-card');
  expect(listed()).toEqual(free);
});

test('puzzles come last, and show what was asked in place of a meaning', async () => {
  const practices = ['alphabetical-order', 'anagram-pairs', 'odd-word-out'].map((id) => [id, 'w']);
  const [[order], [anagram], [word]] = await openAfter(practices, { isPaid: true });
  await press('topic-anagram-pairs');
  expect(control('words-row')).toHaveTextContent(/1 puzzle to try again/);
  await press('words-row');
  expect(screen.queryByTestId('cover-meanings')).toBeNull();
  for (const name of ['Back', 'Back', 'words-card']) await press(name);

  expect(listed()).toEqual([word, order, anagram]);
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Words to learn', 'Odd word out', 'Puzzles to try again']);
  const { keyWord, prompt } = findQuestion(order);
  expect(control(`word-${order}`)).toHaveAccessibleName(`${keyWord}, ${prompt}`);
});

test('a covered meaning shows at the first tap, and Review at the next but not at a double tap', async () => {
  const [[first, second]] = await openAfter([['synonyms', 'ww']]);
  const meaningOf = (id) => lookUp(findQuestion(id).keyWord).meaning;
  const shown = () => [first, second].map((id) => screen.queryByText(meaningOf(id)) !== null);
  await press('words-card');
  await press('cover-meanings');
  expect(control('cover-meanings')).toBeSelected();
  expect(shown()).toEqual([false, false]);
  expect(control(`word-${first}`)).toHaveAccessibleName(/^\w+, Tap to see the meaning$/);

  await press(`word-${first}`);
  await pressAtOnce(`word-${first}`);
  expect(shown()).toEqual([true, false]);
  expect(screen.queryByTestId('explanation')).toBeNull();
  await press(`word-${first}`);
  expect(control(`question-${first}`)).toBeVisible();
  await press('Back');
  expect(shown()).toEqual([true, false]);

  await press('cover-meanings');
  expect(shown()).toEqual([true, true]);
  await press('cover-meanings');
  expect(shown()).toEqual([false, false]);
});

test("a practice begun in a topic's part returns to it, after a kill too", async () => {
  await openAfter([['synonyms', 'ww']]);
  for (const name of ['topic-synonyms', 'words-row', 'Practise these']) await press(name);
  await openApp();
  await press('Resume');
  await play('rr');
  await press('Done');
  expect(screen.getByText('Synonyms only')).toBeVisible();
  await press('Back');
  expect(control('pie')).toBeVisible();
});
