export const ledgerMethods = {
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
    body: 'Each of your payments buys the index at that day’s close, and each receipt sells it. The index pays no fees, and its closes leave out its stocks’ dividends.',
  },
  profitCalendar: {
    title: 'A day’s P/L',
    body: 'The change in market value, plus cash received, less cash paid, on official NAVs. A fee falls on its trade’s day, a recorded dividend on its ex-date, and a weekend’s income on the next trading day. What an opening balance had already made, and what falls before a fund’s first NAV or after its latest trading day’s, is listed apart. Together they are your total P/L.',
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
