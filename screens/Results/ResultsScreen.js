import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card, RowWords, useRowStyle } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Icon } from '../../components/Icon';
import { ListPage } from '../../components/ListPage';
import { NotSavedNotice } from '../../components/NotSavedNotice';
import { resultsOf } from '../../rules/results';
import { paceLines } from '../../rules/resultsWording';
import { findQuestion, useBankStore } from '../../stores/bankStore';
import { useHistoryStore } from '../../stores/historyStore';
import { ROW } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AnswerRow } from './AnswerRow';
import { ScoreCard } from './ScoreCard';
import { TopicScores } from './TopicScores';

const ROWS_UNDER_SCORE = 5;

/** The list draws these first. On an upright phone, each topic's score takes the room of one. */
function useRowsInView({ scores }) {
  const { isWide } = useTheme().fit;
  if (isWide || scores.length <= 1) return ROWS_UNDER_SCORE;
  return Math.max(ROWS_UNDER_SCORE - scores.length, 1);
}

function PaceCard({ results }) {
  return (
    <Card testID="pace" style={styles.pace}>
      <Icon name="speedometer-outline" tone="accent" />
      <RowWords {...paceLines(results)} />
    </Card>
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

function withTopic(answer, { topicsById, questionsById }) {
  const topic = topicsById.get(findQuestion(answer.questionId)?.topicId);
  const isRetired = !questionsById.has(answer.questionId);
  return { ...answer, topicId: topic?.id, guideSeconds: topic?.guideSeconds, isRetired };
}

/** A test that has just ended comes with `progressBefore`, so that Results can show what it changed. */
export function ResultsScreen({ navigation, route }) {
  const { title, progressBefore: before } = route.params;
  const bank = useBankStore();
  const after = useHistoryStore((state) => state.progress);
  const isUnsaved = useHistoryStore((state) => state.isUnsaved);
  const rowStyle = useRowStyle();
  const answers = route.params.answers.map((answer) => withTopic(answer, bank));
  const results = resultsOf(answers, bank.topics, { before, after });
  const rowsInView = useRowsInView(results);
  const mistakes = answers.filter(({ isCorrect }) => !isCorrect);

  const reviewAll = (firstPage) =>
    navigation.navigate('Review', { answers, unit: 'question', firstPage });
  const reviewMistakes = () =>
    navigation.navigate('Review', {
      answers: mistakes,
      unit: 'mistake',
      firstPage: 0,
      offersSecondTry: Boolean(before),
    });
  const renderRow = ({ item, index }) => (
    <AnswerRow
      number={index + 1}
      answer={item}
      wonStar={results.stars?.won.includes(item.questionId)}
      style={rowStyle(index, answers.length)}
      onPress={() => reviewAll(index)}
    />
  );

  return (
    <ListPage
      header={<HeaderBar title="Results" subtitle={title} topicId={results.topic?.id} />}
      lead={
        <>
          {isUnsaved && <NotSavedNotice />}
          <ScoreCard results={results} />
          <PaceCard results={results} />
          {results.scores.length > 1 && <TopicScores scores={results.scores} />}
        </>
      }
      list={{
        testID: 'answer-list',
        data: answers,
        keyExtractor: ({ questionId }) => questionId,
        initialNumToRender: rowsInView,
        renderItem: renderRow,
      }}
      footer={
        <NextSteps
          mistakes={mistakes.length}
          onReviewAll={() => reviewAll(0)}
          onReviewMistakes={reviewMistakes}
          onDone={navigation.goBack}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ pace: { ...ROW, paddingVertical: 8 } });
