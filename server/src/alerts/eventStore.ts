import {
  MAX_ALERT_HISTORY_LENGTH,
  type AlertEvent,
  type AlertRule,
  type Decimal,
} from '@tickpane/core';

import type { Queryable } from '../database/pool';

export interface EventRow extends AlertRule {
  readonly event_key: string;
  readonly last_price: Decimal;
  readonly change_pct: Decimal | null;
  readonly currency: string | null;
  readonly triggered_at: Date;
}

/** Newest first. */
export async function listEvents(database: Queryable, userId: string): Promise<AlertEvent[]> {
  const { rows } = await database.query<EventRow>(
    'SELECT * FROM alert_events WHERE user_id = $1 ORDER BY triggered_at DESC, id DESC LIMIT $2',
    [userId, MAX_ALERT_HISTORY_LENGTH],
  );
  return rows.map(convertEventRow);
}

export function convertEventRow(row: EventRow): AlertEvent {
  return {
    id: row.event_key,
    type: row.type,
    symbol: row.symbol,
    comparator: row.comparator,
    threshold: row.threshold,
    last: row.last_price,
    changePct: row.change_pct,
    currency: row.currency,
    triggeredAt: row.triggered_at.toISOString(),
  };
}
