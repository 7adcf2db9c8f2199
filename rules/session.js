export function isComplete(session) {
  return session.answers.length === session.questionIds.length;
}

/** A `chosenIndex` of null is a skip. */
export function addAnswer(session, question, chosenIndex, timeMs) {
  const isCorrect = chosenIndex === question.correctIndex;
  const answer = { questionId: question.id, chosenIndex, isCorrect, timeMs };
  return { ...session, answers: [...session.answers, answer] };
}

/** Skips questions until the session reaches one that `canShow(id)` allows, or its end. */
export function skipUnshowable(session, canShow) {
  const id = session.questionIds[session.answers.length];
  if (isComplete(session) || canShow(id)) return session;
  return skipUnshowable(addAnswer(session, { id }, null, 0), canShow);
}

/**
 * Where Quit and Done return to: `place` is 'topic', 'words' or 'mock'. A session names its `origin`
 * only when its kind and topic do not tell.
 */
export function originOf({ origin, kind, topicId }) {
  if (origin) return origin;
  if (kind === 'mock') return { place: 'mock', topicId };
  return { place: topicId ? 'topic' : 'words', topicId };
}
