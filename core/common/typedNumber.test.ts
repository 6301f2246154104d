import { expect, test } from 'vitest';
import { decimalText, readTypedNumber } from './typedNumber';

test.each([
  ['10000', 1_000_000],
  ['10,000', 1_000_000],
  ['1,200', 120_000],
  ['1,234,567.89', 123_456_789],
  ['10 000.5', 1_000_050],
  [' ¥1,200.00 ', 120_000],
  ['￥１２００．５元', 120_050],
  ['12。5', 1250],
  ['12,5', 1250],
  ['.5', 50],
  ['5.', 500],
  ['1.100', 110],
  ['1024.35', 102_435],
])('"%s" is read exactly', (typed, scaled) => {
  expect(readTypedNumber(typed, 2)).toEqual({ scaled });
});

test.each([
  ['', 'required'],
  ['  ', 'required'],
  ['abc', 'notANumber'],
  ['1e5', 'notANumber'],
  ['0.15％', 'percentForYuan'],
  ['1.2.3', 'notANumber'],
  ['1,23,456', 'notANumber'],
  ['1.234,56', 'notANumber'],
  ['1万', 'notANumber'],
  ['.', 'notANumber'],
  ['-5', 'negative'],
  ['1.005', 'tooManyDecimals'],
  ['1,0000', 'ambiguousComma'],
  ['1000,000', 'ambiguousComma'],
  ['9'.repeat(30), 'tooLarge'],
])('"%s" is refused as %s', (typed, error) => {
  expect(readTypedNumber(typed, 2)).toEqual({ error });
});

test('a NAV of "1,234" could be read two ways, so it is asked about', () => {
  expect(readTypedNumber('1,234', 4)).toEqual({ error: 'ambiguousComma' });
  expect(readTypedNumber('1,2345', 4)).toEqual({ scaled: 12_345 });
  expect(readTypedNumber('0,987', 4)).toEqual({ scaled: 9870 });
});

test('a stored figure fills a field with all its decimals', () => {
  expect([decimalText(5, 2), decimalText(123_450, 2), decimalText(15_000, 4)]).toEqual(['0.05', '1234.50', '1.5000']);
});

test.each([
  ['yuan', ['¥60', '60元']],
  ['units', ['60份']],
  ['percent', ['60%', '60％']],
  ['plain', []],
])('a field of %s takes only its own sign', (unit, taken) => {
  const typed = ['¥60', '60元', '60份', '60%', '60％'];
  expect(typed.filter((text) => readTypedNumber(text, 2, unit).scaled === 6000)).toEqual(taken);
});
