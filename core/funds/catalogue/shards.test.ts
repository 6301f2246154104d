import { array, assert, asyncProperty, constantFrom, integer, oneof, option, record, string } from 'fast-check';
import { expect, test } from 'vitest';
import { catalogueDocsOf, catalogueOf, withDefaults } from '@/test/support/catalogue';
import { summaryAt } from './catalogue';
import { unpackCatalogue } from './shards';

const market = withDefaults(Array.from({ length: 600 }, () => ({ return1y: 0.1, sizeBn: 1, buyStatus: 'open' })));
const newFund = { code: '000001', inception: '2024-03-15' };

async function pathsChangedBy(funds) {
  const [before, after] = await Promise.all([catalogueDocsOf(market), catalogueDocsOf(funds)]);
  return Object.keys(after).filter((path) => after[path].hash !== before[path].hash);
}

test('every kind of column comes out as it went in', async () => {
  const text = oneof(string({ unit: 'binary', minLength: 1 }), constantFrom('松岳A', '松岳C', '松岳', '𠮷', '𠮶'));
  const fund = record({
    name: text,
    formerNames: option(text),
    category: option(text),
    lockDays: constantFrom(null, null, 0, 365),
    return1y: option(integer().map((millionths) => millionths / 1e6)),
    score: constantFrom(null, 0, 0, 0, 100),
  });
  const roundTrip = async (funds) => {
    const catalogue = await catalogueOf(funds);
    expect(catalogue.code.map((_, row) => summaryAt(catalogue, row))).toMatchObject(funds);
  };
  await assert(asyncProperty(array(fund, { maxLength: 30, size: 'max' }), roundTrip), { seed: 9 });
});

test("a day's returns, sizes and buying limits leave the profiles as they are", async () => {
  const nextDay = market.map((fund) => ({ ...fund, return1y: 0.2, sizeBn: 2, buyStatus: 'limited' }));
  expect(await pathsChangedBy(nextDay)).toEqual([0, 1, 2].map((shard) => `catalogue/figures-${shard}`));
});

test("a new fund changes one shard whatever its code, and the funds' order changes none", async () => {
  expect(await pathsChangedBy([newFund, ...market])).toEqual(['catalogue/2', 'catalogue/figures-2']);
  expect(await pathsChangedBy(market.toReversed())).toEqual([]);
});

test("figures are never joined to other funds' profiles", async () => {
  const [before, after] = await Promise.all([catalogueDocsOf(market), catalogueDocsOf([...market.slice(1), newFund])]);
  const halfWritten = { ...before, 'catalogue/0': after['catalogue/0'] };
  expect(() => unpackCatalogue(Object.values(halfWritten))).toThrow('while it was being written');
});

test('a fund with no NAV is before launch unless its inception has passed', async () => {
  const funds = ['2024-03-01', '2024-04-01', null].map((inception) => ({ inception, navDate: null }));
  expect((await catalogueOf(funds)).isBeforeLaunch).toEqual([false, true, true]);
});

test('a shard that 0.2.1 stored opens, with each fund as its own family', () => {
  const packed = JSON.stringify({ code: ['000001', '000002'], navDate: ['2024-03-15', '2021-01-04'] });
  expect(unpackCatalogue([{ marketDate: '2024-03-15', packed }])).toMatchObject({
    marketDate: '2024-03-15',
    isSilent: [false, true],
    category: [null, null],
    familyStarts: [0, 1, 2],
  });
});
