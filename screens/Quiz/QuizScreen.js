import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Page } from '../../components/Page';
import { Question } from '../../components/question/Question';
import { useBankStore } from '../../stores/bankStore';
import { abandon, answer, shownQuestion, titleOf, useQuizStore } from '../../stores/quizStore';
import { QuizHeader } from './QuizHeader';
import { useQuestionClock } from './useQuestionClock';
import { usePlace, useShown } from './useShown';

/** Hides the question while the clock is stopped, so that she cannot use the pause to think. */
function QuestionPage({ isCovered, children }) {
  const id = useShown((question) => question.id);
  return (
    <View testID={`question-${id}`} style={isCovered ? styles.covered : styles.page}>
      {children}
    </View>
  );
}

/** Calls `onShown` as each question appears. */
function ShownQuestion({ onShown, onChoose }) {
  const question = useQuizStore(shownQuestion);
  const place = usePlace();
  useLayoutEffect(() => onShown(), [onShown, question]);
  return (
    <Question
      question={question}
      instructions={useBankStore.getState().topicsById.get(question.topicId).instructions}
      place={place}
      passLabel="Skip"
      onChoose={onChoose}
    />
  );
}

export function QuizScreen({ navigation }) {
  const [isQuitting, setQuitting] = useState(false);
  const clock = useQuestionClock(isQuitting);
  const page = useRef(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // Back opens the same dialog as Quit. This cannot stop the iOS swipe, so the stack turns that off.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (useQuizStore.getState().phase !== 'running') return;
        event.preventDefault();
        setQuitting(true);
      }),
    [navigation],
  );

  const beginQuestion = useCallback(() => {
    clock.restart();
    page.current?.scrollToTop();
  }, [clock]);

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
        <Page ref={page} header={<QuizHeader onQuit={() => setQuitting(true)} />}>
          <ShownQuestion onShown={beginQuestion} onChoose={choose} />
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
