import { useSessionStore } from '@/stores/session';
import {
  addSymbols,
  createWatchlist,
  getWatchlists,
  moveItem,
  moveWatchlist,
  removeItem,
  replaceWatchlists,
  restoreItem,
} from '@/stores/watchlists';

import { buildWatchlist } from '../../fixtures/watchlists';
import { setUpTestApp } from '../support/testApp';

setUpTestApp();

const tech = buildWatchlist('Tech', ['AAPL', 'MSFT', 'NVDA']);
const getPositions = () =>
  getWatchlists()[0].items.map(({ position, symbol }) => `${position}:${symbol}`);

beforeEach(() => replaceWatchlists([tech]));

it('rewrites positions from zero after a move', () => {
  moveItem(tech.items[2], 0);
  expect(getPositions()).toEqual(['0:NVDA', '1:AAPL', '2:MSFT']);
});

it('restores a removed symbol at its earlier position', () => {
  removeItem(tech.items[1]);
  restoreItem(tech.items[1]);
  expect(getPositions()).toEqual(['0:AAPL', '1:MSFT', '2:NVDA']);
});

it('does not restore a symbol that was added again', () => {
  removeItem(tech.items[1]);
  addSymbols(tech.id, ['MSFT']);
  restoreItem(tech.items[1]);
  expect(getPositions()).toEqual(['0:AAPL', '1:NVDA', '2:MSFT']);
});

it.each(['brk-b', 'BRK/B'])('treats %s as a duplicate of BRK.B', (spelling) => {
  addSymbols(tech.id, ['BRK.B']);
  expect(addSymbols(tech.id, [spelling])).toEqual({
    added: [],
    duplicates: ['BRK-B'],
    overLimit: [],
  });
});

it('reorders lists', () => {
  moveWatchlist(createWatchlist('Banks'), 0);
  expect(getWatchlists()).toMatchObject([
    { name: 'Banks', position: 0 },
    { name: 'Tech', position: 1 },
  ]);
});

describe.each([
  ['free', 5, 50],
  ['live', 25, 200],
])('on the %s tier', (tier, maxLists, maxSymbols) => {
  beforeEach(() =>
    useSessionStore.setState({ entitlement: { tier, expiresAt: null, source: null } }),
  );

  it(`stops at ${maxLists} lists`, () => {
    for (let index = 0; index < 30; index++) createWatchlist(`List ${index}`);
    expect(getWatchlists()).toHaveLength(maxLists);
  });

  it(`stops at ${maxSymbols} symbols`, () => {
    addSymbols(
      tech.id,
      Array.from({ length: 300 }, (_, index) => `S${index}`),
    );
    expect(getWatchlists()[0].items).toHaveLength(maxSymbols);
  });
});
