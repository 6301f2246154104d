import { expect, test } from 'vitest';
import { shareClassOf, shortFundName } from './names';

test.each([
  ['松岳混合C', 'C'],
  ['松岳沪深300A', 'A'],
  ['松岳债券A/B(后端)', 'A/B(后端)'],
  ['松岳全球(QDII)美元现汇A', '美元现汇A'],
  ['松岳全球(QDII)C(人民币份额)', 'C(人民币份额)'],
  ['松岳全球美元(QDII)C', '美元(QDII)C'],
  ['松岳全球(QDII)(美元现汇)A', '(美元现汇)A'],
  ['松岳白酒(LOF)A', 'A'],
  ['松岳沪深300ETF', ''],
  ['松岳A股精选', ''],
])('the share class of %s is "%s"', (name, shareClass) => {
  expect(shareClassOf(name)).toBe(shareClass);
});

test('a shortened name keeps its share class, and a short one stays whole', () => {
  const names = ['松岳机遇三年持有期灵活配置混合C', '松岳机遇三年持有期灵活配置混合', '松岳沪深300ETF联接A'];
  expect(names.map((name) => shortFundName(name, 10))).toEqual([
    '松岳机遇三年持有…C',
    '松岳机遇三年持有期…',
    '松岳沪深300ETF联接A',
  ]);
});
