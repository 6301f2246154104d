import { expect, test } from 'vitest';
import {
  formatNav,
  formatPercent,
  formatPercentChange,
  formatTwoDecimals,
  formatUnits,
  formatMoney,
  formatMoneyChange,
} from './format';

test('money and units are grouped in thousands, with two decimals', () => {
  expect([formatMoney(123_456_789), formatMoney(-5), formatUnits(665_667)]).toEqual([
    '¥1,234,567.89',
    '-¥0.05',
    '6,656.67',
  ]);
});

test('a change carries its sign, and no change has none', () => {
  expect([2000, -1900, 0].map((fen) => formatMoneyChange(fen))).toEqual(['+¥20.00', '-¥19.00', '¥0.00']);
  expect([0.144, -0.19, -0.00001].map(formatPercentChange)).toEqual(['+14.40%', '-19.00%', '0.00%']);
});

test('a half rounds up even where a float falls just short of it', () => {
  expect([formatTwoDecimals(1.005), formatTwoDecimals(-1.005), formatPercent(0.01005)]).toEqual([
    '1.01',
    '-1.01',
    '1.01%',
  ]);
});

test('a missing figure is a dash, never zero', () => {
  const formats = [
    formatMoney,
    formatMoneyChange,
    formatUnits,
    formatNav,
    formatPercent,
    formatPercentChange,
    formatTwoDecimals,
  ];
  expect(new Set(formats.map((format) => format(null)))).toEqual(new Set(['—']));
});
