/** On a phone, the native stack and Modal answer the system's Back themselves. */
export function useBrowserBack() {}
