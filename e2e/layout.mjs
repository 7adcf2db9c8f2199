/** Doubles every text size, as a phone's largest setting does. Call it once for each look. */
export function doubleText(page) {
  return page.evaluate(() => {
    const isIcon = (style) => /ionicons/i.test(style.fontFamily);
    const texts = [...document.querySelectorAll('[dir="auto"]')];
    texts.forEach((text) => Object.assign(text.style, text.sizeBefore));
    for (const text of texts.filter((each) => !isIcon(getComputedStyle(each)))) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.sizeBefore = { fontSize: '', lineHeight: '' };
      text.style.fontSize = `${parseFloat(fontSize) * 2}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * 2}px`;
    }
  });
}

/** What is cut off or too small to tap on the top screen or dialog, in words. */
export function layoutFaults(page) {
  return page.evaluate(() => {
    const top = document.querySelector('[aria-modal]') ?? document.body;
    const shown = (selector) =>
      [...top.querySelectorAll(selector)].filter((each) => each.checkVisibility());
    const scrollerOf = (element) => {
      const parent = element.parentElement;
      return !parent || getComputedStyle(parent).overflowY === 'auto' ? parent : scrollerOf(parent);
    };
    const faults = new Set();

    for (const text of shown('[dir="auto"]')) {
      const name = `"${text.textContent.slice(0, 30)}"`;
      const box = text.getBoundingClientRect();
      const frame = (text.closest('button') ?? document.body).getBoundingClientRect();
      const isCutOnPurpose = getComputedStyle(text).textOverflow === 'ellipsis';
      if (!isCutOnPurpose && text.scrollWidth > text.clientWidth + 1)
        faults.add(`${name} overflows`);
      if (box.left < frame.left - 1 || box.right > frame.right + 1)
        faults.add(`${name} spills sideways`);
      if (text.closest('button') && box.bottom > frame.bottom + 1)
        faults.add(`${name} spills down`);
      const scroller = scrollerOf(text);
      if (scroller && scroller.clientHeight < 150)
        faults.add('too little room is left to scroll in');
      if (!scroller && (box.top < 0 || box.bottom > innerHeight))
        faults.add(`${name} is off the screen`);
    }
    for (const button of shown('button:not([data-testid^="mock-bar-"])')) {
      const { width, height } = button.getBoundingClientRect();
      if (Math.min(width, height) < 47.9)
        faults.add(`${button.ariaLabel ?? button.textContent} is too small`);
    }
    return [...faults];
  });
}
