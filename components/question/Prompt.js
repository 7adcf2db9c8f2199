import { memo } from 'react';
import { View } from 'react-native';
import { promptGroups } from '../../rules/forms.mjs';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles, useTheme } from '../../theme/theme';
import { AppText, Heading } from '../AppText';

// In a row, words need more than a space between them, or they read as a phrase.
const WIDE_SPACE = '   ';

/**
 * One word, a fixed question, or groups of words. Groups stand side by side with a word to a line.
 * A turned phone's card is too narrow for two long words, so there each group is a row.
 */
export const Prompt = memo(function Prompt({ form, prompt }) {
  const styles = useStyles();
  const { fit } = useTheme();
  const groups = promptGroups({ form, prompt });
  const wordCount = groups.flat().length;
  if (wordCount <= 1) {
    const look = wordCount === 1 ? styles.word : styles.words;
    return (
      <Heading variant="prompt" tone="text" centred style={look}>
        {prompt}
      </Heading>
    );
  }
  const separator = fit.isTurnedPhone && groups.length > 1 ? WIDE_SPACE : '\n';
  return (
    <View role="heading" aria-level={2} aria-label={prompt} style={styles.groups}>
      {groups.map((group, index) => (
        <View key={index} style={styles.group}>
          <AppText variant="prompt" centred style={styles.words}>
            {group.join(separator)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const sized = (fontSize) => ({ fontSize, lineHeight: Math.round(fontSize * 1.2) });

const useStyles = themedStyles(({ fit, ...colors }) => ({
  word: sized(fit.question.wordSize),
  words: sized(Math.max(Math.round(20 * fit.scale), fit.question.wordSize / 2)),
  groups: {
    alignSelf: 'stretch',
    gap: fit.spacing,
    ...(!fit.isTurnedPhone && { flexDirection: 'row', flexWrap: 'wrap' }),
  },
  group: {
    flexGrow: 1,
    minWidth: '40%',
    paddingVertical: (fit.isTurnedPhone && 1) || (fit.isShort && 3) || SPACE.gap,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.wordGroup.edge,
    backgroundColor: colors.wordGroup.fill,
  },
}));
