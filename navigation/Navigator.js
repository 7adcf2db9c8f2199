import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { closeGate } from '../stores/gateStore';
import { retryUnreadPurchase } from '../stores/unlockStore';
import { useTheme } from '../theme/theme';
import { useReducedMotion } from '../theme/useReducedMotion';
import { LATER_SCREENS, useLoadAhead } from './laterScreens';
import { ResumePrompt } from './ResumePrompt';
import { Stack } from './Stack';
import { useScreenGuard } from './useScreenGuard';

function onNavigate() {
  closeGate();
  retryUnreadPurchase();
}

/** There is no `linking` on purpose: a URL that opened a screen would get round the adult gate. */
export function Navigator() {
  const { isDark, background } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigation = useNavigationContainerRef();
  const screenGuard = useScreenGuard();
  useLoadAhead();

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onStateChange={onNavigate}
    >
      <Stack.Navigator
        // From iOS 26, a swipe anywhere on the screen means Back unless that is turned off.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }}
        screenListeners={screenGuard}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        {Object.entries(LATER_SCREENS).map(([name, load]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={load}
            options={{ gestureEnabled: name !== 'Quiz' }}
          />
        ))}
      </Stack.Navigator>
      <ResumePrompt navigation={navigation} />
    </NavigationContainer>
  );
}
