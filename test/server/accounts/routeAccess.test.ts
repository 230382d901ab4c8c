import { randomUUID } from 'node:crypto';
import { toInstant } from '@tickpane/core';
import { beforeAll, describe, expect, it } from 'vitest';

import { buildAlertRule } from '../../fixtures/alerts';
import { buyLocally, getTier, presentReceipt } from '../billing/receipts';
import { createAccountSession, createGuestSession, createSampleSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import { PROTECTED_ROUTES, PUBLIC_ROUTES } from './routeAccess';
import { readUserRows } from './userData';

const OWNER_THRESHOLD = '100.4321';
const REFUSAL_CODES = ['unauthorized', 'tier_required', 'sign_in_required'];

const stack = setUpSharedStack();

const CALLERS = {
  anonymous: () => ({ headers: {} }),
  unknownToken: () => ({ headers: { authorization: 'Bearer unknown' } }),
  guest: () => createGuestSession(stack),
  payingGuest: () => createGuestSession(stack, 'ai'),
  free: () => createAccountSession(stack),
  async lapsed() {
    const session = await createAccountSession(stack);
    await session.setTier('ai', toInstant(stack.clock.now()));
    return session;
  },
  live: () => createAccountSession(stack, 'live'),
  ai: () => createAccountSession(stack, 'ai'),
};

const NO_SESSION = { anonymous: 'unauthorized', unknownToken: 'unauthorized' };
const NO_PLAN = {
  ...NO_SESSION,
  guest: 'tier_required',
  payingGuest: 'sign_in_required',
  free: 'tier_required',
  lapsed: 'tier_required',
};
const EXPECTED_REFUSALS = {
  user: NO_SESSION,
  account: { ...NO_SESSION, guest: 'sign_in_required', payingGuest: 'sign_in_required' },
  live: NO_PLAN,
  ai: { ...NO_PLAN, live: 'tier_required' },
};

let owner;
let ownerIds;
let ownerSecrets;

async function getOwnerJson(url) {
  const response = await owner.sendRequest('GET', url);
  if (response.statusCode !== 200)
    throw new Error(`GET ${url} failed: ${response.body} ${stack.logLines}`);
  return response.json();
}

// The owner has a purchase, a fired alert, a portfolio and a digest.
beforeAll(async () => {
  owner = await createSampleSession(stack, 'ai');
  const setPrice = (last) =>
    stack.control.inject({ method: 'PUT', url: '/prices/OWNED', body: { last } });
  const ids = {
    alertId: randomUUID(),
    pushToken: randomUUID(),
    receipt: await buyLocally(stack, 'ai'),
  };

  await presentReceipt(owner, ids.receipt);
  await owner.sendRequest('PUT', '/push-token', { platform: 'ios', token: ids.pushToken });
  await setPrice('99');
  await owner.sendRequest('POST', '/alerts', {
    id: ids.alertId,
    ...buildAlertRule({ symbol: 'OWNED', threshold: OWNER_THRESHOLD }),
  });
  await setPrice('101');
  await stack.jobs.runJob('check-alerts');

  const { connections, groups, accounts, total } = await getOwnerJson('/portfolio');
  ownerSecrets = [
    owner.userId,
    owner.email,
    OWNER_THRESHOLD,
    accounts[0].id,
    connections[0].institution,
    total,
  ];
  ownerIds = {
    ...ids,
    connectionId: connections[0].id,
    groupId: groups[0].id,
    eventId: (await getOwnerJson('/alerts/history')).events[0].id,
    digestId: (await getOwnerJson('/digests/portfolio')).id,
  };
});

function callRoute({ route, buildRequest }, { headers }) {
  const [method, path] = route.split(' ');
  const { id, body } = buildRequest?.(ownerIds) ?? {};
  return stack.app.inject({
    method,
    url: path.replace('{id}', encodeURIComponent(id)),
    body,
    headers,
  });
}

it('classifies every route in the OpenAPI document', async () => {
  const { paths } = (await stack.app.inject('/openapi.json')).json();
  const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const classifiedRoutes = new Set([
    ...PUBLIC_ROUTES,
    ...PROTECTED_ROUTES.map(({ route }) => route),
  ]);
  expect([...classifiedRoutes].sort()).toEqual(documentedRoutes.sort());
});

describe.each(PROTECTED_ROUTES)('$route at access level $access', (entry) => {
  it('refuses exactly the callers below that level', async () => {
    const refusals = {};
    for (const [name, createCaller] of Object.entries(CALLERS)) {
      const response = await callRoute(entry, await createCaller());
      const code = response.statusCode >= 400 && response.json().code;
      if (REFUSAL_CODES.includes(code)) refusals[name] = code;
    }
    expect(refusals).toEqual(EXPECTED_REFUSALS[entry.access]);
  });

  it('reveals nothing of another user’s', async () => {
    const { statusCode, body } = await callRoute(entry, await CALLERS.ai());
    expect([200, 204, 404, 409, 422]).toContain(statusCode);
    expect(ownerSecrets.filter((secret) => body.includes(secret))).toEqual([]);
  });

  it('changes nothing of another user’s', async () => {
    const readOwnerState = async () => [
      await readUserRows(stack, owner.userId),
      await getTier(owner),
    ];
    const stateBefore = await readOwnerState();
    await callRoute(entry, await createSampleSession(stack, 'ai'));
    expect(await readOwnerState()).toEqual(stateBefore);
  });
});
