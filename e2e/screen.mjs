import { expect } from './fixtures.mjs';

const LARGEST_FONT_SCALE = 3.57;

export const describeScreen = ({ width, height, bars, hasLargestText }) =>
  [
    `${width}×${height}`,
    bars && `less ${bars} px of bars`,
    hasLargestText && 'with the largest text',
  ]
    .filter(Boolean)
    .join(' ');

/**
 * Gives the window that size, less the height of the system's `bars`. With `hasLargestText`, the app
 * is relaunched and told of an iPhone's largest text setting. A browser does not act on that setting,
 * so a test then calls `enlargeText` in the page.
 */
export async function switchScreen(page, { width, height, bars = 0, hasLargestText }) {
  await page.setViewportSize({ width, height: height - bars });
  if (!hasLargestText) return;
  await page.route('**/index-*.js', async (route) => {
    const bundle = await (await route.fetch()).text();
    // react-native-web always reports a scale of 1, so the number is changed in its code.
    const body = bundle.replaceAll('fontScale:1,', `fontScale:${LARGEST_FONT_SCALE},`);
    expect(body === bundle, 'the bundle has no fontScale to change').toBe(false);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  await page.reload();
}
