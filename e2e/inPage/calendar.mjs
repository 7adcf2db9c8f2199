/** Moves the date on, as if the app had been put away for that long and then brought back. */
export function comeBackAfter(days) {
  const readDate = Date.now;
  Date.now = () => readDate() + days * 24 * 60 * 60 * 1000;
  document.dispatchEvent(new Event('visibilitychange'));
}
