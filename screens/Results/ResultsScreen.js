import { useLayoutEffect, useRef } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Page, PageScroll } from '../../components/Page';
import { summarise } from '../../rules/scoring';
import { useBankStore } from '../../stores/bankStore';
import { ResultRow } from './ResultRow';
import { ScoreCard } from './ScoreCard';

export function ResultsScreen({ navigation, route }) {
  const { title, answers } = route.params;
  const { questionsById } = useBankStore();
  const summary = summarise(answers);

  // Review's Finish sits where Done does, and renews the params to renew the guard.
  const shownAtRef = useRef(Infinity);
  useLayoutEffect(() => {
    shownAtRef.current = performance.now();
  }, [route.params]);

  const review = (how) => navigation.navigate('Review', { title, answers, ...how });

  return (
    <Page
      header={<HeaderBar title="Results" subtitle={title} />}
      footer={
        <>
          <ButtonRow>
            <Button label="Review all" kind="outline" shownAtRef={shownAtRef} onPress={review} />
            <Button
              label="Review mistakes"
              kind="outline"
              disabled={summary.correct === summary.total}
              shownAtRef={shownAtRef}
              onPress={() => review({ onlyMistakes: true })}
            />
          </ButtonRow>
          <Button label="Done" shownAtRef={shownAtRef} onPress={navigation.goBack} />
        </>
      }
    >
      <PageScroll>
        <ScoreCard summary={summary} />
        <ListCard
          items={answers}
          renderRow={(answer, style, position) => (
            <ResultRow
              key={position}
              number={position + 1}
              answer={answer}
              question={questionsById.get(answer.questionId)}
              style={style}
              shownAtRef={shownAtRef}
              onPress={() => review({ firstPage: position })}
            />
          )}
        />
      </PageScroll>
    </Page>
  );
}
