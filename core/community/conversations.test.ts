import { expect, test } from 'vitest';
import { splitAtLinks } from './links';
import { inThreadOrder } from './reply';
import { searchKeyOf } from './text';

test('a name has one search key, whatever its width, case, spacing or apostrophe', () => {
  const keys = ["Lin's mix", 'lin’s  mix', 'Ｌｉｎ＇ｓ\u3000ｍｉｘ', 'Lins\u200bMix'].map(searchKeyOf);
  expect(new Set(keys)).toEqual(new Set(['LINSMIX']));
});

test('an answer goes under what it answers, and stays in place if that is gone', () => {
  const replies = Object.entries({ a: null, b: 'a', c: 'a', d: 'b', e: 'gone', f: null });
  const ordered = inThreadOrder(replies.map(([id, parentId]) => ({ id, parentId })));
  expect(ordered.map(({ id }) => id).join('')).toBe('abdcef');
});

test.each([
  ['See https://ringwood.example/post/p1.', ['/post/p1']],
  ['看这个https://ringwood.example/backtest?mix=000001:60,000002:40，再说', ['/backtest?mix=000001:60,000002:40']],
  ['ringwood://fund/000001', ['/fund/000001']],
  ['https://ringwood.example.evil.test/post/p1', []],
  ['https://ringwood.example/account/delete', []],
  ['https://ringwood.example/post/../account/delete', []],
])('the links in %j open %j, and no text is lost', (text, paths) => {
  const parts = splitAtLinks(text, ['https://ringwood.example', 'ringwood:']);
  expect(parts.flatMap(({ path }) => path ?? [])).toEqual(paths);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
