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
import { orderDay, switchLegs } from '@/core/ledger/model/trade';
import { replay } from '@/core/ledger/accounting/replay';
import { savedVersion, deletedVersion, withChanges } from '@/core/ledger/sync/merge';
import { growthCurve, lastValueOf, valueOn } from '@/core/market/growth';
import { dealingFor } from '@/core/market/dealing';
import { sum } from '@/core/common/math/sum';
import { imported } from '../support/importing';
import { marketOf, weekdays } from '../support/market';
import {
  adjustment,
  buy,
  choice,
  dividend,
  inputsOf,
  ledgerIn,
  opening,
  postingsOf,
  pricedAt,
  sell,
  sellAll,
  switched,
} from '../support/trades';
import { runsOf } from '../support/runs';

const RUNS = { seed: 8, numRuns: runsOf(100) };
const FIRST_DAY = epochDay('2024-03-18');
const dates = weekdays('2024-03-18', '2024-04-12', ['2024-04-04', '2024-04-05']).map(isoDate);
const EVENTS = { 5: { dividend: 0.05 }, 10: { split: 1.37 }, 14: { dividend: 0.11 } };
const FEES = { buyFeePct: 1.5, sellFeePct: '0:1.5;7:0.5;14:0' };
const markets = [
  marketOf(
    dates.map((date, day) => [date, 1.2 + Math.sin(day) / 7, EVENTS[day]]),
    FEES,
  ),
  marketOf(
    dates.map((date, day) => [date, 1, { income: 0.4 + day / 9 }]),
    { code: '000002', type: 'money' },
  ),
  marketOf(
    dates.flatMap((date, day) => (day % 4 === 2 ? [] : [[date, 2 + Math.cos(day) / 5]])),
    { code: '000003', type: 'qdii', ...FEES },
  ),
];
const accounts = [{ id: DEFAULT_ACCOUNT_ID, name: '' }, newAccount('支付宝', [], 0)];

const unpriced = (rest) => ({ ...rest, afterCutoff: false });
const otherFund = ({ fundCode, ...rest }) => ({
  ...rest,
  fundCode: fundCode === '000001' ? '000003' : '000001',
  fee: null,
});
const later = (date, days) => isoDate(epochDay(date) + days);
const MAKERS = {
  buy: (date, size, rest) => buy(date, { amount: 3 * size, ...rest }),
  sell: (date, size, rest) => sell(date, { units: size, ...rest }),
  sellAll: (date, _, rest) => sellAll(date, { ...rest, fee: null }),
  switch: (date, size, rest) =>
    switched(sell(date, { units: size, ...rest }), buy(later(date, Math.round(size) % 9), otherFund(rest))),
  reinvested: (date, size, rest) => dividend(date, { ...unpriced(rest), amount: size, fee: 0 }),
  cash: (date, size, rest) => dividend(date, { ...unpriced(rest), amount: size < 2 ? 0 : size, units: 0, fee: 0 }),
  choice: (date, size, rest) => choice(date, date.at(-1) % 2 ? 'cash' : 'reinvest', { ...unpriced(rest), fee: 0 }),
  opening: (date, size, rest) =>
    opening(date, {
      ...unpriced(rest),
      amount: size,
      units: 2 * size,
      fee: 0,
      boughtOn: rest.afterCutoff ? later(date, -3) : undefined,
    }),
  adjustment: (date, size, rest) =>
    adjustment(date, { ...unpriced(rest), units: rest.afterCutoff ? size : -size, fee: 0 }),
};
const NEED_NO_NAV = ['cash', 'choice', 'opening', 'adjustment'];

const postingsIn = (trades) => ledgerIn(markets, trades).holdings.flatMap(postingsOf);

function withoutOversold(trades) {
  const oversold = postingsIn(trades).flatMap(({ state, trade }) =>
    state === 'oversold' ? (trade.switchId ?? trade.id) : [],
  );
  return oversold.length === 0
    ? trades
    : withoutOversold(trades.filter(({ id, switchId }) => !oversold.includes(switchId ?? id)));
}

/** Ledgers that the form would allow. Few days and many trades make some share a day. */
function ledgers(kinds, dayOffsets) {
  const entry = record({
    kind: constantFrom(...kinds),
    day: constantFrom(...dayOffsets),
    fen: integer({ min: 100, max: 5_000_000 }),
    market: constantFrom(...markets),
    account: constantFrom(...accounts),
    afterCutoff: boolean(),
    isStated: boolean(),
  }).map(({ kind, day, fen, market, account, afterCutoff, isStated }) => {
    const rest = {
      fundCode: market.fund.code,
      accountId: account.id,
      afterCutoff,
      fee: isStated ? fen / 20_000 : null,
    };
    const navOf = (made) => (day < 0 ? 11_000 : (isStated && dealingFor(market, orderDay(made))?.navE4) || null);
    return [MAKERS[kind](isoDate(FIRST_DAY + day), fen / 100, rest)]
      .flat()
      .map((made) => (NEED_NO_NAV.includes(kind) ? made : pricedAt(made, navOf(made))));
  });
  return array(entry, { minLength: 1, maxLength: 60, size: 'max' })
    .map((entries) => withoutOversold(entries.flat()))
    .filter((trades) => trades.some((trade) => !trade.dividendChoice));
}
const anyLedger = ledgers(['buy', 'buy', ...Object.keys(MAKERS)], [-9, 0, 4, 5, 7, 13, 16, 25, 28]);

/** All that a user can see of a ledger. */
function seenOf(trades) {
  const { holdings, total } = ledgerIn(markets, trades);
  const history = holdings.flatMap((holding) =>
    postingsOf(holding).map(({ accountId, day, kind, state, figures, trade }) =>
      JSON.stringify([
        holding.fund.code,
        accountId,
        day,
        kind,
        state,
        figures,
        trade?.date,
        trade?.afterCutoff,
        trade?.boughtOn,
      ]),
    ),
  );
  const switches = switchLegs(trades).map((legs) =>
    legs
      .map(({ fundCode, date, units }) => [date, fundCode, units])
      .sort()
      .join(),
  );
  return {
    total,
    holdings: holdings.map(({ fund, positions, ...figures }) => figures),
    history: history.sort(),
    switches: switches.sort(),
  };
}

test('the same trades give the same figures in whatever order they were entered, edited or undone', () => {
  const isOrderFree = (trades, undone, ranks) => {
    const cache = new WeakMap();
    const shuffled = trades
      .map((trade, place) => [ranks[place % ranks.length], trade])
      .sort(([a], [b]) => a - b)
      .map(([, trade]) => trade);
    const steps = [
      shuffled.map((trade) => savedVersion({ ...trade, date: dates[1] })),
      undone.map(savedVersion),
      shuffled.map(savedVersion),
      undone.map(deletedVersion),
    ];
    let [ledger, positions] = [[], []];
    for (const changes of steps) positions = replay(inputsOf(markets, (ledger = withChanges(ledger, changes))), cache);
    const postingsByHolding = (each) =>
      new Map(each.map(({ market, accountId, postings }) => [market.fund.code + accountId, JSON.stringify(postings)]));
    expect(postingsByHolding(positions)).toEqual(postingsByHolding(replay(inputsOf(markets, trades))));
  };
  assert(property(anyLedger, anyLedger, array(nat(), { minLength: 30, maxLength: 60 }), isOrderFree), RUNS);
});

test("one buy with dividends reinvested and no fee earns the fund's own growth, to rounding", () => {
  const earnsGrowth = (market, place, yuan) => {
    const own = { fundCode: market.fund.code };
    const { total } = ledgerIn(markets, [
      choice(dates[0], 'reinvest', own),
      buy(dates[place], { amount: yuan, ...own }),
    ]);
    const growth = growthCurve(market.fund.type, market.fund.series);
    const grownFen =
      (yuan * 100 * lastValueOf(growth)) / valueOn(growth, dealingFor(market, epochDay(dates[place])).day);
    expect(Math.abs(total.marketValueFen - grownFen)).toBeLessThan(5);
  };
  assert(
    property(constantFrom(markets[0], markets[2]), nat(dates.length - 1), integer({ min: 1, max: 1e7 }), earnsGrowth),
    RUNS,
  );
});

test('lots add up to the units held', () => {
  const addsUp = (trades) => {
    for (const { lots, unitsE2 } of replay(inputsOf(markets, trades))) {
      expect(sum(lots, (lot) => lot.unitsE2)).toBe(unitsE2);
      expect(lots.filter((lot) => lot.unitsE2 <= 0)).toEqual([]);
    }
  };
  assert(property(anyLedger, addsUp), RUNS);
});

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
  await assert(asyncProperty(names, survives), { ...RUNS, numRuns: runsOf(1000) });
});

test('the order of rows in a file does not matter, even to which sells are refused', async () => {
  const isOrderFree = async (trades, ranks) => {
    const [header, ...rows] = ledgerCsv(trades, accounts)
      .trimEnd()
      .replace(/ 00:\d\d(?=,)/g, '')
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
    expect(postingsIn(one.trades).filter(({ state }) => state === 'oversold')).toEqual([]);
  };
  await assert(asyncProperty(anyLedger, array(nat(), { minLength: 30, maxLength: 60 }), isOrderFree), RUNS);
});

test('holding, realised and dividend P/L add up to the total, and so do the accounts and the calendar', () => {
  const addsUp = (trades) => {
    const { total } = ledgerIn(markets, trades);
    const cashFen = sum(postingsIn(trades), (posting) => posting.cashFen);
    const calendar = profitCalendarOf(dailyResultsOf(ledgerIn(markets, trades).yuanPositions));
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
    const { day } = profitCalendarOf(dailyResultsOf(ledgerIn(markets, trades).yuanPositions));
    expect(sum([...day.values()], Number)).toBe(ledgerIn(markets, trades).total.profitFen);
  };
  assert(
    property(
      ledgers(['buy', 'sell', 'sellAll', 'cash', 'reinvested', 'choice', 'adjustment'], [0, 4, 5, 7, 13, 16, 24]),
      isAllDated,
    ),
    RUNS,
  );
});
