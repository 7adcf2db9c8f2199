import { expect } from './fixtures.mjs';

const LARGEST_FONT_SCALE = 3.57;

/**
 * Gives the window that size. With `hasLargestText` the app is relaunched and told of an iPhone's largest
 * text setting; `enlargeText` in the page then draws the text that large.
 */
export async function switchScreen(page, { width, height, hasLargestText }) {
  await page.setViewportSize({ width, height });
  if (!hasLargestText) return;
  await page.route('**/index-*.js', async (route) => {
    const bundle = await (await route.fetch()).text();
    // react-native-web has no setting for it.
    const body = bundle.replaceAll('fontScale:1,', `fontScale:${LARGEST_FONT_SCALE},`);
    expect(body === bundle, 'the bundle has no fontScale to change').toBe(false);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  await page.reload();
}
