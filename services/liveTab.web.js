export const reloadTab = () => window.location.reload();

/**
 * Makes this the live tab, and calls `onLost` when another is opened. Returns the function that
 * stops listening.
 */
export function claimTab(onLost) {
  const channel = new BroadcastChannel('live-tab');
  channel.onmessage = onLost;
  channel.postMessage('opened');
  // A page that comes back from the browser's Back cache has heard no message meanwhile.
  const onShow = ({ persisted }) => persisted && reloadTab();
  window.addEventListener('pageshow', onShow);
  return () => {
    channel.close();
    window.removeEventListener('pageshow', onShow);
  };
}
