import { expect, expectLegend, test } from './fixtures.mjs';

test("a second try ends on the topic, and the browser's Back then goes Home", async ({
  app,
  page,
}) => {
  await app.startPractice('synonyms', 5);
  const [wrong, skipped] = await app.play('wsrrr');
  await app.press('Review mistakes');
  await app.press('Next');
  await app.press('Try these 2 again');
  expect(new Set(await app.play('rr'))).toEqual(new Set([wrong, skipped]));
  await app.press('Done');
  await expectLegend(app, 5, 0, 35);
  await page.goBack();
  await expect(app.id('mock-card')).toBeVisible();
});
