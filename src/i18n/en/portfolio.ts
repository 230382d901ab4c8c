export const portfolioText = {
  'portfolio.locked.title': 'Your investments at a glance',
  'portfolio.locked.message':
    'Live adds your holdings, allocation and performance, here and in three widgets. Linking is read-only.',
  'portfolio.signedOut.title': 'Sign in to see your portfolio',
  'portfolio.signedOut.message':
    'Your plan is active. Holdings are private, so they are kept in an account that only you can open.',
  'portfolio.signIn': 'Sign in',
  'portfolio.empty.title': 'Link your brokerage',
  'portfolio.empty.message':
    'See all your accounts in one place. Linking is read-only: Tickpane never sees your password and can’t trade or move money.',
  'portfolio.errorTitle': 'Couldn’t load your portfolio',

  'portfolio.total': 'Total value',
  'portfolio.today': 'Today',
  'portfolio.pricesAsOf': 'Prices as of {time}',
  'portfolio.holdingsAsOf': 'Holdings as of {time}',
  'portfolio.excludesHeld': 'Excludes {amount} in box trades',
  'portfolio.excludesOwed': 'Excludes {amount} owed',
  'portfolio.unconverted': 'Plus {amount} not converted',
  'portfolio.unpriced.one': 'Incomplete: 1 holding has no price',
  'portfolio.unpriced.other': 'Incomplete: {count} holdings have no price',
  'portfolio.hideAmounts': 'Hide amounts',
  'portfolio.hideAmounts.caption': 'Show only percentages, in the app and its widgets',
  'portfolio.showAmounts': 'Show amounts',
  'portfolio.hiddenAmount': 'amount hidden',

  'portfolio.history.range': 'History range',
  'portfolio.history.chart': 'Portfolio history chart',
  'portfolio.history.showValue': 'Chart the value',
  'portfolio.history.showReturn': 'Chart the return',
  'portfolio.history.return': 'Your return',
  'portfolio.history.benchmark': 'S&P 500',
  'portfolio.history.since': 'Since {date}',
  'portfolio.history.sinceLinking': 'Since linking on {date}',
  'portfolio.history.startValue': 'Starting value',
  'portfolio.history.deposits': 'Net deposits',
  'portfolio.history.gain': 'Gain or loss',
  'portfolio.history.endValue': 'Ending value',
  'portfolio.history.footnote':
    'History starts on {date}, when you first linked. Your return is time-weighted, so deposits and withdrawals don’t move it. The S&P 500 is shown without dividends.',
  'portfolio.history.estimated':
    'About {amount} of net deposits is inferred from balance changes that your brokerage hasn’t itemized yet.',
  'portfolio.history.empty.title': 'Your history starts here',
  'portfolio.history.empty.message':
    'Tickpane records your value each trading day from {date}. The chart begins with the next one.',

  'portfolio.allocation': 'Allocation',
  'portfolio.allocation.other': '{count} others',
  'portfolio.allocation.count.one': 'holding',
  'portfolio.allocation.count.other': 'holdings',
  'portfolio.allocation.shorts': 'Short or owed',
  'portfolio.allocation.footnote':
    'Cash of {amount} is in your total but not in these percentages.',
  'portfolio.allocation.noPercentages':
    'Your holdings add up to zero or less, so they are shown as amounts only.',

  'portfolio.boxes': 'Box trades',
  'portfolio.boxes.exclude': 'Exclude {name}',
  'portfolio.boxes.footnote':
    'A box is a loan made of four options. Excluding it removes all four from your totals, allocation and history.',

  'portfolio.holdings': 'Holdings',
  'portfolio.holdings.sort': 'Sort holdings',
  'portfolio.holdings.symbol': 'Name',
  'portfolio.holdings.marketValue': 'Value',
  'portfolio.holdings.dayGainPct': 'Day',
  'portfolio.holdings.gainPct': 'Gain',
  'portfolio.holdings.ascending': '{column}, ascending',
  'portfolio.holdings.descending': '{column}, descending',
  'portfolio.holdings.valueAndShare': 'Value / weight',
  'portfolio.holdings.showAll': 'Show all {count}',
  'portfolio.holdings.dayGain': 'Day gain',
  'portfolio.holdings.gain': 'Gain on cost',
  'portfolio.holdings.quantity': '{quantity} at {price}',
  'portfolio.holdings.cost': 'Cost {amount}',
  'portfolio.holdings.excluded': 'Excluded',
  'portfolio.holdings.openStock': 'Open {symbol}',

  'portfolio.accounts': 'Accounts',
  'portfolio.accounts.cash': 'Cash',
  'portfolio.accounts.cashAmount': 'Cash {amount}',
  'portfolio.currency': 'Show totals in',
  'portfolio.news': 'News about your holdings',

  'brokerage.title': 'Brokerages',
  'brokerage.link': 'Link Brokerage',
  'brokerage.linkAnother': 'Link another brokerage',
  'brokerage.linkFailed': 'Your brokerage wasn’t linked. Please try again.',
  'brokerage.importing.title': 'Importing from {institution}',
  'brokerage.importing.message':
    'The first sync can take a few minutes. You can leave this screen.',
  'brokerage.state.linking': 'Importing your accounts…',
  'brokerage.state.syncing': 'Syncing…',
  'brokerage.state.active': 'Synced {time}',
  'brokerage.state.failed': 'The last sync failed',
  'brokerage.state.loginExpired': 'Sign in to your brokerage again',
  'brokerage.retry': 'Retry {institution}',
  'brokerage.disconnect': 'Disconnect',
  'brokerage.disconnect.spoken': 'Disconnect {institution}',
  'brokerage.disconnect.title': 'Disconnect {institution}?',
  'brokerage.disconnect.message':
    'Its accounts and holdings leave Tickpane, and our access ends. Your history counts this as a withdrawal. Nothing changes at your brokerage.',
  'brokerage.disconnect.lastMessage':
    'Its accounts, holdings and history leave Tickpane, and our access ends. The history can’t be rebuilt later. Nothing changes at your brokerage.',
  'brokerage.disconnected': '{institution} disconnected',
  'brokerage.delete': 'Delete synced data',
  'brokerage.delete.caption': 'Holdings, history and Portfolio Digests',
  'brokerage.delete.title': 'Delete synced data?',
  'brokerage.delete.message':
    'This disconnects every brokerage and erases your holdings, history and Portfolio Digests from our server and this phone. It can’t be undone. Watchlists and alerts stay.',
  'brokerage.delete.word': 'DELETE',
  'brokerage.deleted': 'Synced data deleted',
} as const;
