import { describe, expect, test } from 'vitest';
import { calendar, seriesOf } from '@/test/support/market';
import { epochDay, isoDate } from '../../common/dates';
import { growthCurve, onTradingDays } from '../../market/growth';
import { addFundReturns, averageCurve, newReturnSums } from '../managers/managerCurve';
import { treynorMazuy } from './measures';
import { researchOf } from './research';
import { scoreOf } from './scores';
import { fundMetricsOf } from './fundMetrics';

const marketDate = '2024-06-28';
const days = calendar.filter((day) => day >= epochDay('2021-01-04') && day <= epochDay(marketDate));
const isFriday = (day) => (day + 3) % 7 === 4;

/** Prices move only on Fridays, so that a week's return is exactly what `weekly` makes of the market's. */
function pricesOf(weekly) {
  let price = 100;
  return days.map((day) => (price *= isFriday(day) ? 1 + weekly(0.03 * Math.sin(day * 0.37)) : 1));
}

const facts = {
  calendar,
  marketDate,
  tenures: [],
  benchmark: { code: '000300', growth: { days, values: pricesOf((market) => market) } },
};

function fund(code, weekly, { type = 'equity', from = '', to = marketDate, sizeBn = 1, ...profile } = {}) {
  const prices = pricesOf(weekly);
  const series = seriesOf(
    days.map((day, row) => [isoDate(day), prices[row]]).filter(([date]) => date >= from && date <= to),
  );
  return fundMetricsOf({ code, name: code, type, sizeBn, ...profile }, series, growthCurve(type, series), facts);
}

const plain = (type, count, category = type) =>
  Array.from({ length: count }, (_, place) =>
    fund(`${category}${place}`, (market) => (0.7 + place / 10) * market - place / 1e4, { type, category }),
  );
const picker = (options) => fund('picker', (market) => market + 0.003, options);
const timer = (options) => fund('timer', (market) => (market > 0 ? market : 0.5 * market) - 0.005, options);

function research(funds, tenures = []) {
  const managers = [...new Set(tenures.map(([id]) => id))].map((id) => ({
    id,
    name: '王磊',
    company: null,
    careerStart: null,
  }));
  const posts = tenures.map(([managerId, fundCode, from, to = null]) => ({ managerId, fundCode, from, to }));
  const found = researchOf(funds, { managers, tenures: posts }, facts);
  return Object.fromEntries([
    ...found.funds.map((each) => [each.code, each]),
    ...found.managers.map((each) => [each.id, each]),
  ]);
}

describe("a fund's score", () => {
  test('the fit recovers the α and γ that made the returns, and there is none against a flat market', () => {
    const x = Float64Array.of(-0.03, -0.01, 0, 0.02, 0.05);
    const { alpha, gamma } = treynorMazuy(
      x.map((each) => 0.002 + 0.9 * each + 3 * each * each),
      x,
    );
    expect([alpha.toFixed(9), gamma.toFixed(9)]).toEqual(['0.002000000', '3.000000000']);
    expect(treynorMazuy(x, new Float64Array(5))).toBeNull();
  });

  test('a fund with added α wins selection, and one that times the market wins timing', () => {
    const scored = research([...plain('equity', 4), picker(), timer()]);
    expect([scored.picker.scoreParts.selection, scored.timer.scoreParts.timing]).toEqual([100, 100]);
    expect(scored.timer.scoreParts.selection).toBe(0);
    expect(scored.picker).toMatchObject({ scoreBasis: '3y', ranks: { '3y': { rank: 1, of: 6 } } });
  });

  test('weighs return 40% and the rest 15%, scaled to 100% for a bond fund, whose low risk ranks high', () => {
    expect(scoreOf({ return: 100, risk: 0, stability: 0, selection: 100, timing: 0 })).toBe(55);
    expect(scoreOf({ return: 70, risk: 0, stability: 0, selection: null, timing: null })).toBe(40);
    expect(research(plain('bond', 5)).bond0).toMatchObject({
      score: 100,
      scoreParts: { risk: 100, stability: 100, selection: null, timing: null },
    });
  });

  test('is of one year for a fund of one to three, and missing for a younger one', () => {
    const aged = (from) => research([...plain('equity', 5), picker({ from })]).picker;
    expect(aged('2022-06-01')).toMatchObject({ scoreBasis: '1y', scoreParts: { return: 100 }, ranks: { '3y': null } });
    expect(aged('2023-07-03')).toMatchObject({ score: null, scoreBasis: 'tooYoung' });
  });

  test('is missing in a type of four funds', () => {
    expect(research([...plain('equity', 4), ...plain('bond', 5)]).equity0).toMatchObject({
      score: null,
      scoreBasis: 'tooFewPeers',
    });
  });

  test('is kept after nine silent trading days, and after ten the fund is neither rated nor ranked', () => {
    const silentSince = (to) => research([...plain('equity', 5), picker({ to })]);
    expect(silentSince('2024-06-17').picker.scoreBasis).toBe('3y');
    expect(silentSince('2024-06-14')).toMatchObject({
      picker: { scoreBasis: 'silent', ranks: { '1y': null } },
      equity0: { ranks: { '1y': { of: 5 } } },
    });
  });
});

describe("a fund's peers", () => {
  test('are its category if that has five active funds, and otherwise its whole type', () => {
    const ended = picker({ type: 'bond', category: 'short', to: '2023-12-29' });
    expect(
      research([...plain('bond', 5, 'long'), ...plain('bond', 4, 'short'), ended, ...plain('equity', 5, 'short-')]),
    ).toMatchObject({
      long0: { peerCategory: 'long', ranks: { '1y': { of: 5 } } },
      short0: { peerCategory: null, ranks: { '1y': { of: 9 } } },
    });
  });

  test('share the middle of their places when they are equal, and money funds are scored on return alone', () => {
    const steady = [1, 2, 2, 3, 4].map((rate, place) => fund(`b${place}`, () => rate / 1e3, { type: 'bond' }));
    expect(research(steady).b1.scoreParts).toMatchObject({ return: 37.5, risk: 50 });
    expect(research(plain('money', 5)).money0).toMatchObject({
      score: 50,
      scoreParts: { risk: null, stability: null },
    });
  });

  test('give it a quartile for each calendar year that it has whole', () => {
    const { picker: best, timer: late } = research([...plain('equity', 3), picker(), timer({ from: '2022-06-01' })]);
    expect([best.quartiles, Object.keys(late.quartiles)]).toEqual([{ 2022: 1, 2023: 1 }, ['2023']]);
  });

  test('do not rank it for this year until it has a NAV in it', () => {
    const funds = [picker({ to: '2023-12-29' }), timer({ to: '2024-01-02' })];
    expect(
      researchOf(funds, { managers: [], tenures: [] }, { calendar, marketDate: '2024-01-02' }).funds,
    ).toMatchObject([{ returnYtd: null, ranks: { ytd: null, '1y': { of: 2 } } }, { ranks: { ytd: { of: 1 } } }]);
  });
});

describe('a manager', () => {
  const market = (options) => [...plain('equity', 4), picker(options), timer({ sizeBn: 3 })];

  test('is scored on their funds, weighted by size, or equally when a size is missing', () => {
    const both = [
      ['m', 'picker', '2020-01-02'],
      ['m', 'timer', '2020-01-02'],
    ];
    expect(research(market(), both).m).toMatchObject({ subScores: { selection: 25 }, fundCount: 2, tenureYears: 4.4 });
    expect(research(market({ sizeBn: null }), both).m.subScores.selection).toBe(50);
  });

  test("gets no credit for a predecessor's years, for a fund that they left, or for an undated tenure", () => {
    const tenures = [
      ['new', 'picker', '2023-06-29'],
      ['old', 'picker', '2020-01-02', '2023-06-28'],
      ['undated', 'timer', null],
    ];
    expect(research(market(), tenures)).toMatchObject({
      new: { score: null, fundCount: 1 },
      old: { score: null, fundCount: 0, funds: [{ isCurrent: false }] },
      undated: { score: null, tenureYears: null, funds: [{ code: 'timer' }] },
      picker: { managerIds: ['new'] },
    });
  });

  test('who took a fund over has few years on it and many as a manager, and the handover is one change', () => {
    const tenures = [
      ['old', 'picker', '2021-01-04', '2023-12-27'],
      ['m', 'picker', '2023-12-28'],
      ['m', 'timer', '2004-06-28'],
    ];
    expect(research(market({ inception: '2021-01-04' }), tenures)).toMatchObject({
      picker: { yearsOnFund: 0.5, tenureYears: 20, managerChanges: ['2023-12-28'] },
      m: { sizeBn: 4 },
    });
  });

  test('does not run a silent fund, though the feed never closed the tenure', () => {
    expect(research(market({ to: '2023-12-29' }), [['m', 'picker', '2020-01-02']])).toMatchObject({
      m: { fundCount: 0, funds: [{ isCurrent: false }] },
      picker: { managers: [], tenureYears: null },
    });
  });

  test('with two years at a fund is scored on its last year, not its three', () => {
    let week = 0;
    const faded = fund('faded', (move) => move + (week++ < 100 ? 0.01 : -0.003));
    const scored = research([...plain('equity', 5), faded], [['m', 'faded', '2022-06-01']]);
    expect([scored.faded.scoreParts.return, scored.m.subScores.return]).toEqual([100, 0]);
  });

  test('has a curve that chains the mean return of the funds run on each day', () => {
    const sums = newReturnSums(calendar);
    const add = (from, to, navs) =>
      addFundReturns(
        sums,
        { from, to },
        onTradingDays(growthCurve('equity', seriesOf(navs.map((nav, day) => [`2024-03-0${4 + day}`, nav]))), calendar),
        calendar,
      );
    add('2024-03-04', '2024-03-06', [1, 1.1, 1.21, 9]);
    add('2024-03-05', null, [9, 1, 1.3, 0.65]);
    add(null, null, [1, 2, 4, 8]);
    const { days: curveDays, values } = averageCurve(sums, calendar);
    expect([isoDate(curveDays[0]), values.map((value) => value.toFixed(4))]).toEqual([
      '2024-03-04',
      ['1.0000', '1.1000', '1.3200', '0.6600'],
    ]);
  });
});
