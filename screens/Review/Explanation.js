import { StyleSheet } from 'react-native';
import { Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StressedText } from '../../components/StressedText';
import { splitAtKeyWords } from '../../rules/wording';

export function Explanation({ question, chosenIndex }) {
  const pieces = splitAtKeyWords(question, chosenIndex);
  return (
    <Card testID="explanation" tone="accent" style={styles.card}>
      <Heading level={3} tone="accent">
        Why
      </Heading>
      <StressedText style={styles.text} pieces={pieces} stressStyle={styles.word} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  text: { fontSize: 17, lineHeight: 25 },
  word: { fontWeight: '700' },
});
