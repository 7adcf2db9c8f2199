import { bank } from './driver.mjs';
import { expect, test } from './fixtures.mjs';
import { PAID } from './histories.mjs';

const BUY = /^Buy/;
const LOCKS = bank.topics.filter((topic) => !topic.freeInLite).length;

test.describe('with the test store', () => {
  test.use({ build: 'dist-demo' });

  async function pressInUnlock(app, store, name) {
    await app.page.goto(`${app.url}?store=${store}`);
    await app.openUnlock();
    await app.press(name);
  }

  test('check 2: a locked topic asks an adult, and a wrong answer does not open Unlock', async ({
    app,
  }) => {
    await app.tapId('topic-anagram-pairs');
    await expect(app.id('gate-question')).toHaveText(/^Type 1[3-9] × [6-9]$/);
    await app.typeAtGate((await app.gateAnswer()) + 1);
    await expect(app.text('Not quite. Here is a new question.')).toBeVisible();
    await expect(app.button(BUY)).toHaveCount(0);
    await app.passGate();
    await expect(app.button('Buy for £2.99')).toBeVisible();
    await expect(app.text('Test store: no money is charged')).toBeVisible();
  });

  test('check 7: a purchase unlocks every topic, also after a relaunch with no store', async ({
    app,
    context,
    page,
  }) => {
    await app.buy();
    await expect(app.id('toast')).toContainText('All topics unlocked');
    await expect(app.locks()).toHaveCount(0);
    await page.goto(`${app.url}?store=error`, { waitUntil: 'networkidle' });
    await context.setOffline(true);
    await expect(app.id(/^topic-/)).toHaveCount(bank.topics.length);
    await expect(app.locks()).toHaveCount(0);
    await app.startPractice('odd-word-out', 5);
    expect((await app.question()).topicId).toBe('odd-word-out');
  });

  for (const [store, name, message] of [
    ['error', 'Buy', 'Store unavailable, try later'],
    ['error', 'Restore purchase', 'Store unavailable, try later'],
    ['pending', 'Buy for £2.99', 'Waiting for approval'],
    ['', 'Restore purchase', 'No purchase found'],
    ['cancelled', 'Buy for £2.99', 'Buy for £2.99'],
  ]) {
    test(`${name} with ?store=${store} shows "${message}" and unlocks nothing`, async ({ app }) => {
      await pressInUnlock(app, store, name);
      await expect(app.text(message)).toBeVisible();
      await expect(app.button(BUY)).toBeEnabled();
      await app.press('Back');
      await expect(app.locks()).toHaveCount(LOCKS);
      expect(await app.stored()).toEqual({});
    });
  }

  test('a topic for sale shows its worked example', async ({ app }) => {
    await app.openUnlock();
    await app.tapId('example-antonym-pairs');
    await app.tapId('option-0');
    await expect(app.id('explanation')).toBeVisible();
    await app.press('Back');
    await expect(app.button('Buy for £2.99')).toBeEnabled();
  });

  test('the gate takes typing at once, and its wait outlasts a reload', async ({ app, page }) => {
    await app.tapId('unlock-banner');
    await expect(app.id('gate-input')).toBeFocused();
    for (const typed of [1, 2, 3]) await app.typeAtGate(typed);
    await page.reload();
    await app.tapId('unlock-banner');
    await expect(app.button(/^Wait \d+ s$/)).toBeDisabled();
  });

  test('turned, the gate has room for its sum and Continue above a number pad', async ({
    app,
    page,
  }) => {
    const NUMBER_PAD_HEIGHT = 170;
    await page.setViewportSize({ width: 568, height: 320 });
    await app.tapId('unlock-banner');
    await app.typeAtGate(1);
    await page.setViewportSize({ width: 568, height: 320 - NUMBER_PAD_HEIGHT });
    for (const part of [app.id('gate-question'), app.text(/^Not quite/), app.button('Continue')]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
  });

  test('Restore answers in view while a purchase waits, on a small phone', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await pressInUnlock(app, 'pending', BUY);
    await app.button('Privacy policy').scrollIntoViewIfNeeded();
    await app.press('Restore purchase');
    await expect(app.text('Still waiting')).toBeInViewport({ ratio: 1 });
  });

  test('an approval unlocks a waiting purchase', async ({ app, page }) => {
    await pressInUnlock(app, 'pending', BUY);
    await page.evaluate(() => window.dispatchEvent(new Event('test-store-approve')));
    await expect(app.id('mock-card')).toBeVisible();
    await expect(app.locks()).toHaveCount(0);
  });

  test('Restore finds an earlier purchase', async ({ app }) => {
    await pressInUnlock(app, 'owned', 'Restore purchase');
    await expect(app.id('mock-card')).toBeVisible();
    await expect(app.locks()).toHaveCount(0);
  });

  test('no address, Forward or reload gets round the gate', async ({ app, page }) => {
    await app.openUnlock();
    await page.goBack();
    await page.goForward();
    await expect(app.locks()).toHaveCount(LOCKS);
    await app.openUnlock();
    await page.reload();
    await expect(app.locks()).toHaveCount(LOCKS);
    for (const path of ['Unlock', 'Topic?topicId=odd-word-out', 'Quiz', '#/Unlock']) {
      await page.goto(app.url + path);
      await expect(app.locks()).toHaveCount(LOCKS);
    }
  });
});

test('the release sells nothing in a browser, and a test purchase does not unlock it', async ({
  app,
  page,
}) => {
  await page.goto(`${app.url}?store=owned`);
  await app.relaunchWith({ entitlement: PAID.replace('app-store', 'test-store') });
  await app.openUnlock();
  await expect(app.text('Buying needs the phone app')).toBeVisible();
  await expect(app.text('Store unavailable, try later')).toHaveCount(0);
  await expect(app.button('Buy')).toBeDisabled();
  await expect(app.button('Restore purchase')).toBeDisabled();
  await app.press('Back');
  await expect(app.locks()).toHaveCount(LOCKS);
});
