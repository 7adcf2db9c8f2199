import { FORMS } from './forms.mjs';
import { SHORT_PRACTICE } from './selection';

const longestWaitingFirst = (a, b) => a.answer.at - b.answer.at;

export const isPuzzle = ({ form }) => Boolean(FORMS[form].isPuzzle);

/** Those of the questions whose latest answer was wrong or skipped, each with that answer. */
export function wordsToLearn(questions, progress) {
  return questions
    .flatMap((question) => {
      const latest = progress.questions[question.id]?.latest;
      if (!latest || latest.isCorrect) return [];
      return [{ question, answer: { ...latest, questionId: question.id } }];
    })
    .sort(longestWaitingFirst);
}

/** The questions that "Practise these" asks, from the list that `wordsToLearn` gives. */
export const longestWaiting = (words) =>
  words.slice(0, SHORT_PRACTICE).map(({ question }) => question);

/**
 * The list as it is shown: each topic's words, then the puzzles, then the `earlier` words of retired
 * questions. A section's `kind` is 'topic', 'puzzles' or 'earlier'.
 */
export function sectionsOf(waiting, earlier, topics) {
  const waitingIn = (topic, arePuzzles) =>
    waiting.filter(
      ({ question }) => question.topicId === topic.id && isPuzzle(question) === arePuzzles,
    );
  return [
    ...topics.map((topic) => ({ kind: 'topic', topic, words: waitingIn(topic, false) })),
    { kind: 'puzzles', words: topics.flatMap((topic) => waitingIn(topic, true)) },
    { kind: 'earlier', words: earlier },
  ].filter(({ words }) => words.length > 0);
}
