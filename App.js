import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OpeningPage } from './components/OpeningPage';
import { ProblemPage } from './components/ProblemPage';
import { AppGate } from './navigation/AppGate';
import { AppToast } from './navigation/AppToast';
import { Navigator } from './navigation/Navigator';
import { reloadTab, useLaunch, watchStorage } from './stores/launch';
import { interrupt } from './stores/quizStore';
import { watchPurchases } from './stores/unlockStore';
import { loadFonts } from './theme/fonts';
import { ThemeProvider } from './theme/theme';

// By default the splash hides at the first frame, which would be blank until storage has loaded.
SplashScreen.preventAutoHideAsync();

// Started at once, so that the fonts arrive while the rest of the app loads.
const fontsLoaded = loadFonts();
const FONT_PATIENCE_MS = 3000;

/** True once the fonts have come, or are so late that the system's font will have to do. */
function useFontsSettled() {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const patience = setTimeout(settle, FONT_PATIENCE_MS);
    function settle() {
      clearTimeout(patience);
      setIsSettled(true);
    }
    fontsLoaded.then(settle);
  }, []);
  return isSettled;
}

function LaunchedApp() {
  useEffect(() => watchPurchases(), []);
  useEffect(() => watchStorage(), []);
  return (
    <>
      <Navigator />
      <AppGate />
      <AppToast />
    </>
  );
}

function FirstPage({ status, isRetry, onRetry }) {
  useEffect(() => SplashScreen.hide(), []);
  if (status === 'ready') {
    return (
      <ErrorBoundary onGoHome={interrupt}>
        <LaunchedApp />
      </ErrorBoundary>
    );
  }
  if (status === 'elsewhere') {
    return (
      <ProblemPage
        title="Open in another tab"
        subtitle="Vocabulary Quiz Study"
        icon="browsers-outline"
        message="One tab plays at a time."
        advice="That keeps your scores safe. Carry on in the other tab, or move to this one."
        action={{ label: 'Use this tab', onPress: reloadTab }}
      />
    );
  }
  if (status === 'slow' && !isRetry) return <OpeningPage />;
  const isTrying = status !== 'failed';
  return (
    <ProblemPage
      advice="The app could not open your saved work. Nothing has been deleted."
      action={{
        label: isTrying ? 'Trying again…' : 'Try again',
        disabled: isTrying,
        onPress: onRetry,
      }}
    />
  );
}

export default function App() {
  const areFontsSettled = useFontsSettled();
  const [retries, setRetries] = useState(0);
  const status = useLaunch(retries);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <StatusBar style="auto" />
        {areFontsSettled && (status !== 'loading' || retries > 0) && (
          <FirstPage
            status={status}
            isRetry={retries > 0}
            onRetry={() => setRetries(retries + 1)}
          />
        )}
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
