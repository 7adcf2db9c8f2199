import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Flourish } from '../../components/Flourish';
import { STATUS_WORDS } from '../../components/Icon';
import { Pie } from '../../components/Pie';
import { headingFor, pieChange } from '../../rules/results';
import { formatPercent } from '../../rules/wording';
import { CENTRE, RADIUS, SPACE, WRAPPING_ROW } from '../../theme/metrics';
import { themedStyles, useTheme } from '../../theme/theme';

function PieChange({ before, after }) {
  const styles = useStyles();
  const { words, isMilestone } = pieChange(before, after);
  const pie = <Pie counts={after} size={62 * useTheme().fit.scale} />;
  return (
    <View testID="pie-change" style={styles.pie}>
      {isMilestone ? <Flourish>{pie}</Flourish> : pie}
      <AppText
        variant={isMilestone ? 'tag' : 'caption'}
        tone={isMilestone ? 'correct' : 'secondary'}
        centred
      >
        {words}
      </AppText>
    </View>
  );
}

/** `pie`, for a practice in one topic, holds its counts `before` and `after`. */
export function ScoreCard({ summary, pie }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <View>
          <AppText testID="score" variant="score" tone="accent" centred>
            {formatPercent(summary.correct, summary.total)}
          </AppText>
          <Heading variant="label" tone="text" centred>
            {headingFor(summary)}
          </Heading>
        </View>
        {pie && <PieChange {...pie} />}
      </View>
      <View style={[styles.figures, styles.totals]}>
        {['correct', 'incorrect', 'skipped'].map((outcome) => (
          <View key={outcome} testID={`total-${outcome}`} accessible>
            <AppText variant="figure" tone={outcome} centred>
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
  figures: { ...WRAPPING_ROW, justifyContent: 'space-around' },
  totals: { paddingTop: SPACE.tight, borderTopWidth: 1, borderTopColor: colors.border },
  pie: { ...CENTRE, gap: 4, maxWidth: '100%' },
}));
