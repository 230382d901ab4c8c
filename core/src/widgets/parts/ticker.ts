import { getDirection, type Decimal } from '../../decimal';
import { shortenCompanyName } from '../../format/companyNames';
import { formatTimestamp } from '../../format/dates';
import { formatPercent, formatPrice, NO_VALUE } from '../../format/numbers';
import {
  decodeSparkline,
  INDEX_SETS,
  isQuoteLagging,
  isQuoteStale,
  type IndexSetId,
  type Sparkline,
} from '../../market';
import type { TimeContext } from '../../time';
import type { AsOf, LayoutContext } from '../layout/context';
import { buildLink } from '../links';
import type { StackNode } from '../tree';

/** A quote, an index or a holding, as rows and cards show it. */
export interface Ticker {
  readonly title: string;
  readonly name?: string;
  /** The formatted price or amount. Absent while amounts are hidden. */
  readonly value?: string;
  readonly changePct: Decimal | null;
  readonly isStale: boolean;
  readonly sparkline?: Sparkline;
  /** Colors the chart when it covers a longer period than `changePct`. */
  readonly chartChangePct?: Decimal | null;
  readonly asOf?: AsOf;
  readonly link?: string;
}

/** People know an index by its name rather than by its symbol. */
const INDEX_NAMES = new Map(
  Object.values(INDEX_SETS)
    .flatMap(({ members }) => members)
    .filter(({ symbol }) => symbol.startsWith('^'))
    .map(({ symbol, name }) => [symbol, name]),
);

type QuoteContext = Pick<LayoutContext, 'data' | 'time'>;

export function getQuoteTicker({ data, time }: QuoteContext, symbol: string): Ticker {
  const quote = data.quotes[symbol];
  const link = buildLink('stock', symbol);
  const indexName = INDEX_NAMES.get(symbol);
  if (!quote)
    return { title: indexName ?? symbol, value: NO_VALUE, changePct: null, isStale: true, link };
  return {
    title: indexName ?? symbol,
    name: indexName ? symbol : shortenCompanyName(quote.name),
    value: formatPrice(quote.last, quote),
    changePct: quote.changePct,
    isStale: isQuoteStale(quote, time.now, data.isOffline),
    sparkline: decodeSparkline(quote.sparkline),
    asOf: { instant: quote.asOf, isDelayed: quote.delayed },
    link,
  };
}

export function getIndexTickers(context: QuoteContext, id: IndexSetId, maxCount: number): Ticker[] {
  return INDEX_SETS[id].members.slice(0, maxCount).map(({ symbol, name }) => ({
    ...getQuoteTicker(context, symbol),
    title: name,
    name: undefined,
    link: undefined,
  }));
}

/** The newest time, so that one closed exchange does not make a whole list look frozen. */
export function getLatestAsOf(tickers: readonly Ticker[]): AsOf | undefined {
  const times = tickers.flatMap(({ asOf }) => asOf ?? []);
  const [latest] = times.sort((a, b) => Date.parse(b.instant) - Date.parse(a.instant));
  return latest && { instant: latest.instant, isDelayed: times.some(({ isDelayed }) => isDelayed) };
}

/** A stale price that is older than the list's as-of time shows its own time instead of its name. */
export function labelOutdatedTickers(tickers: readonly Ticker[], time: TimeContext): Ticker[] {
  const latestEpochMs = Date.parse(getLatestAsOf(tickers)?.instant ?? '');
  return tickers.map((ticker) => {
    const { asOf, isStale } = ticker;
    const isOutdated = asOf && isStale && isQuoteLagging(asOf.instant, latestEpochMs);
    return isOutdated ? { ...ticker, name: formatTimestamp(asOf.instant, time) } : ticker;
  });
}

export function describeTicker({ title, value, changePct, isStale }: Ticker): string {
  if (value === NO_VALUE) return `${title}, no data`;
  return [title, value, describeChange(changePct), isStale && 'out of date']
    .filter(Boolean)
    .join(', ');
}

export function getTickerLinkProps(ticker: Ticker): Pick<StackNode, 'link' | 'label'> {
  return ticker.link ? { link: ticker.link, label: describeTicker(ticker) } : {};
}

function describeChange(changePct: Decimal | null): string {
  if (changePct === null) return 'change unknown';
  const direction = getDirection(changePct);
  if (direction === 'flat') return 'unchanged';
  return `${direction} ${formatPercent(changePct.replace('-', ''))}`;
}
