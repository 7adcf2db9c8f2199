import { useEffect } from 'react';
import { loadGlossary } from '../stores/bankStore';

/** Every screen but Home, likeliest first. Each is a function, so that launch does not load it. */
export const LATER_SCREENS = {
  Topic: () => require('../screens/Topic/TopicScreen').TopicScreen,
  Quiz: () => require('../screens/Quiz/QuizScreen').QuizScreen,
  Words: () => require('../screens/Words/WordsScreen').WordsScreen,
  Mock: () => require('../screens/Mock/MockScreen').MockScreen,
  Results: () => require('../screens/Results/ResultsScreen').ResultsScreen,
  Review: () => require('../screens/Review/ReviewScreen').ReviewScreen,
  Example: () => require('../screens/Review/ExampleScreen').ExampleScreen,
  Unlock: () => require('../screens/Unlock/UnlockScreen').UnlockScreen,
  Settings: () => require('../screens/Settings/SettingsScreen').SettingsScreen,
  Privacy: () => require('../screens/Settings/PrivacyScreen').PrivacyScreen,
};

// Otherwise Start would have to load the first of these, and her first answer the second.
const QUIZ_LIBRARIES = [() => require('expo-crypto'), () => require('expo-haptics')];

const PAUSE_MS = 20;

/** Loads all that and the glossary while the child reads Home. A tap is answered in the pauses. */
export function useLoadAhead() {
  useEffect(() => {
    const waiting = [...Object.values(LATER_SCREENS), loadGlossary, ...QUIZ_LIBRARIES];
    let pause = setTimeout(loadNext, PAUSE_MS);
    function loadNext() {
      waiting.shift()();
      if (waiting.length > 0) pause = setTimeout(loadNext, PAUSE_MS);
    }
    return () => clearTimeout(pause);
  }, []);
}
