import { Toast } from '../components/Toast';
import { useQuizStore } from '../stores/quizStore';
import { hideToast, useToastStore } from '../stores/toastStore';

/** The app's one toast. Good news waits until the test is over. */
export function AppToast() {
  const toast = useToastStore(({ toasts }) => toasts[0]);
  const isInTest = useQuizStore(({ phase }) => phase === 'running');
  return <Toast toast={isInTest && toast?.tone === 'success' ? null : toast} onDone={hideToast} />;
}
