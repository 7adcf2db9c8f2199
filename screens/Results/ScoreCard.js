import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Flourish } from '../../components/Flourish';
import { STATUS_WORDS } from '../../components/Icon';
import { Pie } from '../../components/Pie';
import { headingFor, milestoneLine, pieLine } from '../../rules/resultsWording';
import { formatPercent } from '../../rules/wording';
import { CENTRE, RADIUS, SPACE, WRAPPING_ROW } from '../../theme/metrics';
import { themedStyles, useTheme } from '../../theme/theme';
import { StarChange } from './StarChange';

function PieChange({ pie }) {
  const styles = useStyles();
  const picture = <Pie counts={pie.counts} size={62 * useTheme().fit.scale} />;
  return (
    <View testID="pie-change" style={styles.pie}>
      {pie.milestone ? <Flourish>{picture}</Flourish> : picture}
      <AppText variant="caption" tone="secondary" centred>
        {pieLine(pie)}
      </AppText>
      {pie.milestone && (
        <AppText variant="tag" tone="correct" centred>
          {milestoneLine(pie)}
        </AppText>
      )}
    </View>
  );
}

export function ScoreCard({ results }) {
  const { summary, pie, stars } = results;
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <View>
          <AppText testID="score" variant="score" tone="accent" centred>
            {formatPercent(summary.correct, summary.total)}
          </AppText>
          <Heading variant="label" tone="text" centred>
            {headingFor(results)}
          </Heading>
        </View>
        {pie && <PieChange pie={pie} />}
      </View>
      {stars && <StarChange results={results} />}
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
  pie: { ...CENTRE, gap: 2, maxWidth: '100%' },
}));
