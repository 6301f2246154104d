import { expect, test } from 'vitest';
import { packCatalogueShard, unpackCatalogue } from './catalogue';
import { searchFunds, searchIndexOf } from './search';

const shards = [
  [
    { code: '510016', name: '云杉沪深300指数A', initials: 'YSHS300ZSA', type: 'index' },
    { code: '160135', name: '松岳高铁产业指数', initials: 'SYGTCYZS', type: 'index' },
  ],
  [
    { code: '001601', name: '青禾全球精选(QDII)', initials: null, type: 'qdii' },
    { code: '000300', name: '岳松稳健债券', initials: 'YSWJZQ', type: 'bond' },
  ],
];
const index = searchIndexOf(unpackCatalogue(shards.map((funds) => ({ packed: packCatalogueShard(funds) }))));
const find = (text, type = null) => searchFunds(index, { text, type }).map((row) => index.catalogue.code[row]);

test('a fund is found by its code, its name or its initials in any case', () => {
  expect([find('160135'), find('高铁'), find('sygt')]).toEqual([['160135'], ['160135'], ['160135']]);
});

test('a match at the start comes before one in the middle', () => {
  expect(find('1601')).toEqual(['160135', '001601']);
  expect(find('松')).toEqual(['160135', '000300']);
});

test('every word must match, in any order', () => {
  expect(find(' 300　云杉 ')).toEqual(['510016']);
});

test("a Chinese keyboard's full-width letters and brackets match", () => {
  expect(find('（ｑｄｉｉ）')).toEqual(['001601']);
});

test('no text lists every fund by code, and a type narrows the list', () => {
  expect(find('')).toEqual(['000300', '001601', '160135', '510016']);
  expect(find('', 'index')).toEqual(['160135', '510016']);
});

test('the text is never a pattern', () => {
  expect([find('.*'), find('['), find('\\')]).toEqual([[], [], []]);
});
