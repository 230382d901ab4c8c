import * as v from 'valibot';

import { accountSettings } from './accounts/settings';
import { alertSettings } from './alerts/settings';
import { billingSettings } from './billing/settings';
import { languageModelSettings } from './languageModel/settings';
import { marketSettings } from './market/settings';
import { portfolioSettings } from './portfolio/settings';
import {
  defineIntegerSetting,
  defineListSetting,
  defineUrlSetting,
  HttpUrlSetting,
  SettingsError,
} from './settingSchemas';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const ServerSettingsSchema = v.object(
  {
    DATABASE_URL: defineUrlSetting('postgres', 'postgresql'),
    DATABASE_POOL_SIZE: v.optional(defineIntegerSetting(8, 200), '12'),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(defineIntegerSetting(0, 65_535), '4100'),
    LOG_LEVEL: v.optional(
      v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
      'info',
    ),
    TRUSTED_PROXIES: defineListSetting(
      v.pipe(v.string(), v.regex(/^[\da-f.:]+(\/\d+)?$/i, 'must list IP addresses or CIDR ranges')),
    ),
    CORS_ORIGINS: defineListSetting(HttpUrlSetting),
    RATE_LIMIT_PER_MINUTE: v.optional(defineIntegerSetting(1, 1_000_000_000), '600'),
    ...marketSettings,
    ...accountSettings,
    ...billingSettings,
    ...alertSettings,
    ...portfolioSettings,
    ...languageModelSettings,
  },
  'is required',
);

export type ServerSettings = v.InferOutput<typeof ServerSettingsSchema>;
export type Environment = Readonly<Record<string, string | undefined>>;

/** Validates `environment`, treating empty values as absent. Throws one line per bad setting. */
export function parseSettings(environment: Environment): ServerSettings {
  const presentEntries = Object.entries(environment).filter(([, value]) => value);
  const result = v.safeParse(ServerSettingsSchema, Object.fromEntries(presentEntries));
  if (result.success) return result.output;
  const lines = result.issues.map((issue) => `${String(issue.path?.[0].key)} ${issue.message}`);
  throw new SettingsError(lines.join('\n'));
}
