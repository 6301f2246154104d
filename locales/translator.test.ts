import { expect, test } from 'vitest';
import { en } from './en';
import { createTranslator } from './translator';
import { zh } from './zh';

const flat = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`),
  );

test('a Chinese sentence has the same blanks as its English one', () => {
  // English spells out "one", and the two languages count a fund's size in different units.
  const blanksOf = (words) =>
    flat(words)
      .filter(([key]) => !/_one$|Size$/.test(key))
      .map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]);
  expect(new Map(blanksOf(zh))).toEqual(new Map(blanksOf(en)));
});

test("a user's text goes into a sentence exactly as typed", () => {
  const name = '<b>A&B</b> $t(common.back) {{count}} $&';
  expect(createTranslator('en').t('home.greeting', { name })).toBe(`Hi, ${name}`);
});

test("no subject's words replace another's", () => {
  const files = import.meta.glob(['./en/**/*.ts', '!./en/index.ts', '!./en/methods/*.ts'], { eager: true });
  const keys = Object.values(files).flatMap((file) => Object.values(file).flatMap(Object.keys));
  expect(keys.filter((key, place) => keys.indexOf(key) !== place)).toEqual([]);
});
