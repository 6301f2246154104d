import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { collectionPaths, toItemDoc } from '@/core/ledger/sync/stored';
import { paths } from '@/core/common/documents/paths';
import { fetchRevTotal, openRemoteStore } from '@/lib/ledger/remoteStore';
import { deviceOn } from '../support/device';
import { testSyncStories } from '../support/syncStories';
import { buy, opening, planOf } from '../support/trades';
import { serverApp, signedUpClient } from './support/clients';

async function newCloud(collection = COLLECTIONS.trades) {
  const { db, call, user, ensureUser } = await signedUpClient();
  await ensureUser({ displayName: 'Lin' });
  return { ...openRemoteStore({ db, call }, user.uid, collection), db, uid: user.uid };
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

test('50 accounts that 0.2.1 stored stay whole and can be edited, and a new one waits on the device for room', async () => {
  const collection = COLLECTIONS.accounts;
  const cloud = await newCloud(collection);
  const account = (id, name = id) => ({ id, name, createdAt: 0 });
  const old = Array.from({ length: 50 }, (_, place) => account(`old${place}`));
  const db = getFirestore(serverApp());
  const batch = db
    .batch()
    .set(db.doc(collectionPaths.counter(cloud.uid, 'accounts')), { rev: 50, at: Timestamp.now() });
  old.forEach((item, place) => {
    const version = { item, deleted: false, editId: 'old', editedAtMs: 0, overwritten: [] };
    const itemDoc = toItemDoc(version, { userId: cloud.uid, rev: place + 1 }, Timestamp.fromMillis);
    batch.set(db.collection(collectionPaths.items(cloud.uid, 'accounts')).doc(item.id), itemDoc);
  });
  await batch.commit();

  const [phone, tablet] = [deviceOn(cloud, { collection }), deviceOn(cloud, { collection })];
  const namesOn = async (device) => (await device.trades()).map(({ name }) => name);
  await phone.sync();
  await phone.save(account('new'), account('old49', 'renamed'), account('default', 'named'));
  expect(await phone.sync()).toEqual({ isFull: true });
  await tablet.sync();
  expect(await namesOn(tablet)).toEqual((await namesOn(phone)).filter((name) => name !== 'new'));
  expect([(await namesOn(phone)).length, await fetchRevTotal(cloud.db, cloud.uid)]).toEqual([52, 52]);

  for (const item of old.slice(0, 31)) await phone.remove(item);
  expect(await phone.sync()).toEqual({ isFull: true });
  await phone.remove(old[31]);
  expect(await phone.sync()).toEqual({ isFull: false });
  await tablet.sync();
  expect(await namesOn(tablet)).toEqual(await namesOn(phone));
  expect(await namesOn(tablet)).toHaveLength(20);
});

test('an edit that an undo overwrote raises its notice, even after the file is imported again', async () => {
  const cloud = await newCloud();
  const [phone, tablet] = [deviceOn(cloud), deviceOn(cloud)];
  const imported = buy('2024-03-01', { amount: 100, importedAt: 1 });
  await phone.save(imported);
  for (const device of [phone, tablet]) await device.sync();
  await tablet.save({ ...imported, fee: 7 });
  await tablet.sync();
  // The undo must be clearly the later edit, whatever the error in each device's clock offset.
  await getFirestore(serverApp())
    .doc(`${collectionPaths.items(cloud.uid, 'trades')}/${imported.id}`)
    .update({ editedAt: Timestamp.fromMillis(0) });
  await phone.remove(imported);
  await phone.sync();
  await phone.save(imported);
  for (const device of [phone, tablet]) await device.sync();
  expect([await tablet.trades(), await tablet.notices()]).toMatchObject([[imported], [{ item: { fee: 7 } }]]);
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
