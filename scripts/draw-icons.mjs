import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.mjs';
import { ROOT } from './expo.mjs';

const BLUE = '#3B6FE8';
// Android may crop an adaptive icon to its middle 61%.
const ICONS = [
  { file: 'icon.png', size: 1024, mark: '76%', ground: `background: ${BLUE}` },
  { file: 'adaptive-icon.png', size: 1024, mark: '52%', ground: '' },
  {
    file: 'splash-icon.png',
    size: 512,
    mark: '66%',
    ground: `background: ${BLUE}; border-radius: 50%`,
  },
  { file: 'favicon.png', size: 96, mark: '86%', ground: `background: ${BLUE}; border-radius: 22%` },
];

const svg = readFileSync(join(ROOT, 'assets/mark.svg'), 'utf8');
const browser = await chromium.launch(launchOptions);
for (const { file, size, mark, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>svg { width: ${mark} }</style>
    <div style="position: fixed; inset: 0; display: grid; place-items: center; ${ground}">${svg}</div>`);
  await page.screenshot({ path: join(ROOT, 'assets', file), omitBackground: file !== 'icon.png' });
}
await browser.close();
