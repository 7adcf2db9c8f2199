import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Page } from '../../components/Page';
import { abandon, answer, titleOf, useQuizStore } from '../../stores/quizStore';
import { Options } from './Options';
import { QuestionWords } from './QuestionWords';
import { QuizHeader } from './QuizHeader';
import { useQuestionClock } from './useQuestionClock';
import { useShown } from './useShown';

/** Hides the question while the clock is stopped, so that the pause is no thinking time. */
function QuestionPage({ isCovered, children }) {
  const id = useShown((question) => question.id);
  return (
    <View testID={`question-${id}`} style={isCovered ? styles.covered : styles.page}>
      {children}
    </View>
  );
}

export function QuizScreen({ navigation }) {
  const [isQuitting, setQuitting] = useState(false);
  const clock = useQuestionClock(isQuitting);
  const page = useRef(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // Back asks the same question as Quit. The iOS swipe, which this could not stop, is turned off.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (useQuizStore.getState().phase !== 'running') return;
        event.preventDefault();
        setQuitting(true);
      }),
    [navigation],
  );

  const beginQuestion = useCallback(
    (question) => {
      clock.time(question);
      page.current?.scrollToTop();
    },
    [clock],
  );

  const choose = useCallback(
    (chosenIndex) => {
      const finished = answer(chosenIndex, clock.read());
      if (!finished) return;
      const { session, progressBefore } = finished;
      navigation.replace('Results', {
        title: titleOf(session),
        answers: session.answers,
        progressBefore,
      });
    },
    [clock, navigation],
  );

  function quit() {
    setQuitting(false);
    abandon();
    navigation.goBack();
  }

  return (
    <>
      <QuestionPage isCovered={isQuitting}>
        <Page
          ref={page}
          header={<QuizHeader onQuit={() => setQuitting(true)} />}
          lead={<QuestionWords onShown={beginQuestion} />}
          footer={<Button label="Skip" kind="outline" onPress={() => choose(null)} />}
          footerUnder="lead"
        >
          <Options onChoose={choose} />
        </Page>
      </QuestionPage>
      {isQuitting && (
        <Dialog
          title="Quit this test?"
          message="Your answers so far will not be kept."
          cancel={{ label: 'Keep going', onPress: () => setQuitting(false) }}
          confirm={{ label: 'Yes, quit', kind: 'danger', onPress: quit }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, covered: { flex: 1, opacity: 0 } });
