import { array, assert, asyncProperty, boolean, constantFrom, integer, option, record } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { catalogueOf } from '@/test/support/catalogue';
import { groupBy } from '../../common/collections/groupBy';
import { summaryAt } from './catalogue';
import { entryOfFilter, readFilterEntry } from './filterEntry';
import { rankFunds } from './rankings';
import { categoriesOf, columnOf, LIMITS, NO_FILTER, SCREEN_FIGURES, screenFunds, tightestCondition } from './screener';

test('the screener agrees with a naive filter and sort, with families, silent funds and missing values', async () => {
  const value = integer({ min: -6, max: 6 }).map((step) => step / 4 + (step % 2) * 1e-6);
  const columns = SCREEN_FIGURES.flatMap((figure) => ['1y', '3y'].map((period) => columnOf(figure, period)));
  const funds = array(
    record({
      type: constantFrom('equity', 'bond'),
      family: option(constantFrom(...'abcdefghijkl')),
      navDate: constantFrom('2024-03-15', '2024-03-14', '2023-06-01'),
      ...Object.fromEntries(columns.map((column) => [column, option(value)])),
    }),
    { maxLength: 60, size: 'max' },
  );
  const limits = array(record({ name: constantFrom(...Object.keys(LIMITS)), value }), { maxLength: 3 }).map((all) =>
    Object.fromEntries(all.map((each) => [each.name, each.value])),
  );
  const filters = record({
    type: constantFrom('all', 'equity'),
    riskPeriod: constantFrom('1y', '3y'),
    includesSilent: boolean(),
    limits,
  });

  const agrees = async (all, filter, order) => {
    const catalogue = await catalogueOf(all);
    const figureOf = (fund, name) => (name in fund ? fund[name] : fund[name + filter.riskPeriod]);
    const passes = (fund, [name, bound]) => {
      const own = figureOf(fund, name === 'maxDrawdown' ? name : name[3].toLowerCase() + name.slice(4));
      return own !== null && (name.startsWith('min') ? own >= bound : own <= bound);
    };
    const placeOf = (fund) =>
      figureOf(fund, order.figure) === null ? 99 : figureOf(fund, order.figure) * (order.isDescending ? -1 : 1);
    const passing = catalogue.code
      .map((_, row) => summaryAt(catalogue, row))
      .filter((fund) => filter.includesSilent || fund.navDate > '2024')
      .filter(
        (fund) =>
          ['all', fund.type].includes(filter.type) &&
          Object.entries(filter.limits).every((limit) => passes(fund, limit)),
      );
    const naive = [...groupBy(passing, (fund) => fund.family ?? fund.code).values()]
      .map((classes) => classes.sort((a, b) => placeOf(a) - placeOf(b) || b.sizeBn - a.sizeBn)[0])
      .sort((a, b) => placeOf(a) - placeOf(b));

    expect(screenFunds(catalogue, filter, order).map((row) => catalogue.code[row])).toEqual(
      naive.map((fund) => fund.code),
    );
  };
  await assert(
    asyncProperty(funds, filters, record({ figure: constantFrom(...SCREEN_FIGURES), isDescending: boolean() }), agrees),
    { seed: 7, numRuns: 300 },
  );
});

test('a range includes both its ends, and no fund that lacks the figure', async () => {
  const catalogue = await catalogueOf([-0.2, -0.1, null, 0.1, 0.2].map((return1y) => ({ return1y })));
  const filter = { ...NO_FILTER, limits: { minReturn1y: -0.1, maxReturn1y: 0.1 } };
  const rows = screenFunds(catalogue, filter, { figure: 'return1y', isDescending: false });
  expect(rows.map((row) => catalogue.return1y[row])).toEqual([-0.1, 0.1]);
});

test('with no match, the filter to loosen is the one that frees most funds, if any one does', async () => {
  const catalogue = await catalogueOf([
    { score: 90, sizeBn: 1 },
    { score: 10, sizeBn: 9 },
    { score: 20, sizeBn: 9 },
  ]);
  expect(tightestCondition(catalogue, { ...NO_FILTER, limits: { minSizeBn: 5, minScore: 80 } })).toEqual({
    condition: 'minScore',
    count: 2,
  });
  expect(tightestCondition(catalogue, { ...NO_FILTER, limits: { minSizeBn: 50, minScore: 99 } })).toBeNull();
});

describe('the filter form', () => {
  const read = (typed, sizeUnits = 1) =>
    readFilterEntry({ ...entryOfFilter(NO_FILTER, sizeUnits), ...typed }, sizeUnits);

  test('reads percentages, losses and sizes in yi, and opens them again as typed', () => {
    const typed = { maxDrawdown: '20', minReturn1y: '-7.5', minSizeBn: '15' };
    const { filter, errors } = read(typed, 10);
    expect([filter.limits, errors]).toEqual([{ maxDrawdown: 0.2, minReturn1y: -0.075, minSizeBn: 1.5 }, {}]);
    expect(entryOfFilter(filter, 10)).toMatchObject(typed);
  });

  test('takes a minimum equal to its maximum, but not above it', () => {
    expect(read({ minSizeBn: '5', maxSizeBn: '5' }).errors).toEqual({});
    expect(read({ minSizeBn: '5.01', maxSizeBn: '5' }).errors).toEqual({ minSizeBn: 'minAboveMax' });
  });

  test('names text in a number field, a negative drawdown and a score over 100', () => {
    expect(read({ minSharpe: 'high', maxDrawdown: '-20', minScore: '101' }).errors).toEqual({
      minSharpe: 'notANumber',
      maxDrawdown: 'negative',
      minScore: 'overHundred',
    });
  });
});

describe('a ranking', () => {
  const ranking = async (funds, scope) => rankFunds(await catalogueOf(funds), { type: 'equity', ...scope }, '1y');

  test('has a family once, by its best class', async () => {
    const funds = [{ family: 'a', return1y: 0.4, sizeBn: 9 }, { family: 'a', return1y: 0.41 }, { return1y: 0.1 }];
    expect(await ranking(funds)).toEqual([
      { row: 1, rank: 1 },
      { row: 2, rank: 2 },
    ]);
  });

  test('leaves out other types, young funds and silent ones, and equal returns share a rank', async () => {
    const funds = [
      { return1y: 0.1 },
      { return1y: 0.9, navDate: '2024-03-01' },
      { return1y: 0.5, navDate: '2024-03-04' },
      { return1y: null },
      { return1y: 0.8, type: 'bond' },
      { return1y: 0.5 },
    ];
    expect(await ranking(funds)).toEqual([
      { row: 2, rank: 1 },
      { row: 5, rank: 1 },
      { row: 0, rank: 3 },
    ]);
  });

  test("keeps to a category, of those that the type's active funds have, and takes silent funds when asked", async () => {
    const funds = [
      { return1y: 0.1, category: 'REITs' },
      { return1y: 0.2, category: '股票型' },
      { return1y: 0.3, category: '股票型' },
      { return1y: 0.4, category: '封闭式', navDate: '2023-03-01' },
    ];
    expect(categoriesOf(await catalogueOf(funds), 'equity')).toEqual(['股票型', 'REITs']);
    expect(await ranking(funds, { category: 'REITs' })).toEqual([{ row: 0, rank: 1 }]);
    expect((await ranking(funds, { includesSilent: true }))[0]).toEqual({ row: 3, rank: 1 });
  });

  test('stops at 100', async () => {
    expect((await ranking(Array.from({ length: 150 }, (_, place) => ({ return1y: place / 100 })))).at(-1)).toEqual({
      row: 50,
      rank: 100,
    });
  });
});
