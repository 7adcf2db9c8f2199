import { create } from 'zustand';
import { findRetiredQuestion, loadBank } from '../services/bank';

export { loadGlossary, lookUp } from '../services/bank';

/** The questions that a test can draw. */
export const useBankStore = create(() => loadBank());

/** A live or a retired question. Undefined if it, or its topic, was dropped as invalid. */
export function findQuestion(id) {
  const { questionsById, topicsById } = useBankStore.getState();
  const question = questionsById.get(id) ?? findRetiredQuestion(id);
  return topicsById.has(question?.topicId) ? question : undefined;
}

/** The ids of the questions that she has met and the bank no longer has. */
export const replacedIds = (progress) =>
  Object.keys(progress.questions).filter((id) => !useBankStore.getState().questionsById.has(id));

/** Those questions themselves, from every topic or from the one with `topicId`. */
export const replacedQuestions = (progress, topicId) =>
  replacedIds(progress)
    .flatMap((id) => findQuestion(id) ?? [])
    .filter((question) => !topicId || question.topicId === topicId);
