import { memo } from 'react';
import { View } from 'react-native';
import { promptGroups } from '../../rules/forms.mjs';
import { themedStyles, useTheme } from '../../theme/theme';
import { AskedQuestion } from './askedQuestion';
import { Options } from './Options';
import { QuestionWords } from './QuestionWords';

const Layout = memo(function Layout(optionsProps) {
  return (
    <View style={useStyles().layout}>
      <QuestionWords />
      <Options {...optionsProps} />
    </View>
  );
});

/**
 * A question to answer, filling a Page. `place` is its number, in words. `onChoose` gets an
 * option's index, or null from the last button, which reads `passLabel`.
 */
export function Question({ question, instructions, place, passLabel, onChoose }) {
  const { pairs } = useTheme().fit.question;
  const hasGroups = promptGroups(question).flat().length > 1;
  return (
    <AskedQuestion value={{ question, instructions, place }}>
      <Layout
        count={question.options.length}
        arePaired={pairs === 'all' || (pairs === 'groups' && hasGroups)}
        spellings={question.form === 'spelling' ? question.options : undefined}
        passLabel={passLabel}
        onChoose={onChoose}
      />
    </AskedQuestion>
  );
}

const useStyles = themedStyles(({ fit }) => ({
  layout: { flexGrow: 1, flexDirection: fit.isTurned ? 'row' : 'column', gap: fit.spacing },
}));
