import { seededRandom } from '../testing/seededRandom.cjs';
import { expect, test } from './fixtures.mjs';
import { fileSessions, finishedSession } from './histories.mjs';
import { inPage } from './runInPage.mjs';

const MOST_TABS = 40;

async function tabTo({ page }, control) {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < MOST_TABS; tabs += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function keyTo(app, control, key = 'Enter') {
  await control.waitFor();
  await app.pastGuard();
  await tabTo(app, control);
  await app.page.keyboard.press(key);
}

test.use({ build: 'dist-demo' });

test('a practice, its Review and Words work by keyboard, and each question is announced', async ({
  app,
}) => {
  await keyTo(app, app.id('topic-antonyms'));
  await expect(app.title()).toBeFocused();
  await keyTo(app, app.id('how-it-works'));
  await keyTo(app, app.button('Show me'));
  await keyTo(app, app.button('Got it'));
  await keyTo(app, app.id('filter-unattempted'), 'Space');
  await expect(app.id('filter-unattempted')).toHaveAttribute('aria-pressed', 'true');
  await keyTo(app, app.id('count-5'));
  await keyTo(app, app.button('Start'));
  for (let number = 1; number <= 5; number += 1) {
    await expect(app.id('prompt')).toHaveAccessibleName(new RegExp(`^Question ${number} of 5`));
    await expect(app.id('prompt')).toHaveAttribute('aria-live', 'polite');
    const { correctIndex } = await app.question();
    const control = number > 3 ? app.button('Skip') : app.id(`option-${correctIndex}`);
    await keyTo(app, control, number % 2 ? 'Enter' : 'Space');
  }
  for (const name of ['Review mistakes', 'Next', 'Previous', 'Back', 'Done']) {
    await keyTo(app, app.button(name));
  }
  await expect(app.id('filter-correct')).toHaveAccessibleName(/, 3, /);

  await keyTo(app, app.id('words-row'));
  await keyTo(app, app.id('cover-meanings'), 'Space');
  await keyTo(app, app.id(/^word-/).last());
  await expect(app.text('Tap to see the meaning')).toHaveCount(1);
  await keyTo(app, app.id(/^word-/).last());
  for (const name of ['Finish', 'Practise these', 'Quit', 'Yes, quit']) {
    await keyTo(app, app.button(name));
  }
  await expect(app.title()).toHaveText('Words to learn');

  await inPage(app.page, 'calendar').comeBackAfter(3);
  await keyTo(app, app.id('check'));
  for (const name of ['Skip', 'Skip', 'Skip', 'Review mistakes', 'Next', 'Next'])
    await keyTo(app, app.button(name));
  await keyTo(app, app.id('try-again'));
  await expect(app.text('Question 1 of 3')).toBeVisible();
});

test('the keyboard scrolls a page that has only words on it', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await keyTo(app, app.id('topic-synonyms'));
  await keyTo(app, app.id('how-it-works'));
  await keyTo(app, app.button('Show me'));
  await app.id('more-below').waitFor();
  await keyTo(app, page.locator('[tabindex="0"]').filter({ has: app.id('tip') }), 'End');
  await expect(app.id('other-words')).toBeInViewport();
  await expect(app.id('more-below')).toHaveCount(0);
});

test('the Mock hub works by keyboard', async ({ app, page }) => {
  await fileSessions(page, [finishedSession({ length: 50, accuracy: 1, day: 0 }, seededRandom(1))]);
  await keyTo(app, app.id('mock-card'));
  await keyTo(app, app.id('mock-bar-1'));
  await expect(app.id('mock-caption')).toContainText('50/50');
  await keyTo(app, app.id('mock-row-1'));
  await expect(app.id('score')).toHaveText('100%');
  await page.goBack();
  await keyTo(app, app.button('Start Mock'));
  await app.question();
  await page.reload();
  await keyTo(app, app.button('Resume'));
  await expect(app.text('Question 1 of 50')).toBeVisible();
});

test('a purchase and a reset work by keyboard, and the gate holds focus', async ({ app, page }) => {
  async function passGate() {
    await expect(app.id('gate-input')).toBeFocused();
    await page.keyboard.type(String(await app.gateAnswer()));
    await page.keyboard.press('Enter');
  }
  const announced = (words) => page.locator('[aria-live]').getByText(words);

  await keyTo(app, app.id('unlock-banner'));
  await expect(app.id('gate-input')).toBeFocused();
  for (const key of [...Array(5).fill('Tab'), ...Array(5).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await keyTo(app, app.id('unlock-banner'));
  await passGate();
  await keyTo(app, app.button(/^Buy for/));
  await expect(announced('All topics unlocked')).toBeVisible();
  await expect(app.locks()).toHaveCount(0);

  for (const name of ['Settings', 'Privacy policy', 'Back', 'Reset progress']) {
    await keyTo(app, app.button(name));
  }
  await passGate();
  await keyTo(app, app.button('Reset'));
  await expect(announced(/reset/i)).toBeVisible();
});
