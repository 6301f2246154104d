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
  },
  home: { greeting: 'Hi, {{name}}', subtitle: 'Know your funds, year by year' },
  tools: {
    ledger: { title: 'Ledger', body: 'Holdings, cost and P/L' },
    trade: { title: 'Record a trade', body: 'A buy, a sell or a dividend' },
    backtest: { title: 'Backtest', body: 'How a mix would have done' },
    drafts: { title: 'Draft portfolios', body: 'The mixes you have saved' },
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
};
