const TEXT = '[dir="auto"]';
const TOUCH_TARGET = 48;
const LEAST_SCROLLING_ROOM = 150;
// With the largest text, a longer word can be wider than a small phone.
const LETTERS_THAT_ALWAYS_FIT = 12;
// A scroller's padding may be out of sight with nothing to say so.
const PADDING = 20;

/** What matches on the top screen or dialog. */
export function shown(selector) {
  const top = document.querySelector('[aria-modal]') ?? document.body;
  return [...top.querySelectorAll(selector)].filter((each) => each.checkVisibility());
}

export const byId = (testId) => shown(`[data-testid="${testId}"]`)[0];
export const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 30)}"`;

const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);

function ancestorsOf({ parentElement }) {
  return parentElement ? [parentElement, ...ancestorsOf(parentElement)] : [];
}

export const scrollerOf = (element) => ancestorsOf(element).find((each) => scrolls(each, 'Y'));

/** How many pixels of the element lie above or below what is in view. */
export function hiddenHeight(element) {
  const box = element.getBoundingClientRect();
  const view = (scrollerOf(element) ?? document.body).getBoundingClientRect();
  const below = box.bottom - Math.min(view.bottom, innerHeight);
  return Math.round(Math.max(0, below, view.top - box.top));
}

function brokenWords(text) {
  const walker = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
  const places = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    places.push(...Array.from({ length: node.length }, (_, offset) => [node, offset]));
  }
  const range = new Range();
  const isBroken = ({ 0: word, index }) => {
    const [lastNode, lastOffset] = places[index + word.length - 1];
    range.setStart(...places[index]);
    range.setEnd(lastNode, lastOffset + 1);
    const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
    return boxes.some(({ top }) => top > boxes[0].top + boxes[0].height / 2);
  };
  return [...text.textContent.matchAll(/[a-z]{2,}/gi)].filter(isBroken).map(([word]) => word);
}

/** Whether the text pokes out of anything that holds it, short of what scrolls that way. */
function spills(text, axis, start, end) {
  const box = text.getBoundingClientRect();
  for (const holder of ancestorsOf(text)) {
    if (scrolls(holder, axis)) return false;
    const frame = holder.getBoundingClientRect();
    const isDrawn = frame.width > 0 && frame.height > 0;
    if (isDrawn && (box[start] < frame[start] - 1 || box[end] > frame[end] + 1)) return true;
  }
  return false;
}

function textFaults(text, hasLargestText) {
  const shouldFit = (word) => !hasLargestText || word.length <= LETTERS_THAT_ALWAYS_FIT;
  const name = nameOf(text);
  return [
    ...brokenWords(text)
      .filter(shouldFit)
      .map((word) => `"${word}" is broken across lines`),
    text.scrollWidth > text.clientWidth + 1 && `${name} is cut short`,
    spills(text, 'X', 'left', 'right') && `${name} spills sideways`,
    spills(text, 'Y', 'top', 'bottom') && `${name} spills up or down`,
  ];
}

/** What is cut off, broken or too small to tap on the top screen or dialog, in words. */
export function layoutFaults(hasLargestText) {
  const isSmall = (button) => Math.min(button.offsetWidth, button.offsetHeight) < TOUCH_TARGET;
  // Twelve bars have to share a phone's width, and each has a row that does the same job.
  const buttons = shown('button:not([data-testid^="mock-bar-"])');
  return [
    ...shown(`${TEXT}:not([aria-hidden])`).flatMap((text) => textFaults(text, hasLargestText)),
    ...buttons.filter(isSmall).map((button) => `${nameOf(button)} is too small to tap`),
  ].filter(Boolean);
}

/** Where scrolling is cramped, or nothing shows that there is more below. */
export function scrollingFaults() {
  const scrollers = new Set(shown(TEXT).map(scrollerOf).filter(Boolean));
  return [...scrollers].flatMap(({ scrollHeight, scrollTop, clientHeight, parentElement }) => {
    const hasMore = scrollHeight - scrollTop - clientHeight > PADDING + 1;
    const hasSign = parentElement.querySelector('[data-testid="more-below"]');
    if (clientHeight < LEAST_SCROLLING_ROOM) return `only ${clientHeight} px are left to scroll in`;
    return hasMore && !hasSign ? 'nothing shows that there is more below' : [];
  });
}
