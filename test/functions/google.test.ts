import { expect, test } from 'vitest';
import { googleVerifier } from '@/backend/learning/stores/google';
import { newGooglePlay, newKeys } from '../support/googlePlay';
import { newPurchaseServer } from './support/purchases';

const CHANGED = { oneTimeProductNotification: { purchaseToken: 'token', sku: 'course.one' } };
const VOIDED = { voidedPurchaseNotification: { purchaseToken: 'token' } };

async function serverWithOrder(fields, settings) {
  const play = await newGooglePlay();
  const server = await newPurchaseServer('google', googleVerifier({ ...play.settings, ...settings }));
  play.sell('token', { obfuscatedExternalAccountId: server.annToken, ...fields });
  return { ...server, play, order: play.purchases.token };
}

test('a purchase that Google confirms is granted, and then acknowledged', async () => {
  const { send, access, order } = await serverWithOrder();
  expect([await send('ann', 'token'), await access('ann'), order.acknowledgementState]).toEqual([
    'active',
    'active',
    1,
  ]);
});

test("Google's 409 for a purchase that its notification has just acknowledged is no error", async () => {
  const play = await newGooglePlay();
  play.sell('token');
  const verify = () => googleVerifier(play.settings).verify({ productId: 'course.one', proof: 'token' });
  const [byNotification, byReceipt] = [await verify(), await verify()];
  await byNotification.acknowledge();
  await expect(byReceipt.acknowledge()).resolves.toBeUndefined();
});

test("a made-up token, a wrong product and another user's receipt are refused, and not acknowledged", async () => {
  const { send, order, purchases } = await serverWithOrder();
  for (const token of ['invented', '../tokens/token', 'token?', '..'])
    expect(await send('ann', token)).toBe('badReceipt');
  expect(await send('ann', 'token', { productId: 'course.two' })).toBe('badReceipt');
  expect(await send('bo', 'token')).toBe('anotherAccount');
  expect([order.acknowledgementState, await purchases('ann'), await purchases('bo')]).toEqual([0, [], []]);
});

test("another app's purchase is refused", async () => {
  const { send } = await serverWithOrder({}, { packageName: 'app.other' });
  expect(await send('ann', 'token')).toBe('badReceipt');
});

test('a pending payment opens nothing until Google says that it came through', async () => {
  const { send, notify, play, order, access } = await serverWithOrder({ purchaseState: 2 });
  expect([await send('ann', 'token'), await access('ann'), order.acknowledgementState]).toEqual([
    'pending',
    'pending',
    0,
  ]);
  order.purchaseState = 0;
  await notify(play.push(CHANGED));
  expect([await access('ann'), order.acknowledgementState]).toEqual(['active', 1]);
});

test("an outage at Google is a failure to try again, and not the receipt's fault", async () => {
  const { send, notify, play } = await serverWithOrder();
  play.failing = /purchases/;
  await expect(send('ann', 'token')).rejects.toThrow('Google Play answered 503');
  expect(await notify(play.push(VOIDED))).toBe(503);
});

test('a refund notification counts only once the API agrees, and then nothing lifts it', async () => {
  const { send, notify, play, access } = await serverWithOrder();
  await send('ann', 'token');
  expect([await notify(play.push(VOIDED)), await access('ann')]).toEqual([200, 'active']);
  play.voided.push('token');
  for (const hint of [VOIDED, CHANGED, VOIDED])
    expect([await notify(play.push(hint)), await access('ann')]).toEqual([200, 'refunded']);
  expect(await send('ann', 'token')).toBe('refunded');
});

test('a refund that the voided list does not show yet is found in the purchase itself', async () => {
  const { send, notify, play, order, access } = await serverWithOrder();
  await send('ann', 'token');
  order.purchaseState = 1;
  await notify(play.push(VOIDED));
  expect(await access('ann')).toBe('refunded');
});

test('a notification needs a current token that Google signed for our account and app', async () => {
  const { send, notify, play, access } = await serverWithOrder();
  await send('ann', 'token');
  play.voided.push('token');
  const wrongClaims = [
    { email: 'other@example.com' },
    { email_verified: false },
    { aud: 'app.other' },
    { iss: 'https://example.com' },
    { exp: 1 },
  ];
  const pushes = [
    ...wrongClaims.map((claims) => play.push(VOIDED, claims)),
    play.push(VOIDED, {}, newKeys()),
    { ...play.push(VOIDED), authorization: undefined },
  ];
  expect(await Promise.all(pushes.map(notify))).toEqual(pushes.map(() => 401));
  expect(await access('ann')).toBe('active');
});

test('the sweep reads every page of refunds, and remembers one whose receipt has not come yet', async () => {
  const { send, sweep, play, access } = await serverWithOrder();
  await send('ann', 'token');
  play.sell('late');
  play.voided.push('stranger', 'late', 'token');
  await sweep();
  expect([await access('ann'), await send('bo', 'late')]).toEqual(['refunded', 'refunded']);
});

test('the sweep finishes a pending payment and a failed acknowledgement, even if the refunds cannot be listed', async () => {
  const { send, sweep, play, order, access } = await serverWithOrder();
  play.sell('slow', { purchaseState: 2 });
  await send('bo', 'slow');
  play.purchases.slow.purchaseState = 0;
  play.failing = /acknowledge/;
  expect(await send('ann', 'token')).toBe('active');
  await expect(sweep()).rejects.toThrow();

  play.failing = /voided/;
  await expect(sweep()).rejects.toThrow();
  expect([await access('ann'), await access('bo')]).toEqual(['active', 'active']);
  expect([order.acknowledgementState, play.purchases.slow.acknowledgementState]).toEqual([1, 1]);

  play.failing = /tokens/;
  await expect(sweep()).resolves.toBeUndefined();
});

test('the sweep gives up on a pending payment that Google has forgotten', async () => {
  const { send, sweep, play } = await serverWithOrder();
  play.sell('slow', { purchaseState: 2 });
  await send('bo', 'slow');
  delete play.purchases.slow;
  await sweep();
  play.failing = /tokens/;
  await expect(sweep()).resolves.toBeUndefined();
});
