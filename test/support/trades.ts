import { ledgerOf } from '@/core/ledger/holdings';
import { pricedAt } from '@/core/ledger/trade';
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
  return { id: `trade-${made}`, createdAt: made, ...pricedAt(terms, scaled(nav, 1e4)), ...rest };
}

export const buy = (date, figures) => trade('buy', date, figures);
export const sell = (date, figures) => trade('sell', date, figures);
export const dividend = (date, figures) => trade('dividend', date, figures);

export const ledgerIn = (markets, trades) => ledgerOf(trades, new Map(markets.map((each) => [each.fund.code, each])));
export const holdingIn = (market, trades) => ledgerIn([market], trades).holdings[0];
