import { render, screen, within } from '@testing-library/react-native';
import retired from '../../assets/retiredQuestions.json';
import { FORMS, wordsIn } from '../../rules/forms.mjs';
import { mendedPositions } from '../../rules/letters.mjs';
import { lookUp, useBankStore } from '../../stores/bankStore';
import { loadFonts } from '../../theme/fonts';
import { LIGHT } from '../../theme/palettes';
import { LessonPage } from './LessonPage';

const LIT = { backgroundColor: LIGHT.highlight };
const meaningOf = (word) => lookUp(word).meaning;
const part = (testID) => screen.getByTestId(testID);
const expectIn = (testID, text) => expect(part(testID)).toHaveTextContent(text, { exact: false });
const LETTER_PUZZLES = ['order', 'order-reversed', 'order-backwards', 'anagram', 'join'];
const { questionsById, topics } = useBankStore.getState();
const firstOf = (form) => [...questionsById.values()].find((each) => each.form === form);
const wrongIndex = ({ correctIndex, options }) => (correctIndex + 1) % options.length;

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const pageText = () => textOf(screen.root);

beforeAll(loadFonts);

function draw(question, chosenIndex = wrongIndex(question)) {
  render(<LessonPage question={question} answer={{ chosenIndex }} />);
  return { ...question, chosenIndex, answer: question.options[question.correctIndex] };
}

/** Draws the bank's first question of a form, answered wrongly. */
const drawMistake = (form) => draw(firstOf(form));

test.each(Object.keys(FORMS))(
  '%s: lesson, right answer, hers, Why, and each meaning once',
  (form) => {
    const { correctIndex, chosenIndex, keyWord, keyWordExample, explanation, words } =
      drawMistake(form);
    const parts = screen.getAllByTestId(/^(lesson|option-\d|explanation)$/);
    const order = ['lesson', `option-${correctIndex}`, `option-${chosenIndex}`, 'explanation'];
    expect(parts.map(({ props }) => props.testID)).toEqual(order);
    expectIn('explanation', explanation.replace(/[[\]]/g, ' ').replace(/\s+/g, ' ').trim());

    const timesIn = (text, line) => text.split(line).length - 1;
    const lines = [...words.map(meaningOf), keyWordExample ?? lookUp(keyWord).example];
    expect(lines.filter((line) => !pageText().includes(line))).toEqual([]);
    // A short meaning may also be part of a longer one, of the explanation or of a word.
    const allWriting = [...lines, explanation, ...words].join('|');
    const distinct = lines.filter((line) => timesIn(allWriting, line) === 1);
    expect(distinct.filter((line) => timesIn(pageText(), line) > 1)).toEqual([]);
  },
);

const meaningsBeforeWhy = (words) => {
  const [above] = pageText().split(textOf(part('explanation')));
  return words.filter((word) => above.includes(meaningOf(word)));
};

test.each(['same', 'opposite', 'opposite-pair', 'same-set', 'two-senses'])(
  "%s: the meanings of the prompt's words, the answer and hers come before Why",
  (form) => {
    const { prompt, answer, options, chosenIndex } = drawMistake(form);
    const needed = wordsIn(`${prompt} ${answer} ${options[chosenIndex]}`);
    expect(meaningsBeforeWhy(needed)).toEqual(needed);
  },
);

test('the odd word out is lit, and all five have their meanings in the lesson', () => {
  const { options, answer } = drawMistake('odd-one-out');
  for (const word of options) expectIn('lesson', `${word} ${meaningOf(word)}`);
  expect(within(part('lesson')).getByText(answer)).toHaveStyle(LIT);
});

test.each(LETTER_PUZZLES)('%s: a line says why hers fails, and the meanings follow Why', (form) => {
  const { chosenIndex, words } = drawMistake(form);
  expectIn(`option-${chosenIndex}`, /Your answer(This comes|Only \w+ has|.* makes no word)/);
  expect(meaningsBeforeWhy(words)).toEqual([]);
  expectIn('other-words', /^What they mean/);
});

test.each([
  ['a wrong answer at level 3', 3, wrongIndex, true],
  ['a skip at level 3', 3, () => null, true],
  ['a right answer at level 3', 3, ({ correctIndex }) => correctIndex, false],
  ['a wrong answer at level 2', 2, wrongIndex, false],
])('only a missed stretch question is called one: %s', (_, level, choose, isCalledOne) => {
  const question = { ...firstOf('same'), level };
  draw(question, choose(question));
  expect(pageText().includes('A stretch question')).toBe(isCalledOne);
});

test("a question's own example replaces the glossary's", () => {
  for (const form of Object.keys(FORMS)) {
    const { keyWord } = draw({ ...firstOf(form), keyWordExample: 'A sentence of its own.' });
    expect(pageText()).toContain('A sentence of its own.');
    expect(pageText()).not.toContain(lookUp(keyWord).example);
  }
});

test('a worked example has its meanings and tip, and no answer of hers', () => {
  for (const { examples, tip } of topics) {
    render(<LessonPage question={{ ...examples[0], level: 3 }} tip={tip} />);
    for (const word of examples[0].words) expect(pageText()).toContain(meaningOf(word));
    expectIn('tip', tip);
    expect(pageText()).not.toMatch(/Your answer|Skipped|A stretch question/);
  }
});

const retiredInGlossary = retired.filter(({ keyWord }) => lookUp(keyWord)?.example);

test.each([...new Set(retiredInGlossary.map(({ form }) => form))])(
  '%s: a retired question shows its stored meaning and explanation, and nothing from the glossary',
  (form) => {
    const question = retiredInGlossary.find((each) => each.form === form);
    draw({ ...question, keyWordMeaning: 'STORED MEANING', explanation: 'ITS OWN WHY' });
    expect(pageText()).toContain('STORED MEANING');
    expectIn('explanation', 'ITS OWN WHY');
    const fromGlossary = question.words.flatMap((word) => [
      lookUp(word)?.meaning,
      lookUp(word)?.example,
    ]);
    expect(fromGlossary.filter((text) => text && pageText().includes(text))).toEqual([]);
  },
);

test('the tick is beside the right spelling, and the misspelling is struck and named as one', () => {
  const { answer, keyWord, correctIndex, chosenIndex } = drawMistake('spelling');
  expectIn(`option-${correctIndex}`, `${keyWord}Correct answerIt was misspelt as ${answer}.`);
  expectIn(`option-${chosenIndex}`, 'Spelt correctly.');
  expect(screen.getByRole('img', { name: `Misspelling: ${[...answer].join(', ')}` })).toBeVisible();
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
