import { createContext, memo, useContext } from 'react';
import { PixelRatio, Platform, StyleSheet, Text } from 'react-native';
import { LARGE_TYPE, LARGEST_SCALE, TYPE } from '../theme/metrics';
import { stylesByTone, themedStyles } from '../theme/theme';

/** True inside a part that has little room to grow, such as a header or a footer. */
export const IsConfined = createContext(false);

/** `variant` names a size in TYPE; `tone` is 'secondary', 'onFill' or a tone of the palette. */
export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...props
}) {
  const styles = useStyles();
  const isConfined = useContext(IsConfined) || LARGE_TYPE.includes(variant);
  const cap = isConfined ? LARGEST_SCALE.confined : LARGEST_SCALE.reading;
  const look = [styles[variant], styles[tone], centred && styles.centred, style];
  // Android caps the font's size but not its line height, so past the cap the lines would drift
  // apart. From there on the text is enlarged here instead. Shrinking only the line height would
  // clip letters, because Android 14 enlarges big sizes less than small ones.
  const isEnlargedHere = Platform.OS === 'android' && PixelRatio.getFontScale() > cap;
  return (
    <Text
      maxFontSizeMultiplier={cap}
      allowFontScaling={!isEnlargedHere}
      style={isEnlargedHere ? scaled(StyleSheet.flatten(look), cap) : look}
      {...props}
    />
  );
});

export function Heading({ level = 2, variant = 'eyebrow', tone = 'secondary', ...props }) {
  return <AppText role="heading" aria-level={level} variant={variant} tone={tone} {...props} />;
}

const scaled = (type, scale) => ({
  ...type,
  fontSize: Math.round(type.fontSize * scale),
  lineHeight: Math.round(type.lineHeight * scale),
});

const SHRINKS_TO_FIT = { flexShrink: 1, maxWidth: '100%' };

const useStyles = themedStyles((theme) => ({
  ...Object.fromEntries(
    Object.entries(TYPE).map(([name, type]) => [
      name,
      { ...scaled(type, theme.fit.scale), ...SHRINKS_TO_FIT },
    ]),
  ),
  ...stylesByTone(theme, ({ text }) => ({ color: text })),
  text: { color: theme.text },
  secondary: { color: theme.secondary },
  onFill: { color: theme.onFill },
  centred: { textAlign: 'center' },
}));
