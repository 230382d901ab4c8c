import { Big } from 'big.js';

import { computeAllocation, computeGainPercent, getEntryId, getPositionLabels } from './allocation';
import { applyRoundingDifference, computeRoundingDifference } from './conversionRounding';
import { groupItems } from './grouping';
import { buildHistory, type HistoryRecords } from './history';
import {
  convertAmount,
  sumIfComplete,
  sumKnownAmounts,
  sumMoney,
  type ExchangeRates,
} from './money';
import { listValues, repricePosition, type HeldPosition } from './repricing';
import { computePerformance } from './returns';
import type {
  BoxGroup,
  BrokerAccount,
  BrokerConnection,
  Holding,
  Money,
  Portfolio,
} from './schemas';
import type { MarketPrices, SyncedAccount } from './types';

export interface PortfolioRecords extends HistoryRecords {
  /** Null selects the currency of the largest account. */
  readonly preferredCurrency: string | null;
  readonly connections: BrokerConnection[];
  readonly accounts: readonly SyncedAccount[];
  readonly excludedGroupIds: readonly string[];
  readonly estimatedFlows: readonly Money[];
}

export function valuePortfolio(records: PortfolioRecords, market: MarketPrices): Portfolio {
  const { rates, sessionDate } = market;
  const allPositions = listHeldPositions(records, market);
  const positions = allPositions.filter(({ excluded }) => !excluded);
  const accounts = valueAccounts(records.accounts, positions, rates);
  const currency = selectCurrency(accounts, records.preferredCurrency);

  const balances = records.accounts.flatMap(({ cash }) => cash);
  const rowSum = sumMoney([...balances, ...listValues(positions)], currency, rates);
  const { total, allocation } = applyRoundingDifference(
    { total: rowSum.total, allocation: computeAllocation(positions, currency, rates) },
    computeRoundingDifference(records.accounts, positions, currency, rates),
    positions.filter((position) => position.currency !== currency),
  );
  const dayGain = sumKnownAmounts(allocation.map((entry) => entry.dayGain));
  const [newestQuote] = positions
    .flatMap(({ quote }) => quote ?? [])
    .sort((a, b) => Date.parse(b.asOf) - Date.parse(a.asOf));

  const unpricedValues = positions
    .filter(({ value }) => value === null)
    .map((position) => ({ currency: position.currency, amount: position.lastKnownValue ?? '0' }));
  const history = buildHistory(records, {
    date: sessionDate,
    value: sumMoney([{ currency, amount: total }, ...unpricedValues], currency, rates).total,
    currency,
    rates,
    accountIds: new Set(accounts.map(({ id }) => id)),
  });

  return {
    currency,
    total,
    cash: sumMoney(balances, currency, rates).total,
    sessionDate,
    dayGain,
    dayGainPct: new Big(total).gt(dayGain ?? 0) ? computeGainPercent(total, dayGain) : null,
    holdingsAsOf: records.accounts.map(({ asOf }) => asOf).sort()[0] ?? null,
    pricesAsOf: newestQuote?.asOf ?? null,
    staleAt: newestQuote?.staleAt ?? null,
    unpricedCount: unpricedValues.length,
    unconverted: rowSum.unconverted,
    estimatedDeposits: sumMoney(records.estimatedFlows, currency, rates).total,
    connections: records.connections,
    accounts,
    holdings: allPositions.map(toHolding),
    allocation,
    groups: listBoxGroups(allPositions, currency, rates),
    history,
    performance: computePerformance(history),
  };
}

function listHeldPositions(records: PortfolioRecords, market: MarketPrices): HeldPosition[] {
  return records.accounts.flatMap((account) =>
    account.positions.map((position) => ({
      ...repricePosition(position, market),
      accountId: account.id,
      excluded: position.box !== null && records.excludedGroupIds.includes(position.box.id),
    })),
  );
}

/** Largest first. An account with no exchange rate counts as empty. */
function valueAccounts(
  accounts: readonly SyncedAccount[],
  positions: readonly HeldPosition[],
  rates: ExchangeRates,
): BrokerAccount[] {
  const getUsdValue = ({ totalValue, currency }: BrokerAccount): number =>
    Number(convertAmount(totalValue, currency, 'USD', rates));

  return accounts
    .map(({ id, connectionId, name, currency, cash }) => {
      const values = listValues(positions.filter(({ accountId }) => accountId === id));
      const totalValue = sumMoney([...cash, ...values], currency, rates).total;
      const cashValue = sumMoney(cash, currency, rates).total;
      return { id, connectionId, name, currency, totalValue, cash: cashValue };
    })
    .sort((a, b) => getUsdValue(b) - getUsdValue(a));
}

function selectCurrency(accounts: readonly BrokerAccount[], preferred: string | null): string {
  const account = accounts.find(({ currency }) => currency === preferred) ?? accounts[0];
  return account?.currency ?? 'USD';
}

function toHolding(position: HeldPosition, index: number): Holding {
  return {
    id: `${position.accountId}_${index}`,
    accountId: position.accountId,
    entryId: getEntryId(position),
    ...getPositionLabels(position),
    currency: position.currency,
    quantity: position.quantity,
    price: position.price,
    costBasis: position.costBasis,
    marketValue: position.value,
    isBoxLeg: position.box !== null,
    excluded: position.excluded,
  };
}

function listBoxGroups(
  positions: readonly HeldPosition[],
  currency: string,
  rates: ExchangeRates,
): BoxGroup[] {
  return [...groupItems(positions, getEntryId).values()].flatMap((legs) => {
    const [{ box, excluded }] = legs;
    if (!box) return [];
    const { payoff, ...terms } = box;
    const values = legs.map((leg) => convertAmount(leg.value, leg.currency, currency, rates));
    return [{ ...terms, marketValue: sumIfComplete(values), excluded }];
  });
}
