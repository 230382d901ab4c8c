// Draws Android's widget picker images from the gallery. Needs `npm run dev` to be running.
// Usage: npx tsx dev/scripts/renderWidgetImages.mts [app origin]
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { WIDGET_CATALOG, WIDGET_DIMENSIONS, WIDGET_TYPES } from '@tickpane/core/widgets/catalog';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../e2e/support/browser';

const OUTPUT_URL = new URL('../../assets/widgets/', import.meta.url);
const BUNDLE_TIMEOUT_MS = 180_000;

/** Clears every backdrop, so that the corners of each image are transparent. */
const CLEAR_BACKDROP_CSS = ':has([data-testid=widget-background]) { background: none !important }';

const [appOrigin = 'http://localhost:8081'] = process.argv.slice(2);
const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
const page = await browser.newPage({ deviceScaleFactor: 3, colorScheme: 'dark' });
await page.goto(`${appOrigin}/?gallery`, { timeout: BUNDLE_TIMEOUT_MS });
for (const type of WIDGET_TYPES) {
  const { width, height } = WIDGET_DIMENSIONS[WIDGET_CATALOG[type].defaultSize];
  await page.getByTestId(`${type} ios ${width}x${height}`).screenshot({
    path: fileURLToPath(new URL(`${type}.png`, OUTPUT_URL)),
    omitBackground: true,
    style: CLEAR_BACKDROP_CSS,
  });
}
await browser.close();
