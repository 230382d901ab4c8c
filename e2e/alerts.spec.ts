import { expect, test } from './support/fixtures';
import { signInAs } from './support/sessions';

function getButton(page, name) {
  return page.getByRole('button', { name });
}

async function checkPrice(app, last: string) {
  await app.sendControl('PUT', '/prices/AAPL', { last });
  await app.sendControl('POST', '/jobs/check-alerts');
}

async function openAlertSheetAt99(app) {
  await app.sendControl('PUT', '/prices/AAPL', { last: '99', prevClose: '99' });
  await app.open('/alerts');
  await getButton(app.page, 'New alert').click();
}

async function fillPriceAlert(page, threshold: string) {
  await page.getByRole('textbox', { name: 'Symbol' }).fill('aapl');
  await getButton(page, /^AAPL, /).click();
  await page.getByRole('textbox', { name: 'Target price' }).fill(threshold);
}

/** The push token is the last thing that a sync uploads. */
async function saveAndWaitForSync(page, buttonName = 'Save alert') {
  const registration = page.waitForResponse(/\/push-token$/);
  await getButton(page, buttonName).click();
  await registration;
}

test('a price alert notifies once in a session and opens its stock', async ({ app, page }) => {
  await openAlertSheetAt99(app);
  await fillPriceAlert(page, '100');
  await saveAndWaitForSync(page);
  await expect(getButton(page, /^AAPL rises to 100.00 or higher, Active/)).toBeVisible();

  await checkPrice(app, '101');
  await expect(getButton(page, /^AAPL rises to 100.00 or higher, Triggered/)).toBeVisible();
  await checkPrice(app, '99');
  await checkPrice(app, '102');
  expect(await app.sendControl('GET', '/pushes')).toHaveLength(1);

  const notifications = getButton(page, /^Notification: AAPL rose to 100.00/);
  await expect(notifications).toHaveCount(1);
  await notifications.click();
  await expect(page).toHaveURL(/\/stock\/AAPL$/);
});

test('a natural-language alert is locked for a free user and leads to Plans', async ({
  app,
  page,
}) => {
  await openAlertSheetAt99(app);
  await page.getByRole('radio', { name: 'Natural language' }).click();
  const lockedField = getButton(page, /with the AI plan/);
  await expect(lockedField).toBeVisible();
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveCount(0);

  await lockedField.click();
  await expect(page).toHaveURL(/\/plans\?tier=ai$/);
});

test('an AI subscriber types a sentence, confirms its rule and gets the alert', async ({
  app,
  page,
}) => {
  await signInAs(app, 'ai');
  await openAlertSheetAt99(app);
  await page.getByRole('radio', { name: 'Natural language' }).click();
  const sentenceField = page.getByRole('textbox', { name: 'Describe your alert' });

  await sentenceField.fill('sell Apple if volume doubles');
  await getButton(page, 'Continue').click();
  await expect(page.getByText("Couldn't understand this alert")).toBeVisible();

  await sentenceField.fill('tell me when apple falls to 90');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Apple Inc. (AAPL) falls to 90.00 or lower')).toBeVisible();
  await saveAndWaitForSync(page, 'Confirm alert');

  await checkPrice(app, '89');
  await expect(getButton(page, /^Notification: AAPL fell to 90.00/)).toBeVisible();
});

test('a lost push is raised at the next refresh and is not sent afterwards', async ({
  app,
  page,
}) => {
  await openAlertSheetAt99(app);
  await fillPriceAlert(page, '100');
  await saveAndWaitForSync(page);
  await app.sendControl('PUT', '/switches/push', { outage: true });
  await checkPrice(app, '101');

  await page.reload();
  await expect(getButton(page, /^Notification: AAPL rose to 100.00/)).toBeVisible();

  await app.sendControl('PUT', '/switches/push', { outage: false });
  await checkPrice(app, '102');
  expect(await app.sendControl('GET', '/pushes')).toEqual([]);
});
