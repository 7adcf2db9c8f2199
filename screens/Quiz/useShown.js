import { formatPlace } from '../../rules/wording';
import { shownPosition, shownQuestion, useQuizStore } from '../../stores/quizStore';

/**
 * Picks one value from the question on screen. Each part of the page asks for its own, so that an
 * answer redraws only the words that change.
 */
export const useShown = (pick) => useQuizStore((state) => pick(shownQuestion(state)));

export const usePlace = () =>
  useQuizStore((state) => formatPlace(shownPosition(state), state.session.questionIds.length));
