import { LARGEST_SCALE, TOUCH_TARGET, WIDEST_COLUMN } from './metrics';

/** On a turned screen, the share of the width that the question takes, beside its options. */
export const QUESTION_SHARE = 0.45;

// Below this height, five options and Skip in one column leave too little for groups of words.
const CRAMPED_HEIGHT = 568;
const SMALLEST_TARGET = 44;
// Two options of sixteen letters need this much, side by side, at the normal text size.
const PAIR_WIDTH = 270;
// A bold word of fourteen letters is about this many times as wide as its font size.
const WORD_WIDTH = 7.8;

/** Sizes move in steps of four, so that dragging a window's edge seldom redraws the app. */
const stepped = (size, least, most) => Math.min(Math.max(4 * Math.floor(size / 4), least), most);

/**
 * How a question is laid out in the `width` between a page's gutters and the `height` between the
 * system's bars. `pairs` says which questions have their options two to a row: 'all', 'none', or
 * those whose prompt has 'groups' of words.
 */
export function questionFit({ width, height, fontScale = 1 }, { isTablet, isTurned, isShort }) {
  const room = Math.min(width, WIDEST_COLUMN);
  const cardWidth = isTurned ? room * QUESTION_SHARE : room;
  const optionsWidth = isTurned ? room - cardWidth : room;
  const isCramped = !isTablet && height < CRAMPED_HEIGHT;
  const canPair = isCramped && optionsWidth / fontScale >= PAIR_WIDTH;
  const wordScale = Math.min(fontScale, LARGEST_SCALE.confined);
  return {
    pairs: canPair ? (isTurned && 'all') || 'groups' : 'none',
    wordSize: stepped((cardWidth - 16) / WORD_WIDTH / wordScale, 24, isShort ? 36 : 80),
    optionHeight: stepped(height * 0.08, isCramped ? SMALLEST_TARGET : TOUCH_TARGET, 96),
  };
}
