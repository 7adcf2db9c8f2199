import { bank, PAST_THE_GUARD_MS } from './driver.mjs';
import { expect, test } from './fixtures.mjs';
import { PAID } from './histories.mjs';
import { inPage } from './runInPage.mjs';
import { switchScreen } from './screen.mjs';

// How far the option that she chooses is from the right one. A right answer has a second label.
const RIGHT = [0];
const WRONG = [1];
const EVERY_WRONG = [1, 2, 3, 4];

const SMALL = ['whole quiz', 'right answer'];
const ROOMY = [...SMALL, 'her answer and Why'];

const SCREENS = [
  { width: 320, height: 568, inView: SMALL, offsets: RIGHT },
  { width: 844, height: 390, inView: SMALL, offsets: RIGHT },
  // The least room that gets the roomy layout, and what the system's bars leave of a 390×844 phone.
  { width: 360, height: 700, inView: SMALL, offsets: RIGHT },
  { width: 390, height: 763, inView: ROOMY, offsets: EVERY_WRONG },
  { width: 768, height: 1024, inView: ROOMY, offsets: WRONG },
  { width: 1024, height: 768, inView: ROOMY, offsets: WRONG },
  { width: 320, height: 568, inView: [], offsets: WRONG, hasLargestText: true },
];

for (const { width, height, inView, offsets, hasLargestText } of SCREENS) {
  const claim = hasLargestText ? 'is whole with the largest text' : 'fits';
  test(`every question ${claim} at ${width}×${height}`, async ({ app, page }) => {
    await switchScreen(page, { width, height, hasLargestText });
    await app.relaunchWith({ entitlement: PAID });
    const faults = [];
    for (const topic of bank.topics) {
      await app.tapId(`topic-${topic.id}`);
      if (hasLargestText) await inPage(page, 'largestText').enlargeText();
      for (const control of [app.id('count-5'), app.id('count-all'), app.button('Start')]) {
        await expect(control).toBeInViewport({ ratio: 1 });
      }
      const questions = bank.questions.filter(({ topicId }) => topicId === topic.id);
      const plan = { questions, offsets, inView, hasLargestText, guardMs: PAST_THE_GUARD_MS };
      const found = await inPage(page, 'fit').checkTopic(plan);
      expect(found.pages).toBe(questions.length * (1 + offsets.length));
      faults.push(...found.faults.map((fault) => `${topic.title}, ${fault}`));
      await app.press('Back');
    }
    expect(faults).toEqual([]);
  });
}

test('with the largest text, each question and Review page starts at its top', async ({
  app,
  page,
}) => {
  async function scrollToEnd() {
    await app.id('more-below').waitFor();
    await page.mouse.wheel(0, 10_000);
    await expect(app.id('more-below')).toHaveCount(0);
  }
  const firstLineOf = (testId) => app.id(testId).locator('[dir]').first();

  await switchScreen(page, { width: 320, height: 568, hasLargestText: true });
  await app.startPractice('synonyms', 5);
  await inPage(page, 'largestText').enlargeText();
  await page.mouse.move(160, 300);
  await scrollToEnd();
  await app.tapId('option-4');
  await expect(firstLineOf('prompt')).toBeInViewport({ ratio: 1 });

  await app.play('ssss');
  await app.press('Review all');
  await page.mouse.move(160, 300);
  await scrollToEnd();
  await app.press('Next');
  await expect(firstLineOf('lesson')).toBeInViewport({ ratio: 1 });
  await expect(app.id('more-below')).toBeVisible();
});
