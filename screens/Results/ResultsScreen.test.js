import { screen } from '@testing-library/react-native';
import { findQuestion } from '../../stores/bankStore';
import { currentQuestion, practise, quiz } from '../../testing/child';
import { openDevice, pressSystemBack } from '../../testing/device';
import { control } from '../../testing/finger';
import { button, play, press, startPractice, wait } from '../../testing/phone';
import { LIGHT } from '../../theme/palettes';

const MAIN_BUTTON = { backgroundColor: LIGHT.accent.fill };

test('a practice gives its score, its pie change, its pace, and a row for each key word', async () => {
  await openDevice({ isPaid: true });
  await startPractice('spelling-errors', 5);
  await play('rw');
  await wait(30_500);
  await play('rsr');

  expect(control('score')).toHaveTextContent('60%');
  expect(screen.getByRole('heading', { name: 'Good work!' })).toBeVisible();
  expect(control('total-correct')).toHaveTextContent('3Correct');
  expect(control('total-incorrect')).toHaveTextContent('1Incorrect');
  expect(control('total-skipped')).toHaveTextContent('1Skipped');
  expect(control('pie-change')).toHaveTextContent('3 turned green, 1 red');
  expect(control('star-change')).toHaveTextContent(/3 stars won$/);
  expect(control('pace')).toHaveTextContent(
    /1.0 s a question: fast enough1 of 4 answers went over the 30 s guide. 35.5 s in all/,
  );
  expect(screen.queryByTestId(/^(score-|flourish)/)).toBeNull();
  [
    '1.0 s, Correct, star won$',
    '1.0 s, Incorrect, You chose ',
    '31.5 s, slow, Correct, star won$',
    '1.0 s, Skipped',
    '1.0 s, Correct, star won$',
  ].forEach((ending, index) => {
    const { keyWord } = findQuestion(quiz().session.questionIds[index]);
    const row = control(`result-${index + 1}`);
    expect(row).toHaveAccessibleName(new RegExp(`^${index + 1}, ${keyWord}, ${ending}`));
    expect(row).toHaveTextContent(keyWord, { exact: false });
  });
  const { options, correctIndex } = findQuestion(quiz().session.questionIds[1]);
  expect(control('result-2')).toHaveTextContent(
    new RegExp(`You chose ${options[(correctIndex + 1) % 5]}`),
  );
  expect(button('Review mistakes')).toHaveStyle(MAIN_BUTTON);
  expect(button('Done')).not.toHaveStyle(MAIN_BUTTON);
});

test('clearing the red slice slowly earns a flourish, advice on pace, and Done', async () => {
  await openDevice({ past: () => practise('synonyms', 'rrw') });
  for (const name of ['topic-synonyms', 'filter-incorrect', 'Start']) await press(name);
  await wait(184_000);
  await play('r');

  expect(screen.getByRole('heading', { name: 'Full marks!' })).toBeVisible();
  expect(control('pie-change')).toHaveTextContent('1 turned greenThe red slice is gone!');
  expect(control('star-change')).toHaveTextContent(/^Get 1 of these right again days later/);
  expect(control('flourish')).toBeVisible();
  expect(control('pace')).toHaveTextContent(/3 min 05 s a question: too slow/);
  expect(button('Review mistakes')).toBeDisabled();
  expect(button('Done')).toHaveStyle(MAIN_BUTTON);
});

test('a mock gives its score in each topic, weakest first, and Done returns to the hub', async () => {
  await openDevice();
  await press('mock-card');
  await press('Start Mock');
  const movesLeft = { synonyms: [], 'alphabetical-order': [...'rrr'], antonyms: [...'rrrrrrrr'] };
  for (let asked = 0; asked < 50; asked += 1) {
    await play(movesLeft[currentQuestion().topicId].pop() ?? 'w');
  }

  const scores = screen.getAllByTestId(/^score-/);
  expect(scores).toHaveLength(3);
  expect(scores[0]).toHaveTextContent(/Synonyms0\/1[67]$/);
  expect(scores[1]).toHaveTextContent(/Alphabetical order3\/1[67]$/i);
  expect(scores[2]).toHaveTextContent(/Antonyms8\/1[67]$/);
  expect(screen.queryByTestId('pie-change')).toBeNull();
  expect(screen.getByRole('heading', { name: 'By topic, weakest first' })).toBeVisible();
  expect(control('star-change')).toHaveTextContent(/11 stars won/);
  expect(control('answer-list').props.data).toHaveLength(50);
  expect(control('result-2')).toBeVisible();
  await press('Done');
  expect(button('Start Mock')).toBeVisible();
});

test('careful sorting is inside its own guide, and Topic gives the same pace', async () => {
  await openDevice();
  await startPractice('alphabetical-order', 5);
  for (let turn = 0; turn < 4; turn += 1) {
    await wait(37_000);
    await play('r');
  }
  await play('s');
  expect(control('pace')).toHaveTextContent(
    /38.0 s a question: fast enoughAll 4 answers were inside the 45 s guide/,
  );
  expect(screen.queryAllByRole('button', { name: /slow/ })).toEqual([]);
  await press('Done');
  expect(screen.getByText(/usually 38 s a question/)).toBeVisible();
});

test('skipping five in a finished topic tells one story', async () => {
  await openDevice({ past: () => practise('synonyms', 'r'.repeat(40)) });
  await startPractice('synonyms', 5);
  await play('sssss');
  expect(control('score')).toHaveTextContent('0%');
  expect(control('pie-change')).toHaveTextContent('The pie is unchanged');
  expect(control('star-change')).toHaveTextContent(/5 stars lost$/);
  expect(screen.queryByText(/!/)).toBeNull();
});

test("the system's Back leads to the topic, never into the quiz", async () => {
  await openDevice();
  await startPractice('synonyms', 5);
  await play('rrrrr');
  await pressSystemBack();
  expect(button('Correct, 5, 12.5%')).toBeVisible();
  expect(screen.queryByText('Skip', { includeHiddenElements: true })).toBeNull();
});
