import {
  formatDuration,
  formatList,
  formatPercent,
  questionLabel,
  splitAtKeyWords,
} from './wording';

test.each([
  [0, '0.0 s'],
  [4200, '4.2 s'],
  [59_949, '59.9 s'],
  [59_950, '1 min 00 s'],
  [119_600, '2 min 00 s'],
  [185_000, '3 min 05 s'],
])('%i ms reads "%s"', (ms, words) => expect(formatDuration(ms)).toBe(words));

test.each([
  [3, 40, '7.5%'],
  [36, 40, '90%'],
  [2, 3, '66.7%'],
  [0, 0, '0%'],
])('%i of %i is %s', (part, whole, words) => expect(formatPercent(part, whole)).toBe(words));

test('a question is labelled by its prompt, or by its options where the prompt is fixed', () => {
  const options = ['elm', 'ash'];
  expect(questionLabel({ prompt: 'TREE', options })).toBe('TREE');
  expect(questionLabel({ prompt: 'Which word comes first?', options })).toBe('elm, ash');
});

test('a list reads as a sentence would', () => {
  expect([['a'], ['a', 'b'], ['a', 'b', 'c']].map(formatList)).toEqual([
    'a',
    'a and b',
    'a, b and c',
  ]);
});

test("an explanation stresses the answer, the child's choice and the joined word, once each", () => {
  const question = {
    prompt: '(rest, doze) (rain, fog)',
    options: ['rest + rain', 'doze + fog'],
    correctIndex: 0,
    words: ['rest', 'doze', 'rain', 'fog', 'restrain'],
    explanation: 'Rest + rain is restrain. Rest is like doze.',
  };
  const stressed = (chosenIndex) =>
    splitAtKeyWords(question, chosenIndex).filter((_, index) => index % 2 === 1);
  expect(stressed(null)).toEqual(['Rest', 'rain', 'restrain']);
  expect(stressed(1)).toEqual(['Rest', 'rain', 'restrain', 'doze']);
  expect(splitAtKeyWords(question, 1).join('')).toBe(question.explanation);
});
