import { useRef, useState } from 'react';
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

/** Pages through `answers`. `unit` names a page: 'question', 'mistake' or 'word'. */
export function ReviewScreen({ navigation, route }) {
  const { answers, unit, firstPage } = route.params;
  const [pageIndex, setPageIndex] = useState(firstPage);
  const page = useRef(null);
  useViewChange(pageIndex);
  const answer = answers[pageIndex];
  const question = findQuestion(answer.questionId);
  const topic = useBankStore((bank) => bank.topicsById.get(question?.topicId));
  const place = [topic?.title, `${unit} ${pageIndex + 1} of ${answers.length}`]
    .filter(Boolean)
    .join(' · ');

  function turnTo(index) {
    setPageIndex(index);
    page.current.scrollToTop();
  }

  const forward =
    pageIndex < answers.length - 1
      ? { label: 'Next', onPress: () => turnTo(pageIndex + 1) }
      : { label: 'Finish', onPress: navigation.goBack };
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
      <ButtonRow>
        <Button
          label="Previous"
          kind="outline"
          disabled={pageIndex === 0}
          onPress={() => turnTo(pageIndex - 1)}
        />
        <Button {...forward} />
      </ButtonRow>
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
