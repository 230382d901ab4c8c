import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../e2e/support/browser';

const ASSETS_URL = new URL('../../assets/', import.meta.url);
const COBALT = 'linear-gradient(#3358E0, #1D3BB0)';

/** `markPercent` is the mark's width as a share of the image's. */
const ICONS = [
  { name: 'icon', size: 1024, markPercent: 62, background: COBALT, radius: '0' },
  { name: 'adaptive-icon', size: 1024, markPercent: 42, background: 'none', radius: '0' },
  { name: 'monochrome-icon', size: 1024, markPercent: 42, background: 'none', radius: '0' },
  { name: 'splash-icon', size: 512, markPercent: 62, background: COBALT, radius: '23%' },
  { name: 'notification-icon', size: 96, markPercent: 88, background: 'none', radius: '0' },
  { name: 'favicon', size: 64, markPercent: 70, background: COBALT, radius: '23%' },
];

const markSvg = await readFile(new URL('mark.svg', ASSETS_URL), 'utf8');
const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
const page = await browser.newPage();
for (const { name, size, markPercent, background, radius } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <div style="position: fixed; inset: 0; display: grid; place-items: center;
                background: ${background}; border-radius: ${radius}">
      <div style="display: grid; width: ${markPercent}%">${markSvg}</div>
    </div>`);
  const path = fileURLToPath(new URL(`${name}.png`, ASSETS_URL));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
