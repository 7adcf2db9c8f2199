import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';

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

/** Always decoration: the words beside an icon carry its meaning. The box holds its place. */
export function Icon({ name, size = 22, tone = 'secondary' }) {
  const colors = useTheme();
  return (
    <View aria-hidden style={{ width: size, alignItems: 'center' }}>
      <Ionicons name={name} size={size} color={colors[tone].fill ?? colors[tone]} />
    </View>
  );
}

export function StatusIcon({ status }) {
  return <Icon name={STATUS_ICONS[status]} tone={status} />;
}
