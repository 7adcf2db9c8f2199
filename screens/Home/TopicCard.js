import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowWords, TappableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pie } from '../../components/Pie';
import { StarCount } from '../../components/StarCount';
import { TopicMark } from '../../components/TopicMark';
import { countStatuses, isMastered } from '../../rules/progress';
import { countStars, hasTrophy } from '../../rules/stars';
import { formatCorrect, formatCount } from '../../rules/wording';
import { ROW, WRAPPING_ROW } from '../../theme/metrics';
import { themedStyles, useTheme } from '../../theme/theme';

export function TopicCard({ topic, progress, isLocked, onPress }) {
  const styles = useStyles();
  const { scale } = useTheme().fit;
  const counts = countStatuses(topic.questions, progress);
  const stars = countStars(topic.questions, progress);
  const isTrophy = hasTrophy(topic.questions, progress);
  const tally = formatCorrect(counts);
  const spoken = [
    topic.title,
    topic.summary,
    tally,
    isMastered(counts) && '100%',
    stars > 0 && formatCount(stars, 'star'),
    isTrophy && 'trophy',
    isLocked && 'locked',
  ];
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
        {isLocked ? (
          <Icon name="lock-closed" size="small" />
        ) : (
          <StarCount testID={`stars-${topic.id}`} count={stars} isTrophy={isTrophy} />
        )}
        <Pie counts={counts} size={30 * scale} />
        <AppText variant="note" tone="secondary">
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
  // The tally wraps to a line of its own, under the stars and the pie.
  progress: {
    ...WRAPPING_ROW,
    columnGap: 4,
    ...(!fit.hasLargeText && { justifyContent: 'flex-end', width: 82 * fit.scale }),
  },
}));
