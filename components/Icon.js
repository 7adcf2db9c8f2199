import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text } from 'react-native';
import { stylesByTone, themedStyles } from '../theme/theme';

const SIZES = { small: 16, medium: 22, huge: 48 };

const STATUS_ICONS = {
  correct: 'checkmark-circle',
  incorrect: 'close-circle',
  skipped: 'play-skip-forward-circle',
  unattempted: 'remove-circle',
};

export const STATUS_WORDS = {
  correct: 'Correct',
  incorrect: 'Incorrect',
  skipped: 'Skipped',
  unattempted: 'Unattempted',
};

/**
 * An icon is only decoration: the words beside it carry its meaning. It is one character of the
 * Ionicons font. The app loads that at launch, so it skips the library's component, in which every
 * icon checks for the font again and builds styles of its own.
 */
export const Icon = memo(function Icon({ name, size = 'medium', tone = 'secondary', style }) {
  const styles = useStyles();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles[size], styles[tone], style]}>
      {String.fromCharCode(Ionicons.getRawGlyphMap()[name])}
    </Text>
  );
});

export function StatusIcon({ status }) {
  return <Icon name={STATUS_ICONS[status]} tone={status} />;
}

/** An Icon's style that centres it on a square, which can then have a colour and corners. */
export const iconTile = (side, borderWidth = 0) => ({
  width: side,
  lineHeight: side - 2 * borderWidth,
  borderWidth,
  flexShrink: 0,
  textAlign: 'center',
  overflow: 'hidden',
});

const glyph = (size) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize: size,
  lineHeight: size,
  width: size,
  userSelect: 'none',
});

const useStyles = themedStyles((theme) => ({
  ...Object.fromEntries(
    Object.entries(SIZES).map(([name, size]) => [name, glyph(Math.round(size * theme.fit.scale))]),
  ),
  ...stylesByTone(theme, ({ fill, text }) => ({ color: theme.isDark ? text : fill })),
  unattempted: { color: theme.secondary },
  text: { color: theme.text },
  secondary: { color: theme.secondary },
  onFill: { color: theme.onFill },
}));
