import { buildAlertDefinition, getAlertRule, type AlertDefinition } from '@tickpane/core';

import { getAlerts, saveAlertDefinition } from '@/stores/alerts';

import { startAlertSync } from './syncAlerts';

export function exportAlerts(): AlertDefinition[] {
  return getAlerts().map((alert) =>
    buildAlertDefinition(alert.id, getAlertRule(alert), alert.text),
  );
}

/** Adds the definitions whose ids are new, and returns their count. Any over the limit are locked. */
export function importAlerts(definitions: readonly AlertDefinition[]): number {
  const previousCount = getAlerts().length;
  for (const definition of definitions) {
    if (!getAlerts().some(({ id }) => id === definition.id)) saveAlertDefinition(definition);
  }
  startAlertSync();
  return getAlerts().length - previousCount;
}
