import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { paths } from '@/core/common/documents/paths';
import { openRemoteStore } from '@/lib/ledger/remoteStore';
import { deviceOn } from '../support/device';
import { testSyncStories } from '../support/syncStories';
import { buy, opening, planOf } from '../support/trades';
import { serverApp, signedUpClient } from './support/clients';

async function newCloud(collection = COLLECTIONS.trades) {
  const { db, user, ensureUser } = await signedUpClient();
  await ensureUser({ displayName: 'Lin' });
  return { ...openRemoteStore(db, user.uid, collection), uid: user.uid };
}

testSyncStories(newCloud);

test.each([
  ['accounts', { id: 'bank', name: '招商银行', createdAt: 5 }],
  ['plans', planOf({ pausedOn: '2024-05-01' })],
  ['trades', opening('2024-03-01', { amount: 100, units: 80, accountId: 'bank', importedAt: 1_709_606_101_000 })],
])('every field of one of the %s reaches a second device', async (name, item) => {
  const collection = COLLECTIONS[name];
  const cloud = await newCloud(collection);
  const [phone, tablet] = [deviceOn(cloud, { collection }), deviceOn(cloud, { collection })];
  await phone.save(item);
  await phone.sync();
  await tablet.sync();
  expect(await tablet.trades()).toEqual([item]);
});

test("a banned user's ledger keeps working on the device, and syncs afterwards", async () => {
  const cloud = await newCloud();
  const [phone, tablet] = [deviceOn(cloud), deviceOn(cloud)];
  const banFor = (ms) =>
    getFirestore(serverApp())
      .doc(paths.user(cloud.uid))
      .update({ bannedUntil: Timestamp.fromMillis(Date.now() + ms) });
  await tablet.save(buy('2024-03-01', { amount: 100 }));
  await tablet.sync();

  await banFor(60_000);
  await phone.save(buy('2024-03-04', { amount: 100 }));
  await expect(phone.sync()).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await phone.trades()).toHaveLength(2);

  await banFor(-1);
  await phone.sync();
  await tablet.sync();
  expect(await tablet.trades()).toHaveLength(2);
});
