import { bank } from './driver.mjs';
import { expect, test } from './fixtures.mjs';
import { PAID, sessionOf } from './histories.mjs';
import { layoutFaults } from './layout.mjs';

const MEASURES = [
  ({ prompt }) => prompt.length,
  ({ options }) => Math.max(...options.map((option) => option.length)),
  ({ explanation }) => explanation.length,
];

const LONGEST = new Set(
  bank.topics.flatMap(({ id }) => {
    const questions = bank.questions.filter(({ topicId }) => topicId === id);
    return MEASURES.map((measure) => [...questions].sort((a, b) => measure(b) - measure(a))[0]);
  }),
);

const linesIn = (texts) =>
  texts.evaluateAll((all) =>
    all.map((text) =>
      Math.round(text.offsetHeight / parseFloat(getComputedStyle(text).lineHeight)),
    ),
  );

test("each topic's longest questions read well at 320 px, and Review shows why at 390", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.relaunchWith({
    entitlement: PAID,
    activeSession: JSON.stringify(sessionOf([...LONGEST])),
  });
  await app.button('Resume').click();
  for (const { id } of LONGEST) {
    await app.id(`question-${id}`).waitFor();
    expect.soft(await layoutFaults(page), id).toEqual([]);
    expect.soft(Math.max(...(await linesIn(app.id(/^option-/).locator('[dir]')))), id).toBe(1);
    await app.play('w');
  }
  expect(await layoutFaults(page)).toEqual([]);

  await app.press('Review all');
  for (const { id } of LONGEST) {
    await app.id(`question-${id}`).waitFor();
    await page.setViewportSize({ width: 320, height: 568 });
    expect.soft(await layoutFaults(page), id).toEqual([]);
    await page.setViewportSize({ width: 390, height: 800 });
    await expect.soft(app.id('explanation'), id).toBeInViewport({ ratio: 0.3 });
    if (id !== [...LONGEST].at(-1).id) await app.button('Next').click();
  }
});
