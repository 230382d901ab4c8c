import { DAY_MS } from '@tickpane/core';
import * as v from 'valibot';

import { requestWithSession } from '@/lib/account/requestWithSession';
import { getServices } from '@/services/registry';
import { usePushRegistrationStore } from '@/stores/pushRegistration';

/** Also renews daily, because a misconfigured gateway can make the server drop a live token. */
export async function registerPushToken(): Promise<void> {
  const { push, clock } = getServices();
  const pushToken = await push.getToken();
  const { token, renewsAt } = usePushRegistrationStore.getState();
  if (!pushToken || (pushToken.token === token && clock.now() < renewsAt)) return;

  await requestWithSession(v.unknown(), { method: 'PUT', url: '/push-token', data: pushToken });
  usePushRegistrationStore.setState({ token: pushToken.token, renewsAt: clock.now() + DAY_MS });
}

export function expirePushRegistration(): void {
  usePushRegistrationStore.setState({ renewsAt: 0 });
}
