import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { expect, test } from 'vitest';
import { readDoc } from '@/backend/common/documents';
import { runJob } from '@/backend/market/jobs/job';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { unpackFundSeries } from '@/core/market/navSeries';
import { paths } from '@/core/common/documents/paths';
import { openRemoteStore } from '@/lib/ledger/remoteStore';
import { deviceOn } from '../support/device';
import { csv, SMALL_FEED_NOW_MS } from '../support/feeds';
import { storedInFirestore, storedOnDevice } from '../support/fixtures';
import { memoryStorage } from '../support/memoryStorage';
import { publishFeed, scratchFolder } from '../support/scratch';
import { catalogueIn } from '@/dev/funds/catalogue';
import { guestClient, serverApp } from './support/clients';

async function restore(app, isWanted) {
  const db = getFirestore(app);
  const docs = Object.entries(storedInFirestore('v1', Timestamp.fromMillis)).filter(([docPath]) => isWanted(docPath));
  await Promise.all(docs.map(([docPath, doc]) => db.doc(docPath).set(doc)));
  return db;
}

test("a version 1 ledger in the cloud opens whole on a new device, can be edited, and takes an old device's unsent edit", async () => {
  const app = serverApp();
  await restore(app, (docPath) => docPath.startsWith('users/'));
  const login = { uid: 'lin', email: 'lin@example.com', password: randomUUID() };
  await getAuth(app).createUser(login);
  const { auth, db, call } = guestClient();
  await signInWithEmailAndPassword(auth, login.email, login.password);

  const device = deviceOn(openRemoteStore({ db, call }, 'lin', COLLECTIONS.trades));
  await device.sync();
  const trades = await device.trades();
  expect(trades.map(({ id, date, amount, units, nav, fee }) => [id, date, amount, units, nav, fee])).toEqual([
    ['bought', '2024-01-02', 301_500, 200_000, 15_000, 1500],
    ['paid', '2024-02-01', 20_000, 0, null, 0],
    ['parked', '2024-03-01', 2_000_000, 2_000_000, 10_000, 0],
    ['sold', '2024-03-04', 99_500, 100_000, 10_000, 500],
  ]);
  await device.remove(trades[1]);
  await device.sync();
  expect(await readDoc(getFirestore(app), 'users/lin/trades/paid')).toMatchObject({ deleted: true, rev: 8 });

  const rows = Object.entries(storedOnDevice('v1')).map(([key, text]) => [key.replace(/^(.+?\/){2}/, ''), text]);
  const storage = memoryStorage({ rows: Object.fromEntries(rows) });
  const old = deviceOn(openRemoteStore({ db, call }, 'lin', COLLECTIONS.trades), { storage, uid: 'lin' });
  await old.sync();
  await device.sync();
  expect(await device.trades()).toEqual(await old.trades());
  expect((await device.trades()).map(({ id, accountId }) => `${id} ${accountId}`)).toEqual([
    'bought default',
    'parked default',
    'pending default',
    'sold default',
  ]);
});

test('a version 1 market takes a new day, with none of the old files still in the feed', async () => {
  const db = await restore(serverApp(`demo-${randomUUID()}`), () => true);
  const folder = publishFeed(scratchFolder(), {
    'nav/2024-03-05.csv': csv('fundCode,date,nav', '000001,2024-03-05,1.1'),
  });
  await runJob('nightly', {
    db,
    feed: { read: (file) => readFile(path.join(folder, file)) },
    clock: () => SMALL_FEED_NOW_MS,
  });

  const { series } = unpackFundSeries(
    await readDoc(db, paths.navHistory('000001')),
    await readDoc(db, paths.navRecent('000001')),
  );
  expect(series).toMatchObject({
    navE4: [12_000, 15_000, 15_000, 9000, 10_000, 11_000],
    events: [{ dividendE8: 1e7 }, { splitE9: 2e9 }],
  });
  expect(await catalogueIn(db)).toMatchObject([{ dayReturn: 0.1, tenureYears: 10 }, { name: '柏川现金宝货币' }]);
});
