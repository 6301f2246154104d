import { FirebaseError } from 'firebase/app';
import { expect, test, vi } from 'vitest';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { isDenied, isUnsynced, liveItems } from '@/core/ledger/sync/merge';
import { chunkOf } from '@/core/ledger/sync/stored';
import { deviceOn } from '../support/device';
import { memoryRemoteStore } from '../support/memoryRemoteStore';
import { memoryStorage } from '../support/memoryStorage';
import { testSyncStories } from '../support/syncStories';
import { buy } from '../support/trades';

const newCloud = () => memoryRemoteStore(Date.now).connect();
const trade = (id) => buy('2024-03-01', { amount: 100, nav: 1, id });

const tradesOf = (count) => Array.from({ length: count }, (_, place) => trade(`t${place}`));
const SWITCH = ['out', 'in'].map((id) => ({ ...trade(id), switchId: 'out' }));
const DENIED = new FirebaseError('permission-denied', 'Missing or insufficient permissions.');

testSyncStories(newCloud);

test("if the rules' look-ups are not cached, flushes are halved until they pass, and a switch is never split", async () => {
  const server = memoryRemoteStore(Date.now);
  const cloud = server.connect();
  const legCounts = new Set();
  const flush = (request) => {
    legCounts.add(request.edits.filter(({ item }) => item.switchId).length);
    return 3 * request.edits.length + 1 > 20 ? Promise.reject(DENIED) : cloud.flush(request);
  };
  const device = deviceOn({ ...cloud, flush });
  await device.save(...tradesOf(250), ...SWITCH);
  await device.sync();
  expect([server.trades().length, legCounts]).toEqual([252, new Set([0, 2])]);
});

const withBadFee = (good) => ({ ...good, fee: -1 });

/** A device whose server denies every flush that would write a negative fee. */
function withStrictServer() {
  const server = memoryRemoteStore(Date.now, COLLECTIONS.trades, ({ item }) => {
    if (item.fee < 0) throw DENIED;
  });
  const cloud = server.connect();
  return { server, flush: vi.spyOn(cloud, 'flush'), device: deviceOn(cloud) };
}

test('a denied switch stays whole on the device, holds up no other trade, and syncs once it is corrected', async () => {
  const { server, device } = withStrictServer();
  await device.save(SWITCH[0], withBadFee(SWITCH[1]), ...tradesOf(250));
  expect([await device.sync(), server.trades().length]).toEqual([{ isFull: false }, 250]);
  device.restart();
  expect(liveItems((await device.stored()).filter(isDenied))).toMatchObject([{ id: 'in' }, { id: 'out' }]);
  await device.save(...SWITCH);
  await device.sync();
  expect([server.trades().length, (await device.stored()).filter(isUnsynced)]).toEqual([252, []]);
});

test('many denied trades cost a sync few requests, and the good ones among them still arrive', async () => {
  const { server, flush, device } = withStrictServer();
  await device.save(...tradesOf(60).map((each, place) => (place % 2 ? each : withBadFee(each))));
  for (let count = 0; count < 4; count++) await device.sync();
  flush.mockClear();
  await device.sync();
  expect([server.trades().length, flush.mock.calls.length, (await device.trades()).length]).toEqual([30, 11, 60]);
});

test('deleting a denied trade empties the outbox, whether or not the cloud had an earlier version', async () => {
  const { server, device } = withStrictServer();
  await device.save(trade('synced'));
  await device.sync();
  for (const id of ['synced', 'new']) await device.remove(withBadFee(trade(id)));
  await device.sync();
  await device.sync();
  expect((await device.stored()).filter(isUnsynced)).toEqual([]);
  expect(server.trades()).toMatchObject([{ item: { id: 'synced', fee: 0 }, deleted: true }]);
});

test('a switch that does not fit waits whole on the device, and syncs once a deletion makes room', async () => {
  const server = memoryRemoteStore(Date.now, { ...COLLECTIONS.trades, maxItems: 3 });
  const device = deviceOn(server.connect());
  await device.save(trade('a'), trade('b'));
  await device.sync();
  await device.save(...SWITCH);
  expect([await device.sync(), server.trades().length, (await device.trades()).length]).toEqual([
    { isFull: true },
    2,
    4,
  ]);
  await device.remove(trade('a'));
  expect([await device.sync(), liveItems(server.trades()).length]).toEqual([{ isFull: false }, 3]);
});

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
