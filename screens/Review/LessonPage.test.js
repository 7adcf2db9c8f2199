import { render, screen, within } from '@testing-library/react-native';
import { FORMS, wordsIn } from '../../rules/forms.mjs';
import { mendedPositions } from '../../rules/letters.mjs';
import { lookUp, useBankStore } from '../../stores/bankStore';
import { LIGHT } from '../../theme/palettes';
import { LessonPage } from './LessonPage';

const LIT = { backgroundColor: LIGHT.highlight };
const meaningOf = (word) => lookUp(word).meaning;
const part = (testID) => screen.getByTestId(testID);
const expectIn = (testID, text) => expect(part(testID)).toHaveTextContent(text, { exact: false });

/** Draws the bank's first question of a form, answered wrongly. */
function drawMistake(form) {
  const questions = [...useBankStore.getState().questionsById.values()];
  const question = questions.find((each) => each.form === form);
  const chosenIndex = (question.correctIndex + 1) % question.options.length;
  render(<LessonPage question={question} answer={{ chosenIndex }} />);
  return { ...question, chosenIndex, answer: question.options[question.correctIndex] };
}

test.each(Object.keys(FORMS))('%s: lesson, right answer, hers, Why, and every meaning', (form) => {
  const { id, options, correctIndex, chosenIndex, keyWord, explanation, words } = drawMistake(form);
  const [right, hers] = [correctIndex, chosenIndex].map((index) => `option-${index}`);
  const parts = screen.getAllByTestId(/^(lesson|option-\d|explanation|other-words)$/);
  const order = ['lesson', right, hers, 'explanation', 'other-words'];
  expect(parts.map(({ props }) => props.testID)).toEqual(order);

  const isKeyWordInAnswer = wordsIn(options[correctIndex]).includes(keyWord);
  expectIn(isKeyWordInAnswer ? right : 'lesson', meaningOf(keyWord));
  expectIn(isKeyWordInAnswer ? right : 'lesson', lookUp(keyWord).example);
  for (const index of form === 'spelling' ? [chosenIndex] : [correctIndex, chosenIndex]) {
    for (const word of wordsIn(options[index])) expectIn(`option-${index}`, meaningOf(word));
  }
  expectIn('explanation', explanation.replace(/[[\]]/g, ' ').replace(/\s+/g, ' ').trim());
  for (const word of words) expectIn(`question-${id}`, meaningOf(word));
});

test('a misspelling is struck wherever it shows, beside the right spelling in tiles', () => {
  const { answer, keyWord } = drawMistake('spelling');
  const isMisspelling = (node) => node.type === 'Text' && node.props.children === answer;
  const shown = screen.root.findAll(isMisspelling);
  expect(shown).toHaveLength(2);
  for (const each of shown) expect(each).toHaveStyle({ textDecorationLine: 'line-through' });

  const spelling = screen.getByRole('img', { name: `${keyWord}: ${[...keyWord].join(', ')}` });
  const tiles = within(spelling).getAllByText(/^.$/);
  expect(spelling).toHaveTextContent(keyWord);
  const [mended] = mendedPositions(answer, keyWord);
  expect(tiles[mended]).toHaveStyle(LIT);
});

test('an anagram is two rows of tiles', () => {
  const words = wordsIn(drawMistake('anagram').answer);
  const rows = within(part('lesson')).getAllByRole('img');
  expect(rows).toHaveLength(2);
  rows.forEach((row, index) => expect(row).toHaveTextContent(words[index]));
});

test('a joined word is tiles, lit from its second part', () => {
  const { answer, keyWord } = drawMistake('join');
  const [first] = wordsIn(answer);
  const row = within(part('lesson')).getByRole('img');
  const tiles = within(row).getAllByText(/^.$/);
  expect(row).toHaveTextContent(keyWord);
  expect(tiles[first.length - 1]).not.toHaveStyle(LIT);
  expect(tiles[first.length]).toHaveStyle(LIT);
});

test('an order is numbered, with the deciding letters lit', () => {
  const inOrder = [...drawMistake('order').options].sort();
  expectIn('lesson', inOrder.map((word, index) => `${index + 1}${word}`).join(''));
  const deciding = [...inOrder[1]].find((letter, at) => letter !== inOrder[0][at]);
  expect(
    within(within(part('lesson')).getByText(inOrder[1])).getAllByText(deciding)[0],
  ).toHaveStyle(LIT);
});

test('words that are ordered backwards are shown both ways', () => {
  for (const word of drawMistake('order-backwards').options) {
    expectIn('lesson', [...word].reverse().join('') + word);
  }
});
