import { shownQuestion, useQuizStore } from '../../stores/quizStore';

/**
 * Picks one value from the question on screen. Each part of the page asks for its own, so that an
 * answer redraws only the words that change.
 */
export function useShown(pick) {
  return useQuizStore((state) => pick(shownQuestion(state)));
}
