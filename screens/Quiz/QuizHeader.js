import { View } from 'react-native';
import { HeaderBar } from '../../components/HeaderBar';
import { themedStyles } from '../../theme/theme';
import { useCurrentQuestion } from './useCurrentQuestion';

function ProgressBar() {
  const styles = useStyles();
  const done = useCurrentQuestion(
    ({ session }) => session.answers.length / session.questionIds.length,
  );
  return <View style={[styles.bar, { width: `${done * 100}%` }]} />;
}

function TitleBar({ onQuit }) {
  const title = useCurrentQuestion(({ topic }) => topic.title);
  const kind = useCurrentQuestion(({ session }) => session.kind);
  return (
    <HeaderBar
      title={title}
      subtitle={kind === 'mock' ? 'Mock Test' : 'Practice'}
      action={{ icon: 'close', label: 'Quit', onPress: onQuit }}
    />
  );
}

export function QuizHeader({ onQuit }) {
  return (
    <>
      <TitleBar onQuit={onQuit} />
      <ProgressBar />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: 3, marginBottom: -1, backgroundColor: colors.accent.fill },
}));
