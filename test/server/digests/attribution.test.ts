import { computeChangePercent, roundMoney, sumDecimals } from '@tickpane/core';
import { buildAttributionNotes, listContributions } from '@tickpane/server/digests/attribution';
import { renderDraft } from '@tickpane/server/digests/draft';
import { composePortfolioDraft, selectLeaders } from '@tickpane/server/digests/portfolioDraft';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildAllocationEntry, buildPortfolio } from '../../fixtures/portfolio';
import { buildHeadline, getMomentAt } from './digestFacts';

function buildNotes(overrides = {}) {
  const portfolio = buildPortfolio(overrides);
  return buildAttributionNotes(portfolio, listContributions(portfolio), '0.50');
}

function composeText(overrides = {}) {
  const portfolio = buildPortfolio(overrides);
  const facts = {
    portfolio,
    leaders: selectLeaders(listContributions(portfolio), portfolio.dayGain),
    notes: buildNotes(overrides),
    companyNews: new Map([['AAPL', [buildHeadline('Apple opens a new campus')]]]),
  };
  return renderDraft(composePortfolioDraft(facts, getMomentAt()));
}

function buildHistory(...flows: string[]) {
  const dates = ['2027-01-05', '2027-01-06'].slice(-flows.length);
  return flows.map((flow, index) => ({
    date: dates[index],
    value: '50000',
    flow,
    benchmark: null,
  }));
}

describe('attribution notes', () => {
  it('give each holding in money and points, the benchmark and the concentration', () => {
    expect(buildNotes()).toMatchObject([
      { kind: 'holding', name: 'Apple', amount: '480.00', points: '0.97' },
      { kind: 'holding', name: 'Microsoft', amount: '-120.00', points: '-0.24' },
      { kind: 'holding', name: 'NVIDIA', amount: '40.00', points: '0.08' },
      { kind: 'benchmark', changePct: '0.50', points: '0.31' },
      { kind: 'concentration', name: 'Apple', percent: '50.00' },
    ]);
  });

  it('add up to the day’s gain and return for any holdings', () => {
    const centAmounts = fc.array(fc.integer({ min: -90_000, max: 90_000 }), {
      minLength: 1,
      maxLength: 30,
    });
    const property = fc.property(centAmounts, (cents) => {
      const gains = cents.map((amount) => roundMoney(amount / 100));
      const dayGain = roundMoney(sumDecimals(gains));
      const dayGainPct = computeChangePercent('50000', roundMoney(50_000 - Number(dayGain)));
      const allocation = gains.map((gain) => buildAllocationEntry({ dayGain: gain }));
      const notes = buildNotes({ allocation, dayGain, dayGainPct }).filter(({ kind }) =>
        /holding/i.test(kind),
      );
      const sumField = (field) => roundMoney(sumDecimals(notes.map((note) => note[field])));
      expect([sumField('amount'), sumField('points')]).toEqual([dayGain, dayGainPct]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('report the day’s deposit apart from the gain', () => {
    const notes = buildNotes({ history: buildHistory('45000', '5000') });
    expect(notes).toContainEqual({ kind: 'netDeposits', amount: '5000' });
  });

  it('do not report the value at linking as a deposit', () => {
    const kinds = buildNotes({ history: buildHistory('50000') }).map(({ kind }) => kind);
    expect(kinds).not.toContain('netDeposits');
  });

  it('count the holdings that have no price for the day', () => {
    const allocation = [buildAllocationEntry(), buildAllocationEntry({ dayGain: null })];
    expect(buildNotes({ allocation })).toContainEqual({ kind: 'unpriced', holdingCount: 1 });
  });

  it('give amounts only when the portfolio started the day at zero', () => {
    const [note] = buildNotes({ total: '400.00', dayGainPct: null });
    expect(note).toMatchObject({ amount: '480.00', points: null });
  });
});

describe('the text of a Portfolio Digest', () => {
  it('describes the day in percentages, with no amount of money', () => {
    const { title, body } = composeText({ history: buildHistory('45000', '5000') });
    expect([title, ...body.split('\n\n')]).toEqual([
      'Apple leads your 0.81% gain',
      'Your portfolio rose 0.81% on Wednesday, outperforming the S&P 500, which gained 0.50%.',
      'Apple advanced 2.04%, adding 0.97 percentage points to your return. Harbor Wire reported “Apple opens a new campus” [1].',
      'Microsoft fell 0.83%, subtracting 0.24 points.',
      'NVIDIA gained 0.42%, adding 0.08 points.',
      'Your largest position, Apple, is 50.00% of your holdings. Money that came in is not counted as a gain.',
    ]);
  });

  it('attributes the gain of a short position to the position, not the stock', () => {
    const allocation = [buildAllocationEntry({ marketValue: '-24000.00' })];
    expect(composeText({ allocation }).body).toContain(
      'Your short position in Apple advanced 2.04%',
    );
  });

  it('does not name a private asset', () => {
    const house = buildAllocationEntry({ symbol: '12 Elm St', quoteSymbol: null, dayGain: null });
    const { body } = composeText({ allocation: [house, buildAllocationEntry()] });
    expect(body).toContain('Your largest position is 50.00% of your holdings.');
  });
});
