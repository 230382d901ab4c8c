import { buildWatchlist } from '../test/fixtures/watchlists';
import { expect, test } from './support/fixtures';

const SECONDARY_TEXT_COLOR = 'rgb(96, 91, 86)';

async function openWatchlist(app, symbols) {
  await app.seedStore('tickpane.watchlists', {
    watchlists: [buildWatchlist('Tech', symbols)],
    selectedId: null,
  });
  await app.open();
}

async function addSymbol(page, symbol) {
  await page.getByRole('button', { name: 'Add symbol' }).click();
  await page.getByRole('textbox').fill(symbol);
  await page.getByRole('heading', { name: 'Results' }).waitFor();
  await page.getByTestId('symbol-match').getByText(symbol, { exact: true }).click();
}

test('the first added symbol creates a list that survives a restart', async ({ app, page }) => {
  await app.open();
  await addSymbol(page, 'M&M.NS');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^My watchlist/ })).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('quote-row')).toHaveText([/^M&M\.NS.*%$/]);
});

test('a duplicate symbol shows a toast and leaves the list unchanged', async ({ app, page }) => {
  await openWatchlist(app, ['AAPL', 'MSFT']);
  await addSymbol(page, 'AAPL');
  await expect(page.getByRole('alert')).toHaveText('AAPL is already in the list');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('quote-row')).toHaveText([/^AAPL/, /^MSFT/]);
});

test('dragging a row reorders the list', async ({ app, page }) => {
  await openWatchlist(app, ['AAPL', 'MSFT', 'NVDA']);
  await page.getByRole('button', { name: 'Edit' }).click();
  const target = await page.getByTestId('drag-handle-NVDA').boundingBox();
  await page.getByTestId('drag-handle-AAPL').hover();
  await page.mouse.down();
  // The row turns translucent once it is grabbed.
  await expect(page.locator('[style*="opacity: 0.75"]')).toBeVisible();
  await page.mouse.move(target.x + 20, target.y + 40, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Move AAPL down' })).toBeDisabled();
});

test('offline, cached prices are dimmed and show their time under the Offline bar', async ({
  app,
  page,
}) => {
  await app.sendControl('PUT', '/prices/AAPL', { last: '202.01', prevClose: '200' });
  await openWatchlist(app, ['AAPL']);
  await expect(page.getByText('202.01')).not.toHaveCSS('color', SECONDARY_TEXT_COLOR);

  await app.sendControl('PUT', '/switches/network', { offline: true });
  await page.reload();

  await expect(page.getByRole('status')).toContainText('Offline');
  await expect(page.getByText('202.01')).toHaveCSS('color', SECONDARY_TEXT_COLOR);
  await expect(page.getByTestId('quote-row')).toContainText('as of 11:00 AM');
});
