import { expect, test, vi } from 'vitest';
import { fingerprintOf } from '@/core/common/documents/fingerprint';
import { openMarketCache, CACHE_RANK } from '@/lib/market/cache';
import { memoryStorage } from '../support/memoryStorage';

const kilobyte = ['x'.repeat(998)];

async function cachedNames(cache, names) {
  const docs = await Promise.all(names.map((name) => cache.read(name)));
  return names.filter((_, index) => docs[index]);
}

test('over its cap, browsed screens go first, oldest first, then the catalogue', async () => {
  const cache = openMarketCache(memoryStorage(), 4000);
  const names = ['calendar', 'catalogue', 'older', 'newer'];
  const ranks = [CACHE_RANK.essential, CACHE_RANK.catalogue, CACHE_RANK.browsed, CACHE_RANK.browsed];
  for (const [index, name] of names.entries()) await cache.write(name, ranks[index], kilobyte);

  await cache.write('first price', CACHE_RANK.essential, kilobyte);
  expect(await cachedNames(cache, names)).toEqual(['calendar', 'catalogue', 'newer']);
  await cache.write('more prices', CACHE_RANK.essential, [...kilobyte, ...kilobyte]);
  expect(await cachedNames(cache, names)).toEqual(['calendar']);
});

test("browsing never pushes out the ledger's prices, though a fund's own screen wrote them", async () => {
  const cache = openMarketCache(memoryStorage(), 1000);
  await cache.markEssential(['held']);
  await cache.write('held', CACHE_RANK.browsed, kilobyte);
  await cache.write('browsed', CACHE_RANK.browsed, kilobyte);
  expect(await cachedNames(cache, ['held', 'browsed'])).toEqual(['held']);
});

test('the cap counts bytes, so Chinese text counts three times', async () => {
  const cache = openMarketCache(memoryStorage(), 1000);
  await cache.write('names', CACHE_RANK.catalogue, ['年'.repeat(400)]);
  expect(await cache.read('names')).toBeUndefined();
});

test('an entry that cannot fit evicts nothing', async () => {
  const cache = openMarketCache(memoryStorage(), 2500);
  await cache.write('calendar', CACHE_RANK.essential, kilobyte);
  await cache.write('browsed', CACHE_RANK.browsed, kilobyte);
  await cache.write('catalogue', CACHE_RANK.catalogue, [...kilobyte, ...kilobyte]);
  expect(await cachedNames(cache, ['calendar', 'browsed', 'catalogue'])).toEqual(['calendar', 'browsed']);
});

test("the lists of managers and stocks never push out the funds' catalogue", async () => {
  const cache = openMarketCache(memoryStorage(), 1500);
  await cache.write('catalogue', CACHE_RANK.catalogue, kilobyte);
  await cache.write('managers', CACHE_RANK.lists, kilobyte);
  expect(await cachedNames(cache, ['catalogue', 'managers'])).toEqual(['catalogue']);
});

test('only the documents that changed are written again, unless the entry was found damaged', async () => {
  const storage = memoryStorage();
  const cache = openMarketCache(storage);
  await cache.write('catalogue', CACHE_RANK.catalogue, ['names', 'monday']);
  const set = vi.spyOn(storage, 'set');
  await cache.write('catalogue', CACHE_RANK.catalogue, ['names', 'tuesday']);
  expect(set.mock.lastCall[0].map(([key]) => key)).toEqual(['market/v1/index', 'market/v1/catalogue/1']);

  storage.map.set('market/v1/catalogue/0', '"games"');
  expect(await cache.read('catalogue')).toBeUndefined();
  await cache.write('catalogue', CACHE_RANK.catalogue, ['names', 'tuesday']);
  expect(await cache.read('catalogue')).toEqual(['names', 'tuesday']);
});

test('an entry that 0.2.1 wrote, with one checksum for all its documents, is read and still checked', async () => {
  const index = [{ name: 'fund', rank: CACHE_RANK.browsed, docCount: 2, ...fingerprintOf('12') }];
  const rows = { 'market/v1/index': JSON.stringify(index), 'market/v1/fund/0': '1', 'market/v1/fund/1': '2' };
  const storage = memoryStorage({ rows });
  expect(await openMarketCache(storage).read('fund')).toEqual([1, 2]);
  storage.map.set('market/v1/fund/1', '3');
  expect(await openMarketCache(storage).read('fund')).toBeUndefined();
});

test('on a full device it gives way to the ledger, and only as far as it must', async () => {
  const storage = memoryStorage({ capacity: 2500 });
  const cache = openMarketCache(storage);
  await cache.write('calendar', CACHE_RANK.essential, kilobyte);
  await cache.write('browsed', CACHE_RANK.browsed, kilobyte);

  await cache.makingRoomFor(() => storage.set([['ledger', kilobyte[0]]]));
  expect([storage.map.has('ledger'), await cachedNames(cache, ['calendar', 'browsed'])]).toEqual([true, ['calendar']]);
  await expect(cache.makingRoomFor(() => storage.set([['huge', 'x'.repeat(9000)]]))).rejects.toThrow('full');
});

test('a damaged value or index reads as nothing cached, and caching carries on', async () => {
  const storage = memoryStorage();
  const cache = openMarketCache(storage);
  await cache.write('fund', CACHE_RANK.browsed, [{ nav: 1 }]);
  for (const damaged of ['{"na', '{"nav":7}', '{}', 'null', '']) {
    storage.map.set('market/v1/fund/0', damaged);
    expect(await cache.read('fund')).toBeUndefined();
  }

  storage.map.set('market/v1/index', '{}');
  await cache.write('fund', CACHE_RANK.browsed, [{ nav: 2 }]);
  expect(await cache.read('fund')).toEqual([{ nav: 2 }]);
});
