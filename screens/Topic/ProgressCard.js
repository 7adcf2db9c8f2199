import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { STATUS_WORDS, StatusIcon } from '../../components/Icon';
import { useOptionStyles } from '../../components/optionStyles';
import { Tappable } from '../../components/Tappable';
import { STATUSES, totalOf } from '../../rules/progress';
import { formatPercent } from '../../rules/wording';
import { ROW, SPACE, TABLET_WIDTH, WRAPPING_ROW } from '../../theme/metrics';
import { Chip } from './Chip';
import { TappablePie } from './TappablePie';

function LegendRow({ status, counts, selected, onPress }) {
  const option = useOptionStyles();
  const percent = formatPercent(counts[status], totalOf(counts));
  return (
    <Tappable
      testID={`filter-${status}`}
      aria-label={`${STATUS_WORDS[status]}, ${counts[status]}, ${percent}`}
      selected={selected}
      style={[option.row, selected && option.accent]}
      onPress={onPress}
    >
      <StatusIcon status={status} />
      <View style={styles.legendWords}>
        <AppText variant="label" tone={selected ? 'accent' : 'text'}>
          {STATUS_WORDS[status]}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="label">{counts[status]}</AppText>
          <AppText variant="caption" tone="secondary" style={styles.percent}>
            {percent}
          </AppText>
        </View>
      </View>
    </Tappable>
  );
}

export function ProgressCard({ counts, filter, onFilter }) {
  const { width, height } = useWindowDimensions();
  const pieSize = width >= TABLET_WIDTH ? 300 : Math.min(Math.max(height / 4, 160), 220);
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Heading>Tap a slice to practise it</Heading>
        <Chip
          testID="filter-all"
          label="All"
          selected={filter === 'all'}
          onPress={() => onFilter('all')}
        />
      </View>
      <TappablePie counts={counts} size={pieSize} filter={filter} onFilter={onFilter} />
      {STATUSES.map((status) => (
        <LegendRow
          key={status}
          status={status}
          counts={counts}
          selected={filter === status}
          onPress={() => onFilter(status)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight, paddingTop: SPACE.gap },
  top: { ...ROW, justifyContent: 'space-between' },
  legendWords: { ...WRAPPING_ROW, flex: 1 },
  figures: ROW,
  percent: { minWidth: 44, textAlign: 'right' },
});
