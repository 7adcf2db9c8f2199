/** Starts the keyboard's focus at the new screen's title, unless a dialog holds it. */
export function focusTitle() {
  // Focusing forces a layout, so it waits for the frame that needs one anyway.
  requestAnimationFrame(() => {
    const titles = [...document.querySelectorAll('h1')];
    const title = titles.find((each) => !each.closest('[aria-hidden="true"]'));
    if (!title || document.querySelector('[aria-modal]')) return;
    title.tabIndex = -1;
    title.style.outline = 'none';
    title.focus({ preventScroll: true });
  });
}
