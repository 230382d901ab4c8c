import { createHmac, randomUUID } from 'node:crypto';
import type { Clock } from '@tickpane/server/clock';
import type { ServerContext } from '@tickpane/server/context';

import { SAMPLE_BROKERAGES } from './sampleBrokerages';
import type { SimulatedConnection } from './wireFormat';

export const CLIENT_ID = 'TICKPANE-DEV';
export const CONSUMER_KEY = 'dev-consumer-key';

export interface PortalSession {
  readonly userId: string;
  readonly redirectUri: string;
  readonly reconnectId: string | undefined;
  readonly expiresAt: number;
}

interface Fault {
  readonly status: number;
  readonly headers?: Record<string, string>;
}

export interface SnapTradeState {
  readonly clock: Clock;
  readonly connectionsByUser: Map<string, SimulatedConnection[]>;
  readonly portalSessions: Map<string, PortalSession>;
  readonly switches: { failure: boolean; loginExpired: boolean };
  /** Runs before each API request. It can delay the request or fail it by returning a fault. */
  interceptRequest: ((url: URL) => Fault | void | Promise<Fault | void>) | null;
  getContext(): ServerContext;
}

/** Derived instead of stored, so that it stays valid when the dev stack restarts. */
export function getUserSecret(userId: string): string {
  return createHmac('sha256', CONSUMER_KEY).update(userId).digest('hex');
}

export async function buildSampleConnection(
  context: ServerContext,
  institution: string,
  id: string = randomUUID(),
): Promise<SimulatedConnection> {
  const accounts = (await SAMPLE_BROKERAGES.get(institution)?.(context)) ?? [];
  return { id, institution, disabled: false, accounts };
}

/** After a restart, rebuilds the connections that the server's database still refers to. */
export async function getUserConnections(
  state: SnapTradeState,
  userId: string,
): Promise<SimulatedConnection[]> {
  const known = state.connectionsByUser.get(userId);
  if (known) return known;

  const context = state.getContext();
  const { rows } = await context.database.query<{ id: string; institution: string }>(
    `SELECT external_id AS id, institution
     FROM brokerage_connections JOIN brokerage_users USING (user_id)
     WHERE external_user_id = $1 AND state <> 'disconnected'`,
    [userId],
  );
  const restored = await Promise.all(
    rows.map(({ id, institution }) => buildSampleConnection(context, institution, id)),
  );
  state.connectionsByUser.set(userId, restored);
  return restored;
}
