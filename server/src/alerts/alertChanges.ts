import {
  getAlertRule,
  isRuleReachable,
  TIER_RULES,
  toInstant,
  type Alert,
  type AlertInput,
  type Tier,
} from '@tickpane/core';

import { createUnauthorizedError } from '../accounts/authentication';
import type { ServerContext } from '../context';
import { runInTransaction, type Transaction } from '../database/pool';
import { HttpError } from '../http/errors';
import { listAlerts, upsertAlert, type Baseline } from './alertStore';
import { acquireSharedAlertLock } from './locks';
import { applyAlertLimits } from './ownership';

/** `ifExists: 'keep'` makes a delayed retry of a creation harmless to later edits. */
export async function saveAlert(
  context: ServerContext,
  userId: string,
  input: AlertInput,
  { ifExists }: { readonly ifExists: 'keep' | 'replace' },
): Promise<Alert> {
  if (!isRuleReachable(getAlertRule(input))) {
    throw new HttpError(400, 'invalid_request', 'threshold: A percent fall must be less than 100');
  }
  const baseline = await fetchBaseline(context, input.symbol);
  const savedAlerts = await changeAlerts(context, userId, async (transaction, tier) => {
    const alerts = await listAlerts(transaction, userId);
    const existing = alerts.find(({ id }) => id === input.id);
    if (existing && ifExists === 'keep') return;
    if (!existing) assertCapacity(alerts, tier);
    const { lastTriggeredSession } = existing ?? input;
    await upsertAlert(transaction, userId, { ...input, lastTriggeredSession }, baseline);
  });

  const alert = savedAlerts.find(({ id }) => id === input.id);
  if (!alert) throw new Error(`Alert ${input.id} is missing after its upsert`);
  return alert;
}

export async function deleteAlert(
  context: ServerContext,
  userId: string,
  alertId: string,
): Promise<void> {
  await changeAlerts(context, userId, (transaction) =>
    transaction.query('DELETE FROM alerts WHERE user_id = $1 AND client_id = $2', [
      userId,
      alertId,
    ]),
  );
}

/** Runs `change` with the user's row locked, so that concurrent requests cannot exceed the limit. */
function changeAlerts(
  { database, clock }: ServerContext,
  userId: string,
  change: (transaction: Transaction, tier: Tier) => Promise<unknown>,
): Promise<Alert[]> {
  return runInTransaction(database, async (transaction) => {
    const { rows } = await transaction.query<{ tier: Tier }>(
      'SELECT get_effective_tier(users, $2) AS tier FROM users WHERE id = $1 FOR NO KEY UPDATE',
      [userId, toInstant(clock.now())],
    );
    if (!rows[0]) throw createUnauthorizedError();
    await acquireSharedAlertLock(transaction);
    await change(transaction, rows[0].tier);
    await applyAlertLimits(transaction, userId, rows[0].tier);
    return listAlerts(transaction, userId);
  });
}

async function fetchBaseline({ market }: ServerContext, symbol: string): Promise<Baseline> {
  const quote = (await market.getQuotes([symbol])).get(symbol);
  if (!quote) throw new HttpError(422, 'price_unavailable', `No price is available for ${symbol}.`);
  return quote;
}

function assertCapacity(alerts: readonly Alert[], tier: Tier): void {
  const { maxAlerts } = TIER_RULES[tier];
  if (alerts.filter(({ state }) => state !== 'locked').length < maxAlerts) return;
  const message = `Your plan allows up to ${maxAlerts} alerts.`;
  throw tier === 'free'
    ? new HttpError(403, 'tier_required', message)
    : new HttpError(409, 'alert_limit_reached', message);
}
