import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Toast } from './components/Toast';
import { AppGate } from './navigation/AppGate';
import { Navigator } from './navigation/Navigator';
import { retryFailedSave } from './stores/historyStore';
import { launch } from './stores/launch';
import { interrupt, useQuizStore } from './stores/quizStore';
import { hideToast, useToastStore } from './stores/toastStore';
import { watchPurchases } from './stores/unlockStore';
import { loadFonts } from './theme/fonts';
import { ThemeProvider } from './theme/theme';

// Left alone, the splash would hide at the first frame, which is blank until storage has loaded.
SplashScreen.preventAutoHideAsync();

/** Good news waits until the test is over. */
function AppToast() {
  const { toast } = useToastStore();
  const isInTest = useQuizStore(({ phase }) => phase === 'running');
  return <Toast toast={isInTest && toast?.tone === 'success' ? null : toast} onDone={hideToast} />;
}

function LaunchedApp() {
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => watchPurchases(), []);
  useEffect(() => {
    const listener = AppState.addEventListener('change', retryFailedSave);
    return () => listener.remove();
  }, []);
  return (
    <ErrorBoundary onGoHome={interrupt}>
      <Navigator />
      <AppGate />
      <AppToast />
    </ErrorBoundary>
  );
}

export default function App() {
  const [isLaunched, setLaunched] = useState(false);
  useEffect(() => {
    Promise.all([loadFonts(), launch()]).then(() => setLaunched(true));
  }, []);
  return (
    <ThemeProvider>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        {isLaunched && <LaunchedApp />}
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
