import { marked, markExplanation, markInstructions, markQuestion } from './marks.mjs';

test('instructions stress the words in capitals, but not a capital letter', () => {
  expect(markInstructions('A word that is NOT the SAME.')).toEqual([
    'A word that is ',
    marked('stressed', 'NOT'),
    ' the ',
    marked('stressed', 'SAME'),
    '.',
  ]);
});

test('an order question stresses its place and its twist', () => {
  const stressed = markQuestion('In reverse order, which word comes fourth?').filter(
    ({ mark }) => mark,
  );
  expect(stressed).toEqual([marked('stressed', 'reverse'), marked('stressed', 'fourth')]);
});

test('an explanation stresses the first whole mention of a word, and lights loose letters', () => {
  expect(markExplanation('Rest has an [s]. A restless cat cannot rest.', ['rest', 'cat'])).toEqual([
    marked('stressed', 'Rest'),
    ' has an ',
    marked('lit', '\u00A0s\u00A0'),
    '. A restless ',
    marked('stressed', 'cat'),
    ' cannot rest.',
  ]);
});
