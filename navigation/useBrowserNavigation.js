/** On a phone the native stack looks after Back and a screen reader's focus. */
export function useBrowserNavigation() {}
