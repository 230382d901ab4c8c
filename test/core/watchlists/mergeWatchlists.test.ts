import { mergeWatchlists } from '@tickpane/core';
import { expect, it } from 'vitest';

import { buildWatchlist } from '../../fixtures/watchlists';

const tech = buildWatchlist('Tech', ['AAPL', 'MSFT']);
const banks = buildWatchlist('Banks', ['JPM']);

it('appends a list that is missing', () => {
  expect(mergeWatchlists([tech], [banks])).toEqual([tech, banks]);
});

it('changes nothing when every list and symbol is present', () => {
  expect(mergeWatchlists([tech, banks], [banks, tech])).toEqual([tech, banks]);
});

it('appends missing symbols after the existing ones', () => {
  const editedTech = { ...buildWatchlist('Tech', ['NVDA', 'MSFT']), id: tech.id };
  const [merged] = mergeWatchlists([editedTech], [tech]);
  expect(merged.items).toMatchObject([
    { symbol: 'NVDA', position: 0 },
    { symbol: 'MSFT', position: 1 },
    { symbol: 'AAPL', position: 2 },
  ]);
});
