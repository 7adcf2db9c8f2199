import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** `tone` is 'success' or 'error'. */
export function announce(tone, message) {
  useToastStore.setState({ toast: { tone, message } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
