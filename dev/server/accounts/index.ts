import { SIGN_IN_CALLBACK_PATH } from '@tickpane/core';
import type { Clock } from '@tickpane/server/clock';

import { registerOutageSwitch } from '../outageSwitch';
import type { StandIn } from '../standIn';
import { createLocalStore } from './localStore';
import { registerLoginControls } from './loginControls';
import { startMailbox, type Mailbox } from './mailbox';

export async function startAccountsStandIn(options: {
  clock: Clock;
  appOrigins: string[];
}): Promise<StandIn & { readonly mailbox: Mailbox }> {
  const mailbox = await startMailbox(options.clock);
  const localStore = createLocalStore();
  const redirectUris = options.appOrigins.map((origin) => `${origin}/${SIGN_IN_CALLBACK_PATH}`);
  return {
    mailbox,
    environment: {
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'sign-in@tickpane.example',
      SIGN_IN_REDIRECT_URIS: redirectUris.join(','),
      // Every local client shares one address.
      GUEST_SESSIONS_PER_HOUR: '1000000',
    },
    services: { storeVerifiers: { apple: null, google: localStore.verifier } },
    registerControls(control, context) {
      registerLoginControls(control, context);
      control.get('/mail', () => mailbox.messages);
      registerOutageSwitch(control, 'mail', mailbox.switches);
      localStore.registerControls(control, context);
    },
    close: mailbox.close,
  };
}
