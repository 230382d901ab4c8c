import { MINUTE_MS, SECOND_MS } from '@tickpane/core';
import { Snaptrade, SnaptradeAuth, type CommercialApiKeyAuth } from 'snaptrade-typescript-sdk';
import * as v from 'valibot';

import type { ServerSettings } from '../settings';
import { SettingsError } from '../settingSchemas';
import { BrokerageError, type Brokerage } from './brokerage';
import {
  isPortfolioAccount,
  mapAccount,
  mapActivity,
  mapConnection,
  mapPosition,
} from './snapTradeMapping';
import * as schemas from './snapTradeSchemas';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const ACTIVITY_PAGE_SIZE = 1000;
const REQUIRED_SETTINGS = [
  'SNAPTRADE_CLIENT_ID',
  'SNAPTRADE_CONSUMER_KEY',
  'BROKERAGE_ENCRYPTION_KEY',
] as const;

interface SdkResponse {
  readonly status: number;
  readonly headers: Readonly<Record<string, unknown>>;
  readonly data: unknown;
}

export function createSnapTradeBrokerage(settings: ServerSettings): Brokerage | null {
  const { SNAPTRADE_CLIENT_ID: clientId, SNAPTRADE_CONSUMER_KEY: consumerKey } = settings;
  if (!clientId && !consumerKey) return null;
  const missingName = REQUIRED_SETTINGS.find((name) => !settings[name]);
  if (missingName || !clientId || !consumerKey) {
    throw new SettingsError(`${missingName} is required to use SnapTrade`);
  }

  return createAdapter(
    new Snaptrade({
      auth: SnaptradeAuth.commercialApiKey({ clientId, consumerKey }),
      // A path or a trailing slash would make the signed path differ from the sent one.
      basePath: settings.SNAPTRADE_URL && new URL(settings.SNAPTRADE_URL).origin,
      // Accepting every status stops the SDK from sleeping for 35 seconds on a 429.
      baseOptions: { timeout: REQUEST_TIMEOUT_MS, validateStatus: () => true },
    }),
  );
}

function createAdapter(client: Snaptrade<CommercialApiKeyAuth>): Brokerage {
  const { authentication, connections, accountInformation } = client;
  return {
    async registerUser(userId) {
      const response = authentication.registerSnapTradeUser({ userId });
      return (await readBody('registerUser', schemas.RegistrationSchema, response)).userSecret;
    },
    async deleteUser(userId) {
      await readBody('deleteUser', v.unknown(), authentication.deleteSnapTradeUser({ userId }));
    },
    async createPortalUrl(credentials, { redirectUri, reconnectId }) {
      const response = authentication.loginSnapTradeUser({
        ...credentials,
        connectionType: 'read',
        customRedirect: redirectUri,
        immediateRedirect: true,
        reconnect: reconnectId,
      });
      return (await readBody('login', schemas.PortalSchema, response)).redirectURI;
    },
    async listConnections(credentials) {
      const response = connections.listBrokerageAuthorizations(credentials);
      const items = await readBody('connections', v.array(schemas.AuthorizationSchema), response);
      return items.map(mapConnection);
    },
    async deleteConnection(credentials, connectionId) {
      const response = connections.deleteConnection({ ...credentials, connectionId });
      await readBody('deleteConnection', v.unknown(), response);
    },
    async listAccounts(credentials, authorizationId) {
      const request = { ...credentials, authorizationId };
      const response = connections.listBrokerageAuthorizationAccounts(request);
      const accounts = await readBody('accounts', v.array(schemas.AccountSchema), response);
      return accounts.filter(isPortfolioAccount).map(mapAccount);
    },
    async listBalances(credentials, accountId) {
      const response = accountInformation.getUserAccountBalance({ ...credentials, accountId });
      const balances = await readBody('balances', v.array(schemas.BalanceSchema), response);
      return balances.map(({ currency, cash }) => ({ currency: currency.code, amount: cash }));
    },
    async listPositions(credentials, accountId, defaultCurrency) {
      const response = accountInformation.getAllAccountPositions({ ...credentials, accountId });
      const body = await readBody('positions', schemas.PositionsSchema, response);
      const positions = body.results.map((position) => mapPosition(position, defaultCurrency));
      return { asOf: body.data_freshness.as_of, positions };
    },
    async listActivities(credentials, accountId, page) {
      const request = { ...credentials, ...page, accountId, limit: ACTIVITY_PAGE_SIZE };
      const response = accountInformation.getAccountActivities(request);
      const body = await readBody('activities', schemas.ActivityPageSchema, response);
      const nextOffset = page.offset + body.data.length;
      const hasMore = body.data.length > 0 && nextOffset < (body.pagination?.total ?? Infinity);
      return {
        activities: body.data.flatMap(mapActivity),
        nextOffset: hasMore ? nextOffset : null,
      };
    },
  };
}

/** The SDK's errors and responses hold the user's secret, so only the validated body leaves here. */
async function readBody<Body>(
  operation: string,
  schema: v.GenericSchema<unknown, Body>,
  pendingResponse: Promise<SdkResponse>,
): Promise<Body> {
  const response = await pendingResponse.catch(() => null);
  if (!response) throw new BrokerageError(`SnapTrade ${operation} request got no response`);

  const { status, headers, data } = response;
  if (status >= 300) {
    const resetMs = Number(headers['x-ratelimit-reset']) * SECOND_MS || MINUTE_MS;
    const retryAfterMs = status === 429 ? Math.min(resetMs, MINUTE_MS) : null;
    throw new BrokerageError(`SnapTrade ${operation} returned ${status}`, status, retryAfterMs);
  }

  const result = v.safeParse(schema, data);
  if (result.success) return result.output;
  const path = v.getDotPath(result.issues[0]) ?? 'the root';
  throw new BrokerageError(`SnapTrade ${operation} returned an invalid body at ${path}`);
}
