import { memo, useEffect, useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { MarkedText } from '../../components/MarkedText';
import { QuestionCard } from '../../components/QuestionCard';
import { useViewChange } from '../../components/tapGuard';
import { markInstructions } from '../../rules/marks.mjs';
import { useBankStore } from '../../stores/bankStore';
import { shownQuestion, useQuizStore } from '../../stores/quizStore';
import { useTheme } from '../../theme/theme';
import { Prompt } from './Prompt';
import { usePlace } from './useShown';

const Instructions = memo(function Instructions({ text }) {
  const variant = useTheme().fit.isShort ? 'caption' : 'body';
  return <MarkedText variant={variant} tone="secondary" centred pieces={markInstructions(text)} />;
});

/** What to do, and the words to do it with. Calls `onShown` as each question appears. */
export function QuestionWords({ onShown }) {
  const question = useQuizStore(shownQuestion);
  const place = usePlace();
  const { instructions } = useBankStore.getState().topicsById.get(question.topicId);
  const card = useRef(null);
  useViewChange(question);
  useLayoutEffect(() => onShown(question), [onShown, question]);
  useEffect(() => {
    // A phone's screen reader would stay on the option just pressed. A browser's follows aria-live.
    if (Platform.OS === 'web') return undefined;
    // The native view has its new words only by the next frame.
    const frame = requestAnimationFrame(() =>
      AccessibilityInfo.sendAccessibilityEvent(card.current, 'focus'),
    );
    return () => cancelAnimationFrame(frame);
  }, [question]);

  return (
    <QuestionCard
      ref={card}
      testID="prompt"
      topicId={question.topicId}
      accessible
      role="group"
      aria-live="polite"
      aria-label={`${place}. ${instructions} ${question.prompt}`}
      style={styles.card}
    >
      <Instructions text={instructions} />
      <Prompt form={question.form} prompt={question.prompt} />
    </QuestionCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
