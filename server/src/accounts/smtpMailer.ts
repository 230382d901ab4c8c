import type { ServerSettings } from '../settings';
import type { Mailer } from './mailer';

export function createSmtpMailer(_settings: ServerSettings): Mailer | null {
  return null;
}
