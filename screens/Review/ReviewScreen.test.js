import { screen, within } from '@testing-library/react-native';
import { quiz, topic } from '../../testing/child';
import { button, newPhone, openApp, play, press, startPractice, wait } from '../../testing/phone';

const row = (testID) => screen.getByTestId(testID);

async function finish(topicId, moves) {
  newPhone();
  await openApp();
  await startPractice(topicId, 5);
  await play(moves);
  await wait(400);
  return quiz().session.questionIds.map((id) =>
    topic(topicId).questions.find((each) => each.id === id),
  );
}

test('Results gives the counts, the score, the time, and a row for each question', async () => {
  const questions = await finish('synonyms', 'rwrsr');
  expect(row('score')).toHaveTextContent('60%');
  expect(screen.getByText('3 of 5 correct in 5.0 s')).toBeVisible();
  expect(row('total-correct')).toHaveTextContent('3Correct');
  expect(row('total-incorrect')).toHaveTextContent('1Incorrect');
  expect(row('total-skipped')).toHaveTextContent('1Skipped');
  ['Correct', 'Incorrect', 'Correct', 'Skipped', 'Correct'].forEach((outcome, index) => {
    expect(button(`${index + 1}, ${questions[index].prompt}, 1.0 s, ${outcome}`)).toBeVisible();
  });
});

test('a fixed question is listed by its options, on one line', async () => {
  const [{ options }] = await finish('alphabetical-order', 'rrrrr');
  expect(within(row('result-1')).getByText(options.join(', '))).toHaveProp('numberOfLines', 1);
  expect(button('Review mistakes')).toBeDisabled();
});

test('a row opens Review at its question, in the order that the test had', async () => {
  const questions = await finish('synonyms', 'rwrsr');
  await press('result-3');
  expect(row(`question-${questions[2].id}`)).toBeVisible();
  expect(row(`option-${questions[2].correctIndex}`)).toHaveTextContent(
    /Your answerCorrect answer$/,
  );
  await press('Previous');
  await press('Previous');
  expect(row(`question-${questions[0].id}`)).toBeVisible();
  expect(button('Previous')).toBeDisabled();
});

test('Review mistakes has the wrong answer and the skip, each marked in words and explained', async () => {
  const [, wrong, , skipped] = await finish('synonyms', 'rwrsr');
  await press('Review mistakes');
  expect(screen.getByText('Synonyms · mistake 1 of 2')).toBeVisible();
  expect(screen.getByText('Question 2 of 5')).toBeVisible();
  expect(screen.getByText('1.0 s')).toBeVisible();
  expect(row(`option-${(wrong.correctIndex + 1) % 5}`)).toHaveTextContent(/Your answer$/);
  expect(row(`option-${wrong.correctIndex}`)).toHaveTextContent(/Correct answer$/);
  expect(row('explanation')).toHaveTextContent(`Why${wrong.explanation}`);

  await press('Next');
  expect(within(row(`question-${skipped.id}`)).getByText('Skipped')).toBeVisible();
  expect(screen.queryByText('Your answer')).toBeNull();
});

test('no double tap falls through: Next to Finish, Finish to Done, or Done to Start', async () => {
  await finish('synonyms', 'rrrww');
  await press('Review mistakes');
  for (const [meant, beneath] of [
    ['Next', 'Finish'],
    ['Finish', 'Done'],
    ['Done', 'Start'],
  ]) {
    await press(meant);
    await press(beneath);
    await wait(400);
    expect(button(beneath)).toBeEnabled();
  }
});
