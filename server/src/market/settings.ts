import * as v from 'valibot';

import { defineIntegerSetting, defineListSetting, HttpUrlSetting } from '../settingSchemas';

export const marketSettings = {
  MARKET_DATA_URL: HttpUrlSetting,
  MARKET_DATA_TIMEOUT_MS: v.optional(defineIntegerSetting(100, 60_000), '8000'),
  MARKET_CLOSURES: defineListSetting(
    v.pipe(v.string(), v.isoDate('must list dates in the form YYYY-MM-DD')),
  ),
};
