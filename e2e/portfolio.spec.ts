import { sumDecimals } from '@tickpane/core';

import { expect, test } from './support/fixtures';
import { addWidget, getAppScreen, openWithHomeScreen } from './support/homeScreen';
import { signInAs } from './support/sessions';

function getTotal(page) {
  return page.getByRole('group', { name: /^Total value/ });
}

async function openWithPortfolioWidget(app, tier) {
  await signInAs(app, tier);
  await openWithHomeScreen(app, '/portfolio');
  await getTotal(app.page).waitFor();
  const widget = await addWidget(app.page, 'Portfolio Graph');
  await expect(widget).toContainText('$50,000');
  return widget;
}

async function completePortal(page, openingButtonName, portalButtonName) {
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', { name: openingButtonName }).click();
  const popup = await popupEvent;
  await Promise.all([
    popup.waitForEvent('close', { timeout: 0 }),
    popup.getByRole('button', { name: portalButtonName }).click(),
  ]);
}

test('excluding a box takes the total from 50,000 to 40,000', async ({ app, page }) => {
  await signInAs(app, 'live');
  await app.open('/portfolio');
  await expect(getTotal(page)).toContainText('$50,000.00');

  await page.getByRole('switch', { name: 'Exclude SPX box' }).click();
  await expect(getTotal(page)).toContainText('$40,000.00');
  const percents = await page.getByTestId('allocation-row').getByText('%').allTextContents();
  expect(sumDecimals(percents.map(parseFloat)).toFixed()).toBe('100');
});

test('disconnecting the only brokerage shows the empty link state and clears the widget', async ({
  app,
  page,
}) => {
  const widget = await openWithPortfolioWidget(app, 'live');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Disconnect Alder Securities' }).click();
  await page.getByRole('button', { name: 'Disconnect', exact: true }).click();
  await page.getByRole('tab', { name: 'Portfolio' }).click();

  await expect(getAppScreen(page).getByRole('button', { name: 'Link Brokerage' })).toBeVisible();
  await expect(widget).not.toContainText('$');
});

test('a brokerage is linked through the portal, and Retry repairs its expired login', async ({
  app,
  page,
}) => {
  const session = await signInAs(app, 'live');
  await session.sendRequest('DELETE', '/portfolio-data');
  await app.open('/portfolio');
  await completePortal(page, 'Link Brokerage', 'Alder Securities');
  await expect(getTotal(page)).toContainText('$50,000.00');

  await app.sendControl('PUT', '/switches/brokerage', { loginExpired: true });
  await page.reload();
  await completePortal(page, 'Retry Alder Securities', 'Sign in again');
  await expect(page.getByRole('button', { name: 'Retry Alder Securities' })).toBeHidden();
});

test('Hide amounts leaves no money in the text, the spoken labels or the widgets', async ({
  app,
  page,
}) => {
  const widget = await openWithPortfolioWidget(app, 'ai');

  await page.getByRole('tab', { name: 'Portfolio' }).click();
  await page.getByRole('radio', { name: 'Value', exact: true }).click();
  await page.getByRole('button', { name: 'Hide amounts' }).click();
  await expect(widget).not.toContainText('$');
  expect(await widget.ariaSnapshot()).not.toContain('$');
  expect(await getAppScreen(page).ariaSnapshot()).not.toContain('$');
  await expect(page.getByRole('slider', { name: 'Portfolio history' })).toContainText('%');

  await page.getByRole('tab', { name: 'Widgets' }).click();
  await expect(getAppScreen(page)).not.toContainText('$50,000');
});
