import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusIcon } from '../../components/Icon';
import { MarkedText } from '../../components/MarkedText';
import { marked } from '../../rules/marks.mjs';
import { lookUp } from '../../stores/bankStore';
import { RADIUS, WRAPPING_ROW } from '../../theme/metrics';
import { ExampleSentence } from './ExampleSentence';

/** A lone word's meaning needs no name in front of it; each of a pair has a line of its own. */
function meaningsOf({ words, note }) {
  const known = words.filter(lookUp);
  if (words.length > 1) {
    return known.flatMap((word, index) => [
      marked('stressed', `${index > 0 ? '\n' : ''}${word} `),
      lookUp(word).meaning,
    ]);
  }
  const meaning = known.map((word) => lookUp(word).meaning);
  return note ? [[note, ...meaning.map((text) => `Meaning: ${text}`)].join(' ')] : meaning;
}

/** An option in its status's colour, with `labels` that say the same in words. */
export function MarkedOption({ option, status, labels, keyWord }) {
  const meanings = meaningsOf(option);
  return (
    <Card testID={`option-${option.index}`} accessible tone={status} style={styles.card}>
      <View style={styles.top}>
        <StatusIcon status={status} />
        <MarkedText variant="title" tone={status} pieces={option.text} style={styles.text} />
        <AppText variant="tag" tone={status} style={styles.labels}>
          {labels.join('\n')}
        </AppText>
      </View>
      {meanings.length > 0 && <MarkedText variant="caption" tone="secondary" pieces={meanings} />}
      {option.words.includes(keyWord) && <ExampleSentence word={keyWord} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 7, borderRadius: RADIUS.control },
  top: { ...WRAPPING_ROW, justifyContent: 'flex-start', columnGap: 6 },
  text: { flexGrow: 1 },
  labels: { textAlign: 'right' },
});
