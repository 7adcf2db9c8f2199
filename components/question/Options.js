import { useContext } from 'react';
import { View } from 'react-native';
import { FORMS } from '../../rules/forms.mjs';
import { spellOut } from '../../rules/marks.mjs';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { AskedQuestion } from './askedQuestion';

function OptionWords({ index, isPaired }) {
  const styles = useStyles();
  const { form, options } = useContext(AskedQuestion).question;
  // Words that are to be put in order start at the same place, so that their letters line up.
  const isLinedUp = Boolean(FORMS[form].read);
  const look = isPaired
    ? [styles.small, isLinedUp ? styles.linedUpInPair : styles.centred]
    : [isLinedUp ? styles.linedUp : styles.centred];
  return (
    <AppText variant={isLinedUp ? 'letters' : 'option'} style={look}>
      {options[index]}
    </AppText>
  );
}

/**
 * The options, then the button that passes over the question. A screen reader says a misspelt word
 * just as it says the right one, so any `spellings` are also given to it letter by letter.
 */
export function Options({ count, arePaired, spellings, passLabel, onChoose }) {
  const styles = useStyles();
  const button = [styles.button, arePaired && styles.half];
  return (
    <View style={[styles.list, arePaired && styles.pairs]}>
      {Array.from({ length: count }, (_, index) => (
        <Tappable
          key={index}
          testID={`option-${index}`}
          accessibilityHint={spellings && spellOut(spellings[index])}
          style={[button, styles.option]}
          onPress={() => onChoose(index)}
        >
          <OptionWords index={index} isPaired={arePaired} />
        </Tappable>
      ))}
      <Tappable style={[button, styles.pass]} onPress={() => onChoose(null)}>
        <AppText variant="label" centred>
          {passLabel}
        </AppText>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  list: { gap: fit.spacing, ...(fit.isTurned && { flex: 1 }) },
  pairs: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: fit.question.optionHeight,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  // Tall enough for a pair of words on two lines, so that every row has the same height.
  half: { flexBasis: '40%', minHeight: 58, paddingHorizontal: 2 },
  option: { borderBottomWidth: 3, borderColor: colors.outline, backgroundColor: colors.card },
  pass: { borderStyle: 'dashed', borderWidth: 2, borderColor: colors.outline },
  small: { fontSize: 18, lineHeight: 22, letterSpacing: 0 },
  centred: { textAlign: 'center' },
  linedUp: { paddingLeft: '12%' },
  linedUpInPair: { paddingLeft: SPACE.tight },
}));
