import { expect, test } from 'vitest';
import { onTradingDays } from './growth';

const calendar = [1, 2, 3, 4, 5, 8, 9, 11, 12, 15];

test.each([
  ['a row for each', calendar, calendar],
  ['rows on a weekend and a holiday', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 15], calendar],
  ['a Saturday in place of a Wednesday', [1, 2, 4, 5, 6, 8, 9, 11, 12, 15], [1, 2, 2, 4, 5, 8, 9, 11, 12, 15]],
  ['rows outside the calendar', [-3, 0, 9, 20], [0, 0, 0, 0, 0, 0, 9, 9, 9, 9]],
])('each trading day takes the last value by then, with %s', (_, days, expected) => {
  expect([...onTradingDays({ days, values: days }, calendar).values]).toEqual(expected);
});
