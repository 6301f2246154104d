import { expect, test } from 'vitest';
import { shortYuanChange } from './figures';

test.each([
  [0, '0', '0'],
  [-1, '-0.01', '-0.01'],
  [1235, '+12.4', '+12.4'],
  [999_949, '+9999', '+9999'],
  [999_950, '+10k', '+1万'],
  [-12_345_600, '-123k', '-12.3万'],
  [99_990_000, '+1M', '+100万'],
  [25e9, '+250M', '+2.5亿'],
])('%i fen fits a calendar cell as %s or %s', (fen, ...texts) => {
  expect(['en', 'zh'].map((language) => shortYuanChange(fen, language))).toEqual(texts);
});
