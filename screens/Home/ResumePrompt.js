import { Dialog } from '../../components/Dialog';
import { formatPlace } from '../../rules/wording';
import { abandon, resume, titleOf, useQuizStore } from '../../stores/quizStore';

// Back must not throw a child's answers away, so the choice has to be made with a button.
const stayOpen = () => {};

export function ResumePrompt({ navigation }) {
  const session = useQuizStore((state) => (state.phase === 'interrupted' ? state.session : null));
  if (!session) return null;

  function carryOn() {
    const { kind, topicId } = session;
    const origin = kind === 'mock' ? { name: 'Mock' } : { name: 'Topic', params: { topicId } };
    resume();
    navigation.reset({
      routes: [...navigation.getState().routes.slice(0, 1), origin, { name: 'Quiz' }],
    });
  }

  const place = formatPlace(session.answers.length, session.questionIds.length).toLowerCase();
  return (
    <Dialog
      title="Resume or discard"
      message={`You stopped at ${place} in ${titleOf(session)}. Would you like to carry on?`}
      cancel={{ label: 'Discard', onPress: abandon }}
      confirm={{ label: 'Resume', onPress: carryOn }}
      onEscape={stayOpen}
    />
  );
}
