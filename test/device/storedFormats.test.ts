import { expect, test } from 'vitest';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { deviceOn } from '../support/device';
import { storedOnDevice } from '../support/fixtures';
import { memoryRemoteStore } from '../support/memoryRemoteStore';
import { memoryStorage } from '../support/memoryStorage';
import { sellAll } from '../support/trades';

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

test('a device that pulled newer trades while it ran 0.2.1 gets back the fields that it dropped', async () => {
  const remote = memoryRemoteStore(Date.now).connect();
  const [newer, sold] = [deviceOn(remote), sellAll('2024-03-01', { id: 'p', switchId: 'p' })];
  await newer.save(sold);
  await newer.sync();
  const [{ editId }] = await newer.stored();
  const tuple = COLLECTIONS.trades.pack({ item: sold, deleted: false }).slice(0, 14);
  const rows = {
    'ledger/v1/user/0': JSON.stringify([[tuple, editId, 0, null, null]]),
    'ledger/v1/user/pulledRev': '1',
  };
  const upgraded = deviceOn(remote, { storage: memoryStorage({ rows }) });
  await upgraded.sync();
  upgraded.restart();
  expect(await upgraded.trades()).toEqual([sold]);
});
