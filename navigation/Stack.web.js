import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBrowserBack } from '../components/useBrowserBack';

/** Moves the keyboard's focus to the top screen's title, unless a dialog is open. */
function focusTitle() {
  const title = [...document.querySelectorAll('h1')].at(-1);
  if (!title || document.querySelector('[aria-modal]')) return;
  title.tabIndex = -1;
  title.style.outline = 'none';
  title.focus({ preventScroll: true });
}

function BackHandler({ onBack }) {
  useBrowserBack(onBack);
  return null;
}

const Scene = memo(function Scene({ descriptor, isTop }) {
  return (
    <View aria-hidden={!isTop} style={isTop ? styles.top : styles.beneath}>
      {descriptor.render()}
    </View>
  );
});

function BrowserStack(props) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, props);
  const topKey = state.routes[state.index].key;
  useEffect(() => {
    // Focusing makes the browser lay the page out. At the next frame it has to do that anyway.
    const frame = requestAnimationFrame(focusTitle);
    return () => cancelAnimationFrame(frame);
  }, [topKey]);

  return render(
    <>
      {state.index > 0 && <BackHandler onBack={navigation.goBack} />}
      {state.routes.map(({ key }) => (
        <Scene key={key} descriptor={descriptors[key]} isTop={key === topKey} />
      ))}
    </>,
  );
}

/**
 * A browser has no native stack, and the library's stand-in for it loads headers and animations
 * that this app never shows. This is the same router, drawing only the screens.
 */
export const Stack = createNavigatorFactory(BrowserStack)();

const styles = StyleSheet.create({ top: { flex: 1 }, beneath: { display: 'none' } });
