import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { LinkRow } from '../../components/Card';
import { TopicMark } from '../../components/TopicMark';
import { useTheme } from '../../theme/theme';

export function ExampleRow({ topic, ...props }) {
  // With large text, the topic's name needs the whole row.
  const hasRoom = !useTheme().fit.hasLargeText;
  return (
    <LinkRow
      testID={`example-${topic.id}`}
      aria-label={`${topic.title}, ${topic.summary}, Example`}
      picture={<TopicMark topicId={topic.id} />}
      title={topic.title}
      detail={topic.summary}
      end={
        hasRoom && (
          <AppText variant="tag" tone="accent" style={styles.hint}>
            Example
          </AppText>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ hint: { flexShrink: 0 } });
