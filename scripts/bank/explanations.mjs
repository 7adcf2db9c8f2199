import { answerOf, ORDINALS, wordsIn } from '../../rules/forms.mjs';
import { causeIf, eachQuestion } from './faults.mjs';
import { mentions } from './lexicon.mjs';
import { looseLetterCauses, proseCauses } from './prose.mjs';
import { answerWordsOf } from './questions.mjs';

const PLACES = [...ORDINALS, '[1-5](st|nd|rd|th)', 'last', 'top', 'middle', 'bottom'].join('|');

// "The second letter" and "comes third" are how alphabetical order is explained, so they pass.
const POSITION_REFERENCES = [
  new RegExp(`\\b(${PLACES}) (option|answer|choice|pair)s?\\b`, 'i'),
  /\b([Oo]ption|[Aa]nswer|[Cc]hoice|[Pp]air)s? ([A-E1-5]|[b-e])\b/,
  /\boption (one|two|three|four|five)\b/i,
  /\banswer is [A-E]\b/,
  /\([A-E]\)/,
];

export const checkExplanations = eachQuestion((question) => {
  const { form, explanation } = question;
  if (!explanation?.trim()) return ['has no explanation'];
  return [
    ...proseCauses('explanation', explanation),
    ...looseLetterCauses('explanation', explanation),
    ...answerWordsOf(question)
      .filter((word) => !mentions(explanation, word))
      .map((word) => `the explanation does not name "${word}"`),
    ...POSITION_REFERENCES.flatMap((pattern) => explanation.match(pattern)?.[0] ?? []).map(
      (reference) => `the explanation refers to an option by position or letter: "${reference}"`,
    ),
    ...causeIf(
      form === 'spelling' && wordsIn(explanation).includes(answerOf(question)),
      'the explanation repeats the misspelling',
    ),
  ];
});
