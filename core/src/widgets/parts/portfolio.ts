import type { Decimal } from '../../decimal';
import { formatWeekday, getLocalIsoDate } from '../../format/dates';
import { formatMoney, formatSignedMoney } from '../../format/numbers';
import { buildSparkline, isQuoteStale, type Sparkline } from '../../market';
import {
  computeCumulativeReturns,
  getRangeHistory,
  type PerformanceRange,
  type Portfolio,
} from '../../portfolio';
import { toInstant } from '../../time';
import type { LayoutContext, WidgetContent, WidgetLayout } from '../layout/context';
import { LINKS } from '../links';
import { createNoDataNotice, createNotice } from './notice';

/** Larger amounts are shown without cents. */
const MAX_AMOUNT_WITH_CENTS = 1000;

type PortfolioContent = Omit<WidgetContent, 'title' | 'link'>;

/** Adds the title, link, as-of time and empty states that the portfolio widgets share. */
export function definePortfolioLayout(
  title: string,
  layOut: (context: LayoutContext, portfolio: Portfolio) => PortfolioContent,
): WidgetLayout {
  return (context) => {
    const { portfolio } = context.data;
    const heading = { title, link: LINKS.portfolio };
    if (!context.data.isSignedIn) {
      return { ...heading, ...createNotice(context, 'Sign in', 'Tap to see your portfolio') };
    }
    if (portfolio?.connections.length === 0) {
      return {
        ...heading,
        ...createNotice(context, 'Link a brokerage', 'Tap to connect, read-only'),
      };
    }
    if (!portfolio?.accounts.length) return { ...heading, ...createNoDataNotice(context) };

    const instant = portfolio.pricesAsOf ?? portfolio.holdingsAsOf;
    return { ...heading, ...(instant && { asOf: { instant } }), ...layOut(context, portfolio) };
  };
}

/** Every amount on a widget is formatted here, so that Hide amounts cannot miss one. */
export function formatAmount(
  { data }: LayoutContext,
  amount: Decimal | null,
  { isSigned = false } = {},
): string | undefined {
  if (data.hideAmounts || !data.portfolio) return undefined;
  const decimalPlaces = Math.abs(Number(amount)) >= MAX_AMOUNT_WITH_CENTS ? 0 : undefined;
  return (isSigned ? formatSignedMoney : formatMoney)(
    amount,
    data.portfolio.currency,
    decimalPlaces,
  );
}

export function isPortfolioStale({ data, time }: LayoutContext, portfolio: Portfolio): boolean {
  return isQuoteStale(portfolio, time.now, data.isOffline);
}

/** `Today`, or the weekday of the session that the day's gain belongs to. */
export function formatSessionDay({ time }: LayoutContext, { sessionDate }: Portfolio): string {
  const isToday = sessionDate === getLocalIsoDate(toInstant(time.now), time);
  return isToday ? 'Today' : formatWeekday(sessionDate);
}

/** The return net of deposits, so that a deposit does not look like a gain. */
export function buildReturnSparkline(portfolio: Portfolio, range: PerformanceRange): Sparkline {
  return buildSparkline(computeCumulativeReturns(getRangeHistory(portfolio, range)), 0);
}
