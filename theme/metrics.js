export const SPACE = { tight: 8, gap: 12, edge: 16 };
export const RADIUS = { control: 12, card: 16, sheet: 20, pill: 999 };
export const TOUCH_TARGET = 48;
export const WIDEST_COLUMN = 900;

export const CENTRE = { alignItems: 'center', justifyContent: 'center' };
export const centredSquare = (side) => ({ ...CENTRE, width: side, height: side });
export const ROW = { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap };

/** A row whose end drops to a second line when large text leaves no room for it. */
export const WRAPPING_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: SPACE.tight,
};

// Each weight is a font file of its own. `fontWeight` on top would make Android fake the bold.
export const REGULAR = { fontFamily: 'Nunito_500Medium' };
export const BOLD = { fontFamily: 'Nunito_800ExtraBold' };

/**
 * How far the phone's text-size setting, which reaches 3.57× on iOS, may enlarge text. Headers,
 * footers and words that start large get less, or a small phone would have no room left.
 */
export const LARGEST_SCALE = { reading: 2, confined: 1.3 };

export const TYPE = {
  score: { ...BOLD, fontSize: 54, lineHeight: 60 },
  display: { ...BOLD, fontSize: 32, lineHeight: 40 },
  figure: { ...BOLD, fontSize: 24, lineHeight: 30 },
  prompt: { ...BOLD, fontSize: 20, lineHeight: 26 },
  letters: { ...REGULAR, fontSize: 20, lineHeight: 25, letterSpacing: 1 },
  option: { ...REGULAR, fontSize: 19, lineHeight: 25 },
  title: { ...BOLD, fontSize: 18, lineHeight: 23 },
  label: { ...BOLD, fontSize: 16, lineHeight: 21 },
  body: { ...REGULAR, fontSize: 16, lineHeight: 22 },
  caption: { ...REGULAR, fontSize: 14, lineHeight: 18 },
  tag: { ...BOLD, fontSize: 13, lineHeight: 17 },
  note: { ...REGULAR, fontSize: 12, lineHeight: 16 },
  eyebrow: { ...BOLD, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
};

export const LARGE_TYPE = ['score', 'display', 'figure', 'prompt', 'letters'];
