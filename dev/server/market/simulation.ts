import { SECOND_MS, type IsoDate } from '@tickpane/core';
import { getExchangeDate } from '@tickpane/server/market/calendar';

import { getLatestSession, type Session } from './exchanges';
import { buildCustomListing, buildListings, type Listing } from './listings';
import { createPricePath, type PricePath } from './priceModel';

/** A price of 0 stands for a value that the vendor lacks. */
interface PriceOverride {
  readonly last: number;
  readonly prevClose: number;
  /** The pre-market or after-hours price. */
  readonly extended?: number;
  /** In sessions after this exchange date, the previous close is `last`. */
  readonly date: IsoDate;
}

/** In the gateway's wire format: `timestamp` is in Unix seconds. */
interface SplitEvent {
  readonly timestamp: number;
  readonly numerator: number;
  readonly denominator: number;
}

/** A listing at one moment. Its quote and all of its charts derive from `getPrice`. */
export interface Snapshot {
  readonly listing: Listing;
  readonly now: number;
  readonly session: Session;
  readonly tradeTime: number;
  readonly last: number;
  readonly prevClose: number;
  readonly extended?: number;
  readonly splits: readonly SplitEvent[];
  readonly getPrice: PricePath;
}

export interface Simulation {
  listListings(): Listing[];
  /** Null for an unknown symbol. `now` defaults to the clock's time. */
  getSnapshot(symbol: string, now?: number): Snapshot | null;
  /** Holds the price until it is set again or released. Lists `symbol` if it is unknown. */
  setPrice(symbol: string, price: { last: number; prevClose?: number; extended?: number }): void;
  releasePrice(symbol: string): void;
  /** Rescales the price and its whole history, as the vendor does. */
  addSplit(symbol: string, numerator: number, denominator: number): void;
}

export function createSimulation(getNow: () => number): Simulation {
  const listings = new Map(buildListings().map((listing) => [listing.symbol, listing]));
  const overrides = new Map<string, PriceOverride>();
  const splits = new Map<string, SplitEvent[]>();

  function getSnapshot(symbol: string, now = getNow()): Snapshot | null {
    const listing = listings.get(symbol);
    if (!listing) return null;
    const snapshot = buildSnapshot(listing, now, splits.get(symbol) ?? []);
    const override = overrides.get(symbol);
    return override ? applyOverride(snapshot, override) : snapshot;
  }

  return {
    listListings: () => [...listings.values()],
    getSnapshot,
    setPrice(symbol, { last, prevClose = getSnapshot(symbol)?.prevClose ?? last, extended }) {
      const listing = listings.get(symbol) ?? buildCustomListing(symbol, last || 100);
      listings.set(symbol, listing);
      const date = getExchangeDate(getNow(), listing.exchange.timeZone);
      overrides.set(symbol, { last, prevClose, extended, date });
    },
    releasePrice: (symbol) => void overrides.delete(symbol),
    addSplit(symbol, numerator, denominator) {
      const ratio = numerator / denominator;
      const listing = listings.get(symbol);
      const override = overrides.get(symbol);
      if (listing) {
        const shareCount = listing.shareCount && listing.shareCount * ratio;
        const referencePrice = listing.referencePrice / ratio;
        listings.set(symbol, { ...listing, shareCount, referencePrice });
      }
      if (override) {
        const { last, prevClose, date } = override;
        overrides.set(symbol, { last: last / ratio, prevClose: prevClose / ratio, date });
      }
      const timestamp = Math.floor(getNow() / SECOND_MS);
      splits.set(symbol, [...(splits.get(symbol) ?? []), { timestamp, numerator, denominator }]);
    },
  };
}

/** Rounds to the listing's tick size. */
export function roundPrice(listing: Listing, price: number): number {
  if (listing.quoteType === 'CURRENCY') return Number(price.toPrecision(6));
  return Number(price < 10 ? price.toPrecision(4) : price.toFixed(2));
}

function buildSnapshot(listing: Listing, now: number, splits: readonly SplitEvent[]): Snapshot {
  const getPrice = createPricePath(listing);
  const session = getLatestSession(listing.exchange, now);
  const previousSession = getLatestSession(listing.exchange, session.open - 1);
  const tradeTime = Math.min(now, session.close);
  const last = roundPrice(listing, getPrice(session, tradeTime));
  const prevClose = roundPrice(listing, getPrice(previousSession, previousSession.close));
  return { listing, now, session, tradeTime, last, prevClose, splits, getPrice };
}

/** Scales earlier sessions to end at the previous close, and bends the latest to end at `last`. */
function applyOverride(snapshot: Snapshot, override: PriceOverride): Snapshot {
  const { session: latestSession, tradeTime } = snapshot;
  const { last, extended } = override;
  const prevClose = latestSession.date > override.date ? last : override.prevClose;
  const endScale = last / snapshot.last || 1;
  const startScale = prevClose / snapshot.prevClose || endScale;

  const getPrice: PricePath = (session, time) => {
    const price = snapshot.getPrice(session, time) * startScale;
    if (session.date !== latestSession.date) return price;
    const progress = time >= tradeTime ? 1 : (time - session.open) / (tradeTime - session.open);
    return price * (endScale / startScale) ** progress;
  };
  return { ...snapshot, last, prevClose, extended, getPrice };
}
