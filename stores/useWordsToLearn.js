import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { questionsToCheck, sizeOfCheck } from '../rules/check';
import { playableTopics } from '../rules/locks';
import { wordsToLearn } from '../rules/wordsToLearn';
import { useBankStore } from './bankStore';
import { useUnlockStore } from './unlockStore';

const MINUTE_MS = 60_000;

/** Questions become ready for Check as time passes, whether the app is open or put away. */
function whenTimePasses(listener) {
  const ticker = setInterval(listener, MINUTE_MS);
  const returns = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(ticker);
    returns.remove();
  };
}

/**
 * The words `waiting` in every playable topic, or in the one with `topicId`. `drawCheck()` gives the
 * questions that a Check would ask at this moment, and `checkSize` is their number.
 */
export function useWordsToLearn(progress, topicId) {
  const fullUnlocked = useUnlockStore((state) => state.fullUnlocked);
  const questions = playableTopics(useBankStore().topics, fullUnlocked)
    .filter(({ id }) => !topicId || id === topicId)
    .flatMap((topic) => topic.questions);
  const drawCheck = () => questionsToCheck(questions, progress, Date.now());
  const checkSize = useSyncExternalStore(whenTimePasses, () =>
    sizeOfCheck(questions, progress, Date.now()),
  );
  return { waiting: wordsToLearn(questions, progress), checkSize, drawCheck };
}
