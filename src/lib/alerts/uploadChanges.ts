import { AlertInputSchema, AlertSchema, getUnlockedAlertIds } from '@tickpane/core';
import * as v from 'valibot';

import { requestWithSession } from '@/lib/account/requestWithSession';
import { getErrorText, hasStatus } from '@/lib/api/errors';
import {
  confirmDeletion,
  getAlerts,
  markAsSynced,
  recordUploadResult,
  useAlertsStore,
  type StoredAlert,
} from '@/stores/alerts';
import { getTier } from '@/stores/session';

/** Statuses that refuse one alert. Any other failure would repeat for the rest, so it ends the run. */
const REFUSAL_STATUSES = [400, 403, 409, 422];

/** Deletions go first because they free capacity; alerts go in order to keep their seniority. */
export async function uploadChanges(): Promise<void> {
  for (const id of useAlertsStore.getState().deletedIds) {
    await requestWithSession(v.unknown(), { method: 'DELETE', url: `/alerts/${id}` });
    confirmDeletion(id);
  }

  const unlockedIds = getUnlockedAlertIds(getAlerts(), getTier());
  for (const alert of getAlerts()) {
    if (alert.pendingUpload && unlockedIds.includes(alert.id)) await uploadAlert(alert);
  }
}

async function uploadAlert(alert: StoredAlert): Promise<void> {
  const route =
    alert.pendingUpload === 'create'
      ? { method: 'POST', url: '/alerts' }
      : { method: 'PUT', url: `/alerts/${alert.id}` };
  try {
    const data = v.parse(AlertInputSchema, alert);
    const savedAlert = await requestWithSession(AlertSchema, { ...route, data });
    recordUploadResult(alert, markAsSynced(savedAlert));
  } catch (error) {
    if (!REFUSAL_STATUSES.some((status) => hasStatus(error, status))) throw error;
    recordUploadResult(alert, { ...alert, uploadError: getErrorText(error) });
  }
}
