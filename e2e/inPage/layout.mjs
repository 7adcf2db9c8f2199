const TEXT = '[dir="auto"]';
// The chart's bars are left out: twelve share a phone's width, and each has a row that does its job.
const BUTTONS = 'button:not([data-testid^="mock-bar-"])';
const TOUCH_TARGET = 48;
// Where a window is less tall than this, a question's buttons may be smaller.
const CRAMPED = { height: 568, target: 44 };
const LEAST_SCROLLING_ROOM = 150;
// With the largest text, a word of more letters can be wider than a small phone, and has to break.
const LETTERS_THAT_ALWAYS_FIT = 12;
// If no more than this is out of sight, it is only padding, and needs no scroll bar.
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
  const isOneLine = text.offsetHeight < 1.5 * parseFloat(getComputedStyle(text).lineHeight);
  if (isOneLine) return [];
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

/**
 * Returns a function that gives the box that an element's content must stay inside, along one axis:
 * the overlap of the element and its ancestors, as far up as one that scrolls. Each is measured once.
 */
function boundsAlong(axis, start, end) {
  const known = new Map();
  function measure(element) {
    if (!element || scrolls(element, axis)) return [-Infinity, Infinity];
    const [from, to] = boundsOf(element.parentElement);
    const box = element.getBoundingClientRect();
    const isDrawn = box.width > 0 && box.height > 0;
    return isDrawn ? [Math.max(from, box[start]), Math.min(to, box[end])] : [from, to];
  }
  function boundsOf(element) {
    if (!known.has(element)) known.set(element, measure(element));
    return known.get(element);
  }
  return boundsOf;
}

/** Returns a function that says whether a text pokes out of a box that holds it, along one axis. */
function spillsAlong(axis, start, end) {
  const boundsOf = boundsAlong(axis, start, end);
  return (text) => {
    const box = text.getBoundingClientRect();
    const [from, to] = boundsOf(text.parentElement);
    return box[start] < from - 1 || box[end] > to + 1;
  };
}

function textFaults(text, { hasLargestText, spillsSideways, spillsUpOrDown }) {
  const shouldFit = (word) => !hasLargestText || word.length <= LETTERS_THAT_ALWAYS_FIT;
  const name = nameOf(text);
  return [
    ...brokenWords(text)
      .filter(shouldFit)
      .map((word) => `"${word}" is broken across lines`),
    text.scrollWidth > text.clientWidth + 1 && `${name} is cut short`,
    spillsSideways(text) && `${name} spills sideways`,
    spillsUpOrDown(text) && `${name} spills up or down`,
  ];
}

/** What is cut off, broken or too small to tap on the top screen or dialog, in words. */
export function layoutFaults(hasLargestText) {
  const checks = {
    hasLargestText,
    spillsSideways: spillsAlong('X', 'left', 'right'),
    spillsUpOrDown: spillsAlong('Y', 'top', 'bottom'),
  };
  const least = innerHeight < CRAMPED.height && byId('prompt') ? CRAMPED.target : TOUCH_TARGET;
  const isSmall = (button) => Math.min(button.offsetWidth, button.offsetHeight) < least;
  return [
    ...shown(`${TEXT}:not([aria-hidden])`).flatMap((text) => textFaults(text, checks)),
    ...shown(BUTTONS)
      .filter(isSmall)
      .map((button) => `${nameOf(button)} is too small to tap`),
  ].filter(Boolean);
}

/** Where scrolling is cramped, nothing shows that there is more below, or what does is in the way. */
export function scrollingFaults() {
  const scrollers = new Set(shown(TEXT).map(scrollerOf).filter(Boolean));
  return [...scrollers].flatMap((scroller) => {
    const { scrollHeight, scrollTop, clientHeight, nextElementSibling: bar } = scroller;
    const hasMore = scrollHeight - scrollTop - clientHeight > PADDING + 1;
    if (clientHeight < LEAST_SCROLLING_ROOM) return `only ${clientHeight} px are left to scroll in`;
    if (!hasMore) return [];
    if (!bar?.querySelector('[data-testid="more-below"]'))
      return 'nothing shows that there is more below';
    if (getComputedStyle(bar).pointerEvents !== 'none') return 'the scroll bar takes taps';
    return coveredBy(bar, [...scroller.querySelectorAll(`${TEXT}, ${BUTTONS}`)]);
  });
}

/** Which of the `parts` the element lies over. */
function coveredBy(element, parts) {
  const cover = element.getBoundingClientRect();
  const isCovered = (part) => {
    const { left, right, top, bottom } = part.getBoundingClientRect();
    return left < cover.right && right > cover.left && top < cover.bottom && bottom > cover.top;
  };
  return parts.filter(isCovered).map((part) => `${nameOf(part)} is covered`);
}

/** What a toast must leave clear, and does not. */
export function toastFaults() {
  const kept = '[data-testid="prompt"] [dir], [data-testid="score"], button';
  const isInView = (part) => hiddenHeight(part) === 0;
  return coveredBy(byId('toast'), shown(kept).filter(isInView));
}
