import { memo } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { STATUS_WORDS, StatusIcon } from '../../components/Icon';
import { Pie } from '../../components/Pie';
import { Tappable } from '../../components/Tappable';
import { statusAt } from '../../rules/pie';
import { STATUSES, totalOf } from '../../rules/progress';
import { formatPercent } from '../../rules/wording';
import { CENTRE, RADIUS, ROW } from '../../theme/metrics';
import { themedStyles, useTheme } from '../../theme/theme';
import { Choice } from './Choice';
import { usePracticeChoice } from './PracticeChoice';
import { TapSurface } from './TapSurface';

const SliceButton = memo(function SliceButton({ status, count, percent, selected, onFilter }) {
  const styles = useStyles();
  return (
    <Tappable
      testID={`filter-${status}`}
      aria-label={`${STATUS_WORDS[status]}, ${count}, ${percent}`}
      selected={selected}
      style={[styles.slice, selected && styles.selected]}
      onPress={() => onFilter(status)}
    >
      <View style={styles.count}>
        <StatusIcon status={status} />
        <AppText variant="title">{count}</AppText>
      </View>
      <AppText variant="caption" tone="secondary" centred>
        {`${STATUS_WORDS[status]}\n${percent}`}
      </AppText>
    </Tappable>
  );
});

/** Small enough to leave the rows under the pie's card in view. */
function radiusFor({ isTablet, isShort }) {
  if (isTablet) return 150;
  return isShort ? 66 : 105;
}

/** Finds the slice from the touch's angle, since on some Android phones paths ignore presses. */
function TappablePie({ counts, filter, onFilter }) {
  const styles = useStyles();
  const radius = radiusFor(useTheme().fit);
  function onTap({ x, y }) {
    const status = statusAt(counts, { x: x - radius, y: y - radius }, radius);
    if (status) onFilter(status);
  }
  const label = STATUSES.map((status) => `${counts[status]} ${status}`).join(', ');
  return (
    <TapSurface
      testID="pie"
      accessible
      role="img"
      aria-label={`Progress: ${label}`}
      style={styles.pie}
      onTap={onTap}
    >
      <Pie counts={counts} size={2 * radius} chosen={filter} />
    </TapSurface>
  );
}

export function ProgressCard({ counts, children }) {
  const { filter, chooseFilter: onFilter } = usePracticeChoice();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Heading>Tap a slice to practise it</Heading>
        <Choice
          testID="filter-all"
          label="All"
          selected={filter === 'all'}
          value="all"
          onChoose={onFilter}
        />
      </View>
      <TappablePie counts={counts} filter={filter} onFilter={onFilter} />
      <View style={styles.slices}>
        {STATUSES.map((status) => (
          <SliceButton
            key={status}
            status={status}
            count={counts[status]}
            percent={formatPercent(counts[status], totalOf(counts))}
            selected={filter === status}
            onFilter={onFilter}
          />
        ))}
      </View>
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 4, padding: fit.spacing + 2 },
  top: { ...ROW, justifyContent: 'space-between' },
  pie: { alignSelf: 'center', marginTop: -10 },
  slices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  slice: {
    ...CENTRE,
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    padding: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  selected: {
    padding: 2,
    borderWidth: 3,
    borderColor: colors.accent.fill,
    backgroundColor: colors.accent.tint,
  },
  count: { ...ROW, gap: 4 },
}));
