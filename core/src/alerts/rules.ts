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

/** Whether `quote` is at or past the rule's threshold. */
export function isRuleMet(rule: AlertRule, quote: Pick<Quote, 'last' | 'changePct'>): boolean {
  const threshold = new Big(rule.threshold);
  const isAbove = rule.comparator === 'above';
  if (rule.type === 'price') return isAbove ? threshold.lte(quote.last) : threshold.gte(quote.last);
  if (quote.changePct === null) return false;
  return isAbove ? threshold.lte(quote.changePct) : threshold.neg().gte(quote.changePct);
}
