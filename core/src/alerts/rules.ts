import { Big } from 'big.js';

import type { Quote } from '../market/schemas';
import type { AlertDefinition, AlertRule } from './schemas';

export function getAlertRule(alert: AlertDefinition): AlertRule {
  const { symbol, comparator, threshold } = alert;
  return { type: alert.type === 'nl' ? alert.ruleType : alert.type, symbol, comparator, threshold };
}

/** A non-null `text` makes it a natural-language alert. */
export function buildAlertDefinition(
  id: string,
  rule: AlertRule,
  text: string | null,
): AlertDefinition {
  if (text === null) return { id, ...rule, text };
  return { id, ...rule, type: 'nl', ruleType: rule.type, text };
}

export function isSameRule(a: AlertRule, b: AlertRule): boolean {
  const fields = ['type', 'symbol', 'comparator', 'threshold'] as const;
  return fields.every((field) => a[field] === b[field]);
}

/** False for a fall of 100% or more, which no positive price can make. */
export function isRuleReachable({ type, comparator, threshold }: AlertRule): boolean {
  return type === 'price' || comparator === 'above' || new Big(threshold).lt(100);
}

/** Whether `quote` is at or past the rule's threshold. */
export function isRuleMet(rule: AlertRule, quote: Pick<Quote, 'last' | 'changePct'>): boolean {
  const threshold = new Big(rule.threshold);
  const isAbove = rule.comparator === 'above';
  if (rule.type === 'price') return isAbove ? threshold.lte(quote.last) : threshold.gte(quote.last);
  if (quote.changePct === null) return false;
  return isAbove ? threshold.lte(quote.changePct) : threshold.neg().gte(quote.changePct);
}
