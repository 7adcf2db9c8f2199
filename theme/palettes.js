/**
 * One colour in five roles. `fill` is the solid colour, and `onFill` is for text on it. `tint` is a
 * pale ground, and `edge` is its border. `text` is for words on a card or on the tint.
 */
const tone = (fill, text, tint, edge, onFill = '#FFFFFF') => ({ fill, text, tint, edge, onFill });

// Red is kept for incorrect answers. So `danger`, for errors and buttons that delete, is a slate.
const shared = {
  danger: '#4A5270',
  onFill: '#FFFFFF',
  scrim: '#000000A6',
};

export const LIGHT = {
  ...shared,
  isDark: false,
  background: '#F0F2F8',
  card: '#FFFFFF',
  inset: '#F7F8FC',
  border: '#E2E6F0',
  outline: '#BFC6D6',
  text: '#111827',
  secondary: '#4B5563',
  highlight: '#FDE68A',
  wordGroup: { fill: '#FFFFFF', edge: '#BFC6D6' },
  accent: tone('#3B6FE8', '#2A54C0', '#E1E9FC', '#A9C0F5'),
  correct: tone('#15803D', '#166534', '#E0F3E6', '#15803D'),
  incorrect: tone('#DC2626', '#B91C1C', '#FCE8E8', '#DC2626'),
  skipped: tone('#D97706', '#92400E', '#FDF0DA', '#D97706'),
  unattempted: tone('#BFC6D6', '#4B5563', '#E8EBF2', '#BFC6D6', '#111827'),
};

export const DARK = {
  ...shared,
  isDark: true,
  background: '#0F1117',
  card: '#1E2233',
  inset: '#282D42',
  border: '#333A52',
  outline: '#525B78',
  text: '#E8ECF4',
  secondary: '#AEB6C6',
  highlight: '#6B5410',
  wordGroup: { fill: '#39405C', edge: '#7F89A8' },
  accent: tone('#3B6FE8', '#9DB9FA', '#1C2A4F', '#3A5498'),
  correct: tone('#15803D', '#4ADE80', '#12301F', '#22A354'),
  incorrect: tone('#DC2626', '#FC9494', '#3A191D', '#EF4444'),
  skipped: tone('#F59E0B', '#FBBF24', '#382A10', '#D97706'),
  unattempted: tone('#525B78', '#AEB6C6', '#282D42', '#525B78'),
};

export const TONES = ['accent', 'correct', 'incorrect', 'skipped', 'unattempted'];
