import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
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
 * Always decoration: the words beside an icon carry its meaning. The font is loaded before the
 * first screen, so one Text does the work of the library's slower component.
 */
export const Icon = memo(function Icon({ name, size = 'medium', tone = 'secondary', style }) {
  const styles = useStyles();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles[size], styles[tone], style]}>
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
});

export function StatusIcon({ status }) {
  return <Icon name={STATUS_ICONS[status]} tone={status} />;
}

const glyph = (size) => ({
  fontFamily: 'ionicons',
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
