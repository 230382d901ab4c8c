import { buildWatchlist } from '../test/fixtures/watchlists';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screenAudit';
import { signInAs } from './support/sessions';

/** `button` is pressed after `path` loads. The audit starts once `text` is visible. */
const SCREENS = [
  { name: 'Watchlists', path: '/', text: 'Berkshire Hathaway' },
  { name: 'Watchlists in edit mode', path: '/', button: 'Edit', text: 'Rename' },
  { name: 'the list picker', path: '/', button: 'Choose a list', text: 'Your lists' },
  { name: 'Symbol Search', path: '/search', text: 'Apple Inc.' },
  { name: 'Import', path: '/import', text: 'Choose a file' },
  { name: 'Stock Detail', path: '/stock/BRK-A', text: 'Market cap' },
  { name: 'Market', path: '/market', text: 'S&P 500' },
  { name: 'Digest Detail', path: '/digest/latest', text: 'Sources' },
  { name: 'Widgets', path: '/widgets', text: 'Single Stock' },
  {
    name: 'Widget Configure',
    path: '/widgets',
    button: 'Set up Watchlist',
    text: 'Configure widget',
  },
  { name: 'Alerts', path: '/alerts', text: 'Alerts' },
  { name: 'the alert sheet', path: '/alerts', button: /(New|Create).* alert/, text: 'Symbol' },
  { name: 'Plans', path: '/plans', text: 'Restore' },
  { name: 'locked Portfolio', path: '/portfolio', text: 'See plans' },
  { name: 'Portfolio', path: '/portfolio', tier: 'ai', text: 'Allocation' },
  { name: 'Portfolio Digest', path: '/digest/portfolio', tier: 'ai', text: 'Sources' },
  { name: 'Settings', path: '/settings', tier: 'ai', text: 'Disconnect' },
];

const DISPLAYS = [
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 430, height: 932 } },
];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function assertPassesAudit(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const { colorScheme, viewport } of DISPLAYS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    // Polls because layouts that measure themselves settle a few frames after a resize.
    await expect.poll(() => auditScreen(page)).toEqual([]);
  }
}

test('Onboarding passes the audit', async ({ app }) => {
  await app.page.goto('/');
  await assertPassesAudit(app.page, 'Allow notifications');
});

for (const { name, path, button, text, tier } of SCREENS) {
  test(`${name} passes the audit`, async ({ app, page }) => {
    const watchlist = buildWatchlist('Long-term holdings and other candidates', [
      'BRK-A',
      'RELIANCE.NS',
      'VOD.L',
    ]);
    await app.seedStore('tickpane.watchlists', { watchlists: [watchlist], selectedId: null });
    await app.sendControl('POST', '/jobs/write-market-digest');
    if (tier) await signInAs(app, tier);
    await app.open(path);
    if (button) await page.getByRole('button', { name: button }).first().click();
    await assertPassesAudit(page, text);
  });
}
