import { create } from 'zustand';
import { findRetiredQuestion, readBank } from '../services/bank';

export { lookUp } from '../services/bank';

/** The questions that a test can draw. */
export const useBankStore = create(() => readBank());

/** A past test may hold a question that has since been retired. */
export const findQuestion = (id) =>
  useBankStore.getState().questionsById.get(id) ?? findRetiredQuestion(id);
