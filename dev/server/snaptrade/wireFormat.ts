import { randomUUID } from 'node:crypto';
import type { IsoDate, OptionContract } from '@tickpane/core';

export interface WirePosition {
  instrument: { kind: string; symbol: string } & Record<string, unknown>;
  units: string | null;
  price: string | null;
  cost_basis?: string | null;
  currency?: string | null;
  cash_equivalent?: boolean;
}

export interface WireActivity {
  type: string;
  amount: number | null;
  trade_date: string;
  currency: { code: string };
}

export interface SimulatedAccount {
  id: string;
  name: string;
  number: string;
  currency: string;
  /** The brokerage's own total. */
  total: number;
  cash: Record<string, number | null>;
  positions: WirePosition[];
  activities: WireActivity[];
  /** Whether each read of `positions` takes the market's current prices. */
  followsMarket: boolean;
  /** Replaces fields of the account in responses. */
  overrides: object;
}

export interface SimulatedConnection {
  id: string;
  institution: string;
  disabled: boolean;
  accounts: SimulatedAccount[];
}

export function buildAccount(fields: Partial<SimulatedAccount> = {}): SimulatedAccount {
  const id = randomUUID();
  return {
    id,
    name: 'Individual',
    number: id,
    currency: 'USD',
    total: 0,
    cash: {},
    positions: [],
    activities: [],
    followsMarket: false,
    overrides: {},
    ...fields,
  };
}

export function buildPosition(
  symbol: string,
  units: number,
  price: number | string | null,
  { kind = 'stock', description = symbol, ...fields }: PositionFields = {},
): WirePosition {
  return {
    instrument: { kind, id: randomUUID(), symbol, raw_symbol: symbol, description },
    units: String(units),
    price: price === null ? null : String(price),
    currency: 'USD',
    ...fields,
  };
}

type PositionFields = Partial<WirePosition> & { kind?: string; description?: string };

export function buildOptionPosition(
  { underlying, expiry, strike, type }: OptionContract,
  units: number,
  price: number,
): WirePosition {
  const optionType = type.toUpperCase();
  const strikeDigits = String(Number(strike) * 1000).padStart(8, '0');
  const expiryDigits = expiry.slice(2).replaceAll('-', '');
  const symbol = underlying.padEnd(6) + expiryDigits + optionType.charAt(0) + strikeDigits;

  const position = buildPosition(symbol, units, price, { kind: 'option' });
  Object.assign(position.instrument, {
    option_type: optionType,
    strike_price: strike,
    expiration_date: expiry,
    multiplier: '100',
    underlying: { kind: 'other', id: randomUUID(), symbol: underlying, raw_symbol: underlying },
  });
  return position;
}

export function buildActivity(type: string, amount: number | null, date: IsoDate): WireActivity {
  return { type, amount, trade_date: `${date}T00:00:00Z`, currency: { code: 'USD' } };
}

export function serializeConnection({ id, institution, disabled }: SimulatedConnection): object {
  const brokerage = { name: institution, display_name: institution };
  return { id, name: 'Connection-1', type: 'read', disabled, brokerage };
}

export function serializeAccount(
  account: SimulatedAccount,
  connection: SimulatedConnection,
): object {
  return {
    id: account.id,
    brokerage_authorization: connection.id,
    name: account.name,
    number: `****${account.number.slice(-4)}`,
    institution_account_id: account.number,
    institution_name: connection.institution,
    sync_status: { holdings: { initial_sync_completed: true } },
    balance: { total: { amount: account.total, currency: account.currency } },
    status: 'open',
    account_category: 'INVESTMENT',
    is_paper: false,
    ...account.overrides,
  };
}
