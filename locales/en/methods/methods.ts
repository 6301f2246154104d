export const methods = {
  returns: {
    title: 'Return',
    body: 'Each day’s change in NAV, with dividends reinvested and splits applied, chained day by day. It is what a holder earned before buying and selling fees. The ratio of accumulated NAVs is not used, because it goes wrong after a dividend or a split.',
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
    body: 'The mix is bought on the first trading day, and its weights then drift. Rebalancing resets them on the first trading day of each quarter or year. Its figures are before fees, unless they say otherwise.',
  },
  ranks: {
    title: 'Peers and ranks',
    body: 'A fund’s peers are the active funds of its category, or of its whole type if the category has fewer than five. It is ranked by return among those that have one for the period, and a quartile is a quarter of that ranking. The peers’ average chains their mean daily return.',
  },
  fundScore: {
    title: 'A fund’s score',
    body: 'Five parts, each a percentile among its peers over three years, or over one year for a younger fund. Equal values share the middle of their places. A money fund is scored on return alone. A fund is not rated with under a year of history, in a type of fewer than five funds, or after 10 trading days without a NAV.',
  },
  managerScore: {
    title: 'A manager’s score',
    body: 'The scores of the funds that they run now, each over the three years or the one year that lies wholly inside their tenure. Funds are weighted by size, or equally if a size is unknown. A predecessor’s results never count.',
  },
  scoreParts: {
    title: 'The five parts',
    body: 'Annualised return counts for 40%. Low drawdown, low volatility, selection and timing count for 15% each. Where a part does not apply, the others are scaled to 100%.',
  },
  skill: {
    title: 'Selection and timing',
    body: 'They are α and γ in the fit y = α + βx + γx² of the fund’s weekly excess returns on the benchmark’s. They apply only to equity and hybrid funds.',
  },
  managerCurve: {
    title: 'A manager’s curve',
    body: 'The average daily return of the funds that they ran on each day, chained. A benchmark beside it counts only those same days.',
  },
  benchmark: {
    title: 'Benchmark',
    body: 'It is the index that a fund tracks, or else the market’s for equity and hybrid funds. Its dividends count, as the fund’s do. They come from its total-return index, or are estimated from its dividend yield. The excess is the fund’s return less the other’s, over the same dates.',
  },
  tracking: {
    title: 'Tracking error and excess return',
    body: 'Tracking error is the sample standard deviation of the daily differences between the fund’s return and its index’s over a year, times √252. The excess is the fund’s one-year return less the index’s.',
  },
  gainOdds: {
    title: 'Odds of a gain',
    body: 'Of all the trading days with a NAV that lie at least that long before the last NAV, the share whose value was higher that long afterwards. Buying and selling fees are not counted.',
  },
  recovery: {
    title: 'Longest recovery',
    body: 'The most calendar days from a peak to the next trading day at or above it, or to the last NAV if the fund is still below.',
  },
  sevenDayYield: {
    title: '7-day yield',
    body: 'The growth over the last seven calendar days, to the power of 365 ÷ 7, less 1. Income that is published for several days at once is shared equally among them.',
  },
  fearGreed: {
    title: 'Fear-Greed',
    body: 'The average of five parts’ percentiles, rounded. It takes at least three parts, each with 250 days behind it. Up to 24 is extreme fear, up to 44 fear, up to 55 neutral, up to 75 greed, and above that extreme greed.',
  },
  percentile: {
    title: 'Percentile',
    body: 'The share of the other days in the ten years up to a date that had a lower value. No day is judged by what came after it. The words and the tinted bands split those ten years into fifths.',
  },
  spread: {
    title: 'The spread',
    body: 'The benchmark’s earnings yield, 100 ÷ PE, less the ten-year government bond’s yield. A high spread means that stocks are cheap. With no bond yield for over seven days, there is no new point.',
  },
  valuation: {
    title: 'PE, PB and dividend yield',
    body: 'Price over earnings, price over book value, and dividends over price. A high PE or PB is expensive, and a high yield is cheap. A PE or PB at or below zero is skipped. In the table, an index’s tag is from its PE.',
  },
  dca: {
    title: 'Regular buys',
    body: 'Each instalment planned before the end date buys on the first trading day from then on that has a NAV. Dividends are reinvested. After fees, each instalment pays a tenth of the fund’s list buying rate.',
  },
  irr: {
    title: 'IRR',
    body: 'The yearly rate at which the buys, each from its own day, grow into the final value, counting 365 days a year. It is “n/a” when no such rate can be found.',
  },
};
