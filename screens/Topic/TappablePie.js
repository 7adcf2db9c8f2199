import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { Pie } from '../../components/Pie';
import { statusAt } from '../../rules/pie';
import { isMastered, STATUSES } from '../../rules/progress';

/** Finds the slice from the touch's angle, since on some Android phones paths ignore presses. */
export function TappablePie({ counts, size, filter, onFilter }) {
  const radius = size / 2;
  const tap = Gesture.Tap()
    .withTestId('pie')
    .runOnJS(true)
    .maxDuration(2000)
    .maxDistance(16)
    .onStart(({ x, y }) => {
      const status = statusAt(counts, { x: x - radius, y: y - radius }, radius);
      if (status) onFilter(status);
    });
  const label = STATUSES.map((status) => `${counts[status]} ${status}`).join(', ');

  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          testID="pie"
          accessible
          role="img"
          aria-label={`Progress: ${label}`}
          collapsable={false}
        >
          <Pie counts={counts} size={size} chosen={filter} />
          {isMastered(counts) && (
            <View style={[StyleSheet.absoluteFill, styles.medal]}>
              <Icon name="trophy" size={size / 2.2} tone="onFill" />
            </View>
          )}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  medal: { alignItems: 'center', justifyContent: 'center' },
});
