import * as v from 'valibot';

import { defineIntegerSetting, defineListSetting } from '../settingSchemas';

export const billingSettings = {
  APPLE_APP_ID: v.optional(defineIntegerSetting(1, Number.MAX_SAFE_INTEGER)),
  APPLE_ROOT_CERTIFICATE_FILES: defineListSetting(v.string()),
  GOOGLE_SERVICE_ACCOUNT_FILE: v.optional(v.string()),
};
