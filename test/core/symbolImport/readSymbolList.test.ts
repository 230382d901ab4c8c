import { MAX_IMPORT_BYTES, readSymbolList } from '@tickpane/core';
import { describe, expect, it } from 'vitest';

const CLEAN_RESULT = { symbols: ['PEP', 'BF-B', 'BP.L'], skipped: [] };

describe('a plain list', () => {
  it.each([
    ['commas', 'PEP, BF.B, BP.L,'],
    ['semicolons', 'PEP;BF-B;BP.L'],
    ['tabs', 'PEP\tBF/B\tBP.L'],
    ['spaces', 'PEP BF.B  BP.L'],
    ['lower case', 'pep bf.b bp.l'],
    ['mixed line ends and empty rows', 'PEP\r\n\r\nBF.B\rBP.L\n'],
    ['a title', 'My watchlist\n\nPEP\nBF B\nBP.L'],
    ['a title on the same line', 'Tickers: PEP, BF.B, BP.L'],
    ['a one-column header', '\uFEFF"Ticker"\n"PEP"\n"BF.B"\n"BP.L"'],
    ['titles above a one-column header', 'Jan 6, 2027\nTech\nSymbol\nPEP\nBF.B\nBP.L'],
    ['a heading between its symbols', 'PEP\nBF.B\nTickers\nBP.L'],
    ['cashtags', '$PEP $BF.B $BP.L'],
    ['repeats', 'PEP,BF.B,pep,BF/B,BP.L'],
  ])('reads the same with %s', (_label, text) => {
    expect(readSymbolList(text)).toEqual(CLEAN_RESULT);
  });

  it('reports a company name instead of splitting it into symbols', () => {
    expect(readSymbolList('Ford Motor\nPEP')).toEqual({
      symbols: ['PEP'],
      skipped: [{ text: 'Ford Motor', reason: 'unsupported' }],
    });
  });

  it.each([
    ['a space', 'BKNG Booking Holdings\nTSLA Tesla'],
    ['a tab', 'BKNG\tBooking Holdings\nTSLA\tTesla'],
  ])('separates each symbol from the name that follows %s', (_label, text) => {
    expect(readSymbolList(text)).toMatchObject({
      symbols: ['BKNG', 'TSLA'],
      skipped: [{ text: 'Booking Holdings' }, { text: 'Tesla' }],
    });
  });

  it.each(['Acme Holdings', 'old list', '#KO'])('reports %s instead of dropping it', (text) => {
    expect(readSymbolList(`PEP\n${text}`).skipped).toEqual([{ text, reason: 'unsupported' }]);
  });

  it('reads a cell of a million letters without quadratic backtracking', () => {
    expect(readSymbolList(`${'a'.repeat(1_000_000)} 1`).skipped).toHaveLength(1);
  });
});

describe('a table', () => {
  it.each([
    ['the first column', 'Symbol,Price\nPEP,150\nBF.B,30\nBP.L,400'],
    ['the last column', 'Name;Ticker symbol\nSoda, Inc;pep\nSpirits;bf/b\nOil;bp.l'],
    ['tabs and padding', 'Shares\t SYMBOL \n1\t PEP \n2\tBF B\n3\tBP.L'],
    ['titles and empty rows', '"Holdings, January"\n,\n"Symbol","Price"\nPEP,1\n,\nBF.B,2\nBP.L,3'],
    [
      'a footnote',
      'Symbol,Price\nPEP,1\nBF.B,2\nBP.L,3\n\n"Prices are from the last close, in dollars."',
    ],
    ['an unnamed first column', '\tSymbol\n1\tPEP\n2\tBF.B\n3\tBP.L'],
    ['two column orders', 'Symbol,Qty\nPEP,1\nName,Symbol\nRye,BF.B\nOil,BP.L'],
    ['one table per account', 'Joint\nSymbol,Qty\nPEP,1\n\nRoth\nSymbol,Qty\nBF.B,2\nBP.L,3'],
  ])('reads the same with %s', (_label, text) => {
    expect(readSymbolList(text)).toEqual(CLEAN_RESULT);
  });

  it.each([
    ['FDRXX**', 'cash'],
    ['Cash & Cash Investments', 'cash'],
    ['-PEP270618P140', 'option'],
    ['.PEP270618C160', 'option'],
    ['PEP 06/18/2027 160.00 C', 'option'],
    ['/NQ', 'future'],
    ['91282CAB7', 'cusip'],
    ['Pending Activity', 'summary'],
    ['Account Total', 'summary'],
    ['N/A', 'unsupported'],
  ])('skips %s as %s', (text, reason) => {
    expect(readSymbolList(`Account,Symbol,Value\nX1,${text},10`)).toEqual({
      symbols: [],
      skipped: [{ text, reason }],
    });
  });

  it.each([
    ['Private fund,,500', 'Private fund · 500'],
    ['Acme Holdings,,', 'Acme Holdings'],
  ])('reports the row %s, which has no symbol', (row, text) => {
    expect(readSymbolList(`Name,Symbol,Value\n${row}`).skipped).toEqual([
      { text, reason: 'unsupported' },
    ]);
  });

  it.each(['SPX', '$SPX', '.INX'])("converts the broker's index name %s", (name) => {
    expect(readSymbolList(`Symbol,Last\n${name},6000`).symbols).toEqual(['^GSPC']);
  });
});

describe('a TradingView list', () => {
  it.each([
    ['NYSE:BF.B', 'BF-B'],
    ['TVC:NDX', '^NDX'],
    ['LSE:BP.', 'BP.L'],
    ['NSE:M_M', 'M&M.NS'],
    ['NSE:BAJAJ_AUTO', 'BAJAJ-AUTO.NS'],
    ['HKEX:5', '0005.HK'],
    ['OANDA:GBPUSD', 'GBPUSD=X'],
    ['BINANCE:ETHUSDT', 'ETH-USD'],
  ])('converts %s to %s', (entry, symbol) => {
    expect(readSymbolList(`###SECTION ONE,${entry}`)).toEqual({ symbols: [symbol], skipped: [] });
  });

  it.each([
    ['NYMEX:CL1!', 'future'],
    ['FRED:GDP', 'unsupported'],
  ])('skips %s as %s', (text, reason) => {
    expect(readSymbolList(text).skipped).toEqual([{ text, reason }]);
  });
});

describe('a refused file', () => {
  it.each([
    ['tooLarge', 'A'.repeat(MAX_IMPORT_BYTES + 1)],
    ['notText', 'PK\u0003\u0004\u0000\u0000'],
    ['notText', '%PDF-1.7'],
    ['unexpectedBackup', '{"format":"tickpane-backup","version":1}'],
    ['unclosedQuote', 'Symbol,Name\nPEP,"Soda\nKO,Cola'],
    ['unclosedQuote', 'Symbol,Name\nPEP,"Soda\nKO,Cola\nT,"Phones"\nV,Cards'],
  ])('fails with the code %s', (code, text) => {
    expect(() => readSymbolList(text)).toThrow(expect.objectContaining({ code }));
  });
});
