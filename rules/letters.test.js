import { decidingPositions, mendedPositions, unmatchedPositions } from './letters.mjs';

const inCapitals = (word, positions) =>
  [...word].map((letter, at) => (positions.includes(at) ? letter.toUpperCase() : letter)).join('');

test.each([
  ['a wrong letter', 'tabel', 'tabLE'],
  ['a missing letter', 'casle', 'casTle'],
  ['a missing first letter', 'nuckle', 'Knuckle'],
  ['a letter too many', 'chimbney', 'chiMNey'],
  ['a last letter too many', 'potatoe', 'potatO'],
  ['half a double', 'rabit', 'raBBit'],
  ['a double that should be single', 'habbit', 'haBit'],
  ['the wrong letter doubled', 'parralel', 'paRaLLel'],
  ['a changed ending', 'succede', 'succEED'],
])('%s: %s is mended as %s', (_, wrong, shown) => {
  const right = shown.toLowerCase();
  expect(inCapitals(right, mendedPositions(wrong, right))).toBe(shown);
});

test('a word in a sorted list has the letters lit that part it from each neighbour', () => {
  const words = ['car', 'card', 'care', 'cat', 'dog'];
  const lit = decidingPositions(words).map((positions, at) => inCapitals(words[at], positions));
  expect(lit).toEqual(['car', 'carD', 'caRE', 'CaT', 'Dog']);
});

test('a letter is unmatched once the other word has run out of it', () => {
  expect(inCapitals('label', unmatchedPositions('label', 'table'))).toBe('labeL');
  expect(inCapitals('table', unmatchedPositions('table', 'label'))).toBe('Table');
  expect(unmatchedPositions('stop', 'pots')).toEqual([]);
});
