import { array, assert, asyncProperty, boolean, constantFrom, integer, record, string } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { catalogueOf, withDefaults } from '@/test/support/catalogue';
import { groupBy } from '../../common/collections/groupBy';
import { companiesOf, searchFunds } from './fundSearch';
import { listSearch } from './search';

const catalogue = await catalogueOf(
  [
    ['510016', '云杉沪深300指数A', 'YSHS300ZSA', 1, { family: '510016', company: '云杉基金' }],
    ['510017', '云杉沪深300指数C', 'YSHS300ZSC', 2, { family: '510016', company: '云杉基金' }],
    ['510020', '松岳沪深300ETF', 'SYHS300ETF', 2.5, { company: '松岳基金' }],
    ['510030', '柏川沪港深精选300', 'BCHGSJX300', 50],
    ['510040', '枫溪沪深300', 'FXHS300', 99, { navDate: '2023-06-01', company: '枫溪基金' }],
    ['160135', '松岳中证白酒指数', 'SYZZBJZS', 9, { formerNames: '松岳高铁分级;松岳保本', company: '松岳基金' }],
    ['001601', '长青银行成长策略(QDII)', null, null],
  ].map(([code, name, initials, sizeBn, more]) => ({ code, name, initials, sizeBn, ...more })),
  { people: ['曾明'], others: ['五 粮 液', '西安银行'] },
);

function find(text, preferredCodes) {
  const { rows, fundAt } = searchFunds(catalogue, text, preferredCodes);
  return rows.map((row) => fundAt(row).code);
}

test.each(['160135', '１６０１３５', '白酒', '松岳白酒', ' 松岳　白 酒 ', 'sybj', 'SYZZBJ'])(
  '%s finds its fund',
  (text) => {
    expect(find(text)).toEqual(['160135']);
  },
);

test('the characters must come in order, and within one of the code, the name and the initials', () => {
  expect([find('白酒松岳'), find('160135sy'), find('指数a云杉')]).toEqual([[], [], []]);
});

test('unbroken matches come first, then the larger family by its total size, and silent funds last', () => {
  expect(find('沪深300')).toEqual(['510017', '510020', '510030', '510040']);
});

test("a family's row shows the class that matched, or else a preferred one, or else the largest", () => {
  expect([find('510016'), find('云杉a'), find('云杉', ['510016']), find('云杉')].flat()).toEqual([
    '510016',
    '510016',
    '510016',
    '510017',
  ]);
  expect(find('510017', ['510016'])).toEqual(['510017']);
  const { rows, fundAt } = searchFunds(catalogue, '云杉');
  expect(fundAt(rows[0]).otherClasses).toMatchObject([{ code: '510016' }]);
});

test('of two classes of one size, the one in yuan stands for the family', async () => {
  const twins = await catalogueOf(['USD', null].map((currency) => ({ family: 'a', sizeBn: 5, currency })));
  expect(searchFunds(twins, '松岳').fundAt(0).code).toBe('100001');
});

test('a former name matches only unbroken', () => {
  expect([find('高铁分级'), find('松岳分级'), find('分级松岳')]).toEqual([['160135'], [], []]);
});

describe('pinyin', () => {
  test.each(['baijiu', "zhong'zheng bai", 'songyuezhongzhen', 'songyuezh', '中证baijiu'])('%s matches', (text) => {
    expect(find(text)).toEqual(['160135']);
  });

  test('matches only unbroken and from the start of a syllable', () => {
    expect([find('songyuebaijiu'), find('aijiu')]).toEqual([[], []]);
  });

  test('runs on into digits and Latin letters', () => {
    expect(find('hushen300etf')).toEqual(['510020']);
  });

  test.each(['changqingyinhang', 'chengzhangcelue', 'celve', 'cqyhcz', 'cqcl', '（ｑｄｉｉ）'])(
    '%s finds a fund with no initials, whose characters have several readings',
    (text) => expect(find(text)).toEqual(['001601']),
  );

  test('that can be read in countless ways is still answered', () => {
    expect(find('xian'.repeat(200))).toEqual([]);
  });
});

test('no text lists every family by size', () => {
  expect(find('')).toEqual(['510030', '160135', '510017', '510020', '001601', '510040']);
});

test('a company has its active families, the largest first', () => {
  expect(companiesOf(catalogue).map(({ name, rows }) => [name, ...rows.map((row) => catalogue.code[row])])).toEqual([
    ['松岳基金', '160135', '510020'],
    ['云杉基金', '510016'],
  ]);
});

test.each([
  ['五粮液', '五 粮 液'],
  ['wly', '五 粮 液'],
  ['wuliangye', '五 粮 液'],
  ['xian', '西安银行'],
  ['xi’an', '西安银行'],
  ['zengming', '曾明'],
])('in any other list, %s finds %s', (text, name) => {
  const search = listSearch(['两\n行', '西安银行', '五 粮 液', '曾明'], (item) => [item], catalogue.syllables);
  expect(search(text).items).toEqual([name]);
});

test('the search agrees with a naive one', async () => {
  const text = (maxLength) => string({ unit: constantFrom(...'甲乙丙1-'), minLength: 1, maxLength });
  const fund = record({
    name: text(7),
    initials: text(4),
    family: constantFrom(...'abcdefgh'),
    sizeBn: integer({ min: 0, max: 9 }),
    isSilent: boolean(),
  });
  const agrees = async (generated, query) => {
    const funds = withDefaults(generated.map((each) => (each.isSilent ? { ...each, navDate: '2023-06-01' } : each)));
    const naive = [...groupBy(funds, ({ family }) => family)]
      .map(([family, classes]) => {
        const texts = classes.flatMap(({ code, name, initials }) => [code, name, initials]);
        return {
          family,
          isMatch: texts.some((each) => new RegExp([...query].join('.*')).test(each)),
          isUnbroken: texts.some((each) => each.includes(query)),
          isSilent: classes.every(({ isSilent }) => isSilent),
          sizeBn: classes.reduce((total, { sizeBn }) => total + sizeBn, 0),
        };
      })
      .filter(({ isMatch }) => isMatch)
      .sort((a, b) => a.isSilent - b.isSilent || b.isUnbroken - a.isUnbroken || b.sizeBn - a.sizeBn);
    const { rows, fundAt } = searchFunds(await catalogueOf(funds), query);
    expect(rows.map((row) => fundAt(row).family)).toEqual(naive.map(({ family }) => family));
  };
  await assert(asyncProperty(array(fund, { maxLength: 15 }), text(3), agrees), { seed: 16, numRuns: 200 });
});
