import { View } from 'react-native';
import { useGuardedPress } from '../../components/tapGuard';

/** A browser's click already tells a tap from a scroll, so it needs no gesture library. */
export function TapSurface({ onTap, ...props }) {
  const { onPressIn, onPress } = useGuardedPress(({ currentTarget, clientX, clientY }) => {
    const { left, top } = currentTarget.getBoundingClientRect();
    onTap({ x: clientX - left, y: clientY - top });
  });
  return <View onPointerDown={onPressIn} onClick={onPress} {...props} />;
}
