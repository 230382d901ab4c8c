import type { Decimal } from '../decimal';
import type { Quote } from '../market/schemas';
import type { Instant, IsoDate } from '../time';
import type { ExchangeRates } from './money';
import type { BoxGroup, Money } from './schemas';

export interface OptionContract {
  readonly underlying: string;
  readonly expiry: IsoDate;
  readonly strike: Decimal;
  readonly type: 'call' | 'put';
}

/** A position as the brokerage reports it. */
export interface ReportedPosition {
  readonly symbol: string;
  readonly name: string;
  /** The listing whose quote may reprice this position. */
  readonly quoteSymbol: string | null;
  readonly currency: string;
  /** Negative for a short position. */
  readonly quantity: Decimal | null;
  readonly price: Decimal | null;
  /** In the same unit as `price`. */
  readonly averageCost: Decimal | null;
  /** Value = quantity × price × multiplier. Null when the unit of `price` is unknown. */
  readonly multiplier: Decimal | null;
  /** The cash balance already includes this position. */
  readonly isCashEquivalent: boolean;
  readonly contract: OptionContract | null;
}

export interface ReportedHoldings {
  /** The brokerage's own total for the account. */
  readonly total: Money | null;
  readonly cash: readonly { readonly currency: string; readonly amount: Decimal | null }[];
  readonly positions: readonly ReportedPosition[];
}

export interface Box extends Omit<BoxGroup, 'marketValue' | 'excluded'> {
  /** The amount received at expiry. Negative for a sold box. */
  readonly payoff: Decimal;
}

export interface BoxedPosition extends ReportedPosition {
  readonly box: Box | null;
}

export interface Position extends BoxedPosition {
  readonly value: Decimal | null;
  readonly costBasis: Decimal | null;
  /**
   * Replaces a null `value` in the history, so that a missing price does not read as a loss. Null
   * only for a position that has had no value since its account was linked.
   */
  readonly lastKnownValue: Decimal | null;
}

export interface SyncedAccount {
  readonly id: string;
  readonly connectionId: string;
  readonly name: string;
  readonly currency: string;
  readonly asOf: Instant;
  readonly cash: readonly Money[];
  readonly positions: readonly Position[];
  /** Amounts that the snapshots omit because their currency has had no rate since linking. */
  readonly neverConverted: readonly Money[];
}

export type SessionQuote = Quote & { readonly sessionDate: IsoDate };

export interface MarketPrices {
  /** The latest US session that has opened. */
  readonly sessionDate: IsoDate;
  readonly quotes: ReadonlyMap<string, SessionQuote>;
  readonly rates: ExchangeRates;
}
