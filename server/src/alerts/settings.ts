import * as v from 'valibot';

import { HttpUrlSetting } from '../settingSchemas';

export const alertSettings = {
  PUSH_GATEWAY_URL: v.optional(HttpUrlSetting),
  /** The bundle identifier of the iOS app. */
  APNS_TOPIC: v.optional(v.string(), 'app.tickpane'),
};
