import { memo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Tappable } from '../../components/Tappable';
import { MOCK_LENGTH } from '../../rules/selection';
import { themedStyles, useTheme } from '../../theme/theme';
import { describeMock } from './mockWording';

export const MARKS = [MOCK_LENGTH, MOCK_LENGTH / 2, 0];
export const CHART_HEIGHT = 168;
const MARGIN = 8;
// A score of 0 still gets a stub, to show that the mock was taken.
const LEAST_HEIGHT = 2;

const heightOf = (score) => (score / MOCK_LENGTH) * (CHART_HEIGHT - 2 * MARGIN);

/** The whole column is the button, so that a low score is as easy to tap as a high one. */
const Bar = memo(function Bar({ mock, index, width, isChosen, onChoose }) {
  const styles = useStyles();
  const { accent } = useTheme();
  const height = Math.max(heightOf(mock.score), LEAST_HEIGHT);
  return (
    <Tappable
      testID={`mock-bar-${index + 1}`}
      aria-label={describeMock(mock, index + 1)}
      selected={isChosen}
      style={[styles.column, isChosen && styles.chosen, { width }]}
      onPress={() => onChoose(index)}
    >
      <Svg aria-hidden width="100%" height={height}>
        <Rect x="17%" width="66%" height={height} rx={3} fill={accent.fill} />
      </Svg>
    </Tappable>
  );
});

/**
 * Shows `slots` bars at a time, each `slotWidth` wide, starting at the newest. `onMove` gets the
 * number of the last mock in view, and `listRef` gets the FlatList.
 */
export const Bars = memo(function Bars({
  listRef,
  mocks,
  slots,
  slotWidth,
  chosen,
  onMove,
  onChoose,
}) {
  const styles = useStyles();
  const place = useRef({ lastInView: Math.max(mocks.length, slots), slotWidth });

  /** Turning the phone resizes the bars, so the same offset would show other mocks. */
  function keepPlace(contentWidth) {
    // A browser gives no size to a screen that is under another.
    if (contentWidth === 0) return;
    place.current.slotWidth = slotWidth;
    const offset = Math.max(place.current.lastInView - slots, 0) * slotWidth;
    listRef.current.scrollToOffset({ offset, animated: false });
  }

  function follow({ nativeEvent: { contentOffset, contentSize } }) {
    const isBeingResized = contentSize.width === 0 || place.current.slotWidth !== slotWidth;
    if (isBeingResized) return;
    place.current.lastInView = Math.round(contentOffset.x / slotWidth) + slots;
    onMove(place.current.lastInView);
  }

  return (
    <View style={{ width: slots * slotWidth, height: CHART_HEIGHT }}>
      <View style={styles.grid}>
        {MARKS.map((mark) => (
          <View key={mark} style={styles.gridLine} />
        ))}
      </View>
      <FlatList
        ref={listRef}
        testID="mock-chart"
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        data={mocks}
        getItemLayout={(_, index) => ({ index, length: slotWidth, offset: index * slotWidth })}
        initialScrollIndex={Math.max(mocks.length - slots, 0)}
        initialNumToRender={slots}
        windowSize={3}
        onContentSizeChange={keepPlace}
        onScroll={follow}
        renderItem={({ item, index }) => (
          <Bar
            mock={item}
            index={index}
            width={slotWidth}
            isChosen={index === chosen}
            onChoose={onChoose}
          />
        )}
      />
    </View>
  );
});

const useStyles = themedStyles(({ accent, border }) => ({
  grid: { ...StyleSheet.absoluteFill, marginVertical: MARGIN - 1, justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: border },
  column: {
    height: CHART_HEIGHT,
    justifyContent: 'flex-end',
    paddingBottom: MARGIN - 1,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    outlineOffset: -2,
  },
  chosen: { backgroundColor: accent.tint, borderColor: accent.fill },
}));
