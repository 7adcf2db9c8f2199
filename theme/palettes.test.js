import bank from '../assets/questionBank.json';
import { STATUSES } from '../rules/progress';
import { contrast } from '../testing/contrast';
import { DARK, LIGHT, TONES } from './palettes';
import { APP_LOOK, TOPIC_LOOKS } from './topicLooks';

test("the measure agrees with WCAG's known ratios", () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
  expect(contrast('#FFFFFF', '#00000089', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s palette', (_, palette) => {
  const { text, secondary, background, card, inset } = palette;
  const looks = [...Object.values(TOPIC_LOOKS), APP_LOOK];
  const below = (ratio, pairs) => pairs.filter((pair) => contrast(...pair) < ratio);

  test('keeps text at a contrast of 4.5 on every ground', () => {
    const tones = TONES.map((name) => palette[name]);
    const grounds = [
      ...[background, card, inset, ...tones.map(({ tint }) => tint)].map((ground) => [ground]),
      ...looks.map(({ tint }) => [tint, background]),
    ];
    const pairs = [
      ...grounds.flatMap((ground) => [text, secondary].map((colour) => [colour, ...ground])),
      ...tones.flatMap((tone) => [background, card, tone.tint].map((each) => [tone.text, each])),
      ...STATUSES.map((status) => [palette[status].onFill, palette[status].fill]),
      [palette.onFill, palette.accent.fill],
      [palette.onFill, palette.danger],
      [text, palette.highlight],
      [text, palette.wordGroup.fill],
    ];
    expect(below(4.5, pairs)).toEqual([]);
  });

  test("keeps a topic's icon at a contrast of 3 on its colour", () => {
    expect(
      below(
        3,
        looks.map(({ fill }) => [palette.onFill, fill]),
      ),
    ).toEqual([]);
  });
});

test("in the dark, a group of words stands out from every topic's card", () => {
  const edges = Object.values(TOPIC_LOOKS).map(({ tint }) =>
    contrast(DARK.wordGroup.edge, tint, DARK.background),
  );
  expect(Math.min(...edges)).toBeGreaterThanOrEqual(3);
});

test('no two topics share an icon or a colour', () => {
  const looks = [...Object.values(TOPIC_LOOKS), APP_LOOK];
  expect(new Set(looks.map(({ icon }) => icon)).size).toBe(looks.length);
  expect(new Set(looks.map(({ fill }) => fill)).size).toBe(looks.length);
});

test('every look belongs to a topic in the bank', () => {
  expect(bank.topics.map(({ id }) => id)).toEqual(expect.arrayContaining(Object.keys(TOPIC_LOOKS)));
});
