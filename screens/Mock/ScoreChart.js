import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Announced } from '../../components/Announced';
import { AppText, IsConfined } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { CENTRE, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Bars, CHART_HEIGHT, MARKS } from './Bars';
import { describeMock } from './mockWording';

const SLOTS = { fewest: 6, most: 12 };
const NARROWEST_SLOT = 24;
const AXIS_AND_MARGINS = 72;

/** How many bars are in view. */
function useSlots(mockCount) {
  const paneWidth = useWindowDimensions().width / (useTheme().fit.isTurned ? 2 : 1);
  const fitting = Math.floor((paneWidth - AXIS_AND_MARGINS) / NARROWEST_SLOT);
  return Math.max(SLOTS.fewest, Math.min(mockCount, fitting, SLOTS.most));
}

function Arrow({ icon, label, ...props }) {
  return (
    <Tappable aria-label={label} style={styles.arrow} {...props}>
      <Icon name={icon} tone="accent" />
    </Tappable>
  );
}

export function ScoreChart({ mocks }) {
  const slots = useSlots(mocks.length);
  const last = Math.max(mocks.length - slots, 0);
  const [scrolledTo, setScrolledTo] = useState(last);
  const [chosen, setChosen] = useState(null);
  const bars = useRef(null);
  const first = Math.min(Math.max(scrolledTo, 0), last);
  const nearest = Math.round(first);
  const caption = chosen === null ? undefined : describeMock(mocks[chosen], chosen + 1);

  return (
    <Card style={styles.card}>
      <View style={styles.chart}>
        <View aria-hidden style={styles.axis}>
          <IsConfined value>
            {MARKS.map((mark) => (
              <AppText key={mark} variant="note" tone="secondary">
                {mark}
              </AppText>
            ))}
          </IsConfined>
        </View>
        <Bars
          ref={bars}
          mocks={mocks}
          slots={slots}
          first={first}
          chosen={chosen}
          onScroll={setScrolledTo}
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
      {last > 0 && (
        <View style={styles.pager}>
          <Arrow
            icon="chevron-back"
            label="Earlier mocks"
            disabled={nearest === 0}
            onPress={() => bars.current.scrollTo(nearest - slots)}
          />
          <AppText testID="mock-range" variant="caption" tone="secondary" centred>
            {`Mocks ${nearest + 1} to ${nearest + slots} of ${mocks.length}`}
          </AppText>
          <Arrow
            icon="chevron-forward"
            label="Later mocks"
            disabled={nearest === last}
            onPress={() => bars.current.scrollTo(nearest + slots)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.tight, paddingBottom: SPACE.tight, gap: 4 },
  chart: { flexDirection: 'row', gap: 4 },
  axis: { height: CHART_HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  arrow: { ...CENTRE, width: TOUCH_TARGET, height: TOUCH_TARGET },
});
