import { expect, test } from 'vitest';
import { chunkOf } from '@/core/ledger/sync/stored';
import { deviceOn } from '../support/device';
import { memoryRemoteStore } from '../support/memoryRemoteStore';
import { memoryStorage } from '../support/memoryStorage';
import { testSyncStories } from '../support/syncStories';
import { buy } from '../support/trades';

const newCloud = () => memoryRemoteStore(Date.now).connect();
const trade = (id) => buy('2024-03-01', { amount: 100, nav: 1, id });

testSyncStories(newCloud);

test('the next person on a device sees nothing of the last, whose unsynced trades wait for them', async () => {
  const storage = memoryStorage();
  await deviceOn(newCloud(), { storage, uid: 'first' }).save(trade('a'));
  expect(await deviceOn(newCloud(), { storage, uid: 'second' }).trades()).toEqual([]);
  expect(await deviceOn(newCloud(), { storage, uid: 'first' }).stored()).toMatchObject([{ unsent: {} }]);
});

test("two tabs that share storage keep each other's trades", async () => {
  const storage = memoryStorage();
  const [left, right] = [deviceOn(newCloud(), { storage }), deviceOn(newCloud(), { storage })];
  await Promise.all([left.trades(), right.trades()]);
  expect(chunkOf('a')).toBe(chunkOf('q'));
  await left.save(trade('a'));
  await right.save(trade('q'));
  expect(await left.trades()).toHaveLength(2);
});

test('a damaged chunk is put aside, and its trades come back from the cloud', async () => {
  const storage = memoryStorage();
  const device = deviceOn(newCloud(), { storage });
  await device.save(trade('a'), trade('b'));
  await device.sync();
  storage.map.set(`ledger/v1/user/${chunkOf('a')}`, '[[["a","0000');

  expect(await device.trades()).toMatchObject([{ id: 'b' }]);
  await device.sync();
  expect(await device.trades()).toHaveLength(2);
  expect([...storage.map.values()]).toContain('[[["a","0000');
});

test('a changed digit in a stored trade is never shown, and an unsynced trade beside it is kept', async () => {
  const storage = memoryStorage();
  const device = deviceOn(newCloud(), { storage });
  await device.save(trade('a'));
  await device.sync();
  await device.save(trade('q'));
  const key = `ledger/v1/user/${chunkOf('a')}`;
  storage.map.set(key, storage.map.get(key).replace(',10000,', ',70000,'));

  expect(await device.trades()).toMatchObject([{ id: 'q' }]);
  await device.sync();
  expect(await device.trades()).toMatchObject([
    { id: 'a', amount: 10_000 },
    { id: 'q', amount: 10_000 },
  ]);
});

test.each([
  ['a changed digit', (text) => text.replace(',10000,', ',70000,')],
  ['a cut', (text) => text.slice(0, -9)],
])('a trade that only this device has outlasts %s in its chunk', async (_, damaged) => {
  const [storage, cloud, only] = [memoryStorage(), memoryRemoteStore(Date.now), trade('a')];
  const device = deviceOn(cloud.connect(), { storage });
  await device.save(only);
  const key = `ledger/v1/user/${chunkOf('a')}`;
  storage.map.set(key, damaged(storage.map.get(key)));
  await device.sync();

  const other = deviceOn(cloud.connect());
  await other.sync();
  expect([await device.trades(), await other.trades()]).toMatchObject([[only], [only]]);
  expect([...storage.map.keys()].join()).not.toContain('spare');
});

test.each([300, 420])(
  'a device with room for %i characters saves a trade, and drops the older spare',
  async (capacity) => {
    const storage = memoryStorage({ capacity });
    const device = deviceOn(newCloud(), { storage });
    await device.save(trade('a'));
    expect(storage.map.size).toBe(2);
    await device.save(trade('q'));
    expect([storage.map.size, (await device.trades()).length]).toEqual([1, 2]);
  },
);

test('a save that the device has no room for fails, and changes nothing', async () => {
  const device = deviceOn(newCloud(), { storage: memoryStorage({ capacity: 170 }) });
  await device.save(trade('a'));
  await expect(device.save(trade('q'))).rejects.toThrow('full');
  expect(await device.trades()).toMatchObject([{ id: 'a' }]);
});
