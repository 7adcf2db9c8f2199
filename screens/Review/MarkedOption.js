import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusIcon } from '../../components/Icon';
import { MarkedText } from '../../components/MarkedText';
import { entryFor } from '../../stores/entryFor';
import { RADIUS, WRAPPING_ROW } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

/** An option in its status's colour, with `labels` that say the same in words. */
export function MarkedOption({ question, option, status, labels }) {
  const styles = useStyles();
  const { index, text, note, defines } = option;
  const meaning = defines && entryFor(question, defines).meaning;
  return (
    <Card testID={`option-${index}`} accessible tone={status} style={styles.card}>
      <View style={styles.top}>
        <StatusIcon status={status} />
        <MarkedText variant="title" tone={status} pieces={text} style={styles.text} />
        <AppText variant="tag" tone={status} style={styles.labels}>
          {labels.join('\n')}
        </AppText>
      </View>
      {note && <MarkedText pieces={note} style={styles.detail} />}
      {meaning && (
        <AppText variant="caption" style={styles.detail}>
          {note ? `Meaning: ${meaning}` : meaning}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ fit }) => ({
  card: { gap: 2, paddingVertical: fit.isShort ? 5 : 7, borderRadius: RADIUS.control },
  top: { ...WRAPPING_ROW, justifyContent: 'flex-start', columnGap: 6 },
  text: { flexGrow: 1 },
  labels: { marginLeft: 'auto', textAlign: 'right' },
  // Where there is room, the lines under the option start level with it and not with its icon.
  detail: { paddingLeft: fit.isShort ? 0 : 22 * fit.scale + 6 },
}));
