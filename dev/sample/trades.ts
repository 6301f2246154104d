import { epochDay, isoDate, plusMonths, shanghaiMidnightMs, type IsoDate } from '@/core/common/dates';
import { E2, mulDiv } from '@/core/common/money';
import { replay } from '@/core/ledger/accounting/replay';
import { DEFAULT_ACCOUNT_ID } from '@/core/ledger/model/account';
import { TRADE_SCHEMA, type LedgerTrade, type TradeTerms } from '@/core/ledger/model/trade';
import { dealingFor, marketsByCode, type FundMarket } from '@/core/market/dealing';

const MONTHS_INVESTED = 36;
const SOLD_MONTHS_AGO = 8;

/** One fund's part of the test investor's ledger: regular buys, and in every other fund a third sold once. */
export function sampleTrades(market: FundMarket, place: number): LedgerTrade[] {
  const { code: fundCode, series } = market.fund;
  const trades: LedgerTrade[] = [];
  function order(planned: IsoDate, size: Pick<TradeTerms, 'type' | 'amount' | 'units'>): void {
    const day = dealingFor(market, epochDay(planned))?.day;
    if (day === undefined) return;
    const identity = { id: `sample-${fundCode}-${trades.length}`, createdAt: shanghaiMidnightMs(day) };
    const terms = { ...size, fundCode, date: isoDate(day), afterCutoff: false, nav: null, fee: null };
    trades.push({ ...identity, ...terms, accountId: DEFAULT_ACCOUNT_ID, schema: TRADE_SCHEMA });
  }

  const lastDate = isoDate(series.days[series.days.length - 1] - place);
  for (let monthsAgo = MONTHS_INVESTED; monthsAgo > 0; monthsAgo--) {
    const date = plusMonths(lastDate, -monthsAgo);
    const amount = (monthsAgo === MONTHS_INVESTED ? 10_000 : 1000 * (place + 1)) * E2;
    if (monthsAgo % (place + 2) === 0 || monthsAgo === MONTHS_INVESTED)
      order(date, { type: 'buy', amount, units: null });
    if (monthsAgo === SOLD_MONTHS_AGO && place % 2 === 0) {
      const [{ unitsE2 }] = replay({ trades, accounts: [], markets: marketsByCode([market]) });
      order(date, { type: 'sell', amount: null, units: mulDiv(unitsE2, 1, 3) });
    }
  }
  return trades;
}
