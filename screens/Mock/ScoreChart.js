import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announced } from '../../components/Announced';
import { AppText, IsConfined } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useLeadWidth } from '../../components/PageFrame';
import { Tappable } from '../../components/Tappable';
import { CENTRE, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Bars, CHART_HEIGHT, MARKS } from './Bars';
import { describeMock } from './mockWording';

const SLOTS = { fewest: 6, most: 12 };
const NARROWEST_SLOT = 24;
const AXIS_WIDTH = 22;
// The card's padding and border, on both sides.
const CARD_EDGES = 2 * (SPACE.tight + 1);

/** How many bars are in view, and how much width each has. */
function useSlots(mockCount) {
  const axisWidth = AXIS_WIDTH * useTheme().fit.scale;
  const width = useLeadWidth() - CARD_EDGES - axisWidth;
  const fitting = Math.floor(width / NARROWEST_SLOT);
  const slots = Math.max(SLOTS.fewest, Math.min(mockCount, fitting, SLOTS.most));
  return { axisWidth, slots, slotWidth: Math.floor(width / slots) };
}

function Arrow({ icon, label, ...props }) {
  return (
    <Tappable aria-label={label} style={styles.arrow} {...props}>
      <Icon name={icon} tone="accent" />
    </Tappable>
  );
}

export function ScoreChart({ mocks }) {
  const { axisWidth, slots, slotWidth } = useSlots(mocks.length);
  const [lastInView, setLastInView] = useState(mocks.length);
  const [chosen, setChosen] = useState(null);
  const list = useRef(null);
  const hiddenCount = Math.max(mocks.length - slots, 0);
  const first = Math.min(Math.max(lastInView - slots, 0), hiddenCount);
  const moveBy = (bars) =>
    list.current.scrollToOffset({ offset: (first + bars) * slotWidth, animated: false });
  const caption = chosen === null ? undefined : describeMock(mocks[chosen], chosen + 1);

  return (
    <Card style={styles.card}>
      <View style={styles.chart}>
        <View aria-hidden style={[styles.axis, { width: axisWidth }]}>
          <IsConfined value>
            {MARKS.map((mark) => (
              <AppText key={mark} variant="note" tone="secondary">
                {mark}
              </AppText>
            ))}
          </IsConfined>
        </View>
        <Bars
          listRef={list}
          mocks={mocks}
          slots={slots}
          slotWidth={slotWidth}
          chosen={chosen}
          onMove={setLastInView}
          onChoose={setChosen}
        />
      </View>
      <Announced message={caption}>
        <AppText
          testID="mock-caption"
          variant={caption ? 'tag' : 'caption'}
          tone={caption ? 'text' : 'secondary'}
          centred
        >
          {caption ?? 'Tap a bar to see its date and score'}
        </AppText>
      </Announced>
      {hiddenCount > 0 && (
        <View style={styles.pager}>
          <Arrow
            icon="chevron-back"
            label="Earlier mocks"
            disabled={first === 0}
            onPress={() => moveBy(-slots)}
          />
          <AppText testID="mock-range" variant="caption" tone="secondary" centred>
            {`Mocks ${first + 1} to ${first + slots} of ${mocks.length}`}
          </AppText>
          <Arrow
            icon="chevron-forward"
            label="Later mocks"
            disabled={first === hiddenCount}
            onPress={() => moveBy(slots)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.tight, paddingBottom: SPACE.tight, gap: 4 },
  chart: { flexDirection: 'row' },
  axis: {
    paddingRight: 2,
    height: CHART_HEIGHT,
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  arrow: { ...CENTRE, width: TOUCH_TARGET, height: TOUCH_TARGET },
});
