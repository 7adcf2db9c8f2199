import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTRE, RADIUS, SPACE, WRAPPING_ROW } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { AppText, Heading } from './AppText';
import { Button, ButtonRow } from './Button';
import { useCountAsOpenDialog } from './openDialogs';
import { Scroller } from './Scroller';
import { useViewChange } from './tapGuard';
import { useBrowserBack } from './useBrowserBack';

/**
 * `cancel` and `confirm` are Button props, and the children are a field to type in. Android's Back,
 * the Escape key and VoiceOver's escape gesture all cancel, unless `onEscape` is given.
 */
export function Dialog({
  title,
  message,
  cancel,
  confirm,
  onEscape = cancel.onPress,
  onShow,
  children,
}) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useViewChange(title);
  useCountAsOpenDialog();
  useBrowserBack(onEscape);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onShow={onShow}
      onRequestClose={onEscape}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // VoiceOver's escape gesture goes up through the parents of the focused view. A collapsed
        // view is nobody's parent, so it would never hear the gesture.
        collapsable={false}
        onAccessibilityEscape={onEscape}
        style={styles.scrim}
      >
        <View style={{ flex: 1, marginTop: top, marginBottom: bottom }}>
          <Scroller style={styles.centre}>
            <View style={[styles.sheet, children && styles.sheetWithField]}>
              <View style={[styles.stack, children && styles.wordsOverField]}>
                {/* Takes the first focus in a browser, so that a stray Enter presses nothing. */}
                <Heading variant="prompt" tone="text" tabIndex={-1} style={styles.title}>
                  {title}
                </Heading>
                <AppText tone="secondary">{message}</AppText>
              </View>
              <View style={[styles.stack, children && styles.fieldAndButtons]}>
                {children && <View style={[styles.stack, styles.field]}>{children}</View>}
                <View style={children && styles.buttonsByField}>
                  <ButtonRow>
                    <Button testID="dialog-cancel" kind="outline" {...cancel} />
                    <Button testID="dialog-confirm" {...confirm} />
                  </ButtonRow>
                </View>
              </View>
            </View>
          </Scroller>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

// On a turned phone the keyboard leaves about 150 px, and an iPhone's number pad has no return key.
// So a dialog with a field is two wide lines there: its words, then the field beside the buttons.
const TWO_LINES = {
  sheetWithField: { maxWidth: 600, paddingVertical: SPACE.tight, gap: SPACE.tight },
  wordsOverField: {
    ...WRAPPING_ROW,
    justifyContent: 'flex-start',
    rowGap: 0,
    columnGap: SPACE.gap,
  },
  fieldAndButtons: { flexDirection: 'row', alignItems: 'flex-start' },
  field: { flex: 5, gap: 2 },
  buttonsByField: { flex: 4 },
};

const useStyles = themedStyles(({ fit, ...colors }) => {
  const gap = fit.isShort ? SPACE.tight : SPACE.gap;
  return {
    scrim: { flex: 1, backgroundColor: colors.scrim },
    centre: { ...CENTRE, paddingHorizontal: fit.gutter, paddingVertical: fit.spacing },
    title: { outlineWidth: 0, outlineStyle: 'solid' },
    stack: { gap },
    sheet: {
      width: '100%',
      maxWidth: 380 * fit.scale,
      padding: fit.isShort ? SPACE.edge : 22,
      gap: SPACE.gap,
      borderRadius: RADIUS.sheet,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    ...(fit.isTurnedPhone && TWO_LINES),
  };
});
