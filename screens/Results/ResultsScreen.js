import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card, ListCard, RowWords } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Icon } from '../../components/Icon';
import { NotSavedNotice } from '../../components/NotSavedNotice';
import { Page } from '../../components/Page';
import { GUIDE_MS, isSlow } from '../../rules/pace';
import { countStatuses } from '../../rules/progress';
import { topicScores } from '../../rules/results';
import { summarise } from '../../rules/scoring';
import { formatDuration, formatRoughDuration } from '../../rules/wording';
import { findQuestion, useBankStore } from '../../stores/bankStore';
import { useHistoryStore } from '../../stores/historyStore';
import { ROW } from '../../theme/metrics';
import { AnswerRow } from './AnswerRow';
import { ScoreCard } from './ScoreCard';
import { TopicScores } from './TopicScores';

function PaceCard({ summary: { timeMs, total } }) {
  const guide = formatRoughDuration(GUIDE_MS);
  const advice = isSlow(timeMs / total)
    ? `Aim for under ${guide} each.`
    : `The guide is ${guide} each.`;
  return (
    <Card testID="pace" style={styles.pace}>
      <Icon name="speedometer-outline" tone="accent" />
      <RowWords
        title={`${formatRoughDuration(timeMs / total)} a question`}
        detail={`${formatDuration(timeMs)} in all. ${advice}`}
      />
    </Card>
  );
}

function AnswerList({ answers, rowsInView, onOpen }) {
  // The rows in view are drawn with the score, and the rest of a mock's fifty just after.
  const drawn = useDeferredValue(answers, answers.slice(0, rowsInView));
  return (
    <ListCard
      items={drawn}
      renderRow={(answer, style, position) => (
        <AnswerRow
          key={position}
          number={position + 1}
          answer={answer}
          style={style}
          onPress={() => onOpen(position)}
        />
      )}
    />
  );
}

function NextSteps({ mistakes, onReviewAll, onReviewMistakes, onDone }) {
  const reviewMistakes = {
    label: 'Review mistakes',
    disabled: !mistakes,
    onPress: onReviewMistakes,
  };
  const done = { label: 'Done', onPress: onDone };
  const [main, other] = mistakes ? [reviewMistakes, done] : [done, reviewMistakes];
  return (
    <>
      <Button {...main} />
      <ButtonRow>
        <Button label="Review all" kind="outline" onPress={onReviewAll} />
        <Button kind="outline" {...other} />
      </ButtonRow>
    </>
  );
}

/** A test that has just ended comes with `progressBefore`, so that its pie can show the change. */
export function ResultsScreen({ navigation, route }) {
  const { title, answers, progressBefore } = route.params;
  const { topics } = useBankStore();
  const progress = useHistoryStore((state) => state.progress);
  const isUnsaved = useHistoryStore((state) => state.isUnsaved);
  const summary = summarise(answers);
  const scores = topicScores(
    answers,
    topics,
    ({ questionId }) => findQuestion(questionId)?.topicId,
  );
  const onlyTopic = scores.length === 1 ? scores[0].topic : null;
  const countsIn = (each) => countStatuses(onlyTopic.questions, each);
  const pie = onlyTopic &&
    progressBefore && { before: countsIn(progressBefore), after: countsIn(progress) };
  const mistakes = answers.filter(({ isCorrect }) => !isCorrect);

  const reviewAll = (firstPage) =>
    navigation.navigate('Review', { answers, unit: 'question', firstPage });

  return (
    <Page
      header={<HeaderBar title="Results" subtitle={title} topicId={onlyTopic?.id} />}
      lead={
        <>
          {isUnsaved && <NotSavedNotice />}
          <ScoreCard summary={summary} pie={pie} />
          <PaceCard summary={summary} />
          {scores.length > 1 && <TopicScores scores={scores} />}
        </>
      }
      footer={
        <NextSteps
          mistakes={mistakes.length}
          onReviewAll={() => reviewAll(0)}
          onReviewMistakes={() =>
            navigation.navigate('Review', {
              answers: mistakes,
              unit: 'mistake',
              firstPage: 0,
              offersSecondTry: Boolean(progressBefore),
            })
          }
          onDone={navigation.goBack}
        />
      }
    >
      <AnswerList answers={answers} rowsInView={onlyTopic ? 5 : 1} onOpen={reviewAll} />
    </Page>
  );
}

const styles = StyleSheet.create({ pace: { ...ROW, paddingVertical: 8 } });
