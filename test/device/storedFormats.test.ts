import { expect, test } from 'vitest';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { deviceOn } from '../support/device';
import { storedOnDevice } from '../support/fixtures';
import { memoryStorage } from '../support/memoryStorage';

function itemsIn(version, collection, damaged = {}) {
  const rows = Object.entries(storedOnDevice(version)).map(([key, text]) => [key.replace(/^.*?\/.*?\//, ''), text]);
  const storage = memoryStorage({ rows: { ...Object.fromEntries(rows), ...damaged } });
  return deviceOn(null, { storage, uid: 'lin', collection }).trades();
}

test.each(Object.entries({ trades: 5, accounts: 2, plans: 1 }))(
  'the %s of version 3, which added checksums, open as those of version 2 do',
  async (name, count) => {
    const items = await itemsIn('v3', COLLECTIONS[name]);
    expect(items).toHaveLength(count);
    expect(items).toEqual(await itemsIn('v2', COLLECTIONS[name]));
  },
);

test('the unsynced trade of version 4, which added spares, opens from its chunk or from its spare', async () => {
  const trades = await itemsIn('v4', COLLECTIONS.trades);
  expect(trades).toMatchObject([{ date: '2024-03-01', amount: 150_000, units: 100_000 }]);
  expect(await itemsIn('v4', COLLECTIONS.trades, { 'ledger/v1/lin/0': 'null' })).toEqual(trades);
});
