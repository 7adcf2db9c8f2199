import { eachQuestion, quoted } from './faults.mjs';
import {
  answerOf,
  combinedWordOf,
  correctionOf,
  shownWordsOf,
  wrongOptionsOf,
} from './questions.mjs';

function editDistance(from, to) {
  let previous = Array.from({ length: to.length + 1 }, (_, index) => index);
  for (const letter of from) {
    const row = [previous[0] + 1];
    [...to].forEach((other, index) => {
      const substitution = previous[index] + (letter === other ? 0 : 1);
      row.push(Math.min(substitution, previous[index + 1] + 1, row[index] + 1));
    });
    previous = row;
  }
  return previous.at(-1);
}

function correctionCauses(question) {
  const misspelling = answerOf(question);
  const correction = correctionOf(question);
  const isClose = correction && editDistance(misspelling, correction) <= correction.length / 2;
  return isClose ? [] : [`words lacks the correct spelling of "${misspelling}"`];
}

function differences({ words }, expected) {
  const problems = {
    lacks: [...new Set(expected)].filter((word) => !words.includes(word)),
    'should not have': words.filter((word) => !expected.includes(word)),
    repeats: words.filter((word, index) => words.indexOf(word) < index),
  };
  return Object.entries(problems)
    .filter(([, found]) => found.length)
    .map(([problem, found]) => `words ${problem} ${quoted(found)}`);
}

/** The vocabulary count rests on `words`, so it must hold what the child sees and no more. */
export const checkWordLists = eachQuestion((question) => {
  switch (question.topicId) {
    case 'spelling-errors':
      return [
        ...correctionCauses(question),
        ...differences(
          question,
          [...wrongOptionsOf(question), correctionOf(question)].filter(Boolean),
        ),
      ];
    case 'combined-words':
      return differences(question, [...shownWordsOf(question), combinedWordOf(question)]);
    default:
      return differences(question, shownWordsOf(question));
  }
});
