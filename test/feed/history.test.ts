import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '@/core/common/dates';
import { calendarCsv, csv } from '../support/feeds';
import { memoryMarket } from '../support/memoryMarket';
import { runsOf } from '../support/runs';

const FUNDS = ['000001', '000002'];
const DATES = ['2022-06-01', '2023-12-01', '2024-03-01', '2024-03-04'];
const REPORT_DATES = ['2022-12-31', '2023-03-31', '2023-06-30', '2023-09-30', '2023-12-31'];

/** Each table's columns, with the few values that each takes here, so that files often speak of the same key. */
const TABLES = {
  calendar: { key: { date: ['2024-03-01', '2024-03-04'] } },
  funds: {
    key: { code: FUNDS },
    required: { name: ['甲', '乙'], type: ['equity', 'bond'] },
    optional: { inception: ['2023-12-01', '2022-06-01', ''], buyFeePct: ['1.5', ''] },
  },
  nav: {
    key: { fundCode: FUNDS, date: DATES },
    required: { nav: ['1', '1.1', '1.2', '12', 'oops'] },
    optional: { accNav: ['1.3', ''], dividend: ['0.1', ''], split: ['2', ''], dailyReturnPct: ['1100', ''] },
  },
  managers: { key: { id: ['m1'] }, required: { name: ['王磊', '李静'] } },
  tenures: {
    key: { managerId: ['m1'], fundCode: FUNDS, from: ['2022-06-01', ''] },
    optional: { to: ['2024-03-01', ''] },
  },
  holdings: {
    key: { fundCode: ['000001'], reportDate: REPORT_DATES, stockCode: ['600001'] },
    required: { stockName: ['某股'], weightPct: ['1', '2'] },
    optional: { industry: ['食品', ''] },
  },
  institution_holdings: {
    key: { institutionId: ['i1'], reportDate: REPORT_DATES.slice(1), stockCode: ['600001'] },
    required: { stockName: ['某股'], shares: ['100', '200'] },
  },
  index_days: {
    key: { indexCode: ['000300'], date: DATES },
    required: { close: ['4000', '4100'] },
    optional: { pe: ['12', ''] },
  },
};

const cellsOf = (columns = {}) =>
  fc.record(Object.fromEntries(Object.entries(columns).map(([name, values]) => [name, fc.constantFrom(...values)])));
const textOf = (header, rows) => csv(header.join(), ...rows.map((row) => header.map((name) => row[name]).join()));

/** Lists every key of a table, since a row that merely leaves the feed stays and a fresh import cannot know it. */
function firstFile({ key, required = {} }) {
  const usual = Object.fromEntries(Object.entries(required).map(([name, [value]]) => [name, value]));
  const rows = Object.entries(key).reduce(
    (some, [name, values]) => some.flatMap((row) => values.map((value) => ({ ...row, [name]: value }))),
    [usual],
  );
  return textOf(Object.keys(rows[0]), rows);
}

const baseFiles = {
  'calendar/all.csv': calendarCsv('2023-11-01', '2024-04-30'),
  // Never withdrawn, since a market with no NAV at all is dated by the clock.
  'nav/steady.csv': csv('fundCode,date,nav', '000003,2023-12-04,1'),
  'funds/steady.csv': csv('code,name,type', '000003,丙,bond'),
  'institutions.csv': csv('id,name', 'i1,某机构'),
  ...Object.fromEntries(Object.entries(TABLES).map(([name, table]) => [`${name}.csv`, firstFile(table)])),
};

/** What the operator does to one of a table's three later files, and how the run after it goes. */
function stepOf(table) {
  const { key, required, optional = {} } = TABLES[table];
  return fc.record({
    action: fc.constantFrom('append', 'append', 'replace', 'replace', 'restore', 'remove', 'moveLast'),
    path: fc.constantFrom('a', 'b', 'c').map((name) => `${table}/${name}.csv`),
    header: fc
      .subarray([...Object.keys(optional), 'withdrawn'])
      .map((some) => [...Object.keys({ ...key, ...required }), ...some]),
    rows: fc.array(cellsOf({ ...key, ...required, ...optional, withdrawn: ['', '1'] }), { minLength: 1, maxLength: 4 }),
    cutOffAfter: fc.option(fc.nat(45), { freq: 2, nil: Infinity }),
    isOutOfTime: fc.constantFrom(false, false, false, true),
    daysLater: fc.constantFrom(0, 0, 0, 20),
  });
}

function apply({ action, path, header, rows }, files, earlier) {
  const file = files.get(path);
  const next = {
    append: { header, ...file, rows: [...(file?.rows ?? []), ...rows] },
    replace: { header, rows },
    restore: earlier.get(path),
    moveLast: file,
  }[action];
  earlier.set(path, file);
  if (!next || action === 'moveLast') files.delete(path);
  if (next) files.set(path, next);
}

const histories = fc
  .constantFrom(...Object.keys(TABLES))
  .chain((table) => fc.array(fc.oneof(stepOf(table), stepOf(table), stepOf('nav')), { minLength: 5, maxLength: 9 }));

test('after any changes to the files, with cut-off runs among them, the documents equal a fresh import’s', async () => {
  const isLikeFresh = async (steps) => {
    const [market, fresh] = [memoryMarket({ baseFiles }), memoryMarket({ baseFiles })];
    const [files, earlier] = [new Map(), new Map()];
    const texts = () => Object.fromEntries([...files].map(([path, { header, rows }]) => [path, textOf(header, rows)]));
    await market.run();
    for (const step of steps) {
      apply(step, files, earlier);
      market.nowMs += step.daysLater * DAY_MS;
      await (step.isOutOfTime ? market.runOutOfTime(texts()) : market.runCutOff(step.cutOffAfter, texts()));
    }
    const { counts } = await market.run(texts());
    fresh.nowMs = market.nowMs - HOUR_MS;
    await fresh.run(texts());
    expect([counts.failed, market.publicDocs()]).toEqual([0, fresh.publicDocs()]);
  };
  await fc.assert(fc.asyncProperty(histories, isLikeFresh), { seed: 16, numRuns: runsOf(40) });
});
