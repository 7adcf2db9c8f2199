import { eachQuestion } from './faults.mjs';
import { ORDINALS } from './forms.mjs';
import { baseFormOf, naughtyPhrasesIn } from './lexicon.mjs';
import { answerOf, combinedWordOf, correctionOf, wordsIn } from './questions.mjs';

const MAX_LENGTH = 300;

const PLACES = [...ORDINALS, '[1-5](st|nd|rd|th)', 'last', 'top', 'middle', 'bottom'].join('|');

// "The second letter" and "comes third" are how alphabetical order is explained, so they pass.
const POSITION_REFERENCES = [
  new RegExp(`\\b(${PLACES}) (option|answer|choice|pair)s?\\b`, 'i'),
  /\b([Oo]ption|[Aa]nswer|[Cc]hoice|[Pp]air)s? ([A-E1-5]|[b-e])\b/,
  /\boption (one|two|three|four|five)\b/i,
  /\banswer is [A-E]\b/,
  /\([A-E]\)/,
];

function wordsToName(question) {
  const answerWords = wordsIn(answerOf(question));
  switch (question.topicId) {
    case 'spelling-errors':
      return [correctionOf(question)].filter(Boolean);
    case 'combined-words':
      return [...answerWords, combinedWordOf(question)];
    default:
      return answerWords;
  }
}

export const checkExplanations = eachQuestion((question) => {
  const { explanation } = question;
  if (!explanation?.trim()) return ['has no explanation'];
  const { length } = explanation;
  // "A stone sinks" names sink.
  const named = wordsIn(explanation).flatMap((word) => [word, baseFormOf(word)]);
  const references = POSITION_REFERENCES.flatMap(
    (pattern) => explanation.match(pattern)?.[0] ?? [],
  );
  return [
    ...(length > MAX_LENGTH ? [`has ${length} characters, over ${MAX_LENGTH}`] : []),
    ...wordsToName(question)
      .filter((word) => !named.includes(word))
      .map((word) => `does not name "${word}"`),
    ...references.map((reference) => `refers to an option by position or letter: "${reference}"`),
    ...naughtyPhrasesIn(explanation).map(
      (phrase) => `has "${phrase}", which is on a profanity list`,
    ),
  ].map((cause) => `the explanation ${cause}`);
});
