import { LARGE_TYPE, LARGEST_SCALE, TYPE } from '../../theme/metrics.js';

const CONFINED = ['page-header', 'page-footer', 'toast'].map((id) => `[data-testid="${id}"]`);
const PROMPT = '[data-testid="prompt"] h2';
const LARGE_SIZES = LARGE_TYPE.map((variant) => `${TYPE[variant].fontSize}px`);

function enlarge({ selectorText, style: { fontSize, lineHeight } }) {
  const changes = [
    fontSize.endsWith('px') && `font-size: calc(${fontSize} * var(--scale))`,
    lineHeight.endsWith('px') && `line-height: calc(${lineHeight} * var(--scale))`,
    LARGE_SIZES.includes(fontSize) && `--scale: ${LARGEST_SCALE.confined}`,
  ];
  return `${selectorText} { ${changes.filter(Boolean).join('; ')} }`;
}

const enlarged = document.head.appendChild(document.createElement('style'));

/**
 * Enlarges text as far as the app's caps allow, which a browser would not. It covers the styles
 * that the app has made so far, and lasts until the page is reloaded.
 */
export function enlargeText() {
  const rules = [...document.getElementById('react-native-stylesheet').sheet.cssRules];
  enlarged.textContent = `
    :root { --scale: ${LARGEST_SCALE.reading} }
    ${CONFINED.join()}, ${PROMPT} { --scale: ${LARGEST_SCALE.confined} }
    [style*='ionicons'] { --scale: 1 !important }
    ${rules
      .filter(({ selectorText }) => selectorText?.startsWith('.r-'))
      .map(enlarge)
      .join('\n')}`;
}
