import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../theme/metrics';
import { useReducedMotion } from '../theme/useReducedMotion';
import { Announced } from './Announced';
import { ToastBanner } from './ToastBanner';

const BELOW_HEADER = 76;

/** Slides in below the header, so that Back stays in view, and lets touches through. */
export function Toast({ toast, onDone }) {
  const { top } = useSafeAreaInsets();
  const slides = !useReducedMotion();
  return (
    <Announced
      message={toast?.message}
      occasion={toast}
      style={[styles.layer, { top: top + BELOW_HEADER }]}
    >
      {toast && <ToastBanner toast={toast} slides={slides} onDone={onDone} />}
    </Announced>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: SPACE.tight, right: SPACE.tight, pointerEvents: 'none' },
});
