import * as v from 'valibot';

import { AlertDefinitionSchema } from './alerts';
import { SettingsSchema } from './settings';
import { BACKUP_FORMAT, ImportError } from './symbolImport';
import { InstantSchema } from './time';
import { WatchlistSchema } from './watchlists';
import { WidgetSetupSchema } from './widgets';

const BACKUP_VERSION = 1;

const HeaderSchema = v.looseObject({ format: v.literal(BACKUP_FORMAT), version: v.number() });

const BackupSchema = v.object({
  createdAt: InstantSchema,
  watchlists: v.array(WatchlistSchema),
  alerts: v.array(AlertDefinitionSchema),
  widgetSetups: v.array(WidgetSetupSchema),
  // The notification permission belongs to the device.
  settings: v.omit(SettingsSchema, ['notificationsAllowed']),
});
export type Backup = v.InferOutput<typeof BackupSchema>;

/** Parsing first drops every field that the format does not name. */
export function serializeBackup(backup: Backup): string {
  const file = { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...v.parse(BackupSchema, backup) };
  return JSON.stringify(file);
}

/** Validates the whole file before returning any of it. Throws `ImportError`. */
export function parseBackup(json: string): Backup {
  const header = v.safeParse(v.pipe(v.string(), v.parseJson(), HeaderSchema), json);
  if (!header.success) {
    throw new ImportError('notBackup', `Expected JSON with format "${BACKUP_FORMAT}"`);
  }
  const { version } = header.output;
  if (version > BACKUP_VERSION) {
    throw new ImportError('newerBackup', `Backup version ${version} exceeds ${BACKUP_VERSION}`);
  }
  const backup = v.safeParse(BackupSchema, header.output);
  if (!backup.success) throw new ImportError('damagedBackup', v.summarize(backup.issues));
  return backup.output;
}
