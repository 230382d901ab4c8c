import { expect, test } from './support/fixtures';
import { addWidget, getAppScreen, openWithHomeScreen } from './support/homeScreen';
import { signInAs } from './support/sessions';

test('tapping citation [2] opens its source in the in-app browser', async ({ app, page }) => {
  await app.open('/market');
  await page.getByRole('button', { name: /^Market Digest/ }).click();

  const [browser] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('link', { name: 'Citation 2' }).click(),
  ]);

  const { citations } = (await app.stack.app.inject('/digests/latest')).json();
  await expect(browser).toHaveURL(citations[1].url);
  await expect(browser.getByRole('heading')).toHaveText(citations[1].title);
});

test('a Portfolio Digest and its widget section lock on a downgrade and return on an upgrade', async ({
  app,
  page,
}) => {
  const session = await signInAs(app, 'ai');
  await openWithHomeScreen(app);
  const appScreen = getAppScreen(page);
  const citation = appScreen.getByRole('link', { name: 'Citation 1' });
  const widget = await addWidget(page, 'Digest');
  const widgetSection = widget.getByLabel(/^Your portfolio/);

  async function changeTier(tier) {
    await session.setTier(tier);
    // The app refreshes the account when it returns to the foreground.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  await widgetSection.click();
  await expect(appScreen.getByRole('heading', { name: 'Performance intelligence' })).toBeVisible();
  await expect(citation).toBeVisible();

  await changeTier('live');
  await expect(appScreen.getByRole('heading', { name: 'Upgrade to view' })).toBeVisible();
  await expect(widget).toContainText('Upgrade to view');
  await expect(widgetSection).toBeHidden();

  await changeTier('ai');
  await expect(citation).toBeVisible();
  await expect(widgetSection).toBeVisible();
});
