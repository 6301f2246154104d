export const methods = {
  returns: {
    title: 'Return',
    body: 'Each day’s change in NAV, with dividends reinvested and splits applied, chained day by day. It is what a holder earned before buying and selling fees. The ratio of accumulated NAVs is not used, because it goes wrong after a payout or a split.',
  },
  periods: {
    title: 'Periods',
    body: 'A period ends at the fund’s latest NAV, and starts at the last value on or before that date less the period. A younger fund shows “—”.',
  },
  annualised: {
    title: 'Annualised return',
    body: '(End value ÷ start value) to the power of (252 ÷ the number of daily returns), less 1.',
  },
  drawdown: { title: 'Max drawdown', body: 'The largest fall from a peak to a later low. The start counts as a peak.' },
  volatility: { title: 'Volatility', body: 'The sample standard deviation of the daily returns, times √252.' },
  sharpe: {
    title: 'Sharpe ratio',
    body: '(Annualised return − 2%) ÷ volatility. There is none for a value that never moves.',
  },
  backtest: {
    title: 'Backtest',
    body: 'The mix is bought on the first trading day, and its weights then drift. Rebalancing resets them on the first trading day of each quarter or year. No fees are counted, and the benchmark is the index’s price, without dividends.',
  },
  cost: {
    title: 'Cost',
    body: 'The average cost of the units you hold, fees included. A sell removes its share of it. Dividends leave it alone.',
  },
  profit: {
    title: 'P/L',
    body: 'Units × the latest NAV, less all the cash you paid, plus all you received. Its parts are holding P/L, realised P/L and cash dividends. Funds you have sold out of still count.',
  },
  dayProfit: {
    title: 'The day’s figure',
    body: 'What the units you held at the start of the day gained or lost, payouts included. It is an estimate until the official NAV is out. A fund with neither is left out.',
  },
  pending: {
    title: 'Pending trades',
    body: 'An order is priced at the NAV of its trading day, or of the next one if placed after 15:00. Until that NAV is out, it is in none of the figures.',
  },
  automatic: {
    title: 'Splits and money funds',
    body: 'Splits and a money fund’s income change your units by themselves. A money fund earns from the trading day after a buy, up to the day before the trading day after a sell, so a little income can follow a sale.',
  },
};
