import * as v from 'valibot';

import { defineIntegerSetting, HttpUrlSetting } from '../settingSchemas';

export const portfolioSettings = {
  SNAPTRADE_CLIENT_ID: v.optional(v.string()),
  SNAPTRADE_CONSUMER_KEY: v.optional(v.string()),
  SNAPTRADE_URL: v.optional(HttpUrlSetting),
  SNAPTRADE_REQUESTS_PER_MINUTE: v.optional(defineIntegerSetting(10, 1_000_000), '250'),
  BROKERAGE_ENCRYPTION_KEY: v.optional(
    v.pipe(v.string(), v.regex(/^[\da-f]{64}$/i, 'must be 64 hexadecimal digits')),
  ),
};
