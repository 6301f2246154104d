export const ledgerMethods = {
  cost: {
    title: 'Cost',
    body: 'The average cost of the units you hold, fees included. A sell removes its share of it. Dividends and adjustments leave it alone.',
  },
  profit: {
    title: 'P/L',
    body: 'Units × the latest NAV, less all the cash you paid, plus all you received. Its parts are holding P/L, realised P/L and cash dividends, and funds you have sold out of still count. Its percentage is over the most ever invested: the highest that cash paid less cash received has been. A fund in another currency has its own total.',
  },
  dividends: {
    title: 'Dividends',
    body: 'Each counts by itself on its ex-date, for the units that you held the day before. It is cash, unless you chose reinvestment or last recorded a reinvested one. A dividend that you record takes the place of the calculated one.',
  },
  fees: {
    title: 'Estimated fees',
    body: 'A buy pays amount − amount ÷ (1 + rate), at your account’s share of the fund’s list rate. A sell takes your oldest lots first, and each pays the rate for the calendar days between its confirmation and the sell’s. A fee that you enter always wins.',
  },
  dayProfit: {
    title: 'The day’s figure',
    body: 'What the units you held at the start of the day gained or lost, dividends included. It is an estimate until the official NAV is out. A fund with neither is left out.',
  },
  pending: {
    title: 'Pending trades',
    body: 'An order is priced at the NAV of its trading day, or of the next one if placed after 15:00. Until that NAV is out, it is in none of the figures.',
  },
  automatic: {
    title: 'Splits and money funds',
    body: 'Splits and a money fund’s income change your units by themselves. A money fund earns from the trading day after a buy, up to the day before the trading day after a sell. “Sell all” pays out that last income too.',
  },
  myIrr: {
    title: 'My money’s return (IRR)',
    body: 'The yearly rate at which all that you paid in grows to all that you took out, plus what you hold now. It counts fees, cash dividends and your timing, over actual days and a 365-day year. An opening balance counts as paid in at its market value on its date.',
  },
  timeWeighted: {
    title: 'Time-weighted return',
    body: 'Each day’s P/L over what you held the day before, less that day’s fees, chained together. Paying in or taking out does not move it, so it shows how your choice of funds did and can be set beside an index.',
  },
  sameFlows: {
    title: 'Against the benchmark',
    body: 'Each of your payments buys the index at that day’s close, and each receipt sells it. The index pays no fees, and its dividends are reinvested where the market data gives them.',
  },
  profitCalendar: {
    title: 'A day’s P/L',
    body: 'The change in market value, plus cash received, less cash paid, on official NAVs. A fee falls on its trade’s day, a dividend on its ex-date, and a weekend’s income on the next trading day. What an opening balance had already made, and what falls before a fund’s first NAV or after its latest trading day’s, is listed apart. Together they are your total P/L.',
  },
  lookThrough: {
    title: 'Stocks inside my funds',
    body: 'Each fund’s market value times each stock’s weight in the top ten of its latest report, summed over your funds. Reports are quarterly, so a fund may hold something else by now.',
  },
  overlap: {
    title: 'Overlap',
    body: 'For each stock in both funds’ top tens, the smaller of its two weights, summed.',
  },
};
