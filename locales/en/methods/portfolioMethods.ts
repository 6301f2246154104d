export const portfolioMethods = {
  liveRecord: {
    title: 'A live record',
    body: 'Our server works it out from the log and the funds’ NAVs, with dividends reinvested. No real money is invested. Each entry takes effect at the NAV of the first trading day after its date in Shanghai, and the old holdings earn through that day. Of several entries with one effective day, the last applies.',
  },
  afterFees: {
    title: 'After fees',
    body: 'What a follower would have, who made every trade from the start. Each sell takes the oldest units first, and pays the fund’s rate for the days that they were held. Each buy pays a tenth of the list rate. Nothing is sold at the end, unless the portfolio closed. Drawdown, volatility and the Sharpe ratio are before fees.',
  },
  rebalanceAdded: {
    title: 'Against doing nothing',
    body: 'The return after fees from just before a rebalance to just before the next, less what the old holdings would have earned if left alone.',
  },
  dcaByValuation: {
    title: 'By valuation',
    body: 'Each instalment is the amount × 2, 1.5, 1, 0.5 or 0, as the index’s PE percentile is under 20, 40, 60, 80 or higher. It goes by the last percentile from before the day of the buy, and is the plain amount if there is none.',
  },
  worstReturn: {
    title: 'Worst return',
    body: 'The lowest that the value ever stood against the money invested by then.',
  },
  target: {
    title: 'Drift and trades',
    body: 'Drift is a fund’s share of the account less its target share. Pending trades count as if they were dealt at the latest NAV. New cash goes to the funds that are short before anything is sold. Fees come from your own lots and your account’s discount. No trade under ¥1 is suggested, and no sell under 0.01% of the account. The little drift that comes from the fees of pending trades is left alone.',
  },
  againstRecord: {
    title: 'Me against the record',
    body: 'Both returns start at the first NAV after you took the target. Yours is time-weighted, so paying in or taking out does not move it. The gap is split into what your own fees took, and the rest.',
  },
  lateNavs: {
    title: 'Late NAVs',
    body: 'An entry waits for a day on which every fund involved has a NAV, and the curve ends on the last day that all its funds have reported. A fund with no NAV for 10 trading days delays neither, and counts at its last value. Money added to it meanwhile earns only from its next NAV.',
  },
  drift: {
    title: 'Target and drifted weights',
    body: 'The target is what the latest entry set. The weights then drift as the funds rise and fall. Before and after in the log are targets.',
  },
  sinceFollowed: {
    title: 'Since I followed',
    body: 'The portfolio’s return after fees, from the NAV of the first trading day after you followed it.',
  },
};
