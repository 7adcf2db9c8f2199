import { Text, View } from 'react-native';
import { HeaderBar, HeaderButton } from '../../components/HeaderBar';
import { useBankStore } from '../../stores/bankStore';
import { useQuizStore } from '../../stores/quizStore';
import { themedStyles } from '../../theme/theme';
import { usePlace, useShown } from './useShown';

// Only a browser acts on a Text's `aria-live`. A phone hears the place as part of the question.
function Place() {
  const place = usePlace();
  return <Text aria-live="polite">{place}</Text>;
}

function DoneSoFar() {
  const styles = useStyles();
  const done = useQuizStore(({ session }) => session.answers.length / session.questionIds.length);
  return <View testID="done-so-far" style={[styles.done, { transform: [{ scaleX: done }] }]} />;
}

export function QuizHeader({ onQuit }) {
  const topicId = useShown((question) => question.topicId);
  return (
    <>
      <HeaderBar
        title={useBankStore.getState().topicsById.get(topicId).title}
        subtitle={<Place />}
        topicId={topicId}
        end={<HeaderButton icon="close" label="Quit" onPress={onQuit} />}
      />
      <DoneSoFar />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // The bar grows by a transform, so that an answer does not lay the header out again.
  done: {
    transformOrigin: 'left',
    position: 'absolute',
    // On a phone, a width of 100% would leave out the header's padding beside a notch.
    left: 0,
    right: 0,
    bottom: -1,
    height: 3,
    backgroundColor: colors.accent.fill,
  },
}));
