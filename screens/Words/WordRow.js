import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { LinkRow } from '../../components/Card';
import { TopicMark } from '../../components/TopicMark';
import { entryFor } from '../../stores/entryFor';
import { ROW, SPACE } from '../../theme/metrics';

const TITLES = { puzzles: 'Puzzles to try again', earlier: 'Earlier words' };

export function SectionHeading({ section: { kind, topic } }) {
  return (
    <View style={styles.heading}>
      {topic && <TopicMark topicId={topic.id} size="small" />}
      <Heading>{topic?.title ?? TITLES[kind]}</Heading>
      {kind === 'earlier' && (
        <AppText variant="caption" tone="secondary" style={styles.note}>
          These are no longer asked, but you can still read them.
        </AppText>
      )}
    </View>
  );
}

/** A puzzle shows what it asked, since its word's meaning was not what she missed. */
export function PuzzleRow({ question, ...props }) {
  return (
    <LinkRow
      testID={`word-${question.id}`}
      aria-label={`${question.keyWord}, ${question.prompt}`}
      picture={<TopicMark topicId={question.topicId} size="small" />}
      title={question.keyWord}
      detail={question.prompt}
      {...props}
    />
  );
}

export function WordRow({ question, isCovered, ...props }) {
  const { meaning } = entryFor(question, question.keyWord);
  const detail = isCovered ? 'Tap to see the meaning' : meaning;
  return (
    <LinkRow
      testID={`word-${question.id}`}
      aria-label={`${question.keyWord}, ${detail}`}
      title={question.keyWord}
      detail={detail}
      detailTone={isCovered ? 'accent' : 'secondary'}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  heading: { ...ROW, flexWrap: 'wrap', gap: SPACE.tight, rowGap: 2, paddingVertical: SPACE.tight },
  note: { width: '100%' },
});
