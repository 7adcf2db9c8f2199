import { test as base, expect } from '@playwright/test';
import { serveBuild } from '../bin/staticServer.mjs';
import { drive } from './driver.mjs';
import { inPage, serveSource } from './runInPage.mjs';

export { expect };

/**
 * `app` is open on Home, and passes the tap guard by skipping time rather than waiting. Any page
 * error, or request to another origin, fails the test.
 */
export const test = base.extend({
  build: ['dist', { option: true }],

  app: async ({ context, page, build }, run) => {
    const { url, close } = await serveBuild(build);
    const trouble = [];
    context.on('weberror', (failure) => trouble.push(failure.error().message));
    context.on('console', (line) => line.type() === 'error' && trouble.push(line.text()));
    await context.route(
      (address) => !address.href.startsWith(url),
      (route) => {
        trouble.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await serveSource(context, url);
    await page.goto(url);
    await run({
      ...drive(page, inPage(page, 'time').settleAndSkip),
      url,
      locks: () => page.getByRole('button', { name: /, locked$/ }),
      /** Stores the values, then relaunches. */
      async relaunchWith(values) {
        await page.evaluate((stored) => Object.assign(localStorage, stored), values);
        await page.reload();
      },
    });
    close();
    expect(trouble).toEqual([]);
  },
});

/** The counts under the pie on Topic detail. */
export async function expectLegend(app, correct, incorrect, unattempted) {
  for (const [status, count] of Object.entries({ correct, incorrect, unattempted })) {
    await expect(app.id(`filter-${status}`)).toHaveAccessibleName(new RegExp(`, ${count}, `));
  }
}
