import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { FORMS } from '../../rules/forms.mjs';
import { spellOut } from '../../rules/marks.mjs';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { useShown } from './useShown';

function OptionWords({ index }) {
  const styles = useStyles();
  const words = useShown(({ options }) => options[index]);
  const areLettersCompared = useShown(({ form }) => Boolean(FORMS[form].read));
  return (
    <AppText
      variant={areLettersCompared ? 'letters' : 'option'}
      style={areLettersCompared ? styles.linedUp : styles.centred}
    >
      {words}
    </AppText>
  );
}

function OptionButton({ index, onChoose }) {
  const styles = useStyles();
  // A screen reader says a misspelt word just as it says the right one.
  const letters = useShown(({ form, options }) =>
    form === 'spelling' ? spellOut(options[index]) : undefined,
  );
  return (
    <Tappable
      testID={`option-${index}`}
      accessibilityHint={letters}
      style={styles.option}
      onPress={() => onChoose(index)}
    >
      <OptionWords index={index} />
    </Tappable>
  );
}

/** The buttons stay from one question to the next and only their words change. */
export const Options = memo(function Options({ onChoose }) {
  const styles = useStyles();
  const length = useShown(({ options }) => options.length);
  return (
    <View style={styles.list}>
      {Array.from({ length }, (_, index) => (
        <OptionButton key={index} index={index} onChoose={onChoose} />
      ))}
    </View>
  );
});

const useStyles = themedStyles(({ fit, ...colors }) => ({
  list: { flexGrow: fit.isWide ? 1 : 0, gap: fit.spacing },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: fit.isShort ? TOUCH_TARGET : 58,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  centred: { textAlign: 'center' },
  linedUp: { paddingLeft: '12%' },
}));
