/** On a phone, the native stack moves a screen reader's focus to each new screen. */
export function focusTitle() {}
