import { useEffect, useState } from 'react';
import { Dialog } from '../components/Dialog';
import { originOf } from '../rules/session';
import { formatPlace } from '../rules/wording';
import { useBankStore } from '../stores/bankStore';
import { useGateStore } from '../stores/gateStore';
import { abandon, resume, titleOf, useQuizStore } from '../stores/quizStore';

// Back must not throw a child's answers away, so the choice has to be made with a button.
const stayOpen = () => {};

/** The screens between Home and the quiz, as she left them. Quit and Done return to the last. */
function routesUnder(session) {
  const { place, topicId } = originOf(session);
  if (place === 'mock') return [{ name: 'Mock' }];
  // There is no topic for the whole list of words, or if it was dropped from the bank as invalid.
  if (!useBankStore.getState().topicsById.has(topicId)) return [{ name: 'Words' }];
  if (place === 'topic') return [{ name: 'Topic', params: { topicId, filter: session.filter } }];
  return ['Topic', 'Words'].map((name) => ({ name, params: { topicId } }));
}

/** Offers an interrupted test, over whichever screen is open. */
export function ResumePrompt({ navigation }) {
  const session = useQuizStore((state) => (state.phase === 'interrupted' ? state.session : null));
  const refusedStarts = useQuizStore((state) => state.refusedStarts);
  // iOS shows only one dialog at a time, so this one waits for the adult gate to close.
  const isGateOpen = useGateStore((state) => state.request !== null);
  // iOS may never present a dialog that is part of the first screen's first render.
  const [isReady, setReady] = useState(false);
  useEffect(() => navigation.addListener('ready', () => setReady(true)), [navigation]);
  if (!session || isGateOpen || !isReady) return null;

  function resumeTest() {
    const [home] = navigation.getRootState().routes;
    resume();
    navigation.reset({ routes: [home, ...routesUnder(session), { name: 'Quiz' }] });
  }

  const place = formatPlace(session.answers.length, session.questionIds.length).toLowerCase();
  return (
    <Dialog
      // If Start was pressed, iOS must have failed to present this dialog. A new key tries again.
      key={refusedStarts}
      title="Resume or discard"
      message={`${titleOf(session)}: you stopped at ${place}. Would you like to carry on?`}
      cancel={{ label: 'Discard', onPress: abandon }}
      confirm={{ label: 'Resume', onPress: resumeTest }}
      onEscape={stayOpen}
    />
  );
}
