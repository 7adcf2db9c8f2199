import { Text } from 'react-native';
import { TYPE } from '../theme/metrics';
import { stylesByTone, themedStyles } from '../theme/theme';

// These start large, and would break a long word in two if they doubled.
const LARGEST_SCALE = { display: 1.3, score: 1.3 };

/** `variant` names a size in TYPE; `tone` is 'secondary', 'onFill' or a tone of the palette. */
export function AppText({ variant = 'body', tone = 'text', centred, style, ...props }) {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_SCALE[variant]}
      style={[styles[variant], styles[tone], centred && styles.centred, style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, variant = 'eyebrow', tone = 'secondary', ...props }) {
  return <AppText role="heading" aria-level={level} variant={variant} tone={tone} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  ...Object.fromEntries(
    Object.entries(TYPE).map(([name, type]) => [
      name,
      { ...type, flexShrink: 1, maxWidth: '100%' },
    ]),
  ),
  ...stylesByTone(colors, ({ text }) => ({ color: text })),
  text: { color: colors.text },
  secondary: { color: colors.secondary },
  onFill: { color: colors.onFill },
  centred: { textAlign: 'center' },
}));
