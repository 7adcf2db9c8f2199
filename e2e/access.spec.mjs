import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures.mjs';
import { inPage } from './runInPage.mjs';
import { describeScreen, switchScreen } from './screen.mjs';
import { TOURS } from './tour.mjs';

const AXE_RULES = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

const SCREENS = [
  { width: 320, height: 568 },
  { width: 320, height: 568, hasLargestText: true },
  { width: 844, height: 390 },
  { width: 768, height: 1024 },
];

async function axeFindings(page) {
  // The legacy mode differs only for frames, and spares each look a second page.
  const axe = new AxeBuilder({ page }).withTags(AXE_RULES).setLegacyMode();
  const { violations } = await axe.analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

// Without motion, nothing is measured halfway through a slide.
test.use({ build: 'dist-demo', contextOptions: { reducedMotion: 'reduce' } });

for (const [subject, tour] of Object.entries(TOURS)) {
  for (const colorScheme of ['light', 'dark']) {
    test(`${subject}: axe finds nothing in the ${colorScheme} theme`, async ({ app, page }) => {
      await page.emulateMedia({ colorScheme });
      await tour(app, async (name, landmark) => {
        await landmark.waitFor();
        expect.soft(await axeFindings(page), name).toEqual([]);
      });
    });
  }

  for (const screen of SCREENS) {
    const { hasLargestText } = screen;
    test(`${subject}: all can be reached and read at ${describeScreen(screen)}`, async ({
      app,
      page,
    }) => {
      await switchScreen(page, screen);
      const layout = inPage(page, 'layout');
      await tour(app, async (name, landmark) => {
        await landmark.waitFor();
        if (hasLargestText) await inPage(page, 'largestText').enlargeText();
        expect.soft(await layout.layoutFaults(hasLargestText), name).toEqual([]);
        // The app learns of a change in size a frame or two after it.
        await expect.soft.poll(() => layout.scrollingFaults(), name).toEqual([]);
      });
    });
  }
}
