import { replay } from '@/core/ledger/accounting/replay';
import { DEFAULT_ACCOUNT_ID } from '@/core/ledger/model/account';
import { figuresAt, TRADE_SCHEMA } from '@/core/ledger/model/trade';
import { ledgerOf } from '@/core/ledger/reports/holdings';
import { marketsByCode } from '@/core/market/dealing';
import { scaled } from './market';

let made = 0;

/** A trade that states all its figures, as a confirmation does. */
export function pricedAt(terms, navE4) {
  const figures = figuresAt(terms, navE4);
  return { ...terms, nav: navE4, ...(figures && { amount: figures.amountFen, units: figures.unitsE2 }) };
}

/** A trade from figures in yuan and units. With a NAV, it states them all. `fee: null` has the fee estimated. */
function trade(type, date, { amount, units, nav, fee = 0, fundCode = '000001', afterCutoff = false, ...rest } = {}) {
  const figures = { amount: scaled(amount, 100), units: scaled(units, 100), nav: null, fee: scaled(fee, 100) };
  made += 1;
  return {
    id: `trade-${made}`,
    createdAt: made,
    accountId: DEFAULT_ACCOUNT_ID,
    schema: TRADE_SCHEMA,
    ...pricedAt({ fundCode, type, date, afterCutoff, ...figures }, scaled(nav, 1e4)),
    ...rest,
  };
}

export const buy = (date, figures) => trade('buy', date, figures);
export const sell = (date, figures) => trade('sell', date, figures);
export const sellAll = (date, figures) => sell(date, { ...figures, isSellAll: true });
export const dividend = (date, figures) => trade('dividend', date, figures);
export const choice = (date, dividendChoice, rest) => dividend(date, { ...rest, dividendChoice });
export const opening = (date, figures) => buy(date, { ...figures, isOpening: true });
export const adjustment = (date, { units, ...rest }) =>
  trade(units < 0 ? 'sell' : 'buy', date, { ...rest, units: Math.abs(units), isAdjustment: true });
export const switched = (out, into) => [out, into].map((leg) => ({ ...leg, switchId: out.id }));

/** As 0.2.1 stored it. */
export const legacy = ({ schema, ...stored }) => stored;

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

export const inputsOf = (markets, trades, accounts = []) => ({ trades, accounts, markets: marketsByCode(markets) });
export const ledgerIn = (markets, trades, accounts) =>
  ledgerOf(trades, replay(inputsOf(markets, trades, accounts)), marketsByCode(markets));
export const holdingIn = (market, trades, accounts) => ledgerIn([market], trades, accounts).holdings[0];
export const postingsOf = ({ positions }) => positions.flatMap(({ postings }) => postings);
