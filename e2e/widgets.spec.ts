import { buildWatchlist } from '../test/fixtures/watchlists';
import { expect, test } from './support/fixtures';
import {
  addWidget,
  getAppScreen,
  getConfigureSheet,
  getWidget,
  openWithHomeScreen,
  placeWidget,
  saveConfigureSheet,
  tapWidget,
} from './support/homeScreen';

test('a Watchlist widget follows a new list and its reordering', async ({ app, page }) => {
  await openWithHomeScreen(app);
  const screen = getAppScreen(page);
  await screen.getByRole('button', { name: 'Choose a list' }).click();
  await screen.getByRole('button', { name: 'New list' }).click();
  await screen.getByLabel('List name').fill('Tech');
  await screen.getByRole('button', { name: 'Create' }).click();
  await screen.getByRole('button', { name: 'Search symbols' }).click();
  await screen.getByRole('button', { name: /^AAPL,/ }).click();
  await screen.getByRole('button', { name: /^MSFT,/ }).click();
  await screen.getByRole('button', { name: 'Back' }).click();
  await expect(screen.getByTestId('quote-row')).toHaveText([/AAPL/, /MSFT/]);

  const widget = await addWidget(page, 'Watchlist', ['Tech']);
  await expect(widget).toHaveText(/AAPL.*MSFT/);

  await screen.getByRole('tab', { name: 'Watchlists' }).click();
  await screen.getByRole('button', { name: 'Edit', exact: true }).click();
  await screen.getByRole('button', { name: 'Move MSFT up' }).click();
  await screen.getByRole('button', { name: 'Done' }).click();

  await expect(screen.getByTestId('quote-row')).toHaveText([/MSFT/, /AAPL/]);
  await expect(widget).toHaveText(/MSFT.*AAPL/);
});

test('a widget set to Terminal at opacity 0 is transparent and monospaced', async ({
  app,
  page,
}) => {
  await openWithHomeScreen(app);
  const widget = await addWidget(page, 'Single Stock');
  const background = widget.getByTestId('widget-background');
  await expect(background).toHaveCSS('background-color', 'rgb(255, 255, 255)');

  await widget.getByRole('button', { name: 'Configure' }).click();
  await getConfigureSheet(page)
    .getByRole('slider')
    .click({ position: { x: 1, y: 10 } });
  await saveConfigureSheet(page, ['Terminal']);

  await expect(background).toHaveCSS('background-color', /^rgba\(.*, 0\)$/);
  await expect(widget.getByText(/as of/i)).toHaveCSS('font-family', /JetBrainsMono/);
});

test('tapping a Digest widget opens Digest Detail', async ({ app, page }) => {
  await openWithHomeScreen(app);
  const widget = await addWidget(page, 'Digest');
  await expect(widget).toContainText('S&P 500');

  await tapWidget(widget);

  await expect(page).toHaveURL(/\/digest\//);
  await expect(getAppScreen(page).getByRole('heading', { name: 'Sources' })).toBeVisible();
});

test('configuring a Portfolio Graph widget leads a free user to Plans', async ({ app, page }) => {
  await openWithHomeScreen(app);

  await placeWidget(page, 'Portfolio Graph');

  await expect(getAppScreen(page).getByRole('heading', { name: 'Plans' })).toBeVisible();
  await expect(getWidget(page, 'Portfolio Graph')).toContainText('Upgrade to view');
});

test('a widget pinned for a searched symbol shows its price, also after a reload', async ({
  app,
  page,
}) => {
  await app.sendControl('PUT', '/prices/NVDA', { last: '123.45' });
  await openWithHomeScreen(app, '/widgets');
  const screen = getAppScreen(page);

  await screen.getByRole('button', { name: 'Set up Single Stock' }).click();
  await screen.getByRole('button', { name: /^Symbol,/ }).click();
  await screen.getByLabel('Symbol or company name').fill('nvidia');
  await screen.getByRole('radio', { name: /^NVDA,/ }).click();
  await getConfigureSheet(page).getByRole('button', { name: 'Add to home screen' }).click();
  await expect(getWidget(page, 'Single Stock')).toContainText('123.45');

  await page.reload();
  await expect(getWidget(page, 'Single Stock')).toContainText('123.45');
});

test('a Watchlist widget resized to large shows more rows', async ({ app, page }) => {
  const watchlist = buildWatchlist('Tech', ['AAPL', 'MSFT', 'NVDA', 'AMZN', 'META', 'TSLA']);
  await app.seedStore('tickpane.watchlists', { watchlists: [watchlist], selectedId: null });
  await openWithHomeScreen(app);
  const widget = await addWidget(page, 'Watchlist');
  await expect(widget).not.toContainText('TSLA');

  await widget.getByRole('button', { name: 'Resize to large' }).click();

  await expect(widget).toContainText('TSLA');
});

test('a Market Status widget passes the closing bell while the server is down', async ({
  app,
  page,
}) => {
  await openWithHomeScreen(app);
  const widget = await addWidget(page, 'Market Status');
  await expect(widget).toContainText('Closes 4:00 PM');

  await app.sendControl('PUT', '/switches/network', { offline: true });
  await app.sendControl('PUT', '/clock', { now: '2027-01-06T21:05:00.000Z' });

  await expect(widget).toContainText(/after.?hours/i);
});

test('removing a widget from the home screen deletes its setup', async ({ app, page }) => {
  await openWithHomeScreen(app);
  const widget = await addWidget(page, 'Market News');
  const setupCard = getAppScreen(page).getByRole('button', { name: 'Edit Market News' });
  await expect(setupCard).toBeVisible();

  await widget.getByRole('button', { name: 'Remove' }).click();

  await expect(setupCard).toBeHidden();
});
