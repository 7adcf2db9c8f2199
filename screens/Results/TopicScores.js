import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TopicMark } from '../../components/TopicMark';
import { scoresHeading } from '../../rules/resultsWording';
import { ROW } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

export function TopicScores({ scores }) {
  const styles = useStyles();
  return (
    <Card>
      <Heading>{scoresHeading(scores)}</Heading>
      {scores.map(({ topic, correct, total }) => (
        <View key={topic.id} testID={`score-${topic.id}`} accessible style={styles.row}>
          <TopicMark topicId={topic.id} size="small" />
          <AppText style={styles.title}>{topic.title}</AppText>
          <AppText variant="label">{`${correct}/${total}`}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ fit }) => ({
  row: { ...ROW, flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  // With large text, the score drops to a line of its own.
  title: { flexGrow: 1, width: fit.hasLargeText ? '80%' : 0 },
}));
