import type { EpochDay } from '../../common/dates';
import type { CashFlow } from '../../common/math/irr';
import { groupBy } from '../../common/collections/groupBy';
import type { Calendar } from '../../market/calendar';
import { predatesHistory, type FundMarket } from '../../market/dealing';
import { worthFen, type Fen, type NavE4, type UnitsE2 } from '../../common/money';
import { recordOf } from '../../common/collections/records';
import { indexAtOrAfter } from '../../common/collections/sorted';
import { earningDays } from '../accounting/dividends';
import { replayAccounts, tradeLines, type Replayed } from '../accounting/replay';
import { tradeKind, type LedgerTrade, type TradeKind } from '../model/trade';

/**
 * In fen, for each day of the calendar. `buying` and `selling` are the parts of `profit` that the day's own trades made,
 * which are mostly their fees. `sold` is the value of the units sold.
 * `lingering` is money-fund value that was sold, but still earned over the days off before.
 */
const MEASURES = ['profit', 'buying', 'selling', 'paid', 'sold', 'valueChange', 'lingering'] as const;

export interface DailyResults extends Record<(typeof MEASURES)[number], Float64Array> {
  calendar: Calendar;
  /** 1 on the days when something that was held or traded had a NAV. */
  isValued: Uint8Array;
  /** P/L of no trading day: that in opening balances, before a fund's first NAV, or after its last trading day's. */
  undatedFen: Fen;
  /** Ascending. An opening balance counts as paid in at its market value. */
  flows: CashFlow[];
  valueFen: Fen;
  /** The date of the latest NAV in that value. */
  valueDay: EpochDay;
}

/** A settled trade, or with `early` a dividend's change of units moving to its ex-date. */
interface Entry {
  kind: TradeKind | 'early';
  /** It counts from the first NAV on or after this day. */
  day: EpochDay;
  /** The day that its cash moved, if that is not the day of that NAV. */
  cashDay?: EpochDay;
  amountFen: Fen;
  unitsE2: UnitsE2;
}

/** A dividend counts on its ex-date, when the NAV falls by it, whichever day the user recorded it on. */
function entriesOf(replayed: Replayed, market: FundMarket): Entry[] {
  const exDays = earningDays(replayed, market);
  return tradeLines(replayed.position)
    .flatMap(({ trade, day, state, figures, replacedE2 }): Entry[] => {
      if (state !== 'settled' || !figures) return [];
      const { amountFen, unitsE2 } = figures;
      const [kind, exDay = day] = [tradeKind(trade), exDays.get(trade)];
      const early = (addedE2: UnitsE2): Entry[] => [
        { kind: 'early', day: exDay, amountFen: 0, unitsE2: addedE2 },
        { kind: 'early', day, amountFen: 0, unitsE2: -addedE2 },
      ];
      if (kind === 'reinvestedDividend') return early(unitsE2 - replacedE2);
      const hasOwnDay = kind === 'cashDividend' || (kind !== 'opening' && predatesHistory(market, day));
      const entry = { kind, day: exDay, cashDay: hasOwnDay ? day : undefined, amountFen, unitsE2 };
      return replacedE2 > 0 ? [entry, ...early(-replacedE2)] : [entry];
    })
    .sort((a, b) => a.day - b.day);
}

function addPosition(results: DailyResults, replayed: Replayed, market: FundMarket): void {
  const { calendar } = results;
  const { days, navE4: navs } = market.fund.series;
  const { past, unitsE2: heldE2 } = replayed.position;
  const entries = entriesOf(replayed, market);
  if (entries.length === 0) return;
  let [next, earlyE2, valueFen] = [0, 0, 0];
  let [cashFen, buyingFen, sellingFen, paidFen, soldFen] = [0, 0, 0, 0, 0];

  /** Takes the entries up to a day, at a NAV. Past the last NAV, cash moves on the entry's own day. */
  function settleUpTo(day: EpochDay, navE4: NavE4): void {
    cashFen = buyingFen = sellingFen = paidFen = soldFen = 0;
    for (; next < entries.length && entries[next].day <= day; next++) {
      const { kind, amountFen, unitsE2, cashDay = day === Infinity ? entries[next].day : day } = entries[next];
      if (kind === 'early') {
        earlyE2 += unitsE2;
        continue;
      }
      const worth = navE4 ? worthFen(unitsE2, navE4) : amountFen;
      const amount = kind === 'opening' ? -worth : kind === 'buy' ? -amountFen : amountFen;
      results.flows.push({ day: cashDay, amount });
      cashFen += amount;
      paidFen += Math.max(0, -amount);
      if (kind === 'opening') results.undatedFen += worth - amountFen;
      if (kind === 'buy') buyingFen += worth - amountFen;
      if (kind === 'sell') [sellingFen, soldFen] = [sellingFen + amountFen - worth, soldFen + worth];
    }
  }

  let isCatchingUp = predatesHistory(market, entries[0].day);
  let [place, step] = [0, -1];
  for (let row = indexAtOrAfter(days, entries[0].day); row < days.length; row++) {
    const day = days[row];
    while (calendar[place] < day) place++;
    if (calendar[place] !== day) continue;
    while (past.days[step + 1] <= day) step++;
    if (market.fund.type === 'money' && calendar[place - 1] < day - 1) results.lingering[place] += soldFen;

    const nextBefore = next;
    settleUpTo(day, navs[row]);
    const changeFen = worthFen((past.unitsE2[step] ?? 0) + earlyE2, navs[row]) - valueFen;
    if (valueFen === 0 && changeFen === 0 && next === nextBefore) continue;
    valueFen += changeFen;
    results.isValued[place] = 1;
    results.valueChange[place] += changeFen;
    if (isCatchingUp) results.undatedFen += changeFen + cashFen;
    else {
      results.profit[place] += changeFen + cashFen;
      results.buying[place] += buyingFen;
      results.selling[place] += sellingFen;
      results.sold[place] += soldFen;
      results.paid[place] += paidFen;
    }
    isCatchingUp = false;
  }

  const latestE4 = navs.at(-1) ?? 0;
  settleUpTo(Infinity, latestE4);
  results.undatedFen += worthFen(heldE2, latestE4) - valueFen + cashFen;
  results.valueFen += worthFen(heldE2, latestE4);
  if (heldE2 > 0) results.valueDay = Math.max(results.valueDay, days[days.length - 1]);
}

/** A ledger's P/L, day by day. Like its total, it leaves out a fund that cannot be valued. */
export function dailyResultsOf(trades: readonly LedgerTrade[], markets: ReadonlyMap<string, FundMarket>): DailyResults {
  const calendar = [...markets.values()].at(0)?.calendar ?? [];
  const results: DailyResults = {
    ...recordOf(MEASURES, () => new Float64Array(calendar.length)),
    calendar,
    isValued: new Uint8Array(calendar.length),
    undatedFen: 0,
    flows: [],
    valueFen: 0,
    valueDay: 0,
  };
  for (const [code, own] of groupBy(trades, (trade) => trade.fundCode)) {
    const market = markets.get(code);
    if (!market) continue;
    const accounts = replayAccounts(own, market);
    if (market.fund.series.days.length > 0 || accounts.every(({ position }) => position.unitsE2 === 0))
      for (const account of accounts) addPosition(results, account, market);
  }
  results.flows.sort((a, b) => a.day - b.day);
  return results;
}
