export const general = {
  common: {
    appName: 'Ringwood',
    add: 'Add',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    tryAgain: 'Try again',
    remove: 'Remove {{name}}',
  },
  tabs: { home: 'Home', funds: 'Funds', tools: 'Tools', circles: 'Circles', me: 'Me' },
  frame: {
    asOf: 'As of {{time}}',
    delayed: 'Data delayed',
    offline: 'Offline',
    loading: 'Loading',
    disclaimer: 'For information only. This is not investment advice, and past returns do not predict future ones.',
    howCalculated: 'How this is calculated',
    noConnection: {
      title: 'You are offline',
      body: 'This has not been saved on your device yet. It will load when you reconnect.',
    },
    noAnswer: {
      title: 'This could not be loaded',
      body: 'The server did not answer. Check your connection and try again.',
    },
    noData: { title: 'No data yet', body: 'The market data has nothing for this so far. Look again later.' },
  },
  home: { greeting: 'Hi, {{name}}' },
  tools: {
    ledger: { title: 'Ledger', body: 'Holdings, cost and P/L' },
    trade: { title: 'Record a trade', body: 'A buy, a sell or a dividend' },
    backtest: { title: 'Backtest', body: 'How a mix would have done' },
    drafts: { title: 'Draft portfolios', body: 'The mixes you have saved' },
    dca: { title: 'DCA calculator', body: 'What regular buys would be worth' },
    fearGreed: { title: 'Fear-Greed', body: 'The market’s mood today' },
    stockBond: { title: 'Stock-Bond', body: 'Which is better value now' },
    valuation: { title: 'Index valuation', body: 'PE, PB and dividend yield' },
  },
  circles: {
    empty: {
      title: 'No circles yet',
      body: 'Circles are where investors and planners discuss funds and topics. None has been opened.',
    },
  },
  deadEnd: {
    goHome: 'Go to Home',
    notFound: { title: 'No such page', body: 'The link may be old or mistyped.' },
    crashed: { title: 'Something went wrong', body: 'This screen could not be shown. Your saved trades are safe.' },
    unconfigured: {
      title: 'This build is not set up',
      body: 'It was built without these Firebase settings: {{detail}}.',
    },
  },
  search: {
    clear: 'Clear search',
    funds: {
      label: 'Search funds',
      hint: 'Fund code, name or initials',
      none: 'No fund matches',
      advice: 'Try the six-digit code, a shorter part of the name, or its pinyin initials.',
    },
    managers: {
      label: 'Search managers',
      hint: 'Name or company',
      none: 'No manager matches',
      advice: 'Try the surname alone, or the company.',
    },
    stocks: {
      label: 'Search stocks',
      hint: 'Stock code or name',
      none: 'No stock matches',
      advice: 'Only stocks in some fund’s latest report are listed. Try the code, or part of the name.',
    },
  },
  news: { title: 'News', none: 'There is no news yet.' },
};
