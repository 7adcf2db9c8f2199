import { answerOf, promptGroups, wordsIn } from '../../rules/forms.mjs';

export const wrongOptionsOf = ({ options, correctIndex }) =>
  options.filter((_, index) => index !== correctIndex);

export const promptWordsOf = (question) => promptGroups(question).flat();

export const pairings = (firsts, seconds) =>
  firsts.flatMap((first) => seconds.map((second) => [first, second]));

/** The nine ways to take a word from each group of "(a, b, c) (d, e, f)". */
export const pairingsOf = (question) => pairings(...promptGroups(question));

/** The answer's words, with a misspelling corrected and a joined word added. */
export function answerWordsOf(question) {
  if (question.form === 'spelling') return [question.keyWord];
  const words = wordsIn(answerOf(question));
  return question.form === 'join' ? [...words, words.join('')] : words;
}

/** What the question's `words` should hold. */
export const vocabularyOf = (question) => [
  ...new Set([
    ...promptWordsOf(question),
    ...answerWordsOf(question),
    ...wrongOptionsOf(question).flatMap(wordsIn),
  ]),
];

export const questionsAndExamples = ({ topics, questions }) => [
  ...questions,
  ...topics.flatMap(({ examples }) => examples),
];

/** The questions of each topic that has any, as [topicId, questions]. */
export function questionsByTopic({ questions }) {
  const topicIds = new Set(questions.map(({ topicId }) => topicId));
  return [...topicIds].map((id) => [id, questions.filter(({ topicId }) => topicId === id)]);
}
