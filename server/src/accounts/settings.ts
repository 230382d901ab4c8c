import * as v from 'valibot';

import {
  defineIntegerSetting,
  defineListSetting,
  defineUrlSetting,
  HttpUrlSetting,
} from '../settingSchemas';

const EmailSetting = v.pipe(v.string(), v.rfcEmail('must be an email address'));

export const accountSettings = {
  SMTP_URL: v.optional(defineUrlSetting('smtp', 'smtps')),
  MAIL_FROM: v.optional(EmailSetting),
  /** Shown on the privacy and terms pages. */
  SUPPORT_EMAIL: v.optional(EmailSetting),
  /** Allowed in addition to the app's own redirect URI. */
  SIGN_IN_REDIRECT_URIS: defineListSetting(HttpUrlSetting),
  /** For each client address. Mobile carriers put many phones behind one. */
  GUEST_SESSIONS_PER_HOUR: v.optional(defineIntegerSetting(1, 1_000_000_000), '120'),
};
