import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useGuardedPress } from '../../components/tapGuard';

/** Calls `onTap` with a tap's `x` and `y`, measured from the surface's top left corner. */
export function TapSurface({ onTap, style, ...props }) {
  const { onPressIn, onPress } = useGuardedPress(onTap);
  const tap = Gesture.Tap()
    .withTestId(props.testID)
    .runOnJS(true)
    .maxDuration(2000)
    .maxDistance(16)
    .onBegin(onPressIn)
    .onStart(onPress);
  return (
    <GestureHandlerRootView style={style}>
      <GestureDetector gesture={tap}>
        <View collapsable={false} {...props} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
