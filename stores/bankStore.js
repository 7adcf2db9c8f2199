import { create } from 'zustand';
import { findRetiredQuestion, loadBank } from '../services/bank';

export { loadGlossary, lookUp } from '../services/bank';

/** The questions that a test can draw. */
export const useBankStore = create(() => loadBank());

export const isRetired = ({ id }) => !useBankStore.getState().questionsById.has(id);

/** A live or a retired question. Undefined if it, or its topic, was dropped as invalid. */
export function findQuestion(id) {
  const { questionsById, topicsById } = useBankStore.getState();
  const question = questionsById.get(id) ?? findRetiredQuestion(id);
  return topicsById.has(question?.topicId) ? question : undefined;
}
