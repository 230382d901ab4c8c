import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import { toInstant, type Instant } from '@tickpane/core';
import type { MailMessage } from '@tickpane/server/accounts/mailer';
import type { Clock } from '@tickpane/server/clock';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../standIn';

export interface Mailbox {
  readonly smtpUrl: string;
  /** Oldest first. */
  readonly messages: (MailMessage & { readonly sentAt: Instant })[];
  readonly switches: { outage: boolean };
  close(): Promise<void>;
}

/** A loopback SMTP server that keeps what it receives in memory. */
export async function startMailbox(clock: Clock): Promise<Mailbox> {
  const messages: Mailbox['messages'] = [];
  const switches = { outage: false };

  async function receiveMessage(stream: Readable, recipients: string[]): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await readBuffer(stream));
    messages.push({ to: recipients.join(', '), subject, text, sentAt: toInstant(clock.now()) });
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(switches.outage ? new Error('Simulated outage') : null),
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      receiveMessage(stream, recipients).then(() => done(), done);
    },
  });
  server.on('error', (error) => console.warn('Dev mailbox connection failed:', error.message));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(server.server.address() as AddressInfo).port}`,
    messages,
    switches,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
