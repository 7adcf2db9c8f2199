import { SHORT_PRACTICE } from './selection';

const longestWaitingFirst = (a, b) => a.answer.at - b.answer.at;

/** The topic's questions whose latest answer was wrong or skipped, each with that answer. */
export function wordsToLearn(topic, progress) {
  return topic.questions
    .flatMap((question) => {
      const latest = progress.questions[question.id]?.latest;
      if (!latest || latest.isCorrect) return [];
      return [{ question, answer: { ...latest, questionId: question.id } }];
    })
    .sort(longestWaitingFirst);
}

/** The questions that "Practise these" asks. */
export function longestWaiting(words) {
  const oldest = [...words].sort(longestWaitingFirst).slice(0, SHORT_PRACTICE);
  return oldest.map(({ question }) => question);
}
