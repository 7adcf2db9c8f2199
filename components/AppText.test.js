import { act, screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { FORMS } from '../rules/forms.mjs';
import { useBankStore } from '../stores/bankStore';
import { startWordsPractice } from '../stores/starts';
import { play as playUnseen } from '../testing/child';
import { contrast } from '../testing/contrast';
import { openDevice, PHONE } from '../testing/device';
import { play, press } from '../testing/phone';
import { BOLD, REGULAR } from '../theme/metrics';

const hostsAround = (node) =>
  node ? [...(typeof node.type === 'string' ? [node] : []), ...hostsAround(node.parent)] : [];
const stylesOf = (hosts, name) =>
  hosts.map(({ props }) => StyleSheet.flatten(props.style)?.[name]).filter(Boolean);

/** What is wrong with one piece of text, given its elements from the inside out. */
function faultsOf(hosts) {
  const outermost = hosts.findLast(({ type }) => type === 'Text');
  const isConfined = hosts.some(({ props }) => /^page-(header|footer)$/.test(props.testID));
  const [colour] = stylesOf(hosts, 'color');
  const grounds = stylesOf(hosts, 'backgroundColor').filter((each) => each.startsWith('#'));
  const [font] = stylesOf(hosts, 'fontFamily');
  return [
    !(outermost.props.maxFontSizeMultiplier <= (isConfined ? 1.3 : 2)) && 'grows too large',
    outermost.props.numberOfLines && 'can be cut short',
    ![REGULAR.fontFamily, BOLD.fontFamily].includes(font) && 'is not in the bundled font',
    contrast(colour, ...grounds) < 4.5 && 'is too faint',
  ].filter(Boolean);
}

/** Icons are hidden from screen readers, and so from this search. */
const faultsInView = () =>
  screen
    .getAllByText(/\S/)
    .flatMap((text) =>
      faultsOf(hostsAround(text)).map((fault) => `${text.props.children} ${fault}`),
    );

async function missOneOfEachForm() {
  const questions = [...useBankStore.getState().questionsById.values()];
  const picked = Object.keys(FORMS).map((form) => questions.find((each) => each.form === form));
  await startWordsPractice(picked);
  await playUnseen('w'.repeat(picked.length));
}

test.each(['light', 'dark'])(
  'in the %s theme, all text is in the bundled font, readable, and capped in size',
  async (scheme) => {
    await openDevice({ scheme, isPaid: true, past: missOneOfEachForm });
    const faults = faultsInView();
    async function visit(...names) {
      for (const name of names) {
        await press(name);
        faults.push(...faultsInView());
      }
    }

    await visit('words-card', 'Practise these', 'Quit', 'Yes, quit');
    await visit(screen.getAllByTestId(/^word-/)[0].props.testID);
    await visit(
      ...Object.keys(FORMS)
        .slice(1)
        .map(() => 'Next'),
      'Finish',
      'Back',
    );
    await visit('topic-synonym-sets', 'how-it-works', 'Show me', 'Got it', 'count-5', 'Start');
    await play('rrrw');
    await visit('Skip', 'Review mistakes', 'Next');
    expect(faults).toEqual([]);
  },
);

test('past its cap, text stops growing in line height as well as in size', async () => {
  await openDevice();
  await press('Settings');
  act(() => Dimensions.set({ window: { ...PHONE, scale: 2, fontScale: 2 } }));
  const leftToThePhone = (fontSize, lineHeight) => [true, fontSize, lineHeight];
  function sizing(words) {
    const { allowFontScaling, style } = screen.getByText(words).props;
    const { fontSize, lineHeight } = StyleSheet.flatten(style);
    return [allowFontScaling, fontSize, lineHeight];
  }
  // iOS applies the cap to both by itself.
  expect(sizing('Settings')).toEqual(
    Platform.OS === 'android' ? [false, 23, 30] : leftToThePhone(18, 23),
  );
  expect(sizing(/^Start again/)).toEqual(leftToThePhone(16, 22));
});
