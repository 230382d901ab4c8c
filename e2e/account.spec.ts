import { buildWatchlist } from '../test/fixtures/watchlists';
import { createAlerts } from '../test/server/accounts/userData';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/sessions';

function getCurrentPlan(page) {
  return page.getByRole('group').filter({ hasText: 'Current plan' });
}

async function openPopup(page, buttonName) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return popup;
}

test('Restore brings a Live purchase back on a fresh install', async ({ app, page }) => {
  await app.sendControl('POST', '/purchases', { tier: 'live' });
  await app.open('/plans');
  await expect(getCurrentPlan(page)).toHaveAccessibleName('Free plan');

  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(getCurrentPlan(page)).toHaveAccessibleName('Live plan');
});

test('a guest keeps a purchase after signing in with an emailed code', async ({ app, page }) => {
  await app.open('/plans');
  await page.getByRole('button', { name: 'Buy AI' }).click();

  const popup = await openPopup(page, 'Sign in');
  await popup.getByLabel('Email address').fill('buyer@example.com');
  await popup.getByRole('button', { name: 'Email me a code' }).click();
  await popup.getByLabel('Six-digit code').waitFor();
  const [message] = await app.sendControl('GET', '/mail');
  await popup.getByLabel('Six-digit code').fill(message.subject);
  await popup.waitForEvent('close', { timeout: 0 });
  await page.getByRole('button', { name: 'Continue to Portfolio' }).click();
  await expect(page.getByRole('button', { name: 'Link Brokerage' })).toBeVisible();

  await app.open('/settings');
  await expect(page.getByText('buyer@example.com')).toBeVisible();
  await expect(page.getByRole('button', { name: 'AI plan, Renews' })).toBeVisible();
});

test('signing out keeps watchlists and alerts and clears the portfolio', async ({ app, page }) => {
  const readStorage = () => page.evaluate(() => Object.values(localStorage).join());
  const countGuestAlerts = async () => {
    const sql = 'SELECT FROM alerts JOIN users ON users.id = user_id WHERE email IS NULL';
    return (await app.stack.context.database.query(sql)).rowCount;
  };
  const session = await signInAs(app, 'live');
  const [brokerageAccount] = (await session.sendRequest('GET', '/portfolio')).json().accounts;
  await createAlerts(session, 1);
  await app.seedStore('tickpane.watchlists', {
    watchlists: [buildWatchlist('Chipmakers', [])],
    selectedId: null,
  });
  await app.open('/settings');
  await expect.poll(readStorage).toContain(brokerageAccount.id);
  await expect.poll(readStorage).toContain('"threshold":"100"');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(readStorage).not.toContain(brokerageAccount.id);
  await expect.poll(countGuestAlerts).toBe(1);
  expect(await readStorage()).toContain('Chipmakers');
});

test('Delete account ends the session and returns to free mode', async ({ app, page }) => {
  const session = await signInAs(app, 'live');
  await app.open('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete account', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Free plan' })).toBeVisible();
  expect((await session.sendRequest('GET', '/account')).statusCode).toBe(401);
});

test('Plans opens the privacy policy and the terms', async ({ app, page }) => {
  await app.open('/plans');
  for (const name of ['Privacy Policy', 'Terms of Use']) {
    const popup = await openPopup(page, name);
    await expect(popup.getByRole('heading', { name })).toBeVisible();
  }
});
