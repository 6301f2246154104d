import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { eraseLearning } from '@/backend/learning/erase';
import { accountTokenOf } from '@/backend/learning/storeRecords';
import { appleVerifier } from '@/backend/learning/stores/apple';
import { configuredStores } from '@/backend/learning/stores/configured';
import { BOUGHT_AT_MS, BUNDLE_ID, encoded, newAppStore } from '../support/appStore';
import { commentOf } from '../support/learning';
import { newPurchaseServer } from './support/purchases';

const apple = await newAppStore();
const day = (count) => BOUGHT_AT_MS + count * 86_400_000;

async function appleServer() {
  const server = await newPurchaseServer('apple', appleVerifier(apple.settings));
  const stamp = { appAccountToken: server.annToken.toUpperCase() };
  const notifyOf = async (type, onDay, fields) =>
    server.notify(await apple.notification(type, day(onDay), { ...stamp, ...fields }));
  const refund = (onDay, type = 'REFUND') => notifyOf(type, onDay, { revocationDate: day(onDay) });
  return { ...server, stamp, notifyOf, refund, receipt: await apple.transaction(stamp) };
}

test('a signed transaction makes one purchase and its entitlement, however often it is sent', async () => {
  const { send, receipt, access, purchases, db, annToken } = await appleServer();
  expect([await send('ann', receipt), await send('ann', receipt)]).toEqual(['active', 'active']);
  expect(await purchases('ann')).toMatchObject([
    {
      userId: 'ann',
      productId: 'course.one',
      storeTxId: '1000',
      state: 'active',
      environment: 'production',
      courseId: 'one',
    },
  ]);
  expect(await access('ann')).toBe('active');
  expect(await accountTokenOf(db, 'ann')).toBe(annToken);
});

test("App Review's purchase unlocks the course, and is recorded as a test", async () => {
  const { send, purchases } = await appleServer();
  expect(await send('ann', await apple.transaction({ environment: 'Sandbox' }))).toBe('active');
  expect(await purchases('ann')).toMatchObject([{ environment: 'test' }]);
});

test.each([
  ['a wrong root', async () => (await newAppStore()).transaction()],
  [
    "a stranger's leaf under the real intermediate",
    async () => {
      const forger = await newAppStore();
      return forger.transaction({}, { x5c: apple.x5c.with(0, forger.x5c[0]) });
    },
  ],
  [
    'the real root put under a wrong chain',
    async () => {
      const forger = await newAppStore();
      return forger.transaction({}, { x5c: forger.x5c.with(2, apple.x5c[2]) });
    },
  ],
  ['a wrong bundle', () => apple.transaction({ bundleId: 'app.other' })],
  ['a wrong product', () => apple.transaction({ productId: 'course.two' })],
  [
    'an edited payload',
    async () =>
      (await apple.transaction({ productId: 'course.two' })).split('.').with(1, encoded(apple.usual)).join('.'),
  ],
  ['no signature', async () => (await apple.transaction({}, { alg: 'none' })).replace(/[^.]+$/, '')],
  ['a date after its certificates expired', () => apple.transaction({ signedDate: Date.UTC(2025, 5) })],
  ['a short chain', () => apple.transaction({}, { x5c: apple.x5c.slice(0, 1) })],
  ['no JWS in it', () => 'hello'],
])('a receipt with %s is refused', async (_, proofOf) => {
  const { send, purchases } = await appleServer();
  expect(await send('ann', await proofOf())).toBe('badReceipt');
  expect(await purchases('ann')).toEqual([]);
});

test.each(['1.2.840.113635.100.6.2.1', '1.2.840.113635.100.6.11.1', '2.5.29.19'])(
  'a chain under the right root is refused without extension %s',
  async (without) => {
    const developer = await newAppStore({ without });
    const { send } = await newPurchaseServer('apple', appleVerifier(developer.settings));
    expect(await send('ann', await developer.transaction())).toBe('badReceipt');
  },
);

test('a product that no course is sold as, and a store that is not set up, are refused', async () => {
  const { send, receipt } = await appleServer();
  const coins = { productId: 'coins' };
  expect(await send('ann', await apple.transaction(coins), coins)).toBe('unknownProduct');
  expect(await send('ann', receipt, { store: 'sandbox' })).toBe('storeNotSetUp');
});

test('a deployment has only the stores that its operator set up', () => {
  expect(configuredStores({ APPLE_BUNDLE_ID: BUNDLE_ID }).size).toBe(0);
  const env = { APPLE_BUNDLE_ID: BUNDLE_ID, APPLE_ROOT_CERTIFICATE: apple.settings.rootCertificate };
  expect([...configuredStores(env).keys()]).toEqual(['apple']);
});

test("another user's receipt is refused, before and after its buyer sends it", async () => {
  const { send, receipt, access } = await appleServer();
  expect([await send('bo', receipt), await send('ann', receipt), await send('bo', receipt)]).toEqual([
    'anotherAccount',
    'active',
    'anotherAccount',
  ]);
  const foreign = await apple.transaction({ originalTransactionId: '2', appAccountToken: randomUUID() });
  expect(await send('bo', foreign)).toBe('anotherAccount');
  expect(await access('bo')).toBeUndefined();
});

test('a purchase that names no account goes to one of two users who claim it at once', async () => {
  const [{ send }, receipt] = [await appleServer(), await apple.transaction()];
  // The emulator may fail the loser of a lock outright, and the app then sends its kept receipt again.
  const claim = (uid) => send(uid, receipt).catch(() => send(uid, receipt));
  expect((await Promise.all(['ann', 'bo'].map(claim))).sort()).toEqual(['active', 'anotherAccount']);
});

test.each(['REFUND', 'REVOKE'])('%s locks the course, and the replayed receipt does not open it', async (type) => {
  const { send, receipt, refund, access, purchases } = await appleServer();
  await send('ann', receipt);
  expect([await refund(1, type), await refund(1, type)]).toEqual([200, 200]);
  expect([await access('ann'), await send('ann', receipt), await access('ann')]).toEqual(Array(3).fill('refunded'));
  expect(await purchases('ann')).toMatchObject([{ state: 'refunded' }]);
});

test('a refund that arrives before the receipt still holds, even against a receipt signed later', async () => {
  const { send, refund, stamp } = await appleServer();
  await refund(1);
  expect(await send('ann', await apple.transaction({ ...stamp, signedDate: day(2) }))).toBe('refunded');
});

test('of notifications out of order, the newest wins', async () => {
  const { send, receipt, refund, notifyOf, access } = await appleServer();
  await send('ann', receipt);
  await notifyOf('REFUND_REVERSED', 2);
  await refund(1);
  expect(await access('ann')).toBe('active');
  await refund(3);
  await notifyOf('REFUND_REVERSED', 2);
  expect(await access('ann')).toBe('refunded');
});

test.each(['1000', '1001'])(
  'buying again as transaction %s opens the course, though the refund is repeated',
  async (originalTransactionId) => {
    const { send, refund, access, stamp } = await appleServer();
    await refund(1);
    await send(
      'ann',
      await apple.transaction({ ...stamp, originalTransactionId, purchaseDate: day(2), signedDate: day(2) }),
    );
    await refund(1);
    expect(await access('ann')).toBe('active');
  },
);

test("a forged notification, another app's and one of no interest change nothing", async () => {
  const { send, receipt, notify, notifyOf, access } = await appleServer();
  await send('ann', receipt);
  expect(await notify(await (await newAppStore()).notification('REFUND', day(1)))).toBe(401);
  expect(await notifyOf('REFUND', 1, { bundleId: 'app.other' })).toBe(401);
  expect(await notify({ body: {} })).toBe(401);
  expect(await notifyOf('REFUND_DECLINED', 1)).toBe(200);
  expect(await access('ann')).toBe('active');
});

test("the store's notice of a charge opens the course, though the phone never sent the receipt", async () => {
  const { notifyOf, access } = await appleServer();
  await notifyOf('ONE_TIME_CHARGE', 0);
  expect(await access('ann')).toBe('active');
});

test('deleting an account removes its comments and releases its purchases, while a refund is remembered', async () => {
  const { db, send, receipt, refund, stamp, purchases } = await appleServer();
  const second = await apple.transaction({ ...stamp, originalTransactionId: '2', productId: 'course.two' });
  await send('ann', second, { productId: 'course.two' });
  await refund(1);
  for (const uid of ['ann', 'bo']) await db.doc(`liveSessions/s1/comments/${uid}`).set(commentOf(uid, 0));

  await db.recursiveDelete(db.doc('users/ann'));
  await db.doc('users/ann').set({ deleted: true });
  await eraseLearning(db, 'ann');
  await refund(1);

  const ownersIn = async (name) => (await db.collectionGroup(name).get()).docs.map((each) => each.get('userId'));
  expect(await Promise.all(['comments', 'storeAccounts', 'storeTransactions'].map(ownersIn))).toEqual([
    ['bo'],
    [null],
    [null, null],
  ]);
  expect(await purchases('ann')).toEqual([]);
  expect([await send('bo', second, { productId: 'course.two' }), await send('bo', receipt)]).toEqual([
    'active',
    'refunded',
  ]);
});

test.each([true, false])(
  'another account that pays for a refunded transaction gets it (refund heard first: %s)',
  async (isFirst) => {
    const { send, receipt, refund, access, db } = await appleServer();
    await send('ann', receipt);
    if (isFirst) await refund(1);
    const again = { appAccountToken: await accountTokenOf(db, 'bo'), purchaseDate: day(2), signedDate: day(2) };
    await send('bo', await apple.transaction(again));
    await refund(1);
    expect(await send('ann', receipt)).toBe('anotherAccount');
    expect([await access('ann'), await access('bo')]).toEqual(['refunded', 'active']);
  },
);
