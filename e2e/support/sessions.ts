import type { Tier } from '@tickpane/core';

import { createSampleSession } from '../../test/server/support/sessions';
import type { AppDriver } from './appDriver';

/** Call before `app.open`. `live` and `ai` accounts hold the sample portfolio. */
export async function signInAs(app: AppDriver, tier: Tier) {
  const session = await createSampleSession(app.stack, tier);
  const profile = (await session.sendRequest('GET', '/account')).json();
  await app.seedStore('tickpane.session', profile);
  await app.page.addInitScript((token) => {
    const key = 'tickpane.sessionToken';
    if (sessionStorage.getItem(key) === null) localStorage.setItem(key, token);
    sessionStorage.setItem(key, 'seeded');
  }, session.token);
  return session;
}
