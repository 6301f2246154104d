import { array, assert, boolean, integer, property, record } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readNavFile } from '@/backend/market/feed/navFile';
import { ImportLog } from '@/backend/market/import/importLog';
import { isoDate } from '@/core/common/dates';
import { currentNavs, EMPTY_SOURCE, withFileRows } from '@/core/market/feed/navSource';
import { packSource, unpackSource } from '@/core/market/feed/packedSource';
import { fileIdOf } from '@/core/market/feed/upsert';
import { validateNavs } from '@/core/market/feed/validateNavs';
import { csv, NAV_HEADER } from '../support/feeds';
import { calendar, weekdays } from '../support/market';

/** Imports each NAV file in a run of its own, and returns what the last run published and reported. */
function afterRuns(...files) {
  const places = new Map();
  let stored = EMPTY_SOURCE;
  let outcome;
  for (const file of files.map((each) => (typeof each === 'string' ? { path: 'nav.csv', text: each } : each))) {
    const id = fileIdOf(file.path);
    if (!places.has(id)) places.set(id, places.size);
    const { rowsByFund, badRows } = readNavFile(file, '2024-12-31');
    const source = withFileRows(stored, [...rowsByFund.values()], { places, justRead: new Set([id]) }, calendar);
    const { series, stoppedBefore, findings } = validateNavs(currentNavs(source, null, calendar), 'equity', calendar);
    const report = new ImportLog();
    report.skip(badRows);
    findings.forEach((finding) => report.add(finding));
    stored = unpackSource(packSource(source));
    outcome = {
      series,
      stoppedBefore: stoppedBefore && isoDate(stoppedBefore),
      navs: series.navE4.map((nav) => nav / 1e4),
      errors: report.errors(),
    };
  }
  return outcome;
}

/** Rows of March 2024, each as `day,nav,dividend,split,dailyReturnPct`. */
const march = (...rows) =>
  csv(NAV_HEADER, ...rows.map((row) => `000001,2024-03-${row}${','.repeat(5 - row.split(',').length)}`));
const inFile = (path, text) => ({ path: `nav/${path}.csv`, text });

describe('a NAV file', () => {
  const clean = afterRuns(march('04,1.1', '05,1.2'));

  test.each([
    [
      'columns in another order, and unknown ones',
      csv('nav,note,date,fundCode', '1.1,"a, b",2024-03-04,000001', '1.2,,2024-03-05,000001'),
    ],
    [
      'Windows line ends, blank rows and padding',
      'fundCode, date ,nav\r\n\r\n000001,2024-03-04, 1.1\r\n,,\r\n"000001","2024-03-05","1.2"',
    ],
    ['semicolons', march('04,1.1', '05,1.2').replaceAll(',', ';')],
    ['tabs', march('04,1.1', '05,1.2').replaceAll(',', '\t')],
    ['rows in any order, of which the last for a day wins', march('05,9', '05,1.2', '04,1.1')],
  ])('gives the clean result with %s', (_, text) => {
    expect(afterRuns(text)).toEqual(clean);
  });

  test.each([
    ['000001,2024-03-06,abc,,,', 'nav "abc" is not a number'],
    ['000001,2024-03-06,0,,,', 'nav "0" is not a number from'],
    ['000001,2024-03-06,0x10,,,', 'nav "0x10"'],
    ['000001,2024-03-06,,,,', 'nav is blank'],
    ['000001,2024-02-30,1.2,,,', 'date "2024-02-30" is not a date'],
    ['000001,2042-03-06,1.2,,,', 'is in the future'],
    ['1,2024-03-06,1.2,,,', 'fundCode "1" is not six digits'],
    ['000001,2024-03-06,1.2', 'it has 3 cells, and the header 6'],
  ])('skips and reports the row %s, and loads the rest', (row, reason) => {
    const { navs, errors } = afterRuns(`${march('04,1.1', '05,1.2')}${row}\n`);
    expect(navs).toEqual([1.1, 1.2]);
    expect(errors).toEqual([{ file: 'nav.csv', line: 4, outcome: 'skipped', reason: expect.stringContaining(reason) }]);
  });

  test('keeps its dividends when the header is in another case or spacing', () => {
    const text = csv('Fund Code,DATE,NAV,Dividend', '000001,2024-03-04,1.1,', '000001,2024-03-05,1,0.1');
    expect(afterRuns(text).series.events).toMatchObject([{ dividendE8: 10_000_000 }]);
  });

  test('counts the lines of a quoted cell when it reports a later row', () => {
    const text = csv('fundCode,date,nav,note', '000001,2024-03-04,1,"two', 'lines"', '000001,2024-03-05,x,');
    expect(afterRuns(text).errors).toMatchObject([{ line: 4 }]);
  });

  test.each([
    ['March NAVs\nfundCode,date,nav', 'its first line is not a header with fundCode, date, nav'],
    ['fundCode,date,nav,nav\n', 'has nav twice'],
    ['fundCode,date,nav\n000001,"2024-03-04,1\n000001,2024-03-05,1', 'line 2 has a quotation mark'],
    ['', 'not a header'],
  ])('is refused whole when it cannot be trusted: %j', (text, reason) => {
    expect(() => afterRuns(text)).toThrow(reason);
  });
});

describe('a bad row that carried a dividend or a split', () => {
  const broken = march('04,1.1', '05,oops,0.1', '06,1');

  test('stops the series before it, through later days, until it is corrected', () => {
    expect(afterRuns(broken, march('07,1'))).toMatchObject({ navs: [1.1], stoppedBefore: '2024-03-05' });
    expect(afterRuns(broken, march('07,1'), inFile('fix', march('05,1,0.1')))).toMatchObject({
      navs: [1.1, 1, 1, 1],
      stoppedBefore: null,
    });
  });

  test('with no readable date, stops it at the first trading day left open, until its file is mended', () => {
    const undated = march('06,1', 'xx,1,,2', '04,2');
    expect(afterRuns(undated, inFile('next', march('07,1')))).toMatchObject({ navs: [2], stoppedBefore: '2024-03-05' });
    expect(afterRuns(undated, undated.replace('xx', '05'))).toMatchObject({ navs: [2, 1, 1], stoppedBefore: null });
  });

  test('is not corrected by a row that says nothing of dividends, and each held row says why', () => {
    expect(afterRuns(broken, inFile('again', csv('fundCode,date,nav', '000001,2024-03-05,1')))).toMatchObject({
      navs: [1.1],
      errors: [{ outcome: 'held', reason: expect.stringContaining('stops before 2024-03-05') }],
    });
  });

  test('that carried a split is corrected only by a file with that column', () => {
    const lostSplit = march('04,1.5', '05,oops,,1.5', '06,1');
    const again = inFile('again', csv('fundCode,date,nav,dividend', '000001,2024-03-05,1,'));
    expect(afterRuns(lostSplit, again)).toMatchObject({ navs: [1.5], stoppedBefore: '2024-03-05' });
    expect(afterRuns(lostSplit, again, inFile('fix', march('05,1,,1.5')))).toMatchObject({
      navs: [1.5, 1, 1],
      series: { events: [{ splitE9: 1.5e9 }] },
    });
  });

  test('stops nothing once it is withdrawn', () => {
    expect(afterRuns(broken, inFile('fix', csv('fundCode,date,withdrawn', '000001,2024-03-05,1'))).navs).toEqual([
      1.1, 1,
    ]);
  });

  test('stops nothing when its dividend is 0 and its split 1', () => {
    expect(afterRuns(march('04,1.1', '05,oops,0,1', '06,1'))).toMatchObject({ navs: [1.1, 1], stoppedBefore: null });
  });
});

describe('a daily return beyond ±50%', () => {
  test('is held back and reported while it is the last row', () => {
    expect(afterRuns(march('04,1.233', '05,12.34'))).toMatchObject({
      navs: [1.233],
      errors: [{ line: 3, outcome: 'held' }],
    });
  });

  test('is alone a bad row when the next one jumps back', () => {
    expect(afterRuns(march('04,1.233', '05,12.34'), march('06,1.235')).navs).toEqual([1.233, 1.235]);
  });

  test('loads with the next row when that stays near it', () => {
    expect(afterRuns(march('04,1', '05,2'), march('06,2.01')).navs).toEqual([1, 2, 2.01]);
  });

  test('loads at once, and stays, when the published return confirms it', () => {
    expect(afterRuns(march('04,1', '05,2,,,100'), march('01,1'))).toMatchObject({ navs: [1, 1, 2], errors: [] });
  });

  test('is no jump when a split explains it', () => {
    expect(afterRuns(march('04,3', '05,1,,3'))).toMatchObject({ navs: [3, 1], errors: [] });
  });

  test('stops the series when the bad row also carried a dividend', () => {
    expect(afterRuns(march('04,1.3', '05,12.34,0.1', '06,1.235'))).toMatchObject({
      navs: [1.3],
      stoppedBefore: '2024-03-05',
    });
  });
});

describe('a published daily return', () => {
  test('may differ from ours by 0.05 points, and is reported beyond that while the row loads', () => {
    expect(afterRuns(march('04,1', '05,1.01,,,1.05')).errors).toEqual([]);
    expect(afterRuns(march('04,1', '05,1.01,,,1.06'))).toMatchObject({
      navs: [1, 1.01],
      errors: [{ line: 3, outcome: 'loaded' }],
    });
  });

  test('may be measured from Friday, past a NAV dated Sunday', () => {
    expect(afterRuns(march('01,1', '03,1.02', '04,1.03,,,3')).errors).toEqual([]);
  });
});

describe('a file with accNav and no dividend column', () => {
  const accumulated = (...rows) => csv('fundCode,date,nav,accNav', ...rows.map((row) => `000001,2024-03-${row}`));

  const dividendsOf = ({ series }) => series.events.map(({ day, dividendE8 }) => [isoDate(day), dividendE8 / 1e8]);

  test.each([
    ["the ex-date's NAV", ['05,1.2,1.5', '06,1.21,1.51'], '05,1.201', [['2024-03-05', 0.3]]],
    ["the ex-date's NAV, before the next has come", ['05,1.2,1.5'], '05,1.201', [['2024-03-05', 0.299]]],
    ['a mistyped NAV on the ex-date', ['05,12,1.5', '06,1.21,1.51'], '05,1.2', [['2024-03-05', 0.3]]],
    ['the NAV before the ex-date', ['05,1.5,1.5', '06,1.21,1.51'], '05,1.49', [['2024-03-06', 0.3]]],
    ['a mistyped NAV that looked like an ex-date', ['05,1.4,1.5', '06,1.5,1.5'], '05,1.5', []],
  ])('has its dividends on their own days when a file with no accNav corrects %s', (_, rows, fix, expected) => {
    const correction = inFile('fix', csv('fundCode,date,nav', `000001,2024-03-${fix}`));
    expect(dividendsOf(afterRuns(accumulated('04,1.5,1.5', ...rows), correction))).toEqual(expected);
  });

  test('does not repeat a dividend that a file with no accNav declared the day before', () => {
    const outcome = afterRuns(accumulated('04,1.5,1.5', '06,1.21,1.51'), inFile('declared', march('05,1.2,0.3')));
    expect(dividendsOf(outcome)).toEqual([['2024-03-05', 0.3]]);
  });

  test("makes a rise in accNav − nav that day's dividend, across runs too", () => {
    const { series } = afterRuns(accumulated('04,1.5,1.7'), accumulated('05,1.41,1.71'));
    expect(series.events).toMatchObject([{ dividendE8: 10_000_000 }]);
  });

  test('reports a fall as an undeclared split, and takes the swings that follow for no dividends', () => {
    const { series, errors } = afterRuns(accumulated('04,0.8,0.8', '05,1,0.8', '06,0.9,0.72', '07,1,0.8'));
    expect([series.events, errors]).toMatchObject([[], [{ line: 3, reason: expect.stringContaining('split') }]]);
  });

  test('does not take a NAV typed ten times too low for a dividend', () => {
    const { navs, series } = afterRuns(accumulated('04,1.233,1.233', '05,0.1234,1.234', '06,1.235,1.235'));
    expect([navs, series.events]).toEqual([[1.233, 1.235], []]);
  });

  test('counts a dividend per new unit after a declared split', () => {
    const text = csv(
      'fundCode,date,nav,accNav,split',
      ...['04,2,2,', '05,1,2,2', '06,1.1,2.2,', '07,1,2.2,'].map((row) => `000001,2024-03-${row}`),
    );
    expect(afterRuns(text).series.events.map((event) => event.dividendE8)).toEqual([0, 10_000_000]);
  });
});

test('a history gives the same series whether it comes at once or in two runs', () => {
  const dates = weekdays('2023-01-02', '2024-12-31')
    .filter((_, place) => place % 20 === 0)
    .map(isoDate);
  const rows = array(record({ navE4: integer({ min: 3000, max: 30_000 }), pays: boolean(), isLate: boolean() }), {
    maxLength: dates.length,
  });
  const same = (all) => {
    const lines = all.map((row, place) => `000001,${dates[place]},${row.navE4 / 1e4},${row.pays ? 0.0125 : ''},,`);
    const run = (isLate) => csv(NAV_HEADER, ...lines.filter((_, place) => all[place].isLate === isLate));
    expect(afterRuns(run(false), run(true)).series).toEqual(afterRuns(csv(NAV_HEADER, ...lines)).series);
  };
  assert(property(rows, same), { seed: 5 });
});
