export const portfolioMethods = {
  liveRecord: {
    title: 'A live record',
    body: 'Our server works it out from the log and the funds’ NAVs, with payouts reinvested and no fees for buying or selling. Each entry takes effect at the NAV of the first trading day after its date in Shanghai, and the old holdings earn through that day. Of several entries with one effective day, the last applies. The benchmark is the index’s price, without dividends.',
  },
  lateNavs: {
    title: 'Late NAVs',
    body: 'An entry waits for a day on which every fund involved has a NAV, and the curve ends on the last day that all its funds have reported. A fund that is silent for 10 trading days holds up neither, and counts at its last value. Money added to it meanwhile earns only from its next NAV.',
  },
  drift: {
    title: 'Target and drifted weights',
    body: 'The target is what the latest entry set. The weights then drift as the funds rise and fall. Before and after in the log are targets.',
  },
  sinceFollowed: {
    title: 'Since I followed',
    body: 'The portfolio’s return from the NAV of the first trading day after you followed it.',
  },
};
