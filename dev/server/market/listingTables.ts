import type { ExchangeCode } from './exchanges';

// Prices and share counts are invented, at a plausible size for each listing.

type ListingRow = readonly [symbol: string, name: string, price: number, exchange: ExchangeCode];
type ShareRow = readonly [...ListingRow, billionsOfShares: number];

/** Shares in one group move together, and with the sector fund that names the group. */
export const SHARES_BY_SECTOR: Record<string, readonly ShareRow[]> = {
  XLK: [
    ['AAPL', 'Apple Inc.', 244.6, 'NMS', 15],
    ['MSFT', 'Microsoft Corporation', 468.2, 'NMS', 7.4],
    ['NVDA', 'NVIDIA Corporation', 182.4, 'NMS', 24.4],
    ['AVGO', 'Broadcom Inc.', 338.5, 'NMS', 4.7],
    ['AMD', 'Advanced Micro Devices, Inc.', 208.7, 'NMS', 1.6],
    ['ORCL', 'Oracle Corporation', 196.3, 'NYQ', 2.8],
    ['CRM', 'Salesforce, Inc.', 258.1, 'NYQ', 0.95],
    ['ADBE', 'Adobe Inc.', 352.9, 'NMS', 0.42],
    ['INTC', 'Intel Corporation', 38.4, 'NMS', 4.7],
    ['IBM', 'International Business Machines Corporation', 291.1, 'NYQ', 0.93],
    ['NOW', 'ServiceNow, Inc.', 164.8, 'NYQ', 1],
    ['IT', 'Gartner, Inc.', 247.5, 'NYQ', 0.07],
    ['PLTR', 'Palantir Technologies Inc.', 171.2, 'NMS', 2.4],
  ],
  XLC: [
    ['GOOGL', 'Alphabet Inc.', 308.6, 'NMS', 12.1],
    ['META', 'Meta Platforms, Inc.', 654.3, 'NMS', 2.5],
    ['NFLX', 'Netflix, Inc.', 96.8, 'NMS', 4.2],
    ['DIS', 'The Walt Disney Company', 111.4, 'NYQ', 1.8],
    ['T', 'AT&T Inc.', 25.3, 'NYQ', 7.1],
  ],
  XLY: [
    ['AMZN', 'Amazon.com, Inc.', 228.7, 'NMS', 10.7],
    ['TSLA', 'Tesla, Inc.', 421.5, 'NMS', 3.3],
    ['HD', 'The Home Depot, Inc.', 362.8, 'NYQ', 1],
    ['MCD', 'McDonald’s Corporation', 309.2, 'NYQ', 0.71],
    ['NKE', 'Nike, Inc.', 66.1, 'NYQ', 1.5],
    ['F', 'Ford Motor Company', 13.2, 'NYQ', 4],
  ],
  XLF: [
    ['BRK-A', 'Berkshire Hathaway Inc.', 742500, 'NYQ', 0.00144],
    ['BRK-B', 'Berkshire Hathaway Inc.', 495, 'NYQ', 2.16],
    ['JPM', 'JPMorgan Chase & Co.', 312.6, 'NYQ', 2.7],
    ['V', 'Visa Inc.', 341.9, 'NYQ', 1.9],
    ['BAC', 'Bank of America Corporation', 53.7, 'NYQ', 7.3],
    ['ALL', 'The Allstate Corporation', 206.4, 'NYQ', 0.26],
  ],
  XLV: [
    ['LLY', 'Eli Lilly and Company', 1024.5, 'NYQ', 0.9],
    ['JNJ', 'Johnson & Johnson', 203.8, 'NYQ', 2.4],
    ['UNH', 'UnitedHealth Group Inc.', 334.2, 'NYQ', 0.9],
    ['PFE', 'Pfizer Inc.', 25.6, 'NYQ', 5.7],
    ['A', 'Agilent Technologies, Inc.', 141.3, 'NYQ', 0.28],
  ],
  XLP: [
    ['WMT', 'Walmart Inc.', 112.9, 'NMS', 8],
    ['COST', 'Costco Wholesale Corporation', 902.4, 'NMS', 0.44],
    ['KO', 'The Coca-Cola Company', 70.8, 'NYQ', 4.3],
    ['PG', 'The Procter & Gamble Company', 147.5, 'NYQ', 2.3],
  ],
  XLE: [
    ['XOM', 'Exxon Mobil Corporation', 118.3, 'NYQ', 4.2],
    ['CVX', 'Chevron Corporation', 153.6, 'NYQ', 2],
  ],
  XLI: [
    ['CAT', 'Caterpillar Inc.', 571.8, 'NYQ', 0.47],
    ['BA', 'The Boeing Company', 211.7, 'NYQ', 0.76],
  ],
  XLU: [['NEE', 'NextEra Energy, Inc.', 81.9, 'NYQ', 2.1]],
  XLB: [['LIN', 'Linde plc', 428.6, 'NMS', 0.47]],
  XLRE: [['SOHO', 'Sotherly Hotels Inc.', 0.8401, 'NMS', 0.02]],
  foreign: [
    ['VOD.L', 'Vodafone Group plc', 94.6, 'LSE', 24],
    ['OCDO.L', 'Ocado Group plc', 308.8, 'LSE', 0.83],
    ['SAP.DE', 'SAP SE', 214.5, 'GER', 1.2],
    ['7203.T', 'Toyota Motor Corporation', 3180, 'JPX', 13],
    ['SHOP.TO', 'Shopify Inc.', 218.4, 'TOR', 1.3],
    ['RELIANCE.NS', 'Reliance Industries Limited', 2950.4, 'NSI', 6.8],
    ['M&M.NS', 'Mahindra & Mahindra Limited', 3612.7, 'NSI', 1.2],
  ],
};

export const INDEXES: readonly ListingRow[] = [
  ['^GSPC', 'S&P 500', 6840, 'SNP'],
  ['^IXIC', 'Nasdaq Composite', 23210, 'SNP'],
  ['^DJI', 'Dow Jones Industrial Average', 47950, 'SNP'],
  ['^RUT', 'Russell 2000', 2510, 'SNP'],
  ['^NYA', 'NYSE Composite', 21880, 'SNP'],
  ['^VIX', 'Cboe Volatility Index', 16.4, 'SNP'],
  ['^FTSE', 'FTSE 100', 9720, 'FGI'],
  ['^GDAXI', 'DAX', 24130, 'GER'],
  ['^STOXX50E', 'Euro Stoxx 50', 5710, 'GER'],
  ['^FCHI', 'CAC 40', 8105, 'PAR'],
  ['^N100', 'Euronext 100', 1705, 'PAR'],
  ['^BFX', 'BEL 20', 5020, 'PAR'],
  ['^N225', 'Nikkei 225', 50310, 'JPX'],
  ['^HSI', 'Hang Seng Index', 25840, 'HKG'],
  ['000001.SS', 'SSE Composite Index', 3905, 'SHH'],
  ['^BSESN', 'BSE Sensex', 84900, 'NSI'],
  ['^KS11', 'Kospi Composite Index', 4110, 'KSC'],
  ['^AXJO', 'S&P/ASX 200', 8660, 'ASX'],
];

export const FUNDS: readonly ListingRow[] = [
  ['SPY', 'SPDR S&P 500 ETF Trust', 682.1, 'PCX'],
  ['VOO', 'Vanguard S&P 500 ETF', 627.3, 'PCX'],
  ['VTI', 'Vanguard Total Stock Market ETF', 335.8, 'PCX'],
  ['QQQ', 'Invesco QQQ Trust', 614.9, 'NMS'],
];

export const FUTURES: readonly ListingRow[] = [
  ['GC=F', 'Gold', 4210, 'CMX'],
  ['SI=F', 'Silver', 58.3, 'CMX'],
  ['HG=F', 'Copper', 5.31, 'CMX'],
  ['CL=F', 'Crude Oil', 61.4, 'CMX'],
  ['BZ=F', 'Brent Crude Oil', 65.2, 'CMX'],
  ['NG=F', 'Natural Gas', 4.12, 'CMX'],
];

export const COINS: readonly ListingRow[] = [
  ['BTC-USD', 'Bitcoin USD', 96080, 'CCC'],
  ['ETH-USD', 'Ethereum USD', 3240, 'CCC'],
  ['SOL-USD', 'Solana USD', 142.6, 'CCC'],
  ['XRP-USD', 'XRP USD', 2.14, 'CCC'],
  ['DOGE-USD', 'Dogecoin USD', 0.1482, 'CCC'],
  ['ADA-USD', 'Cardano USD', 0.4371, 'CCC'],
  ['SHIB-USD', 'Shiba Inu USD', 0.00001234, 'CCC'],
];

export const DOLLARS_PER_UNIT: Record<string, number> = {
  USD: 1,
  EUR: 1.0912,
  GBP: 1.312,
  JPY: 1 / 150,
  CAD: 0.724,
  AUD: 0.658,
  CHF: 1.214,
  INR: 1 / 88,
  HKD: 1 / 7.8,
};
