import { View } from 'react-native';
import { RowWords } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { centredSquare, RADIUS, ROW, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

/** The whole row is the button. The system's Switch is too small a target, and has no tap guard. */
export function CoverToggle({ isOn, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      testID="cover-meanings"
      aria-label="Cover the meanings"
      selected={isOn}
      style={styles.row}
      onPress={onPress}
    >
      <RowWords title="Cover the meanings" detail="Say each one aloud, then tap to see" />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.knob}>
          {isOn && <Icon name="checkmark" size="small" style={styles.tick} />}
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  row: { ...ROW, minHeight: TOUCH_TARGET * fit.scale, paddingHorizontal: 2 },
  track: {
    width: 52 * fit.scale,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent.fill },
  knob: {
    ...centredSquare(24 * fit.scale),
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onFill,
  },
  tick: { color: colors.accent.fill },
}));
