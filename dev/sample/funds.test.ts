import { expect, test } from 'vitest';
import { MAX_SAMPLE_FUNDS, USUAL_FUND_COUNT } from './feed';
import { sampleFund } from './funds';

const funds = Array.from({ length: MAX_SAMPLE_FUNDS }, (_, place) => sampleFund(place));
const distinct = (valueOf) => new Set(funds.map(valueOf)).size;

test("the largest market repeats no code or name, and has the real market's names, families and categories", () => {
  expect([distinct(({ code }) => code), distinct(({ name }) => name.text)]).toEqual([30_000, 30_000]);
  expect(Buffer.byteLength(funds.map(({ name }) => name.text).join('')) / funds.length).toBeGreaterThan(31);
  expect(funds.length / distinct(({ family }) => family)).toBeCloseTo(1.86, 1);
  expect(distinct(({ category }) => category)).toBeGreaterThan(30);
});

test.each(['lastDayIndex', 'isBeforeLaunch', 'formerName', 'lacksInitials'])(
  'the usual sample has a fund with %s',
  (field) => {
    expect(funds.slice(0, USUAL_FUND_COUNT).some((fund) => fund[field])).toBe(true);
  },
);
