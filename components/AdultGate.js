import { useRef, useState, useSyncExternalStore } from 'react';
import { TextInput, View } from 'react-native';
import { secondsToWait } from '../rules/gate';
import { LARGEST_SCALE, RADIUS, ROW, SPACE, TOUCH_TARGET, TYPE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Announced } from './Announced';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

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

function onEachTick(listener) {
  const ticker = setInterval(listener, 250);
  return () => clearInterval(ticker);
}

/**
 * The sum, then any `confirmation`. Both use the one dialog, since iOS will not present a second
 * modal while the first is closing.
 */
export function AdultGate({ gate, purpose, confirmation, onAnswer, onConfirm, onCancel }) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const [attempt, setAttempt] = useState({ count: 0, verdict: null });
  const wait = useSyncExternalStore(onEachTick, () => secondsToWait(gate, performance.now()));
  const input = useRef(null);
  const cancel = { label: 'Cancel', onPress: onCancel };

  if (confirmation) {
    const { label, ...words } = confirmation;
    const confirm = { label, kind: 'danger', onPress: onConfirm };
    return <Dialog {...words} cancel={cancel} confirm={confirm} />;
  }

  function submit() {
    const verdict = onAnswer(typed);
    setAttempt({ count: attempt.count + 1, verdict });
    if (verdict === 'miss' || verdict === 'pass') setTyped('');
  }

  const question = `Type ${gate.sum.left} × ${gate.sum.right}`;
  const complaint = wait > 0 ? WAITING : COMPLAINTS[attempt.verdict];
  return (
    <Dialog
      title="Ask a parent"
      message={PURPOSES[purpose]}
      // On Android, autoFocus inside a modal often opens no keyboard.
      onShow={() => input.current?.focus()}
      cancel={cancel}
      confirm={{
        label: wait > 0 ? `Wait ${wait} s` : 'Continue',
        disabled: wait > 0,
        onPress: submit,
      }}
    >
      <View style={styles.sum}>
        <Announced message={question}>
          <AppText testID="gate-question" variant="display">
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
          // A browser knows only this older name for the line above.
          blurOnSubmit={false}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          style={styles.input}
        />
      </View>
      <Announced message={complaint} occasion={attempt}>
        {complaint && (
          // A new key has Android say the same complaint again.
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
    fontFamily: TYPE.prompt.fontFamily,
    fontSize: TYPE.prompt.fontSize,
    minHeight: TOUCH_TARGET + 4,
    paddingHorizontal: SPACE.edge,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.accent.fill,
    backgroundColor: colors.accent.tint,
    color: colors.text,
  },
}));
