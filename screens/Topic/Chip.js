import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

export function Chip({ label, selected, style, ...props }) {
  const styles = useStyles();
  return (
    <Tappable
      selected={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      <AppText variant="label" tone={selected ? 'accent' : 'text'} centred>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minWidth: 58,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent.fill, backgroundColor: colors.accent.tint },
}));
