import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { buy, dividend, ledgerIn, sell } from '@/test/support/trades';
import { describeInBothZones } from '@/test/support/zones';

const [friday, monday, tuesday, wednesday] = ['2024-03-01', '2024-03-04', '2024-03-05', '2024-03-06'];
const held = (nav, fundCode) => buy(friday, { units: 1000, nav, fundCode });
const dayOf = (market, trades) => ledgerIn([market], trades).day;

describeInBothZones("the day's figure", () => {
  test("counts today's recorded dividend against an estimate: +20.00, not -180.00", () => {
    const market = marketOf(
      [
        [friday, 2],
        [monday, 2],
      ],
      { estimate: [tuesday, 1.82] },
    );
    const trades = [held(2), dividend(tuesday, { amount: 200, units: 0 })];
    expect(dayOf(market, trades)).toEqual({ date: tuesday, changeFen: 2000, estimated: true, leftOutCount: 0 });
  });

  test("takes an estimate's changePct on an ex-date: +20.00, not -180.00", () => {
    const market = marketOf(
      [
        [friday, 2],
        [monday, 2],
      ],
      { estimate: [tuesday, 1.82, 1] },
    );
    expect(dayOf(market, [held(2)]).changeFen).toBe(2000);
    expect(dayOf(market, [held(2), dividend(tuesday, { amount: 200, units: 0 })]).changeFen).toBe(2000);
  });

  test("counts the feed's dividend once the NAV is official, recorded or not", () => {
    const market = marketOf([
      [friday, 2],
      [monday, 2],
      [tuesday, 1.82, { dividend: 0.2 }],
    ]);
    expect(dayOf(market, [held(2)]).changeFen).toBe(2000);
    expect(dayOf(market, [held(2), dividend(tuesday, { amount: 200, nav: 1.82 })]).changeFen).toBe(2000);
  });

  test("does not count yesterday's dividend again on the day that it is paid", () => {
    const market = marketOf(
      [
        [friday, 2],
        [monday, 1.8, { dividend: 0.2 }],
      ],
      { estimate: [tuesday, 1.82] },
    );
    expect(dayOf(market, [held(2), dividend(tuesday, { amount: 200, units: 0 })]).changeFen).toBe(2000);
  });

  test("is Tuesday's official +10.00 once that NAV replaces the estimate", () => {
    const market = marketOf(
      [
        [friday, 1],
        [monday, 1],
        [tuesday, 1.01],
      ],
      { estimate: [tuesday, 1.02] },
    );
    expect(dayOf(market, [held(1)])).toEqual({ date: tuesday, changeFen: 1000, estimated: false, leftOutCount: 0 });
  });

  test("has no estimate for a QDII fund until the day before's NAV arrives, and then -19.00", () => {
    const qdii = (rows) =>
      marketOf([[friday, 2], [monday, 2], ...rows], { type: 'qdii', estimate: [wednesday, 1.881] });
    expect(dayOf(qdii([]), [held(2)])).toMatchObject({ date: wednesday, changeFen: null, leftOutCount: 1 });
    expect(dayOf(qdii([[tuesday, 1.9]]), [held(2)])).toMatchObject({ changeFen: -1900, estimated: true });
  });

  test('says how many funds it leaves out', () => {
    const rows = [
      [friday, 1],
      [monday, 1],
    ];
    const markets = [marketOf(rows, { estimate: [tuesday, 1.012] }), marketOf(rows, { code: '000002' })];
    expect(ledgerIn(markets, [held(1), held(1, '000002')]).day).toMatchObject({ changeFen: 1200, leftOutCount: 1 });
  });

  test("belongs to the units held at the day's start: not those bought that day, but those sold", () => {
    const market = marketOf([
      [friday, 1],
      [monday, 1],
      [tuesday, 1.1],
    ]);
    expect(dayOf(market, [held(1), buy(tuesday, { units: 5000 })]).changeFen).toBe(10_000);
    expect(dayOf(market, [held(1), sell(tuesday, { units: 1000 })]).changeFen).toBe(10_000);
    expect(dayOf(market, [held(1), sell(monday, { units: 1000 })])).toBeNull();
  });

  test('sees through a split', () => {
    expect(
      dayOf(
        marketOf([
          [friday, 2],
          [monday, 1.01, { split: 2 }],
        ]),
        [held(2)],
      ).changeFen,
    ).toBe(2000);
  });

  test("is a money fund's income since the trading day before", () => {
    const rows = ['02-28', '02-29', '03-01', '03-03', '03-04'].map((day) => [
      `2024-${day}`,
      1,
      { income: day === '03-03' ? 1 : 0.5 },
    ]);
    expect(dayOf(marketOf(rows, { type: 'money' }), [buy('2024-02-28', { amount: 20_000 })])).toMatchObject({
      date: monday,
      changeFen: 300,
    });
  });
});
