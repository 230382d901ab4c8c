// Every publisher and headline is invented.

/** One headline, or one for a rise and one for a fall of the story's listing. */
type Headlines = readonly [rise: string, fall?: string];

export const PUBLISHERS = [
  'Harbor Ledger',
  'Northline Wire',
  'The Closing Tape',
  'Meridian Markets',
  'Copperfield Daily',
  'Bellwether Post',
];

/** Each story follows the listing whose symbol precedes it. */
export const MARKET_STORIES: readonly (readonly [symbol: string, ...Headlines])[] = [
  [
    '^GSPC',
    'S&P 500 climbs as cooler inflation data lifts rate-cut hopes',
    'S&P 500 slips as traders pare bets on an early rate cut',
  ],
  [
    'XLK',
    'Chipmakers lead technology stocks higher on data-center demand',
    'Technology stocks retreat as investors question data-center spending',
  ],
  [
    'CL=F',
    'Oil rises after a surprise drop in crude inventories',
    'Oil falls as producers signal more supply for the spring',
  ],
  ['^GSPC', 'Fed officials split over the pace of rate moves, minutes show'],
  [
    'NVDA',
    'Nvidia gains as cloud customers widen their chip orders',
    'Nvidia drops on a report of tighter export rules',
  ],
  [
    'XLF',
    'Bank stocks advance as loan growth picks up',
    'Bank stocks lag as lenders set aside more for bad loans',
  ],
  [
    'GC=F',
    'Gold firms as central banks keep adding to reserves',
    'Gold eases as Treasury yields edge up',
  ],
  [
    '^IXIC',
    'Nasdaq pushes higher with earnings season in sight',
    'Nasdaq loses ground ahead of a heavy week of earnings',
  ],
  ['^GSPC', 'Jobless claims hold near a six-month low as hiring steadies'],
  [
    'TSLA',
    'Tesla rallies after quarterly deliveries top estimates',
    'Tesla slides as price cuts squeeze margins in Europe',
  ],
  [
    'XLE',
    'Energy shares rise as refining margins widen',
    'Energy shares sink as refining margins narrow',
  ],
  [
    'BTC-USD',
    'Bitcoin extends its run as fund inflows return',
    'Bitcoin pulls back as leveraged bets unwind',
  ],
  [
    '^DJI',
    'Dow rises as factory orders beat forecasts',
    'Dow dips after a soft reading on factory orders',
  ],
  [
    'XLV',
    'Health care stocks gain on a run of drug approvals',
    'Health care stocks fall as drug-pricing talks resume',
  ],
  [
    'EURUSD=X',
    'Euro strengthens as business surveys improve across the region',
    'Dollar strengthens against the euro on firm services data',
  ],
  [
    'AAPL',
    'Apple rises as suppliers point to strong handset demand',
    'Apple slips as suppliers flag slower handset orders',
  ],
  ['^GSPC', 'Mortgage rates drift lower for a third week'],
  [
    '^N225',
    'Tokyo shares advance as a weaker yen helps exporters',
    'Tokyo shares decline as a stronger yen weighs on exporters',
  ],
  [
    '^RUT',
    'Small caps rally as borrowing costs ease',
    'Small caps trail as borrowing costs stay high',
  ],
  [
    'XLY',
    'Retailers climb as card data shows shoppers still spending',
    'Retailers weaken as card data shows shoppers trading down',
  ],
];

export const COMPANY_STORIES: readonly Headlines[] = [
  [
    '{name} shares rise as analysts lift profit estimates',
    '{name} shares slip as analysts trim profit estimates',
  ],
  ['What to watch when {name} reports next quarter'],
  ['{name} names a new finance chief in a wider reshuffle'],
  [
    '{name} gains after an upbeat outlook at its investor day',
    '{name} falls after a cautious outlook at its investor day',
  ],
  ['Inside the plan at {name} to cut costs without slowing growth'],
  ['{name} signs a multiyear supply deal in Southeast Asia'],
  ['Regulators close their review of {name} with no action'],
  ['{name} outpaces its peers as demand holds up', '{name} trails its peers as demand cools'],
  ['{name} prices a bond sale to refinance older debt'],
];

/** For indexes, funds, currencies, commodities and coins. */
export const INSTRUMENT_STORIES: readonly Headlines[] = [
  ['{name} advances as risk appetite returns', '{name} retreats as caution spreads'],
  ['Five charts that explain this year in {name}'],
  ['Options traders brace for wider swings in {name}'],
  ['{name} firms ahead of the jobs report', '{name} softens ahead of the jobs report'],
  ['What the next rate decision could mean for {name}'],
  ['Trading in {name} picks up after a quiet stretch'],
];
