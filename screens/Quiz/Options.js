import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useOptionStyles } from '../../components/optionStyles';
import { Tappable } from '../../components/Tappable';
import { useCurrentQuestion } from './useCurrentQuestion';

function OptionWords({ index }) {
  const words = useCurrentQuestion(({ question }) => question.options[index]);
  return <AppText variant="option">{words}</AppText>;
}

/** The buttons stay from one question to the next and only their words change. */
export const Options = memo(function Options({ shownAtRef, onChoose }) {
  const option = useOptionStyles();
  const length = useCurrentQuestion(({ question }) => question.options.length);
  return (
    <Card style={option.list}>
      {Array.from({ length }, (_, index) => (
        <Tappable
          key={index}
          testID={`option-${index}`}
          shownAtRef={shownAtRef}
          style={[option.row, styles.roomy]}
          onPress={() => onChoose(index)}
        >
          <View style={option.ring} />
          <OptionWords index={index} />
        </Tappable>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({ roomy: { minHeight: 54 } });
