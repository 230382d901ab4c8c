import { toInstant } from '@tickpane/core';

import type { Transaction } from '../database/pool';
import { acquireExclusiveAlertLock } from './locks';
import type { Tick } from './tick';

/**
 * `$1` is the ticks as JSON and `$2` is the time. A tick older than the stored quote comes from a
 * slower worker and is dropped. A stored time in the future is wrong and blocks nothing.
 */
const TICKS_SQL = `
  ticks AS (
    SELECT tick.*, seen.last_price AS previous_price
    FROM json_to_recordset($1) AS tick (
      symbol text COLLATE "C", last numeric, "changePct" numeric, currency text,
      "asOf" timestamptz, "sessionDate" date)
    JOIN alert_symbols seen USING (symbol)
    WHERE seen.quote_as_of <= tick."asOf" OR seen.quote_as_of > $2
  )`;

/** Arms from the previous session's last price, so that an opening gap counts as a crossing. */
const REACTIVATE_SQL = `
  WITH ${TICKS_SQL}
  UPDATE alerts
  SET state = 'active', is_armed = is_alert_armed(type, comparator, threshold, previous_price)
  FROM ticks, LATERAL (
    SELECT server_id FROM alerts
    WHERE symbol = ticks.symbol AND state = 'triggered' AND last_triggered_session <> "sessionDate"
    OFFSET 0
  ) triggered
  WHERE alerts.server_id = triggered.server_id`;

/**
 * Each branch of `reached` is one range of `alerts_by_threshold` that holds only alerts about to
 * change, so the cost follows the number of symbols and firings, not of alerts. `OFFSET 0` stops
 * the planner from flattening the probes into a join over the whole table.
 */
const FIRE_SQL = `
  WITH ${TICKS_SQL},
  advanced AS (
    UPDATE alert_symbols SET last_price = last, quote_as_of = "asOf", checked_at = $2
    FROM ticks WHERE alert_symbols.symbol = ticks.symbol
  ),
  reached AS (
    SELECT alert.server_id, alert.is_armed, alert.threshold, ticks.*
    FROM ticks, LATERAL (
      SELECT * FROM active_alerts
      WHERE symbol = ticks.symbol AND type = 'price' AND is_awaiting_rise AND threshold <= last
      UNION ALL
      SELECT * FROM active_alerts
      WHERE symbol = ticks.symbol AND type = 'price' AND NOT is_awaiting_rise AND threshold >= last
      UNION ALL
      SELECT * FROM active_alerts
      WHERE symbol = ticks.symbol AND type = 'percent'
        AND is_awaiting_rise = ("changePct" > 0) AND threshold <= abs("changePct")
      OFFSET 0
    ) alert
    WHERE alert.baseline_as_of <= "asOf" OR alert.baseline_as_of > $2
  ),
  armed AS (
    UPDATE alerts SET is_armed = true
    WHERE server_id = ANY (ARRAY(SELECT server_id FROM reached WHERE NOT is_armed AND threshold <> last))
  ),
  fired AS (
    UPDATE alerts
    SET state = 'triggered', last_triggered_at = $2, last_triggered_session = "sessionDate"
    FROM reached
    WHERE alerts.server_id = ANY (ARRAY(SELECT server_id FROM reached WHERE is_armed))
      AND alerts.server_id = reached.server_id
    RETURNING alerts.*, last, "changePct", currency
  ),
  events AS (
    INSERT INTO alert_events (user_id, event_key, symbol, type, comparator, threshold,
                              last_price, change_pct, currency, triggered_at)
    SELECT user_id, client_id || to_char(last_triggered_session, ':YYYY-MM-DD'), symbol, type,
           comparator, threshold, last, "changePct", currency, $2
    FROM fired
    ON CONFLICT DO NOTHING
    RETURNING id, user_id
  )
  INSERT INTO alert_deliveries (event_id, token)
  SELECT events.id, token FROM events JOIN push_tokens USING (user_id)`;

/** Advances each symbol's last seen price, marks the alerts that fire and queues their pushes. */
export async function applyTicks(
  transaction: Transaction,
  ticks: readonly Tick[],
  now: number,
): Promise<void> {
  await acquireExclusiveAlertLock(transaction);
  // JIT compilation only adds latency to short index probes.
  await transaction.query('SET LOCAL jit = off');

  const parameters = [JSON.stringify(ticks), toInstant(now)];
  for (const tick of ticks) if (tick.split) await pauseForSplit(transaction, tick, tick.split);
  await transaction.query(REACTIVATE_SQL, parameters);
  await transaction.query(FIRE_SQL, parameters);
}

/** A price threshold set before a split no longer means what the user intended. */
async function pauseForSplit(
  transaction: Transaction,
  { symbol, sessionDate }: Tick,
  split: NonNullable<Tick['split']>,
): Promise<void> {
  await transaction.query(
    `WITH marked AS (UPDATE alert_symbols SET split_session = $2 WHERE symbol = $1)
     UPDATE alerts SET state = 'paused', split_ratio = $3
     WHERE symbol = $1 AND type = 'price' AND baseline_as_of <= $4`,
    [symbol, sessionDate, split.ratio, split.effectiveAt],
  );
}
