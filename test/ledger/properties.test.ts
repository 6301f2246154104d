import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  integer,
  nat,
  property,
  record,
  string,
} from 'fast-check';
import { parse } from 'papaparse';
import { expect, test } from 'vitest';
import { epochDay, isoDate } from '@/core/common/dates';
import { DEFAULT_ACCOUNT_ID, newAccount, tidyName } from '@/core/ledger/model/account';
import { dailyResultsOf } from '@/core/ledger/reports/dailyResults';
import { ledgerCsv } from '@/core/ledger/import/exportCsv';
import { profitCalendarOf } from '@/core/ledger/reports/profitCalendar';
import { orderDay, pricedAt, tradeKind } from '@/core/ledger/model/trade';
import { dealingFor } from '@/core/market/dealing';
import { sum } from '@/core/common/math/sum';
import { imported } from '../support/importing';
import { marketOf, weekdays } from '../support/market';
import { buy, dividend, ledgerIn, opening, sell } from '../support/trades';

const RUNS = { seed: 8, numRuns: 200 };
const FIRST_DAY = epochDay('2024-03-18');
const dates = weekdays('2024-03-18', '2024-04-12', ['2024-04-04', '2024-04-05']).map(isoDate);
const EVENTS = { 5: { dividend: 0.05 }, 10: { split: 1.37 } };
const markets = [
  marketOf(dates.map((date, day) => [date, 1.2 + Math.sin(day) / 7, EVENTS[day]])),
  marketOf(
    dates.map((date, day) => [date, 1, { income: 0.4 + day / 9 }]),
    { code: '000002', type: 'money' },
  ),
  marketOf(
    dates.flatMap((date, day) => (day % 4 === 2 ? [] : [[date, 2 + Math.cos(day) / 5]])),
    { code: '000003', type: 'qdii' },
  ),
];
const accounts = [{ id: DEFAULT_ACCOUNT_ID, name: '' }, newAccount('支付宝', [], 0)];

const MAKERS = {
  buy: (date, size, rest) => buy(date, { amount: 3 * size, fee: size / 90, ...rest }),
  sell: (date, size, rest) => sell(date, { units: size, fee: size / 200, ...rest }),
  cash: (date, size, rest) => dividend(date, { ...rest, amount: size, units: 0, afterCutoff: false }),
  reinvested: (date, size, rest) => dividend(date, { ...rest, amount: size, afterCutoff: false }),
  opening: (date, size, rest) => opening(date, { ...rest, amount: size, units: 2 * size, afterCutoff: false }),
};

/** Ledgers that the form would allow. Few days and many trades make some share a day. */
function ledgers(kinds, dayOffsets) {
  const trade = record({
    kind: constantFrom(...kinds),
    day: constantFrom(...dayOffsets),
    fen: integer({ min: 100, max: 5_000_000 }),
    market: constantFrom(...markets),
    account: constantFrom(...accounts),
    afterCutoff: boolean(),
    wasPending: boolean(),
  }).map(({ kind, day, fen, market, account, afterCutoff, wasPending }) => {
    const made = MAKERS[kind](isoDate(FIRST_DAY + day), fen / 100, {
      fundCode: market.fund.code,
      accountId: account.id,
      afterCutoff,
    });
    if (kind === 'cash' || kind === 'opening') return made;
    return pricedAt(made, day < 0 ? 11_000 : wasPending ? null : (dealingFor(market, orderDay(made))?.navE4 ?? null));
  });
  return array(trade, { minLength: 1, maxLength: 80, size: 'max' })
    .map((trades) => linesOf(trades).flatMap((line) => (line.state === 'oversold' ? [] : line.trade)))
    .filter((trades) => trades.length > 0);
}
const linesOf = (trades) =>
  ledgerIn(markets, trades).holdings.flatMap(({ lines }) => lines.filter((line) => line.trade));
const anyLedger = ledgers(['buy', 'sell', ...Object.keys(MAKERS)], [-9, 0, 4, 5, 7, 13, 16, 25, 28]);

/** All that a user can see of a ledger. */
function seenOf(trades) {
  const { holdings, total } = ledgerIn(markets, trades);
  const lines = linesOf(trades).map(({ trade, state, figures }) =>
    JSON.stringify([
      trade.accountId,
      trade.fundCode,
      trade.date,
      trade.afterCutoff,
      tradeKind(trade),
      trade.fee,
      state,
      figures,
    ]),
  );
  return {
    total,
    holdings: holdings.map(({ fund, lines: _, ...figures }) => ({
      ...figures,
      unrecordedDividends: new Set(figures.unrecordedDividends),
    })),
    lines: lines.sort(),
  };
}

test('export then import changes nothing, in an empty ledger or in the same one', async () => {
  const roundTrip = async (trades) => {
    const file = ledgerCsv(trades, accounts);
    expect(seenOf((await imported(file, markets)).trades)).toEqual(seenOf(trades));
    expect((await imported(file, markets, { into: { trades, accounts } })).statuses).toEqual(
      trades.map(() => 'alreadyImported'),
    );
  };
  await assert(asyncProperty(anyLedger, roundTrip), RUNS);
});

test("no account's name becomes a formula, whatever the separator, and each comes back as it was", async () => {
  const unit = constantFrom(...'=+-@＝\'";,/ 1a无\t', 'n/a');
  const names = string({ unit, minLength: 1 }).map(tidyName).filter(Boolean);
  const survives = async (name) => {
    const account = newAccount(name, [], 0);
    const file = ledgerCsv([buy(dates[0], { amount: 100, nav: 1.2, accountId: account.id })], [account]);
    for (const delimiter of ',;')
      expect(
        parse(file, { delimiter })
          .data.flat()
          .filter((cell) => /^\s*[-=+@＝]/.test(cell)),
      ).toEqual([]);
    expect((await imported(file, markets)).accounts).toMatchObject([{ name }]);
  };
  await assert(asyncProperty(names, survives), { ...RUNS, numRuns: 1000 });
});

test('the order of rows in a file does not matter, even to which sells are refused', async () => {
  const isOrderFree = async (trades, ranks) => {
    const [header, ...rows] = ledgerCsv(trades, accounts)
      .trimEnd()
      .replace(/ 00:\d\d/g, '')
      .split('\r\n');
    const greedy = [...rows, ...rows.filter((row) => row.includes('sell'))];
    const shuffled = greedy
      .map((row, place) => [ranks[place % ranks.length], row])
      .sort(([a], [b]) => a - b)
      .map(([, row]) => row)
      .reverse();
    const [one, other] = await Promise.all(
      [greedy, shuffled].map((own) => imported([header, ...own].join('\n'), markets)),
    );
    expect(other.ledger).toEqual(one.ledger);
    expect(linesOf(one.trades).filter((line) => line.state === 'oversold')).toEqual([]);
  };
  await assert(asyncProperty(anyLedger, array(nat(), { minLength: 30, maxLength: 60 }), isOrderFree), RUNS);
});

test('holding, realised and dividend P/L add up to the total, and so do the accounts and the calendar', () => {
  const addsUp = (trades) => {
    const { total } = ledgerIn(markets, trades);
    const SIGNS = { buy: -1, opening: -1, sell: 1, cashDividend: 1, reinvestedDividend: 0 };
    const cashFen = sum(linesOf(trades), ({ trade, figures }) => SIGNS[tradeKind(trade)] * (figures?.amountFen ?? 0));
    const calendar = profitCalendarOf(dailyResultsOf(ledgerIn(markets, trades).positions));
    const totals = [
      total.profitFen,
      total.holdingProfitFen + total.realisedFen + total.cashDividendsFen,
      sum(
        accounts,
        ({ id }) =>
          ledgerIn(
            markets,
            trades.filter((trade) => trade.accountId === id),
          ).total.profitFen ?? 0,
      ),
      ...['day', 'month', 'year'].map((span) => calendar.undatedFen + sum([...calendar[span].values()], Number)),
    ];
    expect(totals).toEqual(totals.map(() => total.marketValueFen + cashFen));
  };
  assert(property(anyLedger, addsUp), RUNS);
});

test("with every trade inside its fund's NAVs and no opening balance, the days alone add up to the total", () => {
  const isAllDated = (trades) => {
    const { day } = profitCalendarOf(dailyResultsOf(ledgerIn(markets, trades).positions));
    expect(sum([...day.values()], Number)).toBe(ledgerIn(markets, trades).total.profitFen);
  };
  assert(property(ledgers(['buy', 'sell', 'cash', 'reinvested'], [0, 4, 5, 7, 13, 16, 24]), isAllDated), RUNS);
});
