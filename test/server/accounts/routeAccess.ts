import { IOS_TIMELINE_PATH } from '@tickpane/core';

import { buildAlertRule } from '../../fixtures/alerts';

/** Routes that need no session and serve no user's data. */
export const PUBLIC_ROUTES = [
  'GET /health',
  'GET /quotes',
  'GET /quotes/detail',
  'GET /bars',
  'GET /news',
  'GET /symbols',
  'GET /market/status',
  `POST ${IOS_TIMELINE_PATH}`,
  'GET /legal/privacy',
  'GET /legal/terms',
  'POST /auth/guest',
  'GET /auth/authorize',
  'POST /auth/authorize',
  'GET /auth/delete-account',
  'POST /auth/delete-account',
  'GET /auth/code',
  'POST /auth/code',
  'POST /auth/resend',
  'POST /auth/session',
  'POST /billing/apple-notifications',
];

function buildAlertRequest({ alertId }) {
  return { id: alertId, body: { id: alertId, ...buildAlertRule({ symbol: 'MSFT' }) } };
}

function buildSentenceAlertRequest(ids) {
  const { id, body } = buildAlertRequest(ids);
  return { id, body: { ...body, type: 'nl', ruleType: 'price', text: 'MSFT above 100' } };
}

function buildConnectionRequest({ connectionId }) {
  return { id: connectionId };
}

/**
 * Every other route, with the least access that it needs. `buildRequest` fills in the path's id and
 * the body from the ids of another user's data.
 */
export const PROTECTED_ROUTES = [
  { route: 'GET /account', access: 'user' },
  { route: 'DELETE /auth/session', access: 'user' },
  { route: 'DELETE /account', access: 'account' },
  {
    route: 'POST /billing/receipts',
    access: 'user',
    buildRequest: ({ receipt }) => ({ body: receipt }),
  },

  { route: 'GET /alerts', access: 'user' },
  { route: 'GET /alerts/history', access: 'user' },
  { route: 'POST /alerts', access: 'user', buildRequest: buildAlertRequest },
  { route: 'PUT /alerts/{id}', access: 'user', buildRequest: buildAlertRequest },
  {
    route: 'DELETE /alerts/{id}',
    access: 'user',
    buildRequest: ({ alertId }) => ({ id: alertId }),
  },
  {
    route: 'POST /alerts/claims',
    access: 'user',
    buildRequest: ({ pushToken, eventId }) => ({ body: { token: pushToken, eventIds: [eventId] } }),
  },
  // A push token belongs to a device, so it moves to whoever registers it.
  {
    route: 'PUT /push-token',
    access: 'user',
    buildRequest: () => ({ body: { platform: 'ios', token: 'another-phone' } }),
  },
  { route: 'POST /alerts', access: 'ai', buildRequest: buildSentenceAlertRequest },
  { route: 'PUT /alerts/{id}', access: 'ai', buildRequest: buildSentenceAlertRequest },
  {
    route: 'POST /alerts/parse',
    access: 'ai',
    buildRequest: () => ({ body: { text: 'MSFT above 100' } }),
  },

  { route: 'GET /brokerages', access: 'account' },
  { route: 'DELETE /portfolio-data', access: 'account' },
  { route: 'DELETE /brokerages/{id}', access: 'account', buildRequest: buildConnectionRequest },
  { route: 'POST /brokerages/{id}/retry', access: 'live', buildRequest: buildConnectionRequest },
  {
    route: 'POST /brokerages/link',
    access: 'live',
    buildRequest: ({ connectionId }) => ({ body: { connectionId } }),
  },
  { route: 'POST /brokerages/confirm', access: 'live' },
  { route: 'GET /portfolio', access: 'live' },
  { route: 'GET /portfolio/news', access: 'live' },
  {
    route: 'PUT /portfolio/groups/{id}',
    access: 'live',
    buildRequest: ({ groupId }) => ({ id: groupId, body: { excluded: true } }),
  },
  {
    route: 'PUT /portfolio/currency',
    access: 'live',
    buildRequest: () => ({ body: { currency: 'USD' } }),
  },

  { route: 'GET /digests/portfolio', access: 'ai' },
  { route: 'GET /digests/{id}', access: 'ai', buildRequest: ({ digestId }) => ({ id: digestId }) },
];
