import { create } from 'zustand';
import { findRetiredQuestion, indexBank, withoutInvalidQuestions } from '../services/bank';

export { lookUp } from '../services/bank';

/** The questions that a test can draw. */
export const useBankStore = create(() => indexBank());

/**
 * Validates the bank. To keep it off Home's first frame, it is called just after that, before any
 * tap counts, and also before a saved test is offered.
 */
export function dropInvalidQuestions() {
  const mended = withoutInvalidQuestions();
  if (mended) useBankStore.setState(mended);
}

/** A past test may hold a question that has since been retired. */
export const findQuestion = (id) =>
  useBankStore.getState().questionsById.get(id) ?? findRetiredQuestion(id);
