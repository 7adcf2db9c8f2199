import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { MOCK_LENGTH } from '../../rules/selection';
import { useTheme } from '../../theme/theme';
import { describeMock } from './mockWording';

const BARS_IN_VIEW = { fewest: 6, most: 12 };
const NARROWEST_SLOT = 24;
const HEIGHT = 168;
const MARGIN = 9;
const MARKS = [MOCK_LENGTH, MOCK_LENGTH / 2, 0];

const heightOf = (score) => (score / MOCK_LENGTH) * (HEIGHT - 2 * MARGIN);
const yOf = (score) => HEIGHT - MARGIN - heightOf(score);

/** The whole column is the button, so that a score of 0 can be tapped. */
function Bar({ mock, number, width, selected, isFaded, onPress }) {
  const { accent } = useTheme();
  const height = Math.max(heightOf(mock.score), 2);
  return (
    <Tappable
      testID={`mock-bar-${number}`}
      aria-label={describeMock(mock, number)}
      selected={selected}
      onPress={onPress}
    >
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Rect
          x={width * 0.17}
          y={yOf(0) - height}
          width={width * 0.66}
          height={height}
          rx={3}
          fill={accent.fill}
          fillOpacity={isFaded ? 0.45 : 1}
        />
      </Svg>
    </Tappable>
  );
}

function Bars({ mocks, width, chosen, onChoose }) {
  const { border } = useTheme();
  const slots = Math.min(Math.max(mocks.length, BARS_IN_VIEW.fewest), BARS_IN_VIEW.most);
  const inView = Math.min(slots, Math.floor(width / NARROWEST_SLOT));
  const slot = width / inView;
  return (
    <>
      <Svg aria-hidden width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {MARKS.map((mark) => (
          <Line key={mark} x1={0} x2={width} y1={yOf(mark)} y2={yOf(mark)} stroke={border} />
        ))}
      </Svg>
      <FlatList
        key={`${mocks.length}:${width}`}
        testID="mock-chart"
        horizontal
        data={mocks}
        extraData={chosen}
        initialScrollIndex={Math.max(mocks.length - inView, 0)}
        initialNumToRender={inView}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: slot, offset: slot * index })}
        renderItem={({ item, index }) => (
          <Bar
            mock={item}
            number={index + 1}
            width={slot}
            selected={index === chosen}
            isFaded={chosen !== null && index !== chosen}
            onPress={() => onChoose(index)}
          />
        )}
      />
    </>
  );
}

export function ScoreChart({ mocks }) {
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState(null);
  const caption = mocks[chosen] && describeMock(mocks[chosen], chosen + 1);
  return (
    <>
      <View style={styles.chart}>
        <View aria-hidden style={styles.axis}>
          {MARKS.map((mark) => (
            <AppText key={mark} variant="tag" tone="secondary">
              {mark}
            </AppText>
          ))}
        </View>
        <View
          testID="mock-plot"
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
        >
          {width > 0 && <Bars mocks={mocks} width={width} chosen={chosen} onChoose={setChosen} />}
        </View>
      </View>
      <Announced message={caption}>
        <AppText
          testID="mock-caption"
          variant="caption"
          tone={caption ? 'text' : 'secondary'}
          centred
        >
          {caption ?? 'Tap a bar to see its date and score'}
        </AppText>
      </Announced>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 4 },
  axis: { height: HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { flex: 1, minHeight: HEIGHT },
});
