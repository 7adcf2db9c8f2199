import { StyleSheet, Text } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { splitAtKeyWords } from '../../rules/wording';

export function Explanation({ question, chosenIndex }) {
  const pieces = splitAtKeyWords(question, chosenIndex);
  return (
    <Card testID="explanation" tone="accent" style={styles.card}>
      <Heading level={3} tone="accent">
        Why
      </Heading>
      <AppText style={styles.text}>
        {pieces.map((piece, index) =>
          index % 2 === 0 ? (
            piece
          ) : (
            <Text key={index} style={styles.word}>
              {piece}
            </Text>
          ),
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  text: { fontSize: 17, lineHeight: 25 },
  word: { fontWeight: '700' },
});
