import * as v from 'valibot';

import { DecimalSchema } from '../decimal';
import { InstantSchema, IsoDateSchema } from '../time';
import { APP_URL_SCHEME } from '../widgets/appLinks';

/** The app route to which the linking portal redirects. */
export const LINK_RETURN_PATH = 'portfolio';
export const NATIVE_LINK_RETURN_URI = `${APP_URL_SCHEME}://${LINK_RETURN_PATH}`;

const NullableDecimalSchema = v.nullable(DecimalSchema);

export const CurrencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Expected a currency code'));

const MoneySchema = v.object({ currency: v.string(), amount: DecimalSchema });
export type Money = v.InferOutput<typeof MoneySchema>;

export const BrokerConnectionSchema = v.object({
  id: v.string(),
  userId: v.string(),
  institution: v.string(),
  /** `linking` lasts until the first sync completes. */
  state: v.picklist(['linking', 'active', 'error', 'disconnected']),
  lastSyncAt: v.nullable(InstantSchema),
  /** The user must sign in to the brokerage again before a sync can succeed. */
  isLoginExpired: v.boolean(),
  isSyncing: v.boolean(),
  /** Another connection to the institution already provides all of its accounts. */
  isDuplicate: v.boolean(),
});
export type BrokerConnection = v.InferOutput<typeof BrokerConnectionSchema>;

export const ConnectionsResponseSchema = v.object({ connections: v.array(BrokerConnectionSchema) });
export const LinkResponseSchema = v.object({ url: v.string() });

/** Amounts are in the account's own `currency`. */
const BrokerAccountSchema = v.object({
  id: v.string(),
  connectionId: v.string(),
  name: v.string(),
  currency: v.string(),
  totalValue: DecimalSchema,
  cash: DecimalSchema,
});
export type BrokerAccount = v.InferOutput<typeof BrokerAccountSchema>;

/** One position in one account. Amounts are in the position's own `currency`. */
const HoldingSchema = v.object({
  id: v.string(),
  accountId: v.string(),
  /** The `id` of the allocation entry or box group that contains this holding. */
  entryId: v.string(),
  symbol: v.string(),
  name: v.string(),
  currency: v.string(),
  quantity: NullableDecimalSchema,
  price: NullableDecimalSchema,
  /** The total cost, not the cost per share. */
  costBasis: NullableDecimalSchema,
  marketValue: NullableDecimalSchema,
  isBoxLeg: v.boolean(),
  excluded: v.boolean(),
});
export type Holding = v.InferOutput<typeof HoldingSchema>;

/** One included security across all accounts, or one included box, in the portfolio's currency. */
const AllocationEntrySchema = v.object({
  id: v.string(),
  /** A short label: `AAPL`, `AAPL 250 Call`, `SPX box`. */
  symbol: v.string(),
  name: v.string(),
  /** The listing for quotes, news and Stock Detail. Null when no listing matches. */
  quoteSymbol: v.nullable(v.string()),
  /** Null when there is no price or no exchange rate. */
  marketValue: NullableDecimalSchema,
  /** Sums to exactly 100. Null without a value, or when the holdings sum to zero or less. */
  percent: NullableDecimalSchema,
  /** Null without a quote from the current session. The entries sum to the portfolio's. */
  dayGain: NullableDecimalSchema,
  dayGainPct: NullableDecimalSchema,
  /** The unrealized gain on cost. */
  gain: NullableDecimalSchema,
  gainPct: NullableDecimalSchema,
});
export type AllocationEntry = v.InferOutput<typeof AllocationEntrySchema>;

const BoxGroupSchema = v.object({
  id: v.string(),
  accountId: v.string(),
  underlying: v.string(),
  expiry: IsoDateSchema,
  lowStrike: DecimalSchema,
  highStrike: DecimalSchema,
  /** In the portfolio's currency. Negative for a sold box, which is money owed. */
  marketValue: NullableDecimalSchema,
  excluded: v.boolean(),
});
export type BoxGroup = v.InferOutput<typeof BoxGroupSchema>;

const HistoryPointSchema = v.object({
  date: IsoDateSchema,
  value: DecimalSchema,
  /** The net money in since the previous point. */
  flow: DecimalSchema,
  /** The level of the S&P 500. */
  benchmark: NullableDecimalSchema,
});
export type HistoryPoint = v.InferOutput<typeof HistoryPointSchema>;

export const PERFORMANCE_RANGES = ['1M', '3M', '1Y', 'All'] as const;
export type PerformanceRange = (typeof PERFORMANCE_RANGES)[number];

/** `startValue + deposits + gain` equals the value of the last history point. */
const PerformanceSchema = v.object({
  startDate: IsoDateSchema,
  /** The history is shorter than the range, so the figures run from linking. */
  isPartial: v.boolean(),
  startValue: DecimalSchema,
  /** Net of withdrawals. */
  deposits: DecimalSchema,
  gain: DecimalSchema,
  /** Time-weighted. Null until there are two history points. */
  returnPct: NullableDecimalSchema,
  benchmarkPct: NullableDecimalSchema,
});
export type Performance = v.InferOutput<typeof PerformanceSchema>;

/** Amounts are in `currency` and omit excluded boxes, unless a field says otherwise. */
export const PortfolioSchema = v.object({
  currency: v.string(),
  /** Cash plus included holdings. */
  total: DecimalSchema,
  cash: DecimalSchema,
  /** The latest US session that has opened. Day gains belong to it. */
  sessionDate: IsoDateSchema,
  dayGain: NullableDecimalSchema,
  dayGainPct: NullableDecimalSchema,
  /** The oldest brokerage data in the total. Null before the first sync. */
  holdingsAsOf: v.nullable(InstantSchema),
  /** The newest quote in the total. Null when every price is the brokerage's. */
  pricesAsOf: v.nullable(InstantSchema),
  /** The `staleAt` of that quote. */
  staleAt: v.nullable(InstantSchema),
  /** Holdings and cash balances that have no value, which makes the total incomplete. */
  unpricedCount: v.number(),
  /** Amounts outside the total because they have no exchange rate. */
  unconverted: v.array(MoneySchema),
  /** The part of recent flows that is inferred from balances until the brokerage reports it. */
  estimatedDeposits: DecimalSchema,
  connections: v.array(BrokerConnectionSchema),
  accounts: v.array(BrokerAccountSchema),
  holdings: v.array(HoldingSchema),
  /** Largest first. */
  allocation: v.array(AllocationEntrySchema),
  groups: v.array(BoxGroupSchema),
  /** Daily since linking, oldest first. The last point uses current prices. */
  history: v.array(HistoryPointSchema),
  /** Null before the first sync. */
  performance: v.nullable(v.object(v.entriesFromList(PERFORMANCE_RANGES, PerformanceSchema))),
});
export type Portfolio = v.InferOutput<typeof PortfolioSchema>;
