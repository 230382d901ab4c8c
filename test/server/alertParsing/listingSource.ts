import { parseAlert } from '@tickpane/server/alertParsing/parseAlert';

// Symbol, name, last price, currency and exchange. Many of these tickers are also everyday words.
const LISTINGS = [
  ['AAPL', 'Apple Inc. - Common Stock', '230'],
  ['APLE', 'Apple Hospitality REIT, Inc.', '12'],
  ['AAPU', 'Daily Apple Bull 2X ETF', '30'],
  ['APC.F', 'Apple Inc.', '210', 'EUR'],
  ['TSLA', 'Tesla, Inc.', '400'],
  ['NVDA', 'NVIDIA Corporation', '140'],
  ['MSFT', 'Microsoft Corporation', '450'],
  ['GOOGL', 'Alphabet Inc.', '190'],
  ['PLTR', 'Palantir Technologies Inc. - Class A Common Stock', '80'],
  ['BAC', 'Bank of America Corporation', '45'],
  ['JNJ', 'Johnson & Johnson', '160'],
  ['HD', 'Home Depot, Inc. (The)', '390'],
  ['MCD', "McDonald's Corporation", '300'],
  ['M', "Macy's, Inc.", '15'],
  ['MMM', '3M Company', '150'],
  ['T', 'AT&T Inc.', '25'],
  ['TMUS', 'T-Mobile US, Inc.', '240'],
  ['TGT', 'Target Corporation', '110'],
  ['BBY', 'Best Buy Co., Inc.', '80'],
  ['DG', 'Dollar General Corporation', '90'],
  ['COF', 'Capital One Financial Corporation', '190'],
  ['UAA', 'Under Armour, Inc.', '7'],
  ['UA', 'Under Armour, Inc. Class C', '6'],
  ['TTD', 'The Trade Desk, Inc.', '100'],
  ['DESK', 'Office REIT ETF', '40'],
  ['GM', 'General Motors Company', '50'],
  ['GIS', 'General Mills, Inc.', '60'],
  ['F', 'Ford Motor Company', '10'],
  ['FORD', 'Forward Industries, Inc.', '8'],
  ['BRK-B', 'Berkshire Hathaway Inc.', '480'],
  ['BRK-A', 'Berkshire Hathaway Inc.', '720000'],
  ['A', 'Agilent Technologies, Inc.', '140'],
  ['IT', 'Gartner, Inc.', '500'],
  ['NOW', 'ServiceNow, Inc.', '950'],
  ['ALL', 'The Allstate Corporation', '200'],
  ['ON', 'ON Semiconductor Corporation', '60'],
  ['TECH', 'Bio-Techne Corp', '70'],
  ['ANY', 'Sphere 3D Corp.', '1'],
  ['USA', 'All-Star Equity Fund', '7'],
  ['TDAY', 'USA TODAY Co., Inc.', '5'],
  ['TEAM', 'Atlassian Corporation', '250'],
  ['TISI', 'Team, Inc.', '15'],
  ['DHI', 'D.R. Horton, Inc.', '150'],
  ['DHX', 'DHI Group, Inc.', '2'],
  ['GHC', 'Graham Holdings Company', '950'],
  ['GHM', 'Graham Corporation', '45'],
  ['FAST', 'Fastenal Company', '40'],
  ['DOW', 'Dow Inc.', '40'],
  ['BTC', 'Bitcoin Mini Trust ETF', '42'],
  ['SPY', 'SPDR S&P 500 ETF Trust', '600'],
  ['^GSPC', 'S&P 500', '6000'],
  ['^IXIC', 'NASDAQ Composite', '20000'],
  ['^NDX', 'NASDAQ-100', '21500'],
  ['^DJI', 'Dow Jones Industrial Average', '44000'],
  ['BTC-USD', 'Bitcoin USD', '95000'],
  ['DOGE-USD', 'Dogecoin USD', '0.3'],
  ['EURUSD=X', 'EUR/USD', '1.09'],
  ['OCDO.L', 'Ocado Group plc', '300', 'GBp'],
  ['7203.T', 'Toyota Motor Corporation', '2800', 'JPY'],
  ['TM', 'Toyota Motor Corporation', '180'],
  ['TOYOF', 'Toyota Motor Corporation', '18', 'USD', 'OTC'],
  ['M&M.NS', 'Mahindra & Mahindra Limited', '3000', 'INR'],
].map(([symbol, name, last, currency = 'USD', exchange = '']) => ({
  symbol,
  name,
  last,
  currency,
  exchange,
}));

const listingSource = {
  async getQuotes(symbols) {
    const listings = LISTINGS.filter(({ symbol }) => symbols.includes(symbol));
    return new Map(listings.map((listing) => [listing.symbol, listing]));
  },
  async searchSymbols(query) {
    const text = query.toUpperCase();
    return LISTINGS.filter(
      ({ symbol, name }) => symbol.startsWith(text) || name.toUpperCase().includes(text),
    );
  },
};

/** Returns the rule as `AAPL above 250` or `AAPL below 5%`, or null for a refusal. */
export async function parseToText(sentence: string) {
  const rule = await parseAlert(listingSource, sentence);
  return (
    rule &&
    `${rule.symbol} ${rule.comparator} ${rule.threshold}${rule.type === 'percent' ? '%' : ''}`
  );
}
