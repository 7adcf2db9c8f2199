import { View } from 'react-native';
import { Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { entryFor } from '../../stores/entryFor';
import { SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { WordMeaning } from './WordMeaning';

/** The meanings that come after Why. Most words of a retired question have none, and are left out. */
export function OtherWords({ question, lesson }) {
  const styles = useStyles();
  const listed = lesson.otherWords
    .map((word) => ({ word, ...entryFor(question, word) }))
    .filter(({ meaning }) => meaning);
  if (listed.length === 0) return null;
  return (
    <View testID="other-words" style={styles.section}>
      <Heading level={3}>{lesson.meaningsFollowWhy ? 'What they mean' : 'The other words'}</Heading>
      <Card style={styles.card}>
        {listed.map((entry, index) => (
          <WordMeaning key={index} {...entry} style={[styles.row, index > 0 && styles.ruled]} />
        ))}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  section: { gap: 4, paddingTop: 2 },
  card: { gap: 0, paddingVertical: 2 },
  row: { paddingVertical: SPACE.tight },
  ruled: { borderTopWidth: 1, borderColor: theme.border },
}));
