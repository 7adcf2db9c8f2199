import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { LinkCard } from '../../components/Card';
import { Pie } from '../../components/Pie';
import { countStatuses, isMastered } from '../../rules/progress';
import { formatCorrect } from '../../rules/wording';
import { useHistoryStore } from '../../stores/historyStore';
import { RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

export function TopicCard({ topic, isLocked, onPress }) {
  const styles = useStyles();
  const counts = useHistoryStore(
    useShallow(({ progress }) => countStatuses(topic.questions, progress)),
  );
  const detail = formatCorrect(counts);
  const mastered = isMastered(counts);
  const spoken = [topic.title, detail, mastered && '100%', isLocked && 'locked'];
  return (
    <LinkCard
      testID={`topic-${topic.id}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      picture={<Pie counts={counts} size={40} />}
      title={topic.title}
      detail={detail}
      badge={
        mastered && (
          <AppText variant="tag" tone="correct" style={styles.badge}>
            100%
          </AppText>
        )
      }
      endIcon={isLocked ? 'lock-closed' : undefined}
      onPress={onPress}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.correct.tint,
  },
}));
