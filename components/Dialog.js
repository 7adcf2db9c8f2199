import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { AppText, Heading } from './AppText';
import { Button, ButtonRow } from './Button';
import { Scroller } from './Scroller';
import { useViewChange } from './tapGuard';
import { useBrowserBack } from './useBrowserBack';

/** `cancel` and `confirm` are Button props. Back and Escape cancel, unless `onEscape` is given. */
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
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={{ flex: 1, marginTop: top, marginBottom: bottom }}>
          <Scroller style={styles.centre}>
            <View style={styles.sheet}>
              {/* Takes the first focus in a browser, so that a stray Enter presses nothing. */}
              <Heading variant="prompt" tone="text" tabIndex={-1} style={styles.title}>
                {title}
              </Heading>
              <AppText tone="secondary">{message}</AppText>
              {children}
              <ButtonRow>
                <Button testID="dialog-cancel" kind="outline" {...cancel} />
                <Button testID="dialog-confirm" {...confirm} />
              </ButtonRow>
            </View>
          </Scroller>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { alignItems: 'center', justifyContent: 'center', padding: SPACE.edge },
  title: { outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    width: '100%',
    maxWidth: 380,
    padding: 22,
    gap: SPACE.gap,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
