import { randomUUID } from 'node:crypto';
import type { BrokerConnection } from '@tickpane/core';
import { findCredentials } from '@tickpane/server/portfolio/credentials';
import { syncConnection } from '@tickpane/server/portfolio/syncConnection';

import {
  buildAccount,
  buildPosition,
  type SimulatedAccount,
} from '../../../dev/server/snaptrade/wireFormat';
import type { DevStack } from '../../../dev/server/stack';
import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { createAccountSession, type TestSession } from '../support/sessions';

/** 100 units at 100 of a security that the market does not quote. */
export function buildBasicAccount(fields: Partial<SimulatedAccount> = {}) {
  return buildAccount({
    cash: { USD: 0 },
    positions: [buildPosition('UNLISTED', 100, 100)],
    ...fields,
  });
}

export function toInvestor(stack: DevStack, session: TestSession) {
  const getCredentials = () => findCredentials(stack.context, session.userId);

  /** Connects at SnapTrade as the portal would. The server has not been told yet. */
  async function connectRemotely(accounts: SimulatedAccount[], institution = 'Alder Securities') {
    await session.sendRequest('POST', '/brokerages/link');
    const remote = { id: randomUUID(), institution, disabled: false, accounts };
    const externalUserId = (await getCredentials())?.userId ?? '';
    stack.standIns.snapTrade.state.connectionsByUser.get(externalUserId)?.push(remote);
    return remote;
  }

  async function linkBrokerage(accounts: SimulatedAccount[], institution?: string) {
    const remote = await connectRemotely(accounts, institution);
    const { connections } = (await session.sendRequest('POST', '/brokerages/confirm')).json();
    const { id } = connections.find(({ state }: BrokerConnection) => state === 'linking');
    await stack.jobs.drainQueue();
    return { id, remote, runSync: () => syncConnection(stack.context, id) };
  }

  return {
    ...session,
    getCredentials,
    connectRemotely,
    linkBrokerage,
    getPortfolio: async () => (await session.sendRequest('GET', '/portfolio')).json(),
    getConnections: async () =>
      (await session.sendRequest('GET', '/brokerages')).json().connections,
  };
}

export async function createInvestor(stack: DevStack) {
  return toInvestor(stack, await createAccountSession(stack, 'live'));
}

/** A Live user with one synced connection. Change `account`, then call `connection.runSync`. */
export async function createLinkedInvestor(stack: DevStack, account = buildBasicAccount()) {
  const investor = await createInvestor(stack);
  return { ...investor, account, connection: await investor.linkBrokerage([account]) };
}

export function failRequests(stack: DevStack, pathPart: string, status: number, headers = {}) {
  stack.standIns.snapTrade.state.interceptRequest = (url) =>
    url.pathname.includes(pathPart) ? { status, headers } : undefined;
}

export function recordRequests(stack: DevStack) {
  const paths: string[] = [];
  stack.standIns.snapTrade.state.interceptRequest = (url) => void paths.push(url.pathname);
  return paths;
}

/** Resolves, when the next matching request arrives, to a function that lets it continue. */
export function blockNextRequest(stack: DevStack, pathPart: string): Promise<() => void> {
  const { state } = stack.standIns.snapTrade;
  return new Promise((resolveArrival) => {
    state.interceptRequest = (url) => {
      if (!url.pathname.includes(pathPart)) return;
      state.interceptRequest = null;
      return new Promise<void>((unblock) => resolveArrival(unblock));
    };
  });
}

/** Gives each test of a shared stack the same clock, no faults and no earlier connections. */
export async function resetBrokerageState(stack: DevStack) {
  stack.clock.freezeAt(MARKET_OPEN_INSTANT);
  stack.standIns.snapTrade.state.interceptRequest = null;
  await stack.context.database.query(
    `DELETE FROM brokerage_users; DELETE FROM brokerage_revocations;
     UPDATE brokerage_rate_limit SET next_request_at = 'epoch'`,
  );
}

export async function runJobAfter(
  stack: DevStack,
  delayMs: number,
  name = 'queue-brokerage-syncs',
) {
  stack.clock.freezeAt(stack.clock.now() + delayMs);
  await stack.jobs.runJob(name);
}
