import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatusIcon } from '../../components/Icon';
import { useOptionStyles } from '../../components/optionStyles';
import { WRAPPING_ROW } from '../../theme/metrics';

export function MarkedOption({ testID, words, isChosen, isCorrect }) {
  const option = useOptionStyles();
  const status = (isCorrect && 'correct') || (isChosen && 'incorrect') || undefined;
  const marks = [isChosen && 'Your answer', isCorrect && 'Correct answer'].filter(Boolean);
  return (
    <View testID={testID} accessible style={[option.row, option[status]]}>
      {status ? <StatusIcon status={status} /> : <View style={option.ring} />}
      <View style={styles.words}>
        <AppText variant="option" tone={status} style={status && styles.marked}>
          {words}
        </AppText>
        <View>
          {marks.map((mark) => (
            <AppText key={mark} variant="tag" tone={status}>
              {mark}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { ...WRAPPING_ROW, flex: 1 },
  marked: { fontWeight: '700' },
});
