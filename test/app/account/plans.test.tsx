import { fireEvent, screen } from 'expo-router/testing-library';

import { buildProfile } from '../../fixtures/accounts';
import { renderApp } from '../support/renderApp';
import { allowGuestSession, GUEST_SESSION, signInAs } from '../support/sessions';
import { setUpTestApp } from '../support/testApp';

const PRODUCTS = [
  {
    id: 'app.tickpane.live',
    tier: 'live',
    displayPrice: '¥700',
    period: { unit: 'month', count: 1 },
    trial: { unit: 'week', count: 2 },
  },
  {
    id: 'app.tickpane.ai',
    tier: 'ai',
    displayPrice: '¥3,900',
    period: { unit: 'month', count: 3 },
    trial: null,
  },
];

const app = setUpTestApp();
let purchase;

beforeEach(() => {
  allowGuestSession(app);
  purchase = { receipt: { store: 'apple', token: 'signed' }, finish: jest.fn() };
  app.services.billing.getProducts.mockResolvedValue(PRODUCTS);
  app.services.billing.purchase.mockResolvedValue({ status: 'purchased', purchase });
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('states the store’s prices and renewal terms', async () => {
  renderApp('/plans');
  expect(
    await screen.findByText('After the trial, ¥700 per month until you cancel.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Renews at ¥3,900 every 3 months until you cancel.')).toBeOnTheScreen();
});

it('offers Sign in to a signed-out user on Free', async () => {
  renderApp('/plans');
  expect(await screen.findByRole('button', { name: /Sign in$/ })).toBeOnTheScreen();
});

it.each([
  ['Live', 'free', '/plans'],
  ['AI', 'free', '/plans?tier=ai'],
  ['AI', 'live', '/plans'],
  ['AI', 'ai', '/plans'],
] as const)('lists %s first for the %s tier at %s', async (expectedName, tier, url) => {
  await signInAs(app, tier);
  renderApp(url);
  const [firstName] = await screen.findAllByText(/^(Live|AI)$/);
  expect(firstName).toHaveTextContent(expectedName);
});

it('offers Retry instead of Buy after a failed lookup', async () => {
  app.services.billing.getProducts.mockRejectedValueOnce(new Error('Store unavailable'));
  renderApp('/plans');
  await screen.findByText('Couldn’t load prices');
  expect(screen.queryByRole('button', { name: /Buy/ })).toBeNull();
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: 'Buy Live' })).toBeOnTheScreen();
});

it('finishes a purchase that the server accepts', async () => {
  app.server.setReply(
    'POST /billing/receipts',
    buildProfile('live', { userId: GUEST_SESSION.userId, email: null }),
  );
  renderApp('/plans');
  await pressButton('Buy Live');
  await screen.findByText('Welcome to Live');
  expect(purchase.finish).toHaveBeenCalledTimes(1);
});

it('leaves a purchase unfinished while the server is unreachable', async () => {
  app.server.switches.isOffline = true;
  renderApp('/plans');
  await pressButton('Buy Live');
  await screen.findByText(/couldn’t confirm your purchase yet/);
  expect(purchase.finish).not.toHaveBeenCalled();
});

it('finishes an expired purchase, so that the store stops returning it', async () => {
  const refusal = { code: 'receipt_inactive', message: 'This subscription is no longer active.' };
  app.server.setReply('POST /billing/receipts', refusal, 422);
  renderApp('/plans');
  await pressButton('Buy Live');
  await screen.findByText(refusal.message);
  expect(purchase.finish).toHaveBeenCalledTimes(1);
});

it('says so when there is nothing to restore', async () => {
  renderApp('/plans');
  await pressButton('Restore');
  expect(await screen.findByText(/No active subscription/)).toBeOnTheScreen();
});

it('sells nothing to a subscriber of the other store', async () => {
  await signInAs(app, 'live', { entitlement: { tier: 'live', source: 'google', expiresAt: null } });
  renderApp('/plans');
  await screen.findByText(/¥3,900/);
  expect(screen.queryByRole('button', { name: /Buy/ })).toBeNull();
});

it('offers Sign in when the server ends the session', async () => {
  await signInAs(app, 'live');
  app.server.setReply('GET /account', { code: 'unauthorized', message: 'Session ended.' }, 401);
  renderApp('/plans');
  await screen.findByText('You’ve been signed out.');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
