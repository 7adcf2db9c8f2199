/**
 * A browser's storage answers at once, so a long run of reads would freeze the page. Awaiting this
 * lets it draw. It uses a message because a timer is slowed to one a second in a hidden tab.
 */
export function letPageDraw() {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}
