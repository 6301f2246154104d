import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../common/dates';
import { sizeWithin, FULL_IMAGE_LIMITS } from './photos';
import { hotAtMs, likeCountWith } from './post';
import { freeAtMs } from './quota';
import { packTag, unpackTag } from './tags';

test('a post a day old ties with a new one if it has four times the heat', () => {
  expect(hotAtMs(0, { likeCount: 1, replyCount: 1 })).toBe(24 * HOUR_MS);
  expect(hotAtMs(24 * HOUR_MS, { likeCount: 0, replyCount: 0 })).toBe(24 * HOUR_MS);
  expect(hotAtMs(0, { likeCount: 5000, replyCount: 0 })).toBeLessThan(7 * 24 * HOUR_MS);
});

test('my like is in the count exactly once, before and after the server counts it', () => {
  expect(likeCountWith({ likeCount: 4, countedAt: { likeCount: 10 } }, { at: 11 })).toBe(5);
  expect(likeCountWith({ likeCount: 5, countedAt: { likeCount: 12 } }, { at: 11 })).toBe(5);
});

test('the next post is allowed an hour after the tenth before it', () => {
  const times = { ...Array.from({ length: 10 }, (_, slot) => (slot < 3 ? slot + 10 : slot)) };
  expect(freeAtMs({ count: 13, times }, 'posts')).toBe(HOUR_MS + 3);
  expect(freeAtMs({ count: 1, times: { 0: 0 } }, 'posts')).toBeNull();
});

test('a long screenshot stays wide enough to read, and a small picture is not enlarged', () => {
  expect(sizeWithin({ width: 1080, height: 7000 }, FULL_IMAGE_LIMITS.maxPixels)).toEqual({ width: 544, height: 3527 });
  expect(sizeWithin({ width: 30, height: 20 }, FULL_IMAGE_LIMITS.maxPixels)).toEqual({ width: 30, height: 20 });
});

test("a tag keeps any manager's id, and a malformed one does not throw", () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (id) => {
      const tag = { kind: 'manager', id, name: 'A/B' };
      expect(unpackTag(packTag(tag))).toEqual(tag);
    }),
    { seed: 5 },
  );
  expect(unpackTag('manager/%zz/Name').name).toBe('Name');
});
