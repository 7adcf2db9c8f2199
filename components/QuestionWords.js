import { memo } from 'react';
import { View } from 'react-native';
import { splitAtCapitals, wordGroups } from '../rules/wording';
import { RADIUS, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { AppText, Heading } from './AppText';
import { StressedText } from './StressedText';

const Instructions = memo(function Instructions({ text }) {
  const styles = useStyles();
  return (
    <StressedText tone="secondary" pieces={splitAtCapitals(text)} stressStyle={styles.stressed} />
  );
});

const Prompt = memo(function Prompt({ text }) {
  const styles = useStyles();
  const groups = wordGroups(text);
  if (!groups) {
    return (
      <Heading variant={text.includes(' ') ? 'prompt' : 'display'} tone="text">
        {text}
      </Heading>
    );
  }
  return (
    <View accessible role="heading" aria-level={2} style={styles.groups}>
      {groups.map((group, index) => (
        <AppText key={index} variant="prompt" style={styles.group}>
          {group}
        </AppText>
      ))}
    </View>
  );
});

/** What to do, then the words to do it with. */
export function QuestionWords({ instructions, prompt }) {
  return (
    <>
      <Instructions text={instructions} />
      <Prompt text={prompt} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  stressed: { color: colors.text, fontWeight: '900' },
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  group: {
    flexGrow: 1,
    textAlign: 'center',
    fontWeight: '700',
    paddingVertical: 6,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accent.tint,
  },
}));
