import { getUnlockedAlertIds, TIER_RULES, type AlertDefinition } from '@tickpane/core';

import { getText } from '@/i18n';
import { playHaptic } from '@/lib/haptics';
import { openPlans } from '@/lib/navigation';
import {
  getAlerts,
  removeAlert,
  restoreAlert,
  saveAlertDefinition,
  setAlertPaused,
  type StoredAlert,
} from '@/stores/alerts';
import { getTier } from '@/stores/session';
import { showToast, showUndoToast } from '@/stores/toast';

import { requestNotificationPermission } from './notificationPermission';
import { startAlertSync } from './syncAlerts';

/** Returns whether the plan has room for another alert, and tells the user when it does not. */
export function checkAlertCapacity(): boolean {
  const tier = getTier();
  const { maxAlerts } = TIER_RULES[tier];
  if (getUnlockedAlertIds(getAlerts(), tier).length < maxAlerts) return true;
  showToast({
    kind: 'warning',
    message: getText('alerts.limitReached', { count: maxAlerts }),
    action: tier === 'free' ? { label: getText('common.seePlans'), onPress: openPlans } : undefined,
  });
  return false;
}

export function saveAlert(definition: AlertDefinition): void {
  saveAlertDefinition(definition);
  playHaptic('success');
  startAlertSync();
  void requestNotificationPermission();
}

export function toggleAlertPause(alert: StoredAlert): void {
  setAlertPaused(alert, !alert.isPaused);
  startAlertSync();
}

export function deleteAlertWithUndo(alert: StoredAlert): void {
  function undoDeletion(): void {
    restoreAlert(alert);
    startAlertSync();
  }

  removeAlert(alert.id);
  startAlertSync();
  showUndoToast(getText('alerts.deleted'), undoDeletion);
}
