import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MarkedText } from '../../components/MarkedText';
import { marked, spellOut } from '../../rules/marks.mjs';
import { RADIUS, SPACE, WRAPPING_ROW } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

/** A word as letter tiles, with those at the `lit` positions picked out. */
export function LetterTiles({ word, lit }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${word}: ${spellOut(word)}`} style={styles.tiles}>
      {[...word].map((letter, position) => (
        <AppText
          key={position}
          variant="prompt"
          style={[styles.tile, lit.includes(position) && styles.litTile]}
        >
          {letter}
        </AppText>
      ))}
    </View>
  );
}

/** A screen reader cannot see the strike and may say the word as if it were right, so it is named. */
export function Misspelling({ word }) {
  return (
    <View accessible role="img" aria-label={`Misspelling: ${spellOut(word)}`}>
      <MarkedText variant="option" pieces={[marked('struck', word)]} />
    </View>
  );
}

/** The words in order, with the answer ringed. One that is read backwards is shown both ways. */
export function OrderedWords({ rows }) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {rows.map(({ word, letters, isRespelt, isAnswer }, index) => (
        <View key={index} accessible style={[styles.row, isAnswer && styles.answerRow]}>
          <AppText variant="caption" tone="secondary">
            {index + 1}
          </AppText>
          <MarkedText variant="letters" pieces={letters} style={styles.letters} />
          {isRespelt && (
            <AppText variant="caption" tone="secondary">
              {word}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  tiles: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center', gap: 2 },
  tile: {
    flex: 1,
    maxWidth: 34 * fit.scale,
    paddingVertical: 4 * fit.scale,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: 7,
    borderBottomWidth: 3,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  litTile: { borderColor: colors.text, backgroundColor: colors.highlight },
  rows: { minWidth: '70%', maxWidth: '100%' },
  row: {
    ...WRAPPING_ROW,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  answerRow: { borderColor: colors.accent.fill, backgroundColor: colors.card },
  letters: { marginRight: 'auto' },
}));
