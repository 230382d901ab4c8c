import {
  ConnectionsResponseSchema,
  LINK_RETURN_PATH,
  LinkResponseSchema,
  NATIVE_LINK_RETURN_URI,
  type BrokerConnection,
} from '@tickpane/core';
import { makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { getText } from '@/i18n';
import { requestWithSession } from '@/lib/account/requestWithSession';
import { savePortfolioChange, savePortfolioRead, usePortfolioStore } from '@/stores/portfolio';
import { showToast } from '@/stores/toast';

import { clearPortfolioData } from './cleanup';

const PORTAL_OPTIONS = {
  // iOS: the brokerage's cookies are not kept in Safari.
  preferEphemeralSession: true,
  // Android: the tab stays open while the user fetches a verification code.
  showInRecents: true,
};

/** With no connection left, as after a deletion on another device, the stored portfolio goes too. */
export function fetchConnections(): Promise<void> {
  return savePortfolioRead(
    requestWithSession(ConnectionsResponseSchema, { url: '/brokerages' }).then((reply) =>
      reply.connections.length > 0 ? reply : { ...reply, portfolio: null, news: [] },
    ),
  );
}

/** Opens the linking portal. With `connectionId`, the user signs in to that brokerage again. */
export async function linkBrokerage(connectionId?: string): Promise<void> {
  const redirectUri = makeRedirectUri({ native: NATIVE_LINK_RETURN_URI, path: LINK_RETURN_PATH });
  const { url } = await requestWithSession(LinkResponseSchema, {
    method: 'POST',
    url: '/brokerages/link',
    data: { redirectUri, connectionId },
  });
  const result = await openAuthSessionAsync(url, redirectUri, PORTAL_OPTIONS);
  if (result.type === 'success' && new URL(result.url).searchParams.get('status') === 'ERROR') {
    return showToast({ kind: 'error', message: getText('brokerage.linkFailed') });
  }
  // The user may have closed the browser after linking, so a dismissal is confirmed too.
  await postConnectionChange('/brokerages/confirm');
}

export function retryConnection({ id, isLoginExpired }: BrokerConnection): Promise<void> {
  return isLoginExpired ? linkBrokerage(id) : postConnectionChange(`/brokerages/${id}/retry`);
}

export function disconnectBrokerage(connectionId: string): Promise<void> {
  return requestDeletion(`/brokerages/${connectionId}`);
}

export function deleteSyncedData(): Promise<void> {
  return requestDeletion('/portfolio-data');
}

function postConnectionChange(url: string): Promise<void> {
  return savePortfolioChange(
    requestWithSession(ConnectionsResponseSchema, { method: 'POST', url }),
  );
}

async function requestDeletion(url: string): Promise<void> {
  const reply = await requestWithSession(ConnectionsResponseSchema, { method: 'DELETE', url });
  const clearing = clearPortfolioData();
  usePortfolioStore.setState(reply);
  await clearing;
}
