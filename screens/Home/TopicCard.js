import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowWords, TappableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pie } from '../../components/Pie';
import { TopicMark } from '../../components/TopicMark';
import { isMastered } from '../../rules/progress';
import { formatCorrect } from '../../rules/wording';
import { ROW } from '../../theme/metrics';
import { themedStyles, useTheme } from '../../theme/theme';

export function TopicCard({ topic, counts, isLocked, onPress }) {
  const styles = useStyles();
  const { scale } = useTheme().fit;
  const tally = formatCorrect(counts);
  const mastered = isMastered(counts);
  const spoken = [topic.title, topic.summary, tally, mastered && '100%', isLocked && 'locked'];
  return (
    <TappableCard
      testID={`topic-${topic.id}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.card, isLocked && styles.quiet]}
      onPress={onPress}
    >
      <TopicMark topicId={topic.id} isQuiet={isLocked} />
      <RowWords title={topic.title} detail={topic.summary} />
      <View style={styles.progress}>
        {(isLocked || mastered) && (
          <Icon
            name={isLocked ? 'lock-closed' : 'trophy'}
            tone={isLocked ? 'secondary' : 'correct'}
            size="small"
            style={styles.sign}
          />
        )}
        <Pie counts={counts} size={30 * scale} />
        <AppText variant="note" tone="secondary" centred>
          {tally}
        </AppText>
      </View>
    </TappableCard>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  card: {
    // With large text, the topic's name needs the whole width.
    ...(!fit.hasLargeText && ROW),
    gap: fit.spacing + 1,
    paddingHorizontal: fit.spacing + 2,
    paddingVertical: 5,
    flexGrow: 1,
    width: fit.isTurned ? '45%' : '100%',
  },
  quiet: { backgroundColor: colors.background },
  progress: fit.hasLargeText ? ROW : { alignItems: 'center', width: 80 * fit.scale },
  sign: fit.hasLargeText ? {} : { position: 'absolute', left: 2, top: 7 * fit.scale },
}));
