import type { DatedRate, IsoDate, MarketPrices, ReportedHoldings } from '@tickpane/core';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';

type PricedAccount = Pick<ReportedHoldings, 'cash' | 'positions'> & {
  readonly currency: string;
};

/** The quotes and exchange rates that are needed to value `accounts`. */
export async function loadMarketPrices(
  { market, clock }: ServerContext,
  accounts: readonly PricedAccount[],
  otherCurrencies: Iterable<string>,
): Promise<MarketPrices> {
  const positions = accounts.flatMap((account) => account.positions);
  const amounts = [...accounts, ...accounts.flatMap(({ cash }) => cash), ...positions];
  const currencies = new Set([...amounts.map(({ currency }) => currency), ...otherCurrencies]);
  const foreignCurrencies = [...currencies].filter((code) => /^(?!USD)[A-Z]{3}$/.test(code));

  const quotes = await market.getQuotes([
    ...new Set(positions.flatMap(({ quoteSymbol }) => quoteSymbol ?? [])),
    ...foreignCurrencies.map(getPairSymbol),
  ]);
  const rates: Record<string, string> = {};
  for (const currency of foreignCurrencies) {
    const quote = quotes.get(getPairSymbol(currency));
    if (quote) rates[currency] = quote.last;
  }
  return { quotes, rates, sessionDate: market.calendar.getLatestSession(clock.now()).date };
}

/** Records today's rates, and fills days that have no record from the daily closes. */
export async function saveExchangeRates(
  { database, market }: ServerContext,
  { rates, sessionDate }: MarketPrices,
): Promise<void> {
  for (const [currency, unitsPerUsd] of Object.entries(rates)) {
    const closes = await market.getDailyCloses(getPairSymbol(currency)).catch(() => []);
    await database.query(
      `INSERT INTO exchange_rates
       SELECT $1, date, close FROM json_to_recordset($2) AS closes (date date, close numeric)
       WHERE close > 0 AND date < $3 ORDER BY date
       ON CONFLICT DO NOTHING`,
      [currency, JSON.stringify(closes), sessionDate],
    );
    await database.query(
      `INSERT INTO exchange_rates VALUES ($1, $2, $3)
       ON CONFLICT (currency, date) DO UPDATE SET units_per_usd = EXCLUDED.units_per_usd`,
      [currency, sessionDate, unitsPerUsd],
    );
  }
}

/** Oldest first. */
export async function listExchangeRates(
  database: Queryable,
  currencies: readonly string[],
  startDate: IsoDate,
): Promise<DatedRate[]> {
  const { rows } = await database.query<DatedRate>(
    `SELECT date, currency, units_per_usd AS "unitsPerUsd" FROM exchange_rates
     WHERE currency = ANY($1) AND date >= $2 ORDER BY date`,
    [currencies, startDate],
  );
  return rows;
}

function getPairSymbol(currency: string): string {
  return `USD${currency}=X`;
}
