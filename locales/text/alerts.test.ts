import { expect, test } from 'vitest';
import {
  alertsOf,
  dividendCondition,
  fearGreedCondition,
  indexCondition,
  managerCondition,
} from '@/core/user/alerts/conditions';
import { epochDay } from '@/core/common/dates';
import { fundOf } from '@/test/support/market';
import { alertText, levelNowText } from './alerts';
import { createTranslator } from '../translator';

const { t } = createTranslator('en');
const TODAY = epochDay('2024-03-05');

/** The alerts of each run in turn. Null is a run during which the user was not subscribed. */
function told(conditions) {
  let states = {};
  return conditions.map((condition) => {
    const found = alertsOf(condition ? [condition] : [], JSON.parse(JSON.stringify(states)));
    ({ states } = found);
    return found.alerts.map((alert) => Object.values(alertText(t, alert)).join(' | ')).join();
  });
}

test('fear-greed is told as it enters an extreme, and not while it stays there', () => {
  expect(
    told([10, 25, 24, 3, 76, 75].map((reading) => fearGreedCondition({ days: [TODAY], values: [reading] }))),
  ).toEqual([
    '',
    '',
    'Fear-Greed: Extreme fear | It stood at 24 on 2024-03-05. | /fear-greed',
    '',
    expect.stringContaining('Extreme greed'),
    '',
  ]);
});

test('an index is told as it crosses the chosen percentile, either way, and across a day without one', () => {
  const level = { indexCode: '000300', measure: 'pb', percentile: 20 };
  const at = (pbPct) => indexCondition(level, [{ indexCode: '000300', name: '样本300', date: '2024-03-05', pbPct }]);
  expect(told([30, 19.96, 5, 20, null, 19.999].map(at))).toEqual([
    '',
    '样本300: PB percentile fell below 20% | It stood at 19.96% on 2024-03-05. | /valuation/000300?view=pb',
    '',
    expect.stringContaining('reached 20%'),
    '',
    expect.stringContaining('fell below 20% | It stood at 19.99%'),
  ]);
});

test.each([
  [19.999, 'Now 19.99%, below your level'],
  [20.2, 'Now 20.20%, at or above your level'],
])('a level of 20 with a reading of %d says which side it is on', (pbPct, text) => {
  const level = { indexCode: '000300', measure: 'pb', percentile: 20 };
  expect(levelNowText(t, level, [{ indexCode: '000300', pbPct }])).toBe(text);
});

test('a change of manager names who came and went, and one from before the user asked is not news', () => {
  const runBy = (...names) =>
    managerCondition({ code: '000001', name: 'Growth', managers: names.map((name) => ({ id: name, name })) });
  expect(told([runBy('An', 'Bo'), runBy('Bo', 'An'), runBy('Bo', 'Cai'), null, runBy('Du')])).toEqual([
    '',
    '',
    'Growth has changed manager | Joined: Cai. Left: An. | /fund/000001',
    '',
    '',
  ]);
});

test('a fund that goes silent has not changed manager', () => {
  const fund = { code: '000001', name: 'Growth', managers: [{ id: 'an', name: 'An' }] };
  expect(told([fund, { ...fund, managers: [], isSilent: true }, fund].map(managerCondition))).toEqual(['', '', '']);
});

test('a new dividend is told once, and neither a split nor a backfilled old one is', () => {
  const rows = [
    ['2023-01-03', 1],
    ['2023-06-01', 1, { dividend: 0.1 }],
    ['2024-03-01', 1, { split: 2 }],
    ['2024-03-04', 1, { dividend: 0.035 }],
  ];
  expect(told([1, 2, 3, 4, 4].map((count) => dividendCondition(fundOf(rows.slice(0, count)), TODAY)))).toEqual([
    '',
    '',
    '',
    expect.stringContaining('¥0.035 a unit, with an ex-date of 2024-03-04.'),
    '',
  ]);
});
