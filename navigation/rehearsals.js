import { createStore } from 'zustand';
import { NO_PROGRESS } from '../rules/progress';
import { addAnswer } from '../rules/session';
import { MockScreen } from '../screens/Mock/MockScreen';
import { QuizScreen } from '../screens/Quiz/QuizScreen';
import { QuizSource } from '../screens/Quiz/useShown';
import { ResultsScreen } from '../screens/Results/ResultsScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { TopicScreen } from '../screens/Topic/TopicScreen';
import { WordsScreen } from '../screens/Words/WordsScreen';
import { useBankStore } from '../stores/bankStore';
import { loadMocks } from '../stores/historyStore';
import { newSession } from '../stores/quizStore';

/** The screens that may follow each one, likeliest first. */
const FOLLOWERS = {
  Home: ['Topic', 'Mock', 'Words'],
  Topic: ['Quiz'],
  Mock: ['Results', 'Quiz'],
  Words: ['Review', 'Quiz'],
  Quiz: ['Results', 'Review'],
  Results: ['Review'],
};

export const nextToRehearse = (after, rehearsed) =>
  FOLLOWERS[after]?.find((screen) => !rehearsed.has(screen));

/** Only the Mock hub draws something that the launch has not read. */
export async function loadDataFor(screen) {
  if (screen === 'Mock') await loadMocks();
}

/** The screen as it would be after a made-up test, of each topic's first question. */
export function rehearsalOf(screen, navigation) {
  const { topics } = useBankStore.getState();
  const questions = topics.map((topic) => topic.questions[0]);
  const session = questions.reduce(
    (answered, question) => addAnswer(answered, question, 0, 0),
    newSession({}, questions),
  );
  const { answers } = session;
  const topicId = topics[0].id;
  const opened = (Screen, params) => <Screen navigation={navigation} route={{ params }} />;
  return {
    Topic: () => opened(TopicScreen, { topicId }),
    Quiz: () => (
      <QuizSource value={createStore(() => ({ session }))}>{opened(QuizScreen)}</QuizSource>
    ),
    Results: () => opened(ResultsScreen, { answers, progressBefore: NO_PROGRESS }),
    Review: () => opened(ReviewScreen, { answers, firstPage: answers.length - 1 }),
    Words: () => opened(WordsScreen),
    Mock: () => opened(MockScreen),
  }[screen]();
}
