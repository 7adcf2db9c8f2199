import { readFileSync } from 'node:fs';
import { bank, PAST_THE_GUARD_MS } from './driver.mjs';
import { expect, test } from './fixtures.mjs';
import { PAID, sessionOf } from './histories.mjs';
import { inPage } from './runInPage.mjs';
import { describeScreen, switchScreen } from './screen.mjs';

const retired = JSON.parse(
  readFileSync(new URL('../assets/retiredQuestions.json', import.meta.url)),
);

// How far the option that she chooses is from the right one. A right answer is checked too,
// because Review gives it a second label.
const RIGHT = [0];
const WRONG = [1];
const EVERY_WRONG = [1, 2, 3, 4];

const SMALL = ['whole quiz', 'right answer'];
const ROOMY = [...SMALL, 'her answer and Why'];

const SCREENS = [
  { width: 320, height: 568, inView: SMALL, offsets: RIGHT },
  { width: 844, height: 390, inView: SMALL, offsets: RIGHT },
  // The smallest window that gets the roomy layout.
  { width: 360, height: 700, inView: SMALL, offsets: RIGHT },
  { width: 390, height: 844, bars: 81, inView: ROOMY, offsets: EVERY_WRONG },
  { width: 600, height: 960, inView: ROOMY, offsets: WRONG },
  { width: 1024, height: 768, inView: ROOMY, offsets: WRONG },
  { width: 320, height: 568, inView: [], offsets: WRONG, hasLargestText: true },
];

// Only Quiz is promised to fit these, so the questions come in one saved practice and Review is left out.
const QUIZ_SCREENS = [
  { width: 320, height: 568, bars: 72, hasRetired: true },
  { width: 568, height: 320, bars: 48, hasRetired: true },
  { width: 640, height: 360, bars: 48 },
  { width: 780, height: 360, bars: 48 },
  { width: 600, height: 960, bars: 72 },
];

for (const screen of QUIZ_SCREENS) {
  test(`Quiz shows the whole of every question at ${describeScreen(screen)}`, async ({
    app,
    page,
  }) => {
    // A retired question is met only in a resumed test. It may scroll, but nothing in it may break.
    const mayScroll = screen.hasRetired ? retired : [];
    const questions = [...bank.questions, ...mayScroll];
    await switchScreen(page, screen);
    const practice = { ...sessionOf(questions), kind: 'practice' };
    await app.relaunchWith({ activeSession: JSON.stringify(practice) });
    await app.press('Resume');
    await app.id('option-0').waitFor();
    const mayScrollIds = mayScroll.map(({ id }) => id);
    const plan = { questions, mayScrollIds, guardMs: PAST_THE_GUARD_MS };
    expect(await inPage(page, 'fit').checkQuiz(plan)).toEqual([]);
  });
}

for (const screen of SCREENS) {
  const { inView, offsets, hasLargestText } = screen;
  const claim = hasLargestText ? 'is whole' : 'fits';
  test(`every question ${claim} at ${describeScreen(screen)}`, async ({ app, page }) => {
    await switchScreen(page, screen);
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

test.describe('with a full disk', () => {
  // Without motion, the toast is not measured halfway through its slide.
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  for (const screen of QUIZ_SCREENS.slice(0, 2)) {
    test(`the toast covers no question, score or button at ${describeScreen(screen)}`, async ({
      app,
      page,
    }) => {
      await switchScreen(page, screen);
      await app.id('mock-card').waitFor();
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        };
      });
      await app.startPractice('synonyms', 5);
      for (const [moves, landmark] of [
        ['', 'prompt'],
        ['rrrrr', 'score'],
      ]) {
        await app.play(moves);
        await app.id(landmark).waitFor();
        await expect(app.id('toast')).toBeInViewport({ ratio: 1 });
        expect(await inPage(page, 'layout').toastFaults()).toEqual([]);
      }
    });
  }
});
