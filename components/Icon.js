import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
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

/** An icon is only decoration: the words beside it carry its meaning. */
export const Icon = memo(function Icon({ name, size = 'medium', tone = 'secondary', style }) {
  const styles = useStyles();
  return <Ionicons aria-hidden name={name} style={[styles[size], styles[tone], style]} />;
});

export function StatusIcon({ status }) {
  return <Icon name={STATUS_ICONS[status]} tone={status} />;
}

const glyph = (size) => ({ fontSize: size, lineHeight: size, width: size });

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
