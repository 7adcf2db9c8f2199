import { shuffle } from './selection';

export function isComplete(session) {
  return session.answers.length === session.questionIds.length;
}

/** A `chosenIndex` of null is a skip. */
export function addAnswer(session, question, chosenIndex, timeMs) {
  const isCorrect = chosenIndex === question.correctIndex;
  const answer = { questionId: question.id, chosenIndex, isCorrect, timeMs };
  return { ...session, answers: [...session.answers, answer] };
}

/**
 * Readies a saved session for today's bank. Its answers stay; an unanswered question that is not
 * `isInBank` gives way to one of the `spareIds`. Null if that leaves nothing to answer.
 */
export function makeResumable(session, isInBank, spareIds, random) {
  const unused = spareIds.filter((id) => !session.questionIds.includes(id));
  const spares = shuffle(unused, random);
  const questionIds = session.questionIds
    .map((id, position) => (position < session.answers.length || isInBank(id) ? id : spares.pop()))
    .filter(Boolean);
  const resumable = { ...session, questionIds };
  return isComplete(resumable) ? null : resumable;
}
