import { epochDay, isoDate, plusMonths, shanghaiMidnightMs, type IsoDate } from '@/core/common/dates';
import { DEFAULT_ACCOUNT_ID } from '@/core/ledger/model/account';
import { dividendTrade, unrecordedDividends } from '@/core/ledger/accounting/dividends';
import { replay } from '@/core/ledger/accounting/replay';
import { pricedAt, type LedgerTrade, type TradeTerms } from '@/core/ledger/model/trade';
import { dealingFor, type FundMarket } from '@/core/market/dealing';
import { E2, E4, mulDiv } from '@/core/common/money';

const MONTHS_INVESTED = 36;
const SOLD_MONTHS_AGO = 8;
const BUY_FEE_BP = 12;

/** One fund's part of the test investor's story: regular buys, a third sold once, and all but the last dividend. */
export function sampleTrades(market: FundMarket, place: number): LedgerTrade[] {
  const { code: fundCode, type: fundType, series } = market.fund;
  const trades: LedgerTrade[] = [];
  const record = (terms: TradeTerms): void => {
    trades.push({
      ...terms,
      accountId: DEFAULT_ACCOUNT_ID,
      id: `sample-${fundCode}-${trades.length}`,
      createdAt: shanghaiMidnightMs(epochDay(terms.date)),
    });
  };
  const order = (planned: IsoDate, figures: Pick<TradeTerms, 'type' | 'amount' | 'units' | 'fee'>): void => {
    const dealing = dealingFor(market, epochDay(planned));
    if (dealing)
      record(
        pricedAt({ ...figures, fundCode, date: isoDate(dealing.day), afterCutoff: false, nav: null }, dealing.navE4),
      );
  };

  const lastDate = isoDate(series.days[series.days.length - 1] - place);
  for (let monthsAgo = MONTHS_INVESTED; monthsAgo > 0; monthsAgo--) {
    const date = plusMonths(lastDate, -monthsAgo);
    const amount = (monthsAgo === MONTHS_INVESTED ? 10_000 : 1000 * (place + 1)) * E2;
    const fee = fundType === 'money' ? 0 : mulDiv(amount, BUY_FEE_BP, E4);
    if (monthsAgo % (place + 2) === 0 || monthsAgo === MONTHS_INVESTED)
      order(date, { type: 'buy', amount, units: null, fee });
    if (monthsAgo === SOLD_MONTHS_AGO && place % 2 === 0) {
      order(date, { type: 'sell', amount: null, units: mulDiv(replay(trades, market).unitsE2, 1, 3), fee: 0 });
    }
  }
  const unrecorded = unrecordedDividends(replay(trades, market));
  for (const owed of unrecorded.slice(0, -1)) trades.push(dividendTrade(fundCode, owed, false, trades));
  return trades;
}
