import { DEFAULT_ACCOUNT_ID } from '@/core/ledger/model/account';
import { ledgerOf } from '@/core/ledger/accounting/holdings';
import { pricedAt } from '@/core/ledger/model/trade';
import { scaled } from './market';

let made = 0;

/** A trade from figures in yuan and units, priced as the form would price it. */
function trade(type, date, { amount, units, nav, fee = 0, fundCode = '000001', afterCutoff = false, ...rest }) {
  const terms = {
    fundCode,
    type,
    date,
    afterCutoff,
    amount: scaled(amount, 100),
    units: scaled(units, 100),
    nav: null,
    fee: scaled(fee, 100),
  };
  made += 1;
  return {
    id: `trade-${made}`,
    createdAt: made,
    accountId: DEFAULT_ACCOUNT_ID,
    ...pricedAt(terms, scaled(nav, 1e4)),
    ...rest,
  };
}

export const buy = (date, figures) => trade('buy', date, figures);
export const sell = (date, figures) => trade('sell', date, figures);
export const dividend = (date, figures) => trade('dividend', date, figures);
export const opening = (date, figures) => buy(date, { ...figures, isOpening: true });

export const planOf = (fields) => ({
  id: 'plan',
  createdAt: 0,
  fundCode: '000001',
  accountId: DEFAULT_ACCOUNT_ID,
  amount: 100_000,
  fee: 0,
  every: 'monthly',
  from: '2024-01-31',
  pausedOn: null,
  ...fields,
});

export const byCode = (markets) => new Map(markets.map((each) => [each.fund.code, each]));
export const ledgerIn = (markets, trades) => ledgerOf(trades, byCode(markets));
export const holdingIn = (market, trades) => ledgerIn([market], trades).holdings[0];
