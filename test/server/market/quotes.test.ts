import { describe, expect, it } from 'vitest';

import { advanceClock, createSymbol, getQuote, getQuotes, setUpMarketStack } from './marketStack';
import { LONDON_LISTING, setUpScriptedGateway, toUnixSeconds } from './scriptedGateway';

const gateway = await setUpScriptedGateway();
const stack = setUpMarketStack(gateway, { MARKET_CLOSURES: '2027-02-03' });

const FRIDAY_CLOSE = '2027-01-08T21:00:00.000Z';

function getQuoteOfListing(fields) {
  const symbol = createSymbol();
  gateway.setListing(symbol, fields);
  return getQuote(stack, symbol);
}

describe('GET /quotes', () => {
  it('returns quotes in the requested order, and lists unknown symbols as missing', async () => {
    gateway.setListing('AAA');
    gateway.setListing('ZZZ');
    const { quotes, missing } = await getQuotes(stack, 'ZZZ', 'NOPE', 'AAA');
    expect(quotes.map((quote) => quote.symbol)).toEqual(['ZZZ', 'AAA']);
    expect(missing).toEqual(['NOPE']);
  });

  it('treats every spelling of a share class as one symbol', async () => {
    gateway.setListing('BRK-B');
    const { quotes } = await getQuotes(stack, 'BRK.B', 'brk-b', 'BRK/B');
    expect(quotes).toMatchObject([{ symbol: 'BRK-B' }]);
  });

  it.each(['M&M.NS', '^GSPC', 'EURUSD=X', 'VOD.L'])(
    'passes %s through unchanged',
    async (symbol) => {
      gateway.setListing(symbol);
      expect(await getQuote(stack, symbol)).toMatchObject({ symbol });
    },
  );

  it.each([
    [200, 202.01, '1.01'],
    [100, 99.999, '0.00'],
    [0, 101, null],
    [null, 101, null],
  ])('reports a move from %s to %s as %s percent', async (prevClose, last, changePct) => {
    const fields = { regularMarketPreviousClose: prevClose, regularMarketPrice: last };
    expect(await getQuoteOfListing(fields)).toMatchObject({ last: String(last), changePct });
  });

  it.each([
    [0.00001234, '0.00001234'],
    [1.234e-9, '0.000000001234'],
    [Math.fround(0.8401), '0.8401'],
    [1.0912, '1.0912'],
    [291.1300048828125, '291.13'],
    [712345.67, '712345.67'],
    [0.1 + 0.2, '0.3'],
  ])('sends the price %s as %s', async (regularMarketPrice, last) => {
    expect(await getQuoteOfListing({ regularMarketPrice })).toMatchObject({ last });
  });

  it.each([0, null, {}, 'NaN', 1e300])('has no quote for the price %j', async (price) => {
    expect(await getQuoteOfListing({ regularMarketPrice: price })).toBeUndefined();
  });

  it('keeps the last good quote, with its time, when the price goes missing', async () => {
    const expected = await getQuoteOfListing({});
    advanceClock(stack, 600);
    gateway.setListing(expected.symbol, {
      regularMarketPrice: 0,
      regularMarketTime: stack.clock.now() / 1000,
    });
    expect(await getQuote(stack, expected.symbol)).toEqual(expected);
  });

  it('keeps the newer quote when the gateway sends an older one', async () => {
    const expected = await getQuoteOfListing({});
    advanceClock(stack, 60);
    const regularMarketTime = toUnixSeconds(expected.asOf) - 60;
    gateway.setListing(expected.symbol, { regularMarketPrice: 99, regularMarketTime });
    expect(await getQuote(stack, expected.symbol)).toEqual(expected);
  });

  it('never dates a quote in the future', async () => {
    const quote = await getQuoteOfListing({ regularMarketTime: toUnixSeconds('2099-01-01') });
    expect(Date.parse(quote.asOf)).toBe(stack.clock.now());
  });

  it.each(['GBp', 'GBX', 'USD'])('keeps a London listing’s currency %s', async (currency) => {
    expect(await getQuoteOfListing({ ...LONDON_LISTING, currency })).toMatchObject({ currency });
  });

  it('marks only quotes from a delayed exchange as delayed', async () => {
    const quotes = [await getQuoteOfListing(LONDON_LISTING), await getQuoteOfListing({})];
    expect(quotes.map((quote) => quote.delayed)).toEqual([true, false]);
  });

  it.each([
    ['over 200 symbols', Array.from({ length: 201 }, createSymbol), 'At most 200 symbols'],
    ['a malformed symbol', ['AAA', 'A"){'], '"A"){" is not a valid symbol'],
  ])('refuses %s and names the cause', async (_case, symbols, cause) => {
    expect(await getQuotes(stack, ...symbols)).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(cause),
    });
  });
});

describe('staleAt', () => {
  it.each([
    ['during the session', '2027-01-08T16:00:00.000Z', '2027-01-08T16:20:00.000Z'],
    ['shortly before the close', '2027-01-07T20:50:00.000Z', '2027-01-08T14:30:00.000Z'],
    ['before a holiday weekend', '2026-12-31T21:00:00.000Z', '2027-01-04T14:30:00.000Z'],
  ])(
    'of a US quote from %s is its first open moment at 20 minutes old',
    async (_case, asOf, staleAt) => {
      stack.clock.freezeAt(FRIDAY_CLOSE);
      const quote = await getQuoteOfListing({ regularMarketTime: toUnixSeconds(asOf) });
      expect(quote).toMatchObject({ asOf, staleAt });
    },
  );

  it('lets Friday’s close and change stand through the weekend', async () => {
    stack.clock.freezeAt('2027-01-09T17:00:00Z');
    expect(
      await getQuoteOfListing({ regularMarketTime: toUnixSeconds(FRIDAY_CLOSE) }),
    ).toMatchObject({
      changePct: '1.00',
      asOf: FRIDAY_CLOSE,
      marketState: 'closed',
      staleAt: '2027-01-11T14:30:00.000Z',
    });
  });

  it('follows the gateway for a future that trades while the US market is closed', async () => {
    stack.clock.freezeAt('2027-01-07T03:00:00Z');
    const regularMarketTime = stack.clock.now() / 1000;
    const quote = await getQuoteOfListing({
      exchange: 'CMX',
      quoteType: 'FUTURE',
      regularMarketTime,
    });
    expect(quote).toMatchObject({ marketState: 'open', staleAt: '2027-01-07T03:20:00.000Z' });
  });

  it('is null for a closed foreign market, whose next opening is unknown', async () => {
    const quote = await getQuoteOfListing({ ...LONDON_LISTING, marketState: 'POSTPOST' });
    expect(quote).toMatchObject({ marketState: 'closed', staleAt: null });
  });
});

describe('a quote’s session date', () => {
  it('is the date at its own exchange', async () => {
    const regularMarketTime = toUnixSeconds('2027-01-05T23:30:00Z');
    gateway.setListing('BHP.AX', {
      exchange: 'ASX',
      exchangeTimezoneName: 'Australia/Sydney',
      regularMarketTime,
    });
    const quotes = await stack.context.market.getQuotes(['BHP.AX']);
    expect(quotes.get('BHP.AX').sessionDate).toBe('2027-01-06');
  });
});

describe('GET /market/status', () => {
  it('is closed on a date in MARKET_CLOSURES', async () => {
    stack.clock.freezeAt('2027-02-03T16:00:00Z');
    expect((await stack.app.inject('/market/status')).json().state).toBe('closed');
  });
});
