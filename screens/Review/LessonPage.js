import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusIcon } from '../../components/Icon';
import { MarkedText } from '../../components/MarkedText';
import { Page } from '../../components/Page';
import { lessonFor } from '../../rules/lesson.mjs';
import { marked } from '../../rules/marks.mjs';
import { lookUp, useBankStore } from '../../stores/bankStore';
import { RADIUS, ROW } from '../../theme/metrics';
import { LessonCard } from './LessonCard';
import { MarkedOption } from './MarkedOption';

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

/** A retired question's words may have left the glossary, and are then not listed. */
function OtherWords({ words }) {
  if (words.length === 0) return null;
  return (
    <Card testID="other-words">
      <Heading level={3}>The other words</Heading>
      {words.map((word, index) => (
        <MarkedText
          key={index}
          tone="secondary"
          pieces={[marked('stressed', `${word} `), lookUp(word).meaning]}
        />
      ))}
    </Card>
  );
}

/**
 * One question as a lesson. `answer` is the child's; a worked example has none, and has its topic's
 * `tip` instead. The other props are Page's.
 */
export function LessonPage({ question, answer, tip, ...pageProps }) {
  const topic = useBankStore((bank) => bank.topicsById.get(question.topicId));
  const lesson = lessonFor(question, answer?.chosenIndex ?? null);
  const wasRight = answer?.chosenIndex === question.correctIndex;
  return (
    <View testID={`question-${question.id}`} style={styles.page}>
      <Page lead={<LessonCard topic={topic} question={question} lesson={lesson} />} {...pageProps}>
        <MarkedOption
          option={lesson.right}
          status="correct"
          keyWord={question.keyWord}
          labels={wasRight ? ['Correct answer', 'Your answer'] : ['Correct answer']}
        />
        {lesson.wrong && (
          <MarkedOption option={lesson.wrong} status="incorrect" labels={['Your answer']} />
        )}
        {answer?.chosenIndex === null && <Skipped />}
        {lesson.why && (
          <Card testID="explanation" tone="accent" style={styles.note}>
            <Heading level={3} tone="accent">
              Why
            </Heading>
            <MarkedText pieces={lesson.why} />
          </Card>
        )}
        {tip && (
          <Card testID="tip" style={styles.note}>
            <Heading level={3} tone="accent">
              Tip
            </Heading>
            <AppText>{tip}</AppText>
          </Card>
        )}
        <OtherWords words={lesson.otherWords.filter(lookUp)} />
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  skipped: { ...ROW, gap: 6, paddingVertical: 7, borderRadius: RADIUS.control },
  note: { gap: 2, paddingVertical: 8 },
});
