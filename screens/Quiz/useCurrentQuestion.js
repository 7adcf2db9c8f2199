import { currentQuestionId } from '../../rules/session';
import { useBankStore } from '../../stores/bankStore';
import { useQuizStore } from '../../stores/quizStore';

/**
 * Picks one value from the question on screen. Each part of the page asks for its own, so that an
 * answer redraws only the words that change.
 */
export function useCurrentQuestion(pick) {
  const { questionsById, topicsById } = useBankStore.getState();
  return useQuizStore(({ session }) => {
    const question = questionsById.get(currentQuestionId(session));
    return pick({ session, question, topic: topicsById.get(question.topicId) });
  });
}
