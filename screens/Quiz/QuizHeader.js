import { Text, View } from 'react-native';
import { HeaderBar, HeaderButton } from '../../components/HeaderBar';
import { formatPlace } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { shownPosition } from '../../stores/quizStore';
import { themedStyles } from '../../theme/theme';
import { useQuiz, useShown } from './useShown';

function Place() {
  const place = useQuiz((state) =>
    formatPlace(shownPosition(state), state.session.questionIds.length),
  );
  return <Text aria-live="polite">{place}</Text>;
}

function DoneSoFar() {
  const styles = useStyles();
  const done = useQuiz(({ session }) => session.answers.length / session.questionIds.length);
  return <View style={[styles.done, { width: `${done * 100}%` }]} />;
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
  done: { position: 'absolute', bottom: -1, height: 3, backgroundColor: colors.accent.fill },
}));
