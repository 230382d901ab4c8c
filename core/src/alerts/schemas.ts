import * as v from 'valibot';

import { DecimalSchema } from '../decimal';
import { SymbolSchema } from '../symbols';
import { InstantSchema, IsoDateSchema } from '../time';
import { ThresholdSchema } from './threshold';

export const MAX_ALERT_TEXT_LENGTH = 200;
export const MAX_ALERT_HISTORY_LENGTH = 100;

export const AlertIdSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const AlertTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.minLength(1),
  v.maxLength(MAX_ALERT_TEXT_LENGTH),
  v.excludes('\0', 'Must not contain a NUL character'),
);

/** For `percent`, `threshold` is a magnitude: "below 5" means a day's change of −5.00% or lower. */
export const AlertRuleSchema = v.object({
  type: v.picklist(['price', 'percent']),
  symbol: SymbolSchema,
  comparator: v.picklist(['above', 'below']),
  threshold: ThresholdSchema,
});
export type AlertRule = v.InferOutput<typeof AlertRuleSchema>;

/** What the user entered. A natural-language alert holds its sentence and the confirmed rule. */
export const AlertDefinitionSchema = v.variant('type', [
  v.object({ id: AlertIdSchema, ...AlertRuleSchema.entries, text: v.optional(v.null(), null) }),
  v.object({
    id: AlertIdSchema,
    ...AlertRuleSchema.entries,
    type: v.literal('nl'),
    ruleType: AlertRuleSchema.entries.type,
    text: AlertTextSchema,
  }),
]);
export type AlertDefinition = v.InferOutput<typeof AlertDefinitionSchema>;
export type AlertType = AlertDefinition['type'];

const SessionDateSchema = v.pipe(IsoDateSchema, v.check(isCalendarDate, 'Invalid calendar date'));

/** The request body that creates or replaces an alert. */
export const AlertInputSchema = v.intersect([
  AlertDefinitionSchema,
  v.object({
    isPaused: v.optional(v.boolean(), false),
    /** Stops an alert that is uploaded to a new user from firing again in the same session. */
    lastTriggeredSession: v.optional(v.nullable(SessionDateSchema), null),
  }),
]);
export type AlertInput = v.InferOutput<typeof AlertInputSchema>;

export const AlertSchema = v.intersect([
  AlertInputSchema,
  v.object({
    /** Null until the server has accepted the alert. */
    serverId: v.nullable(v.string()),
    state: v.picklist(['active', 'triggered', 'paused', 'locked']),
    lastTriggeredAt: v.nullable(InstantSchema),
    lastCheckedAt: v.nullable(InstantSchema),
    /** The stock split that paused the alert, such as `10-for-1`. */
    splitRatio: v.nullable(v.string()),
  }),
]);
export type Alert = v.InferOutput<typeof AlertSchema>;
export type AlertState = Alert['state'];

export const AlertsResponseSchema = v.object({ alerts: v.array(AlertSchema) });

/** One firing, with the rule and the quote as they were at that moment. */
export const AlertEventSchema = v.object({
  /** `<alert id>:<session date>`, so it stays the same when the alert changes owner. */
  id: v.string(),
  ...AlertRuleSchema.entries,
  last: DecimalSchema,
  changePct: v.nullable(DecimalSchema),
  currency: v.nullable(v.string()),
  triggeredAt: InstantSchema,
});
export type AlertEvent = v.InferOutput<typeof AlertEventSchema>;

export const AlertHistoryResponseSchema = v.object({ events: v.array(AlertEventSchema) });

/** `v.isoDate` checks only the format, so it accepts February 30 and the year 0. */
function isCalendarDate(date: string): boolean {
  const epochMs = Date.parse(date);
  return epochMs >= 0 && new Date(epochMs).toISOString().startsWith(date);
}
