import { expect, test } from 'vitest';
import { nameLookupOfFunds } from './nameLookup';

const lookup = nameLookupOfFunds([
  { code: '1', name: '松岳新收益混合A' },
  { code: '2', name: '松岳新收益混合C', formerNames: '松岳保本C;松岳回报C' },
  { code: '3', name: '柏川恒生科技ETF发起式联接(QDII)人民币C' },
  { code: '4', name: '柏川恒生科技ETF发起式联接(QDII)美元C' },
  { code: '5', name: '柏川货币' },
  { code: '6', name: '柏川货币' },
]);

test.each([
  ['松岳新收益混合 ｃ', '2'],
  ['松岳回报C', '2'],
  ['松岳新收益灵活配置混合型证券投资基金A类', '1'],
  ['松岳新收益C', '2'],
  ['柏川恒生科技ETF联接C', '3'],
  ['柏川货币', '5,6'],
  ['松岳新收益混合', ''],
  ['松岳新收益债券C', ''],
  ['柏川恒生科技ETF', ''],
  ['基金', ''],
])('%s is the name of funds "%s"', (name, codes) => {
  expect(
    lookup
      .find(name)
      .map(({ code }) => code)
      .join(),
  ).toBe(codes);
});

test('a name with no class, or cut short, suggests the funds that it could be', () => {
  expect(
    ['松岳新收益', '柏川恒生科技ETF联…', '午饭'].map((name) => lookup.suggest(name).map(({ code }) => code)),
  ).toEqual([['1', '2'], ['3', '4'], []]);
});
