import { memo, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { markInstructions } from '../../rules/marks.mjs';
import { QUESTION_SHARE } from '../../theme/questionFit';
import { themedStyles, useTheme } from '../../theme/theme';
import { MarkedText } from '../MarkedText';
import { QuestionCard } from '../QuestionCard';
import { useViewChange } from '../tapGuard';
import { AskedQuestion } from './askedQuestion';
import { Prompt } from './Prompt';

// A screen reader must hear each new question once. A browser's reads a live region. A phone's is
// sent the focus instead, since it would otherwise stay on the option just pressed.
const IS_LIVE_REGION = Platform.OS === 'web';

const Instructions = memo(function Instructions({ text }) {
  const variant = useTheme().fit.isShort ? 'caption' : 'body';
  return <MarkedText variant={variant} tone="secondary" centred pieces={markInstructions(text)} />;
});

/** What to do, and the words to do it with. */
export function QuestionWords() {
  const styles = useStyles();
  const { question, instructions, place } = useContext(AskedQuestion);
  const card = useRef(null);
  useViewChange(question);
  useEffect(() => {
    if (IS_LIVE_REGION) return undefined;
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
      aria-live={IS_LIVE_REGION ? 'polite' : undefined}
      aria-label={`${place}. ${instructions} ${question.prompt}`}
      style={styles.card}
    >
      <Instructions text={instructions} />
      <Prompt form={question.form} prompt={question.prompt} />
    </QuestionCard>
  );
}

const useStyles = themedStyles(({ fit }) => ({
  card: fit.isTurned
    ? { width: `${100 * QUESTION_SHARE}%`, paddingHorizontal: fit.spacing, paddingVertical: 4 }
    : { flexGrow: 1 },
}));
