import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures.mjs';
import { doubleText, layoutFaults } from './layout.mjs';
import { tour } from './tour.mjs';

const AXE_RULES = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

test.use({ build: 'dist-demo' });

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any screen or dialog in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(app, async (name) => {
      const { violations } = await new AxeBuilder({ page }).withTags(AXE_RULES).analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(found, name).toEqual([]);
    });
  });
}

for (const [width, height, isLargeText] of [
  [320, 568, false],
  [320, 568, true],
  [820, 1180, false],
]) {
  test(`nothing is cut off at ${width}×${height}, text at ${isLargeText ? 200 : 100}%`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await tour(app, async (name) => {
      if (isLargeText) await doubleText(page);
      expect.soft(await layoutFaults(page), name).toEqual([]);
    });
  });
}

async function keyTo(page, control, key = 'Enter') {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < 30; tabs += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await page.keyboard.press(key);
}

test('a whole practice works by keyboard, and each question is announced', async ({
  app,
  page,
}) => {
  await keyTo(page, app.id('topic-antonyms'));
  await expect(app.title()).toBeFocused();
  await keyTo(page, app.id('filter-unattempted'), 'Space');
  await keyTo(page, app.id('count-5'));
  await keyTo(page, app.button('Start'));
  for (let number = 1; number <= 5; number += 1) {
    await app.pastGuard();
    const { prompt, correctIndex } = await app.question();
    await expect(app.id(/^question-/).locator('[aria-live]')).toHaveText(
      new RegExp(`^Question ${number} of 5.*${prompt}$`),
    );
    await keyTo(
      page,
      number === 5 ? app.button('Skip') : app.id(`option-${correctIndex}`),
      number % 2 ? 'Enter' : 'Space',
    );
  }
  await app.pastGuard();
  await keyTo(page, app.button('Review mistakes'));
  await keyTo(page, app.button('Finish'));
  await app.pastGuard();
  await keyTo(page, app.button('Done'));
  await expect(app.text('4/40 correct')).toBeVisible();
});

test('a purchase works by keyboard, the gate holds focus, and the toast is announced', async ({
  app,
  page,
}) => {
  await keyTo(page, app.id('unlock-banner'));
  await expect(app.id('gate-input')).toBeFocused();
  for (const key of [...Array(5).fill('Tab'), ...Array(5).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await keyTo(page, app.id('unlock-banner'));
  await page.keyboard.type(String(await app.gateAnswer()));
  await page.keyboard.press('Enter');
  await keyTo(page, app.button('Buy'));
  await expect(page.locator('[aria-live]').getByText('All topics unlocked')).toBeVisible();
  await expect(app.locks()).toHaveCount(0);
});
