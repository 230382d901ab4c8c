import {
  buildAlertDefinition,
  getAlertRule,
  type Alert,
  type AlertInput,
  type AlertRule,
  type AlertState,
  type IsoDate,
} from '@tickpane/core';

import type { Queryable, Transaction } from '../database/pool';
import type { Tick } from './tick';

interface AlertRow extends AlertRule {
  readonly server_id: string;
  readonly client_id: string;
  readonly text: string | null;
  readonly state: Exclude<AlertState, 'locked'>;
  readonly is_locked: boolean;
  readonly split_ratio: string | null;
  readonly last_triggered_at: Date | null;
  readonly last_triggered_session: IsoDate | null;
  readonly checked_at: Date | null;
}

/** The quote against which an alert is saved. */
export type Baseline = Pick<Tick, 'last' | 'asOf' | 'sessionDate'>;

/** Oldest first. */
export async function listAlerts(database: Queryable, userId: string): Promise<Alert[]> {
  const { rows } = await database.query<AlertRow>(
    `SELECT alerts.*, checked_at FROM alerts JOIN alert_symbols USING (symbol)
     WHERE user_id = $1 ORDER BY creation_order`,
    [userId],
  );
  return rows.map(convertAlertRow);
}

/** An unchanged alert keeps its earlier baseline, so that a retried request loses no crossing. */
export async function upsertAlert(
  transaction: Transaction,
  userId: string,
  input: AlertInput,
  baseline: Baseline,
): Promise<void> {
  const { type, symbol, comparator, threshold } = getAlertRule(input);
  await transaction.query(
    `INSERT INTO alert_symbols (symbol, last_price, quote_as_of) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [symbol, baseline.last, baseline.asOf],
  );
  await transaction.query(
    `INSERT INTO alerts (user_id, client_id, symbol, type, comparator, threshold, text, state,
                         last_triggered_session, baseline_as_of, is_armed)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, is_alert_armed($4, $5, $6, $11))
     ON CONFLICT (user_id, client_id) DO UPDATE
     SET symbol = $3, type = $4, comparator = $5, threshold = $6, text = $7, state = $8,
         baseline_as_of = $10, is_armed = excluded.is_armed, split_ratio = NULL
     WHERE (alerts.symbol, alerts.type, alerts.comparator, alerts.threshold, alerts.text, alerts.state)
       IS DISTINCT FROM ($3, $4, $5, $6, $7, $8)`,
    [
      userId,
      input.id,
      symbol,
      type,
      comparator,
      threshold,
      input.text,
      getInitialState(input, baseline.sessionDate),
      input.lastTriggeredSession,
      baseline.asOf,
      baseline.last,
    ],
  );
}

function getInitialState(input: AlertInput, sessionDate: IsoDate): AlertRow['state'] {
  if (input.isPaused) return 'paused';
  return input.lastTriggeredSession === sessionDate ? 'triggered' : 'active';
}

function convertAlertRow(row: AlertRow): Alert {
  const { type, symbol, comparator, threshold } = row;
  return {
    ...buildAlertDefinition(row.client_id, { type, symbol, comparator, threshold }, row.text),
    serverId: row.server_id,
    state: row.is_locked ? 'locked' : row.state,
    isPaused: row.state === 'paused',
    splitRatio: row.split_ratio,
    lastTriggeredAt: row.last_triggered_at?.toISOString() ?? null,
    lastTriggeredSession: row.last_triggered_session,
    lastCheckedAt: row.checked_at?.toISOString() ?? null,
  };
}
