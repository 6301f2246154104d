import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTable } from '@/backend/market/feed/csv';
import { holdingsTable } from '@/backend/market/feed/tables';
import { blockedWordIn } from '@/core/community/words';
import { dcaEntryOfLink, runDcaEntry } from '@/core/portfolios/dca/dcaEntry';
import { formatMoney } from '@/core/common/format';
import { entryOfLink, rangeOfEntry, requestOfEntry } from '@/core/portfolios/backtest/backtestEntry';
import { listSearch } from '@/core/funds/search/search';
import { NO_SYLLABLES } from '@/core/funds/search/syllables';
import { readTypedNumber } from '@/core/common/typedNumber';
import { isoDate } from '@/core/common/dates';
import { marketOf, weekdays } from '../support/market';

const TODAY = '2024-06-28';
const SEEDED = { seed: 9, numRuns: 500 };
const assertProperty = (...parts) => fc.assert(fc.property(...parts), SEEDED);
const madeOf = (...pieces) => fc.string({ unit: fc.constantFrom(...pieces), maxLength: 12 });

const numberLike = madeOf(...'0019.,， -¥e５。');
const dateLike = fc.oneof(
  fc.stringMatching(/^\d{4}-[01]\d-[0-3]\d$/),
  fc.constantFrom('0000-01-01', '9999-12-31', '2024-02-29'),
  fc.string(),
);

test('a plain number is taken, and whatever is taken has exactly the digits that were typed', () => {
  const significant = (digits) =>
    digits
      .normalize('NFKC')
      .replace(/\D/g, '')
      .replace(/^0+|0+$/g, '');
  assertProperty(numberLike, (typed) => {
    const { scaled, error } = readTypedNumber(typed, 2);
    if (/^\d+(\.\d{1,2})?$/.test(typed.normalize('NFKC'))) expect(error).toBeUndefined();
    if (!error) expect(significant(String(scaled))).toBe(significant(typed));
  });
});

test('any amount that a screen shows can be pasted back', () => {
  assertProperty(
    fc.integer({ min: 0, max: 1e14 }),
    (fen) => void expect(readTypedNumber(formatMoney(fen), 2)).toEqual({ scaled: fen }),
  );
});

const mixLike = madeOf('000001', '000002', ':', ',', '50', '-', '__proto__', '000001:50,');
const LINKS = fc.sample(
  fc.record({ mix: mixLike, fund: mixLike, amount: numberLike, from: dateLike, to: dateLike }, { requiredKeys: [] }),
  SEEDED,
);

test('any link opens a backtest form, whose weights are whole basis points', () => {
  const weights = LINKS.map(entryOfLink)
    .flatMap((entry) => requestOfEntry(entry, rangeOfEntry(entry, null, TODAY))?.mix ?? [])
    .map(({ weight }) => weight);
  expect(weights).toContain(5000);
  expect(weights.filter((weight) => !Number.isSafeInteger(weight))).toEqual([]);
});

test("any DCA link names its error, or runs and gives a flat fund's buyer their money back", () => {
  const flat = marketOf(weekdays('2021-01-04', TODAY).map((day) => [isoDate(day), 1]));
  const outcomes = LINKS.map((link) => {
    const { errors, result } = runDcaEntry(dcaEntryOfLink(link), flat, TODAY);
    expect(Object.values(errors).some(Boolean)).toBe(result === null);
    if (!result) return 'bad field';
    if (result.error) return 'bad plan';
    expect(result.dca.finalValueFen).toBe(result.dca.buyDays.length * result.plan.amountFen);
    return 'ran';
  });
  expect(new Set(outcomes)).toEqual(new Set(['bad field', 'bad plan', 'ran']));
});

test('every line of a damaged feed table is loaded or reported, unless the file is refused by name', () => {
  const good = '000001,2024-03-31,600519,茅台,9.5';
  const line = fc.oneof(
    fc.constant(good),
    fc
      .tuple(fc.nat(good.length), madeOf(...'",;\t x9'))
      .map(([at, junk]) => good.slice(0, at) + junk.slice(0, 2) + good.slice(at)),
  );
  assertProperty(fc.array(line, { minLength: 1 }), (lines) => {
    const file = {
      path: 'holdings.csv',
      text: ['fundCode,reportDate,stockCode,stockName,weightPct', ...lines].join('\n'),
    };
    let table;
    try {
      table = readTable(file, holdingsTable, TODAY);
    } catch (error) {
      return void expect(error.message).toMatch(/^line \d+ has a quotation mark/);
    }
    // Two quotation marks can make one cell of several lines.
    if (!/".*\n.*"/s.test(file.text)) expect(table.rows.length + table.badRows.length).toBe(lines.length);
  });
});

test.each(['"600,519"', '600.519', '600519.0', '6.01E+05'])('the stock code %s is refused by name', (code) => {
  const text = `fundCode,reportDate,stockCode,stockName,weightPct\n000001,2024-03-31,${code},茅台,9.5\n000001,2024-03-31,BRK.B,Berkshire,1`;
  expect(readTable({ path: 'holdings.csv', text }, holdingsTable, TODAY)).toMatchObject({
    rows: [{ row: { stockCode: 'BRK.B' } }],
    badRows: [{ reason: expect.stringContaining('formatted as a number') }],
  });
});

test('search text and blocked words are text, never patterns', () => {
  assertProperty(madeOf(...'\\^$.*+?()[]{}|a年').filter(Boolean), (text) => {
    expect(listSearch(['zzz', text], (item) => [item], NO_SYLLABLES)(text).items).toEqual([text]);
    expect([blockedWordIn(text, [text]), blockedWordIn('zzz', [text])]).toEqual([text, undefined]);
  });
});
