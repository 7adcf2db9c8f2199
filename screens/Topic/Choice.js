import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { CENTRE, RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

/** One of a set of pills. The chosen one has a tick as well as its colour. */
export const Choice = memo(function Choice({ label, value, selected, style, onChoose, ...props }) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      selected={selected}
      style={[styles.pill, selected && styles.selected, style]}
      onPress={() => onChoose(value)}
      {...props}
    >
      {selected && <Icon name="checkmark" size="small" tone="accent" />}
      <AppText variant="label" tone={selected ? 'accent' : 'text'}>
        {label}
      </AppText>
    </Tappable>
  );
});

const useStyles = themedStyles(({ fit, ...colors }) => ({
  pill: {
    ...CENTRE,
    flexDirection: 'row',
    gap: 2,
    minWidth: 60 * fit.scale,
    minHeight: TOUCH_TARGET * fit.scale,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent.fill, backgroundColor: colors.accent.tint },
}));
