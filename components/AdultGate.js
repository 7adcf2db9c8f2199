import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { secondsToWait } from '../rules/gate';
import { LARGEST_SCALE, RADIUS, ROW, SPACE, TOUCH_TARGET, TYPE } from '../theme/metrics';
import { themedStyles, useTheme } from '../theme/theme';
import { Announced } from './Announced';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { useGuardedPress, useViewChange } from './tapGuard';

const PURPOSES = {
  unlock: 'This opens the page for buying topics.',
  reset: 'This lets a grown-up delete all progress.',
  link: 'This opens a web page, outside the app.',
};
const COMPLAINTS = {
  'not-digits': 'Type the answer in digits',
  miss: 'Not quite. Here is a new question.',
};
const WAITING = 'That was three tries. Please wait.';

// Android may report a dialog as shown before its window can take focus. A keyboard that is asked
// for then never opens.
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 150 : 0;

function onEachTick(listener) {
  const ticker = setInterval(listener, 250);
  return () => clearInterval(ticker);
}

/**
 * Asks the sum, and then shows the `confirmation` if there is one. They share one dialog, because
 * iOS will not present a second modal while the first is closing.
 */
export function AdultGate({ gate, purpose, confirmation, onAnswer, onConfirm, onCancel }) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const [attempt, setAttempt] = useState({ count: 0, verdict: null });
  const wait = useSyncExternalStore(onEachTick, () => secondsToWait(gate, performance.now()));
  const input = useRef(null);
  const [isShown, setIsShown] = useState(false);
  const { isTurnedPhone } = useTheme().fit;
  const question = `Type ${gate.sum.left} × ${gate.sum.right}`;
  const cancel = { label: 'Cancel', onPress: onCancel };
  // A miss empties the field, so a second Enter or tap would otherwise submit nothing.
  useViewChange(question);
  const guardedSubmit = useGuardedPress(submit).onPress;

  useEffect(() => {
    if (!isShown || confirmation) return undefined;
    const delay = setTimeout(() => input.current.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(delay);
  }, [isShown, confirmation]);

  function submit() {
    const verdict = onAnswer(typed);
    setAttempt({ count: attempt.count + 1, verdict });
    if (verdict === 'miss' || verdict === 'pass') setTyped('');
  }

  if (confirmation) {
    const { label, ...words } = confirmation;
    const confirm = { label, kind: 'danger', onPress: onConfirm };
    return <Dialog {...words} cancel={cancel} confirm={confirm} />;
  }

  const complaint = wait > 0 ? WAITING : COMPLAINTS[attempt.verdict];
  return (
    <Dialog
      title="Ask a parent"
      message={PURPOSES[purpose]}
      onShow={() => setIsShown(true)}
      cancel={cancel}
      confirm={{
        label: wait > 0 ? `Wait ${wait} s` : 'Continue',
        disabled: wait > 0,
        onPress: submit,
      }}
    >
      <View style={styles.sum}>
        <Announced message={question}>
          <AppText testID="gate-question" variant={isTurnedPhone ? 'figure' : 'display'}>
            {question}
          </AppText>
        </Announced>
        <TextInput
          ref={input}
          testID="gate-input"
          aria-label={question}
          // Sideways, Android's full-screen keyboard would hide the sum.
          disableFullscreenUI
          maxFontSizeMultiplier={LARGEST_SCALE.confined}
          autoComplete="off"
          inputMode="numeric"
          submitBehavior="submit"
          // A browser ignores `submitBehavior`, and needs this to keep the focus after Enter.
          blurOnSubmit={false}
          value={typed}
          onChangeText={setTyped}
          // Enter after typing is always meant, however quick the typist.
          onSubmitEditing={typed ? submit : guardedSubmit}
          style={styles.input}
        />
      </View>
      <Announced message={complaint} occasion={attempt}>
        {complaint && (
          // TalkBack is silent when the text is unchanged. A new key makes it repeat the complaint.
          <AppText key={attempt.count} variant="label">
            {complaint}
          </AppText>
        )}
      </Announced>
    </Dialog>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  // Side by side on a turned phone, where the keyboard leaves little height.
  sum: fit.isTurned ? ROW : { gap: SPACE.gap },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    ...(fit.isTurned && { flexBasis: 0 }),
    fontFamily: TYPE.prompt.fontFamily,
    fontSize: TYPE.prompt.fontSize,
    minHeight: fit.isShort ? TOUCH_TARGET : TOUCH_TARGET + 4,
    paddingHorizontal: SPACE.edge,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.accent.fill,
    backgroundColor: colors.accent.tint,
    color: colors.text,
  },
}));
