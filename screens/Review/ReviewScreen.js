import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { HeaderBar } from '../../components/HeaderBar';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useViewChange } from '../../components/tapGuard';
import { formatDuration, MISSING_QUESTION } from '../../rules/wording';
import { findQuestion, useBankStore } from '../../stores/bankStore';
import { LessonPage } from './LessonPage';
import { TryAgainButton } from './TryAgainButton';

const PageButtons = memo(function PageButtons({ isFirst, isLast, onTurn, onFinish }) {
  return (
    <ButtonRow>
      <Button label="Previous" kind="outline" disabled={isFirst} onPress={() => onTurn(-1)} />
      <Button label={isLast ? 'Finish' : 'Next'} onPress={isLast ? onFinish : () => onTurn(1)} />
    </ButtonRow>
  );
});

/**
 * Pages through `answers`. `unit` names a page: 'question', 'mistake' or 'word'. `offersSecondTry`
 * is set when they are the mistakes of the test that has just finished.
 */
export function ReviewScreen({ navigation, route }) {
  const { answers, unit, firstPage, offersSecondTry } = route.params;
  const [pageIndex, setPageIndex] = useState(firstPage);
  const page = useRef(null);
  useViewChange(pageIndex);
  const answer = answers[pageIndex];
  const isLast = pageIndex === answers.length - 1;
  const question = findQuestion(answer.questionId);
  const topic = useBankStore((bank) => bank.topicsById.get(question?.topicId));
  const place = [topic?.title, `${unit} ${pageIndex + 1} of ${answers.length}`]
    .filter(Boolean)
    .join(' · ');

  const turn = useCallback(
    (step) => {
      setPageIndex((index) => (answers[index + step] ? index + step : index));
      page.current.scrollToTop();
    },
    [answers],
  );

  const frame = {
    ref: page,
    header: (
      <Announced message={place}>
        <HeaderBar
          title="Review"
          subtitle={place}
          onBack={navigation.goBack}
          end={
            <AppText variant="caption" tone="secondary" style={styles.time}>
              {formatDuration(answer.timeMs)}
            </AppText>
          }
        />
      </Announced>
    ),
    footer: (
      <>
        {isLast && offersSecondTry && <TryAgainButton mistakes={answers} navigation={navigation} />}
        <PageButtons
          isFirst={pageIndex === 0}
          isLast={isLast}
          onTurn={turn}
          onFinish={navigation.goBack}
        />
      </>
    ),
  };

  if (question) return <LessonPage question={question} answer={answer} {...frame} />;
  return (
    <Page {...frame}>
      <Notice tone="unattempted" icon="archive-outline" message={MISSING_QUESTION} />
    </Page>
  );
}

const styles = StyleSheet.create({ time: { paddingHorizontal: 6 } });
