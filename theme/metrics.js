export const SPACE = { tight: 8, gap: 12, edge: 16 };
export const RADIUS = { control: 12, card: 16, sheet: 20, pill: 999 };
export const TOUCH_TARGET = 48;
export const TABLET_WIDTH = 768;

/** Fills a phone; centred on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' };
export const PAGE_CONTENT = { ...COLUMN, padding: SPACE.edge, gap: SPACE.gap };
export const ROW = { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap };

/** A row whose end drops to a second line when large text leaves no room for it. */
export const WRAPPING_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: SPACE.tight,
};

export const TYPE = {
  score: { fontSize: 60, lineHeight: 68, fontWeight: '900', letterSpacing: -1.5 },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  prompt: { fontSize: 20, lineHeight: 27, fontWeight: '800' },
  title: { fontSize: 18, lineHeight: 23, fontWeight: '800' },
  option: { fontSize: 18, lineHeight: 24, fontWeight: '500' },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  caption: { fontSize: 14, lineHeight: 19 },
  tag: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  eyebrow: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};
