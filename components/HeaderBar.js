import { View } from 'react-native';
import { COLUMN, ROW, SPACE, TOUCH_TARGET } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { AppText, Heading } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const TILE = 36;

function TileButton({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.slot}>
      <View style={[styles.tile, styles.buttonTile]}>
        <Icon name={icon} tone="text" />
      </View>
    </Tappable>
  );
}

/** Shows Back when given `onBack`, and the app's mark otherwise. `action` is a button at the end. */
export function HeaderBar({ title, subtitle, onBack, action }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {onBack ? (
        <TileButton icon="chevron-back" label="Back" onPress={onBack} />
      ) : (
        <View style={styles.slot}>
          <View style={[styles.tile, styles.mark]}>
            <Icon name="book" size={20} tone="onFill" />
          </View>
        </View>
      )}
      <View style={styles.words}>
        <Heading level={1} variant="title" tone="text">
          {title}
        </Heading>
        <AppText variant="caption" tone="secondary">
          {subtitle}
        </AppText>
      </View>
      {action && <TileButton {...action} />}
    </View>
  );
}

const CENTRE = { alignItems: 'center', justifyContent: 'center' };

const useStyles = themedStyles((colors) => ({
  bar: {
    ...COLUMN,
    ...ROW,
    gap: 6,
    paddingVertical: SPACE.tight,
    paddingHorizontal: SPACE.edge - (TOUCH_TARGET - TILE) / 2,
  },
  slot: { ...CENTRE, width: TOUCH_TARGET, height: TOUCH_TARGET },
  tile: { ...CENTRE, width: TILE, height: TILE, borderRadius: 10 },
  mark: { backgroundColor: colors.accent.fill },
  buttonTile: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.border },
  words: { flex: 1 },
}));
