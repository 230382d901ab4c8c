import * as v from 'valibot';

import { defineIntegerSetting, HttpUrlSetting } from '../settingSchemas';

const REASONING_EFFORTS = ['none', 'low', 'medium', 'high'] as const;

export const languageModelSettings = {
  LANGUAGE_MODEL_URL: v.optional(HttpUrlSetting),
  LANGUAGE_MODEL_NAME: v.optional(v.string(), 'default'),
  LANGUAGE_MODEL_API_KEY: v.optional(v.string()),
  // The maximum keeps a request that waits for the model within the app's 15-second timeout.
  LANGUAGE_MODEL_TIMEOUT_MS: v.optional(defineIntegerSetting(100, 12_000), '10000'),
  LANGUAGE_MODEL_REASONING_EFFORT: v.optional(
    v.picklist(REASONING_EFFORTS, `must be one of ${REASONING_EFFORTS.join(', ')}`),
  ),
};
