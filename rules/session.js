import { shuffle } from './selection';

export function currentQuestionId(session) {
  return session.questionIds[session.answers.length];
}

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
 * Readies a saved session for the questions that can be played today. Its answers stay; an
 * unanswered question that has gone, or been locked, gives way to another. Null if none can.
 */
export function makeResumable(session, playableQuestions, random) {
  const pool = playableQuestions
    .filter(({ topicId }) => session.kind === 'mock' || topicId === session.topicId)
    .map(({ id }) => id);
  const unused = pool.filter((id) => !session.questionIds.includes(id));
  const spares = shuffle(unused, random);
  const questionIds = session.questionIds
    .map((id, position) =>
      position < session.answers.length || pool.includes(id) ? id : spares.pop(),
    )
    .filter(Boolean);
  const resumable = { ...session, questionIds };
  return isComplete(resumable) ? null : resumable;
}
