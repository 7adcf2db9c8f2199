import { memo } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { promptGroups } from '../../rules/forms.mjs';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

/** Groups stand side by side, a word to a line, so that long words fit the narrowest phone. */
export const Prompt = memo(function Prompt({ form, prompt }) {
  const styles = useStyles();
  const groups = promptGroups({ form, prompt });
  const wordCount = groups.flat().length;
  if (wordCount <= 1) {
    return (
      <Heading variant={wordCount === 1 ? 'display' : 'prompt'} tone="text" centred>
        {prompt}
      </Heading>
    );
  }
  return (
    <View role="heading" aria-level={2} aria-label={prompt} style={styles.groups}>
      {groups.map((group, index) => (
        <View key={index} style={styles.group}>
          <AppText variant="prompt" centred>
            {group.join('\n')}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const useStyles = themedStyles(({ fit, ...colors }) => ({
  groups: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: fit.spacing },
  group: {
    flexGrow: 1,
    minWidth: '40%',
    paddingVertical: fit.isShort ? 2 : SPACE.gap,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
}));
