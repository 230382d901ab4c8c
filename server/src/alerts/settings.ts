import * as v from 'valibot';

import { HttpUrlSetting } from '../settingSchemas';

export const alertSettings = {
  PUSH_GATEWAY_URL: v.optional(HttpUrlSetting),
};
