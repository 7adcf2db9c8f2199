import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Page, PageScroll } from '../../components/Page';
import { abandon, answer, titleOf, useQuizStore } from '../../stores/quizStore';
import { Options } from './Options';
import { QuestionPage } from './QuestionPage';
import { QuizHeader } from './QuizHeader';
import { useQuestionClock } from './useQuestionClock';

export function QuizScreen({ navigation }) {
  const [isQuitting, setQuitting] = useState(false);
  const clock = useQuestionClock(isQuitting);
  const scroller = useRef(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  usePreventRemove(true, ({ data }) => {
    if (useQuizStore.getState().phase === 'running') setQuitting(true);
    else navigation.dispatch(data.action);
  });

  const beginQuestion = useCallback(() => {
    clock.restart();
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [clock]);

  const choose = useCallback(
    (chosenIndex) => {
      const finished = answer(chosenIndex, clock.take());
      if (finished)
        navigation.replace('Results', { title: titleOf(finished), answers: finished.answers });
    },
    [clock, navigation],
  );

  function quit() {
    setQuitting(false);
    abandon();
    navigation.goBack();
  }

  return (
    <Page
      header={<QuizHeader onQuit={() => setQuitting(true)} />}
      footer={
        <Button
          label="Skip"
          kind="outline"
          shownAtRef={clock.shownAtRef}
          onPress={() => choose(null)}
        />
      }
    >
      <PageScroll ref={scroller}>
        <QuestionPage isCovered={isQuitting} onShown={beginQuestion}>
          <Options shownAtRef={clock.shownAtRef} onChoose={choose} />
        </QuestionPage>
      </PageScroll>
      {isQuitting && (
        <Dialog
          title="Quit this test?"
          message="Your answers so far will not be kept."
          cancel={{ label: 'Keep going', onPress: () => setQuitting(false) }}
          confirm={{ label: 'Yes, quit', kind: 'danger', onPress: quit }}
        />
      )}
    </Page>
  );
}
