import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { addWidget, getWidget, openWithHomeScreen } from './support/homeScreen';

const POSITIONS_CSV = 'Positions\n\nSymbol,Quantity\nMSFT,5\nBRK/B,2\nCash & Cash Investments,--\n';

async function chooseFile(page, buttonName, content) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const file = { name: 'export.txt', mimeType: 'text/plain', buffer: Buffer.from(content) };
  await (await chooserPromise).setFiles(file);
}

async function downloadFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

async function importPositions(page) {
  await page.getByRole('button', { name: 'Import a list' }).click();
  await chooseFile(page, 'Choose a file', POSITIONS_CSV);
  await page.getByRole('button', { name: 'Add 2 symbols' }).click();
}

test('a widget looks the same after import, backup, wipe and restore', async ({ app, page }) => {
  await openWithHomeScreen(app);
  await importPositions(page);
  const widget = await addWidget(page, 'Watchlist', ['Imported', 'Paper']);
  await expect(widget).toHaveText(/MSFT.*%.*BRK-B.*%/);
  const widgetText = await widget.textContent();
  await page.getByRole('tab', { name: 'Settings' }).click();
  const backupJson = await downloadFile(page, /^Back up/);

  await page.evaluate(() => {
    const appKeys = Object.keys(localStorage).filter((key) => !key.startsWith('tickpane.dev.'));
    for (const key of appKeys) localStorage.removeItem(key);
    // Makes the empty home screen seed apply again.
    sessionStorage.removeItem('tickpane.dev.homeScreen');
  });
  await page.goto('/');
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByText('Add your first symbol')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await chooseFile(page, 'Restore a backup', backupJson);
  await page.getByRole('tab', { name: 'Widgets' }).click();
  await page.getByRole('button', { name: 'Add to home screen' }).click();

  await expect(getWidget(page, 'Watchlist')).toHaveText(widgetText);
  await expect(widget.getByText('MSFT')).toHaveCSS('font-family', /Newsreader/);
});

test('the import preview names a skipped row and its reason', async ({ app, page }) => {
  await app.open('/import');
  await chooseFile(page, 'Choose a file', POSITIONS_CSV);
  await expect(page.getByRole('heading', { name: 'Skipped: cash' })).toBeVisible();
  await expect(page.getByText('Cash & Cash Investments')).toBeVisible();
});

test('the import preview names the symbols that do not fit the plan', async ({ app, page }) => {
  await app.open('/import');
  const symbols = Array.from({ length: 52 }, (_, index) => `${7000 + index}.T`);
  await page.getByRole('textbox').fill(symbols.join('\n'));
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('7050.T, 7051.T', { exact: true })).toBeVisible();
});

test('a file that is not text is refused with the cause', async ({ app, page }) => {
  await app.open('/import');
  await chooseFile(page, 'Choose a file', await readFile('assets/favicon.png'));
  await expect(page.getByRole('status').getByText('isn’t a UTF-8 text file')).toBeVisible();
});

test('a list is shared as its symbols', async ({ app, page }) => {
  await app.open();
  await importPositions(page);
  await page.getByRole('button', { name: 'Edit' }).click();
  expect(await downloadFile(page, 'Share')).toBe('MSFT, BRK-B');
});
