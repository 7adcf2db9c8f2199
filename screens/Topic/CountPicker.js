import { StyleSheet, View } from 'react-native';
import { Heading } from '../../components/AppText';
import { COUNT_CHOICES, countFits } from '../../rules/selection';
import { SPACE } from '../../theme/metrics';
import { Chip } from './Chip';

export function CountPicker({ count, poolSize, onCount }) {
  return (
    <>
      <Heading>How many questions?</Heading>
      <View style={styles.chips}>
        {COUNT_CHOICES.map((choice) => (
          <Chip
            key={choice}
            testID={`count-${choice}`}
            label={choice === 'all' ? `All (${poolSize})` : String(choice)}
            selected={choice === count}
            disabled={!countFits(choice, poolSize)}
            onPress={() => onCount(choice)}
            style={styles.chip}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  chip: { flexGrow: 1 },
});
