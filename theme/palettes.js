const tone = (fill, text) => ({ fill, text, tint: `${fill}1C`, edge: `${fill}66` });

const shared = { onFill: '#FFFFFF', danger: '#DC2626', scrim: '#000000A6' };

export const LIGHT = {
  ...shared,
  isDark: false,
  background: '#F0F2F8',
  card: '#FFFFFF',
  inset: '#F7F8FC',
  border: '#E2E6F0',
  text: '#111827',
  secondary: '#4B5563',
  accent: tone('#3B6FE8', '#2F5BCB'),
  correct: tone('#16A34A', '#166534'),
  incorrect: tone('#DC2626', '#B91C1C'),
  skipped: tone('#D97706', '#92400E'),
  unattempted: tone('#8B93A3', '#4B5563'),
};

export const DARK = {
  ...shared,
  isDark: true,
  background: '#0F1117',
  card: '#13161E',
  inset: '#1A1D2B',
  border: '#1E2130',
  text: '#E8ECF4',
  secondary: '#9CA3AF',
  accent: tone('#3B6FE8', '#7FA4F7'),
  correct: tone('#22C55E', '#22C55E'),
  incorrect: tone('#EF4444', '#F87171'),
  skipped: tone('#F59E0B', '#F59E0B'),
  unattempted: tone('#6B7280', '#9CA3AF'),
};

export const TONES = ['accent', 'correct', 'incorrect', 'skipped', 'unattempted'];
