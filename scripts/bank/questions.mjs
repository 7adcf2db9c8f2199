export const wordsIn = (text) => text.toLowerCase().match(/[a-z]+/g) ?? [];

export const answerOf = ({ options, correctIndex }) => options[correctIndex];

export const wrongOptionsOf = ({ options, correctIndex }) =>
  options.filter((_, index) => index !== correctIndex);

/** A prompt that asks a question is fixed wording, so it holds no vocabulary. */
export const promptWordsOf = ({ prompt }) => (prompt.endsWith('?') ? [] : wordsIn(prompt));

export const shownWordsOf = (question) => [
  ...promptWordsOf(question),
  ...question.options.flatMap(wordsIn),
];

/** The nine ways to take a word from each group of "(a, b, c) (d, e, f)". */
export function pairingsOf({ prompt }) {
  const [firstGroup, secondGroup] = prompt.split(') (').map(wordsIn);
  return firstGroup.flatMap((first) => secondGroup.map((second) => [first, second]));
}

export const asPair = (words) => words.join(' – ');

export const asJoin = (words) => words.join(' + ');

export const combinedWordOf = (question) => wordsIn(answerOf(question)).join('');

/** The bank has no field for a correction: it is the entry of `words` that is not shown. */
export const correctionOf = (question) =>
  question.words.find((word) => !question.options.includes(word));

/** The questions of each topic that has any, as [topicId, questions]. */
export function questionsByTopic({ questions }) {
  const topicIds = new Set(questions.map(({ topicId }) => topicId));
  return [...topicIds].map((id) => [id, questions.filter(({ topicId }) => topicId === id)]);
}
