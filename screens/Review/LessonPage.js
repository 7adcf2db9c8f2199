import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, StatusIcon } from '../../components/Icon';
import { MarkedText } from '../../components/MarkedText';
import { Page } from '../../components/Page';
import { isStretch, lessonFor } from '../../rules/lesson.mjs';
import { markExplanation } from '../../rules/marks.mjs';
import { entryFor } from '../../stores/entryFor';
import { RADIUS, ROW } from '../../theme/metrics';
import { LessonCard } from './LessonCard';
import { MarkedOption } from './MarkedOption';
import { OtherWords } from './OtherWords';

function Skipped() {
  return (
    <Card accessible tone="skipped" style={styles.skipped}>
      <StatusIcon status="skipped" />
      <AppText variant="label" tone="skipped">
        Skipped
      </AppText>
    </Card>
  );
}

function StretchNote() {
  return (
    <View testID="stretch" style={styles.stretch}>
      <Icon name="trending-up" size="small" tone="accent" />
      <AppText variant="tag" tone="accent">
        A stretch question: it is meant to be hard.
      </AppText>
    </View>
  );
}

function Note({ title, pieces, ...cardProps }) {
  return (
    <Card style={styles.note} {...cardProps}>
      <Heading level={3} tone="accent">
        {title}
      </Heading>
      <MarkedText pieces={pieces} />
    </Card>
  );
}

/**
 * One question as a lesson. `answer` is the child's, and is left out if she asked to be shown a
 * worked example. `tip` is a topic's advice on method. The other props are Page's.
 */
export function LessonPage({ question, answer, tip, ...pageProps }) {
  const lesson = lessonFor(question, answer?.chosenIndex ?? null);
  const wasRight = answer?.chosenIndex === question.correctIndex;
  // The lesson card and the last list give the key word's example with its meaning. If the meaning
  // is anywhere else, the example comes after Why, so that it does not push the answers out of view.
  const isExampleGiven = [lesson.picture.defines, ...lesson.otherWords].includes(question.keyWord);
  const example = !isExampleGiven && entryFor(question, question.keyWord).example;
  return (
    <View testID={`question-${question.id}`} style={styles.page}>
      <Page lead={<LessonCard question={question} lesson={lesson} />} {...pageProps}>
        <MarkedOption
          question={question}
          option={lesson.right}
          status="correct"
          labels={wasRight ? ['Correct answer', 'Your answer'] : ['Correct answer']}
        />
        {lesson.wrong && (
          <MarkedOption
            question={question}
            option={lesson.wrong}
            status="incorrect"
            labels={['Your answer']}
          />
        )}
        {answer?.chosenIndex === null && <Skipped />}
        {answer && !wasRight && isStretch(question) && <StretchNote />}
        {lesson.why && <Note testID="explanation" tone="accent" title="Why" pieces={lesson.why} />}
        {tip && <Note testID="tip" title="Tip" pieces={[tip]} />}
        {example && (
          <Note
            testID="in-a-sentence"
            title="In a sentence"
            pieces={markExplanation(example, [question.keyWord])}
          />
        )}
        <OtherWords question={question} lesson={lesson} />
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  skipped: { ...ROW, gap: 6, paddingVertical: 7, borderRadius: RADIUS.control },
  stretch: { ...ROW, gap: 6, justifyContent: 'center' },
  note: { gap: 2, paddingVertical: 8 },
});
