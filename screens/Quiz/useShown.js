import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { formatPlace } from '../../rules/wording';
import { shownPosition, shownQuestion, useQuizStore } from '../../stores/quizStore';

/** The store that the quiz draws. Only a rehearsal, which has no test under way, gives another. */
export const QuizSource = createContext(useQuizStore);

/**
 * Picks one value from the quiz's state. Each part of the page asks for its own, so that an answer
 * redraws only the words that change.
 */
export const useQuiz = (pick) => useStore(useContext(QuizSource), pick);

/** Picks one value from the question on screen. */
export const useShown = (pick) => useQuiz((state) => pick(shownQuestion(state)));

export const usePlace = () =>
  useQuiz((state) => formatPlace(shownPosition(state), state.session.questionIds.length));
