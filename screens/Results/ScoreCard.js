import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { STATUS_WORDS } from '../../components/Icon';
import { formatDuration, formatPercent } from '../../rules/wording';
import { RADIUS, SPACE, WRAPPING_ROW } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

export function ScoreCard({ summary }) {
  const styles = useStyles();
  const { correct, total, timeMs } = summary;
  return (
    <Card style={styles.card}>
      <View>
        <AppText testID="score" variant="score" tone="accent" centred>
          {formatPercent(correct, total)}
        </AppText>
        <AppText variant="caption" tone="secondary" centred>
          {`${correct} of ${total} correct in ${formatDuration(timeMs)}`}
        </AppText>
      </View>
      <View style={styles.stats}>
        {['correct', 'incorrect', 'skipped'].map((outcome) => (
          <View key={outcome} testID={`total-${outcome}`} accessible>
            <AppText variant="display" tone={outcome} centred>
              {summary[outcome]}
            </AppText>
            <AppText variant="caption" tone="secondary" centred>
              {STATUS_WORDS[outcome]}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS.sheet },
  stats: {
    ...WRAPPING_ROW,
    justifyContent: 'space-around',
    paddingTop: SPACE.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
