import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StarCount } from '../../components/StarCount';
import { countStars, hasTrophy } from '../../rules/stars';
import { formatCount } from '../../rules/wording';
import { ROW, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

const WHAT_EARNS_ONE = 'A star is for getting it right first time, or still knowing it days later.';

export function TopicStars({ questions, progress }) {
  const styles = useStyles();
  const count = countStars(questions, progress);
  const spoken = `${formatCount(count, 'star')} out of ${questions.length}. ${WHAT_EARNS_ONE}`;
  return (
    <View accessible role="img" aria-label={spoken} style={styles.row}>
      <StarCount testID="stars" count={count} isTrophy={hasTrophy(questions, progress)} isLarge />
      <AppText variant="caption" tone="secondary">
        {WHAT_EARNS_ONE}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ fit }) => ({
  row: { ...ROW, gap: SPACE.tight, paddingTop: 4, flexWrap: fit.hasLargeText ? 'wrap' : 'nowrap' },
}));
