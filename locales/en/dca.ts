export const dca = {
  dca: {
    short: 'DCA',
    resultTitle: 'DCA result',
    amount: 'Amount each time (¥)',
    frequency: 'How often',
    every: { weekly: 'Weekly', biweekly: 'Biweekly', monthly: 'Monthly' },
    bound: { from: 'The fund’s first NAV is dated {{date}}.', to: 'Its latest is dated {{date}}.' },
    calculate: 'Calculate',
    startThen: 'Start on that date',
    plan: {
      weekly: '{{amount}} a week, {{from}} to {{to}}',
      biweekly: '{{amount}} every two weeks, {{from}} to {{to}}',
      monthly: '{{amount}} a month, {{from}} to {{to}}',
    },
    invested: 'Invested',
    finalValue: 'Final value',
    value: 'Value',
    return: 'Return',
    irr: 'IRR, a year',
    buys: 'Buys',
    gainBy: 'by {{date}}',
    endsEarly:
      'The fund has no NAV after {{date}}, so the plan stops and is valued there. End on that date or earlier for a whole plan.',
    cannotRun: 'This plan cannot be worked out',
    badLink: 'Its fund, amount or dates cannot be read. Go back and enter them.',
    lumpSum: {
      title: 'Against a lump sum',
      body: 'Had the whole {{amount}} gone in on {{date}}:',
      value: 'Lump-sum value',
      return: 'Lump-sum return',
      lead: 'DCA less lump sum',
    },
  },
  dcaError: {
    noHistory: 'This fund has no NAV history yet. Choose another.',
    endNotAfterStart: 'The end date must be after the start date.',
    noBuys: 'No trading day with a NAV falls in this range. Choose a later end date.',
    alwaysDear:
      'The index’s PE percentile was 80 or more before every instalment, so this plan never buys. Try other dates.',
    startsBeforeHistory: 'This fund’s NAVs begin on {{date}}. Start on that date or later.',
    startsAfterHistory: 'This fund’s latest NAV is dated {{date}}. Start before that date.',
  },
};
