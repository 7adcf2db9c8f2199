import { Text } from 'react-native';
import { BOLD } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { AppText } from './AppText';

/** Running text from `pieces`: plain strings, and `{ text, mark }` with a mark styled below. */
export function MarkedText({ pieces, ...props }) {
  const styles = useStyles();
  return (
    <AppText {...props}>
      {pieces.map((piece, index) =>
        piece.mark ? (
          <Text key={index} style={styles[piece.mark]}>
            {piece.text}
          </Text>
        ) : (
          piece
        ),
      )}
    </AppText>
  );
}

const useStyles = themedStyles((theme) => ({
  stressed: { ...BOLD, color: theme.text },
  quiet: { color: theme.secondary },
  lit: { ...BOLD, color: theme.text, backgroundColor: theme.highlight, borderRadius: 4 },
  struck: { textDecorationLine: 'line-through' },
}));
