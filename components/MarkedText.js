import { Text } from 'react-native';
import { BOLD, TYPE } from '../theme/metrics';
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

const useStyles = themedStyles((theme) => {
  const stressed = { ...BOLD, color: theme.text };
  const lit = { ...stressed, backgroundColor: theme.highlight, borderRadius: 4 };
  // A term is a word in front of its meaning, and is set a size larger than the meaning.
  const termSize = { fontSize: Math.round(TYPE.label.fontSize * theme.fit.scale) };
  return {
    stressed,
    lit,
    term: { ...stressed, ...termSize },
    litTerm: { ...lit, ...termSize },
    quiet: { color: theme.secondary },
    struck: { ...BOLD, color: theme.incorrect.text, textDecorationLine: 'line-through' },
  };
});
