import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { paths } from '@/core/paths';
import { openCloud } from '@/lib/ledger/cloud';
import { deviceOn } from '../support/device';
import { testSyncStories } from '../support/syncStories';
import { buy } from '../support/trades';
import { serverApp, signedUpClient } from './world';

async function newCloud() {
  const { db, user, ensureUser } = await signedUpClient();
  await ensureUser({ displayName: 'Lin' });
  return { ...openCloud(db, user.uid), uid: user.uid };
}

testSyncStories(newCloud);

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
