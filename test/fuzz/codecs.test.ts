import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { packSource, unpackSource } from '@/core/market/feed/packedSource';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { packChunk, unpackChunk } from '@/core/ledger/sync/stored';
import { packCalendar, unpackCalendar } from '@/core/market/calendar';
import { packEstimates, unpackEstimates } from '@/core/market/estimate';
import { packSeries, unpackFundSeries } from '@/core/market/navSeries';
import { packCurve, unpackCurve } from '@/core/market/packedCurve';
import { packRows, unpackRows } from '@/core/common/documents/packedRows';
import { openMarketCache, CACHE_RANK } from '@/lib/market/cache';
import { memoryStorage } from '../support/memoryStorage';
import { buy } from '../support/trades';

const SEEDED = { seed: 9 };

const text = fc.string({ unit: 'binary' });
const code = fc.stringMatching(/^\d{6}$/);
const scaled = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 1e12 }));
const figure = fc.option(fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0));

const daily = (fields) =>
  fc
    .uniqueArray(fc.record({ day: fc.integer({ min: 19_000, max: 20_000 }), ...fields }), {
      selector: ({ day }) => day,
    })
    .map((rows) => rows.sort((a, b) => a.day - b.day));
const column = (rows, name) => rows.map((row) => row[name]);

const series = daily({ nav: scaled, acc: scaled, income: fc.integer(), dividendE8: scaled, splitE9: scaled }).map(
  (rows) => ({
    days: column(rows, 'day'),
    navE4: column(rows, 'nav'),
    accNavE4: column(rows, 'acc'),
    incomePer10kE4: column(rows, 'income'),
    events: rows.filter((row) => row.dividendE8).map(({ day, dividendE8, splitE9 }) => ({ day, dividendE8, splitE9 })),
  }),
);

const sourceRows = daily({
  navE4: scaled,
  accNavE4: scaled,
  dividendE8: fc.option(scaled),
  splitE9: scaled,
  incomePer10kE4: fc.option(fc.integer()),
  publishedReturnBp: figure,
  file: fc.option(text),
  state: fc.constantFrom('good', 'withdrawn'),
  columnBits: fc.nat(31),
  origin: fc.constant(null),
});

test.each(
  Object.entries({
    'a calendar': [daily({}).map((rows) => column(rows, 'day')), (days) => unpackCalendar(packCalendar(days))],
    'a curve': [
      daily({ value: scaled }).map((rows) => ({
        days: column(rows, 'day'),
        values: rows.map(({ value }) => value / 1e4),
      })),
      (curve) => unpackCurve(packCurve(curve, 4)),
    ],
    'a series': [
      series,
      (whole) => {
        const { history, recent } = packSeries(whole);
        return unpackFundSeries({ packed: history }, { packed: recent }).series;
      },
    ],
    "a fund's source": [
      sourceRows.map((rows) => ({ rows, undatedEvents: [] })),
      (source) => unpackSource(packSource(source)),
    ],
    'a shard of estimates': [
      fc.dictionary(code, fc.record({ date: text, navE4: scaled, atMs: scaled, changePct: fc.option(fc.integer()) })),
      (estimates) => unpackEstimates(packEstimates(estimates)),
    ],
    'a list': [fc.array(fc.record({ name: text, weight: figure })), (rows) => unpackRows(packRows(rows))],
  }),
)('%s comes out as it went in', (_, [arbitrary, throughStorage]) => {
  fc.assert(
    fc.property(arbitrary, (value) => void expect(throughStorage(value)).toEqual(value)),
    SEEDED,
  );
});

const oneLetterChanged = fc.tuple(fc.nat(), fc.integer({ min: 1, max: 15 })).map(([at, bits]) => (stored) => {
  const letters = [...stored];
  letters[at % letters.length] = String.fromCodePoint(letters[at % letters.length].codePointAt(0) ^ bits);
  return letters.join('');
});

test('a stored trade with any one character changed is never shown', () => {
  const damage = fc.property(fc.integer({ min: 1, max: 1e6 }), oneLetterChanged, (amount, damaged) => {
    const item = buy('2024-03-01', { amount, nav: 1 });
    const rows = [{ item, deleted: false, editId: 'a', madeHere: true, unsent: null, lost: null }];
    const stored = packChunk(COLLECTIONS.trades, rows);
    expect(unpackChunk(COLLECTIONS.trades, stored)).toEqual({ rows, isDamaged: false });
    expect(unpackChunk(COLLECTIONS.trades, damaged(stored))).toEqual({ rows: [], isDamaged: true });
  });
  fc.assert(damage, SEEDED);
});

test('a cached value is read back, but never with any one character changed', async () => {
  const damage = fc.asyncProperty(fc.jsonValue(), oneLetterChanged, async (doc, damaged) => {
    const storage = memoryStorage();
    const cache = openMarketCache(storage);
    await cache.write('doc', CACHE_RANK.browsed, [doc]);
    expect(JSON.stringify(await cache.read('doc'))).toBe(JSON.stringify([doc]));
    storage.map.set('market/v1/doc/0', damaged(storage.map.get('market/v1/doc/0')));
    expect(await cache.read('doc')).toBeUndefined();
  });
  await fc.assert(damage, SEEDED);
});
