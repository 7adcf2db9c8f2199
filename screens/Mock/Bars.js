import { useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Tappable } from '../../components/Tappable';
import { MOCK_LENGTH } from '../../rules/selection';
import { themedStyles, useTheme } from '../../theme/theme';
import { describeMock } from './mockWording';

export const MARKS = [MOCK_LENGTH, MOCK_LENGTH / 2, 0];
export const CHART_HEIGHT = 168;
const MARGIN = 8;
const BAR_SHARE = 0.66;

const percent = (share) => `${100 * share}%`;
const heightOf = (score) => (score / MOCK_LENGTH) * (CHART_HEIGHT - 2 * MARGIN);
const yOf = (score) => CHART_HEIGHT - MARGIN - heightOf(score);

/**
 * Shows `slots` bars from position `first`, which may lie between two. The picture stays put and is
 * redrawn from `first`, so however hard the buttons under it are flung, it is never blank.
 */
export function Bars({ ref, mocks, slots, first, chosen, onScroll, onChoose }) {
  const styles = useStyles();
  const { accent, border } = useTheme();
  const scroller = useRef(null);
  const slotWidth = useRef(0);
  const length = Math.max(mocks.length, slots);
  // One more on each side lets a keyboard or a screen reader move on, which scrolls the chart.
  const from = Math.max(Math.floor(first) - 1, 0);
  const near = mocks.slice(from, Math.ceil(first) + slots + 1);

  const scrollTo = (position) =>
    scroller.current.scrollTo({ x: position * slotWidth.current, animated: false });
  useImperativeHandle(ref, () => ({ scrollTo }));

  function keepPlace(contentWidth) {
    slotWidth.current = contentWidth / length;
    if (contentWidth > 0) scrollTo(first);
  }

  function follow({ nativeEvent: { contentOffset, contentSize } }) {
    if (contentSize.width > 0) onScroll((contentOffset.x / contentSize.width) * length);
  }

  return (
    <View style={styles.plot}>
      <ScrollView
        ref={scroller}
        testID="mock-chart"
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={1}
        contentContainerStyle={{ width: percent(length / slots) }}
        onContentSizeChange={keepPlace}
        onScroll={follow}
      >
        {near.map((mock, offset) => (
          // The whole column is the button, so that a score of 0 can be tapped.
          <Tappable
            key={mock.id}
            testID={`mock-bar-${from + offset + 1}`}
            aria-label={describeMock(mock, from + offset + 1)}
            selected={from + offset === chosen}
            style={[
              styles.column,
              from + offset === chosen && styles.chosen,
              { left: percent((from + offset) / length), width: percent(1 / length) },
            ]}
            onPress={() => onChoose(from + offset)}
          />
        ))}
      </ScrollView>
      <View aria-hidden style={styles.picture}>
        <Svg testID="mock-picture" width="100%" height={CHART_HEIGHT}>
          {MARKS.map((mark) => (
            <Line key={mark} x1={0} x2="100%" y1={yOf(mark)} y2={yOf(mark)} stroke={border} />
          ))}
          {near.map(({ id, score }, offset) => (
            <Rect
              key={id}
              x={percent((from + offset - first + (1 - BAR_SHARE) / 2) / slots)}
              y={Math.min(yOf(score), yOf(0) - 2)}
              width={percent(BAR_SHARE / slots)}
              height={Math.max(heightOf(score), 2)}
              rx={3}
              fill={accent.fill}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  plot: { flex: 1, height: CHART_HEIGHT },
  picture: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  column: { position: 'absolute', height: CHART_HEIGHT, borderRadius: 6, outlineOffset: -2 },
  chosen: { backgroundColor: accent.tint, borderWidth: 1, borderColor: accent.fill },
}));
