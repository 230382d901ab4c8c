import { createTransport } from 'nodemailer';

import type { ServerSettings } from '../settings';
import { SettingsError } from '../settingSchemas';
import type { Mailer } from './mailer';

const TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: ServerSettings): Mailer | null {
  if (!SMTP_URL) return null;
  if (!MAIL_FROM) throw new SettingsError('MAIL_FROM is required when SMTP_URL is set');

  const transport = createTransport(addDefaultOptions(SMTP_URL));
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: { name: 'Tickpane', address: MAIL_FROM } });
    },
  };
}

/**
 * Nodemailer reads options from the URL's query. By default it waits for minutes, and falls back to
 * plain text when the server offers no STARTTLS.
 */
export function addDefaultOptions(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    requireTLS: !LOOPBACK_HOSTS.includes(url.hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}
