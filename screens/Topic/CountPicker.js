import { StyleSheet, View } from 'react-native';
import { COUNT_CHOICES, countFits } from '../../rules/selection';
import { Choice } from './Choice';

export function CountPicker({ count, poolSize, onCount }) {
  return (
    <View role="group" aria-label="How many questions?" style={styles.choices}>
      {COUNT_CHOICES.map((choice) => (
        <Choice
          key={choice}
          testID={`count-${choice}`}
          label={choice === 'all' ? `All (${poolSize})` : String(choice)}
          selected={choice === count}
          disabled={!countFits(choice, poolSize)}
          value={choice}
          onChoose={onCount}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: { flexGrow: 1 },
});
