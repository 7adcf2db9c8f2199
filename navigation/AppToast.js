import { useIsDialogOpen } from '../components/openDialogs';
import { Toast } from '../components/Toast';
import { useQuizStore } from '../stores/quizStore';
import { hideToast, useToastStore } from '../stores/toastStore';

/** The app's one toast. Any news waits for a dialog to close, and good news for a test to end. */
export function AppToast() {
  const toast = useToastStore(({ toasts }) => toasts[0]);
  const isInTest = useQuizStore(({ phase }) => phase === 'running');
  const isWaiting = useIsDialogOpen() || (isInTest && toast?.tone === 'success');
  return <Toast toast={isWaiting ? null : toast} isInHeader={isInTest} onDone={hideToast} />;
}
