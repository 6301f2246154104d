import { expect, test } from 'vitest';
import { tableNameOf } from '@/backend/market/feed/feed';
import { ImportLog } from '@/backend/market/import/importLog';
import { isoDate } from '@/core/common/dates';
import { FUND_TYPES, isFundCode } from '@/core/funds/fund';
import { importFunds } from '@/dev/market/importInMemory';
import { MAX_SAMPLE_FUNDS, sampleFiles } from '@/dev/sample/feed';
import { sampleFund } from '@/dev/sample/funds';

const marketAt = (time, fundCount) => [...sampleFiles({ nowMs: Date.parse(`${time}+08:00`), fundCount })];
const files = marketAt('2026-06-10T21:00', 16);

test('the sample fills every table of the feed', () => {
  const filled = files.filter((file) => file.text.trim().includes('\n')).map(tableNameOf);
  expect([...new Set(filled)].sort().join(' ')).toBe(
    'bond_yields calendar estimates funds holdings index_days indices institution_holdings institutions managers nav news quotes tenures',
  );
});

test('it imports without a remark, ten years long, with all six types and every awkward kind of fund', () => {
  const report = new ImportLog();
  const { codes, fundOf } = importFunds(files, '2026-06-10', report);
  const funds = codes.map(fundOf).map(({ profile, series }) => ({ type: profile.type, ...series }));
  const events = funds.flatMap((fund) => fund.events);

  expect(report.errors()).toEqual([]);
  expect(new Set(funds.map((fund) => fund.type))).toEqual(new Set(FUND_TYPES));
  expect(isoDate(funds[0].days[0]) <= '2016-06-10').toBe(true);
  expect(funds.map((fund) => isoDate(fund.days.at(-1)))).toEqual(
    funds.map((fund) => (fund.type === 'qdii' ? '2026-06-09' : '2026-06-10')),
  );
  expect([events.some((event) => event.dividendE8 > 0), events.some((event) => event.splitE9 !== 1e9)]).toEqual([
    true,
    true,
  ]);
  expect(funds.filter((fund) => fund.type !== 'money' && new Set(fund.navE4).size === 1)).toHaveLength(1);
});

test('a later, larger market keeps every past row of an earlier one', () => {
  const linesOf = (market) =>
    market.filter((file) => /^(nav|index_days|bond_yields)/.test(file.path)).flatMap((file) => file.text.split('\n'));
  const later = new Set(linesOf(marketAt('2027-02-03T11:00', 30)));
  expect(linesOf(files).filter((line) => !/201[56]-/.test(line) && !later.has(line))).toEqual([]);
});

test('the largest market still has six-digit codes', () => {
  expect(isFundCode(sampleFund(MAX_SAMPLE_FUNDS - 1).code)).toBe(true);
});
