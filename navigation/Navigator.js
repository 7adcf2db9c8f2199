import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { closeGate } from '../stores/gateStore';
import { useTheme } from '../theme/theme';
import { useReducedMotion } from '../theme/useReducedMotion';
import { useBrowserNavigation } from './useBrowserNavigation';

const Stack = createNativeStackNavigator();

// Loaded when first opened, which keeps them off the launch.
const LATER_SCREENS = {
  Topic: () => require('../screens/Topic/TopicScreen').TopicScreen,
  Quiz: () => require('../screens/Quiz/QuizScreen').QuizScreen,
  Results: () => require('../screens/Results/ResultsScreen').ResultsScreen,
  Review: () => require('../screens/Review/ReviewScreen').ReviewScreen,
  Mock: () => require('../screens/Mock/MockScreen').MockScreen,
  Unlock: () => require('../screens/Unlock/UnlockScreen').UnlockScreen,
  Settings: () => require('../screens/Settings/SettingsScreen').SettingsScreen,
};

/** There is no `linking` on purpose: no URL can name a screen, so none can get round the gate. */
export function Navigator() {
  const { isDark, background } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigation = useNavigationContainerRef();
  useBrowserNavigation(navigation);

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onStateChange={closeGate}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {Object.entries(LATER_SCREENS).map(([name, load]) => (
          <Stack.Screen key={name} name={name} getComponent={load} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
