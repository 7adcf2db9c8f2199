import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** `kind` is 'primary', 'outline' or 'danger'. */
export function Button({ label, kind = 'primary', ...props }) {
  const styles = useStyles();
  return (
    <Tappable style={[styles.button, styles[kind]]} {...props}>
      <AppText variant="label" tone={kind === 'outline' ? 'text' : 'onFill'} centred>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Side by side, or stacked when large text needs the room. */
export function ButtonRow({ children }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: fit.spacing },
  button: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    minHeight: fit.isShort ? TOUCH_TARGET : (TOUCH_TARGET + 4) * fit.scale,
    justifyContent: 'center',
    padding: SPACE.tight,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.accent.fill },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
}));
