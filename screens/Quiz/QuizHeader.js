import { Text, View } from 'react-native';
import { HeaderBar, HeaderButton } from '../../components/HeaderBar';
import { useBankStore } from '../../stores/bankStore';
import { useQuizStore } from '../../stores/quizStore';
import { themedStyles } from '../../theme/theme';
import { usePlace, useShown } from './useShown';

function Place() {
  const place = usePlace();
  return <Text aria-live="polite">{place}</Text>;
}

function DoneSoFar() {
  const styles = useStyles();
  const done = useQuizStore(({ session }) => session.answers.length / session.questionIds.length);
  return <View style={[styles.done, { transform: [{ scaleX: done }] }]} />;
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
  // Scaled and not resized, so that an answer does not lay the header out again.
  done: {
    width: '100%',
    transformOrigin: 'left',
    position: 'absolute',
    bottom: -1,
    height: 3,
    backgroundColor: colors.accent.fill,
  },
}));
