import {
  formatNumber,
  formatPercent,
  formatPrice,
  formatSignedPercent,
  getPriceDecimals,
  isPence,
} from '../format/numbers';
import type { Quote } from '../market/schemas';
import type { AlertNotification } from './notifications';
import type { AlertEvent, AlertRule } from './schemas';

/** `AAPL rises to 100.00 or higher`, `AAPL is down 5% or more in a day`. */
export function describeAlertRule(
  rule: AlertRule,
  currency: string | null,
  subject: string = rule.symbol,
): string {
  const amount = formatThreshold(rule, currency);
  const conditions = {
    price: { above: `rises to ${amount} or higher`, below: `falls to ${amount} or lower` },
    percent: {
      above: `is up ${amount} or more in a day`,
      below: `is down ${amount} or more in a day`,
    },
  };
  return `${subject} ${conditions[rule.type][rule.comparator]}`;
}

/** The figure of `quote` that the rule compares with its threshold. */
export function formatRuleValue({ type }: AlertRule, quote: Quote): string {
  return type === 'price' ? formatPrice(quote.last, quote) : formatSignedPercent(quote.changePct);
}

/** The text of a push, of a notification that the app raises itself, and of a history row. */
export function buildAlertNotification(event: AlertEvent): AlertNotification {
  const amount = formatThreshold(event, event.currency);
  const outcomes = {
    price: { above: `rose to ${amount}`, below: `fell to ${amount}` },
    percent: { above: `gained ${amount}`, below: `lost ${amount}` },
  };
  const price = `Traded at ${formatPrice(event.last, event)}`;
  const change = `${formatSignedPercent(event.changePct)} on the day`;
  return {
    title: `${event.symbol} ${outcomes[event.type][event.comparator]}`,
    body: event.changePct === null ? price : `${price}, ${change}`,
    data: { eventId: event.id, symbol: event.symbol },
  };
}

/** Never rounds: the user confirms the exact number that the server compares. */
function formatThreshold({ type, symbol, threshold }: AlertRule, currency: string | null): string {
  const exactDecimals = threshold.split('.')[1]?.length ?? 0;
  if (type === 'percent') return formatPercent(threshold, exactDecimals);
  const decimalPlaces = Math.max(exactDecimals, getPriceDecimals(threshold, symbol));
  return formatNumber(threshold, decimalPlaces) + (isPence(currency) ? 'p' : '');
}
