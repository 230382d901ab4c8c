import { describe, expect, it } from 'vitest';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { buildShares, valueOneAccount } from './builders';

function valueWithQuote(quote, position = buildShares('AAPL', 10, 200)) {
  const account = { cash: 2000, currency: position.currency, positions: [position] };
  return valueOneAccount(account, { quotes: [quote] });
}

describe('repricing', () => {
  it('applies the quote and reports its time', () => {
    const portfolio = valueWithQuote({ last: '204' });
    expect(portfolio).toMatchObject({ total: '4040.00', pricesAsOf: MARKET_OPEN_INSTANT });
  });

  it('measures the day against the previous total, cash included', () => {
    const portfolio = valueWithQuote({ last: '204', prevClose: '200' });
    expect(portfolio).toMatchObject({ dayGain: '40.00', dayGainPct: '1.00' });
    expect(portfolio.allocation[0].dayGainPct).toBe('2.00');
  });

  it('shows a rising short position as a loss', () => {
    const { allocation } = valueWithQuote({ last: '204' }, buildShares('AAPL', -10, 200));
    expect(allocation[0]).toMatchObject({ dayGain: '-40.00', dayGainPct: '-2.00' });
  });

  it('has no day gain without a previous close', () => {
    const portfolio = valueWithQuote({ last: '204', prevClose: null });
    expect(portfolio).toMatchObject({ total: '4040.00', dayGain: null, dayGainPct: null });
  });

  it('converts a quote in pence to pounds', () => {
    const quote = { symbol: 'VOD.L', currency: 'GBp', last: '250', prevClose: '240' };
    const portfolio = valueWithQuote(quote, buildShares('VOD.L', 100, '2.40', { currency: 'GBP' }));
    expect(portfolio).toMatchObject({ total: '2250.00', dayGain: '10.00' });
  });

  it('follows a real fall of 30% since the last sync', () => {
    expect(valueWithQuote({ last: '140', prevClose: '200' }).dayGain).toBe('-600.00');
  });

  it.each([
    ['in another currency', { last: '204', currency: 'CAD' }],
    ['from an earlier session', { last: '204', sessionDate: '2027-01-05' }],
    ['after a split that is not synced yet', { last: '20.40', prevClose: '20' }],
    ['after a split that left the previous close unadjusted', { last: '20.40', prevClose: '200' }],
  ])('keeps the brokerage price for a quote %s', (_name, quote) => {
    expect(valueWithQuote(quote)).toMatchObject({
      total: '4000.00',
      dayGain: null,
      pricesAsOf: null,
    });
  });
});
