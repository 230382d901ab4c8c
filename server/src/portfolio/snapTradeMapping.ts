import {
  IsoDateSchema,
  isValidSymbol,
  normalizeSymbol,
  toMajorUnit,
  type Decimal,
  type ReportedPosition,
} from '@tickpane/core';
import { Big } from 'big.js';
import * as v from 'valibot';

import type { ReportedAccount, ReportedActivity, ReportedConnection } from './brokerage';
import type {
  AccountSchema,
  ActivitySchema,
  AuthorizationSchema,
  PositionSchema,
} from './snapTradeSchemas';

type Account = v.InferOutput<typeof AccountSchema>;
type Activity = v.InferOutput<typeof ActivitySchema>;
type Position = v.InferOutput<typeof PositionSchema>;

const LISTED_KINDS = ['stock', 'etf', 'adr', 'cef', 'mutualfund'];
const TRADE_TYPE_PATTERN = /^(BUY|SELL|REI|SPLIT|OPTION.*)$/;
const TRANSFER_TYPE_PATTERN = /^(CONTRIBUTION|DEPOSIT|WITHDRAWAL|TRANSFER|\w*TRANSFER_(IN|OUT))$/;

export function mapConnection(
  authorization: v.InferOutput<typeof AuthorizationSchema>,
): ReportedConnection {
  const { id, name, disabled, brokerage } = authorization;
  const institution = brokerage?.display_name || brokerage?.name || name || 'Brokerage';
  return { id, institution, isLoginExpired: disabled };
}

/** False for closed accounts and for credit lines. */
export function isPortfolioAccount(account: Account): boolean {
  return account.account_category !== 'LOC' && !['closed', 'archived'].includes(account.status);
}

export function mapAccount(account: Account): ReportedAccount {
  const { amount, currency } = account.balance.total ?? {};
  const { holdings } = account.sync_status;
  const isItemized = !holdings?.holdings_unavailable;
  return {
    id: account.id,
    identity: getAccountIdentity(account),
    name: account.name || account.institution_name,
    total: amount && currency ? toMajorUnit({ amount, currency }) : null,
    isReady: holdings?.initial_sync_completed !== false || !isItemized,
    isItemized,
  };
}

export function mapPosition(position: Position, defaultCurrency: string): ReportedPosition {
  const { instrument } = position;
  const priceCurrency = position.currency || instrument.currency || defaultCurrency;
  const { currency } = toMajorUnit({ currency: priceCurrency, amount: '0' });
  const mapPrice = (amount: Decimal | null): Decimal | null =>
    amount && toMajorUnit({ currency: priceCurrency, amount }).amount;

  return {
    ...mapInstrument(instrument, currency),
    name: instrument.description || instrument.symbol,
    currency,
    quantity: position.units,
    price: mapPrice(position.price),
    averageCost: mapPrice(position.cost_basis),
    isCashEquivalent: position.cash_equivalent,
  };
}

/** Returns no item for an activity that has no date. */
export function mapActivity(activity: Activity): ReportedActivity[] {
  // A brokerage that knows only the date reports midnight UTC, so no time zone is applied.
  const date = (activity.trade_date || activity.settlement_date).slice(0, 10);
  if (!v.is(IsoDateSchema, date)) return [];

  const type = activity.type.toUpperCase();
  const currency = activity.currency?.code || null;
  if (TRANSFER_TYPE_PATTERN.test(type)) {
    return [{ date, currency, kind: 'transfer', amount: getTransferAmount(type, activity) }];
  }
  const kind = TRADE_TYPE_PATTERN.test(type) ? 'trade' : 'income';
  return [{ date, currency, kind, amount: activity.amount }];
}

/** A masked number identifies an account only together with its name and currency. */
function getAccountIdentity(account: Account): string {
  const { id, name, number, institution_name, institution_account_id, balance } = account;
  if (institution_account_id) return [institution_name, institution_account_id].join('\n');
  const hasUsableNumber = /\d{4}/.test(number);
  return hasUsableNumber
    ? [institution_name, number, name, balance.total?.currency].join('\n')
    : id;
}

function mapInstrument(
  instrument: Position['instrument'],
  currency: string,
): Pick<ReportedPosition, 'symbol' | 'quoteSymbol' | 'multiplier' | 'contract'> {
  const { symbol, kind } = instrument;
  if ('option_type' in instrument) {
    const contract = {
      underlying: instrument.underlying.symbol,
      expiry: instrument.expiration_date,
      strike: instrument.strike_price,
      type: instrument.option_type === 'CALL' ? ('call' as const) : ('put' as const),
    };
    return { symbol, quoteSymbol: null, multiplier: instrument.multiplier, contract };
  }
  // Bonds have varying price units, and a future or CFD is worth its profit, not its notional.
  if (kind !== 'crypto' && !LISTED_KINDS.includes(kind)) {
    return { symbol, quoteSymbol: null, multiplier: null, contract: null };
  }
  const listing = normalizeSymbol(symbol);
  const quoteSymbol = kind === 'crypto' ? `${listing}-${currency}` : listing;
  return {
    symbol: listing,
    quoteSymbol: isValidSymbol(quoteSymbol) ? quoteSymbol : null,
    multiplier: '1',
    contract: null,
  };
}

/** Null for a transfer of securities that carries no cash value. */
function getTransferAmount(type: string, { amount, units }: Activity): Decimal | null {
  if (amount === null || (Number(amount) === 0 && Number(units) !== 0)) return null;
  const isOutgoing = type === 'WITHDRAWAL' || type.endsWith('_OUT');
  return isOutgoing ? new Big(amount).abs().neg().toFixed() : amount;
}
