import { expect, test } from 'vitest';
import { fundTermsOf, packCatalogue, unpackCatalogue } from './catalogue';
import { searchRows } from './search';

const funds = [
  { code: '510016', name: '云杉沪深300指数A', initials: 'YSHS300ZSA' },
  { code: '160135', name: '松岳高铁产业指数', initials: 'SYGTCYZS' },
  { code: '001601', name: '青禾全球精选(QDII)', initials: null },
  { code: '000300', name: '岳松稳健债券', initials: 'YSWJZQ' },
];
const catalogue = unpackCatalogue(packCatalogue(funds).map((packed) => ({ packed })));
const find = (text) => searchRows(fundTermsOf(catalogue), text).map((row) => catalogue.code[row]);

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

test('no text lists every fund by code', () => {
  expect(find('')).toEqual(['000300', '001601', '160135', '510016']);
});

test('the text is never a pattern', () => {
  expect([find('.*'), find('['), find('\\')]).toEqual([[], [], []]);
});
