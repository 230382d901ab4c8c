import {
  getLocalIsoDate,
  mergeWatchlists,
  parseBackup,
  serializeBackup,
  toInstant,
} from '@tickpane/core';

import { exportAlerts, importAlerts } from '@/lib/alerts/alertBackup';
import { getServices } from '@/services/registry';
import { getTimeContext } from '@/stores/currentTime';
import { updateSettings, useSettingsStore } from '@/stores/settings';
import { getWatchlists, replaceWatchlists } from '@/stores/watchlists';
import { getWidgetSetups, restoreWidgetSetups } from '@/stores/widgetSetups';

export async function shareBackup(): Promise<void> {
  const time = getTimeContext();
  const createdAt = toInstant(time.now);
  const json = serializeBackup({
    createdAt,
    watchlists: getWatchlists(),
    alerts: exportAlerts(),
    widgetSetups: getWidgetSetups(),
    settings: useSettingsStore.getState(),
  });
  const fileName = `tickpane-backup-${getLocalIsoDate(createdAt, time)}.json`;
  await getServices().files.shareJsonFile(fileName, json);
}

/** Merges a backup into the device's data. Throws `ImportError` before changing anything. */
export function restoreBackup(json: string): { skippedSetupCount: number } {
  const backup = parseBackup(json);
  replaceWatchlists(mergeWatchlists(getWatchlists(), backup.watchlists));
  importAlerts(backup.alerts);
  updateSettings(backup.settings);
  return { skippedSetupCount: restoreWidgetSetups(backup.widgetSetups).overLimitCount };
}
