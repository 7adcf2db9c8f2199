import { create } from 'zustand';

/** The first of `toasts` is the one on show. */
export const useToastStore = create(() => ({ toasts: [] }));
const { setState } = useToastStore;

function show(toast) {
  setState(({ toasts }) => ({ toasts: [...toasts.filter(({ isLoss }) => isLoss), toast] }));
}

/** `tone` is 'success' or 'error'. The next toast replaces this one, even if it is still showing. */
export const announce = (tone, message) => show({ tone, message });

/** For lost data, which is reported only once. Later toasts queue behind this one, so it is seen. */
export const announceLoss = (message) => show({ tone: 'error', message, isLoss: true });

export function hideToast() {
  setState(({ toasts }) => ({ toasts: toasts.slice(1) }));
}

export function dropGoodNews() {
  setState(({ toasts }) => ({ toasts: toasts.filter(({ tone }) => tone !== 'success') }));
}
