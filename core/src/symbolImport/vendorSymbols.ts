export const INDEX_SYMBOLS: Readonly<Record<string, string>> = {
  SPX: '^GSPC',
  INX: '^GSPC',
  DJI: '^DJI',
  IXIC: '^IXIC',
  COMPX: '^IXIC',
  NDX: '^NDX',
  RUT: '^RUT',
  VIX: '^VIX',
  UKX: '^FTSE',
  NI225: '^N225',
};

const US_EXCHANGES = ['NYSE', 'NASDAQ', 'AMEX', 'ARCA', 'NYSEARCA', 'BATS', 'CBOE', 'OTC'];
const CURRENCY_VENUES = ['FX', 'FX_IDC', 'OANDA', 'FOREXCOM', 'SAXO'];
const COIN_VENUES = ['BITSTAMP', 'COINBASE', 'BINANCE', 'KRAKEN', 'BITFINEX', 'GEMINI', 'CRYPTO'];

const EXCHANGE_SUFFIXES: Readonly<Record<string, string>> = {
  ASX: 'AX',
  BME: 'MC',
  BMFBOVESPA: 'SA',
  BSE: 'BO',
  FWB: 'F',
  HKEX: 'HK',
  LSE: 'L',
  MIL: 'MI',
  NSE: 'NS',
  OMXSTO: 'ST',
  SGX: 'SI',
  SIX: 'SW',
  SSE: 'SS',
  SZSE: 'SZ',
  TSE: 'T',
  TSX: 'TO',
  TSXV: 'V',
  TWSE: 'TW',
  XETR: 'DE',
};

/** Converts TradingView's `EXCHANGE:TICKER`. Returns an empty string if there is no equivalent. */
export function convertExchangeSymbol(text: string): string {
  const [exchange = '', ticker = ''] = text.split(':').map((part) => part.trim());

  const suffix = EXCHANGE_SUFFIXES[exchange];
  if (suffix === 'HK') return `${ticker.padStart(4, '0')}.HK`;
  if (suffix) return `${convertPunctuation(ticker)}.${suffix}`;

  if (CURRENCY_VENUES.includes(exchange) && /^[A-Z]{6}$/.test(ticker)) return `${ticker}=X`;
  if (COIN_VENUES.includes(exchange)) {
    const pair = /^([A-Z\d]+?)(USD|EUR|GBP)[TC]?$/.exec(ticker);
    return pair ? `${pair[1]}-${pair[2]}` : '';
  }
  return (
    INDEX_SYMBOLS[ticker] ?? (US_EXCHANGES.includes(exchange) ? convertPunctuation(ticker) : '')
  );
}

/** `M_M` is `M&M`, `BAJAJ_AUTO` is `BAJAJ-AUTO`, `BT.A` is `BT-A` and `BP.` is `BP`. */
function convertPunctuation(ticker: string): string {
  return ticker
    .replace(/^([A-Z])_/, '$1&')
    .replace(/\.$/, '')
    .replace(/[._/]/g, '-');
}
