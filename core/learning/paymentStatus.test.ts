import { assert, property, shuffledSubarray } from 'fast-check';
import { expect, test } from 'vitest';
import { bestStateOf } from './purchase';
import { mergePaymentStatus, FINAL_REFUND, purchaseStateOf, type PaymentStatus } from './paymentStatus';

const pending: PaymentStatus = { paidAtMs: null, ruling: null };
const paid = (paidAtMs: number): PaymentStatus => ({ paidAtMs, ruling: null });
const refund = (atMs: number): PaymentStatus => ({ paidAtMs: 10, ruling: { signedAtMs: atMs, revokedAtMs: atMs } });
const reversal = (atMs: number): PaymentStatus => ({ paidAtMs: 10, ruling: { signedAtMs: atMs, revokedAtMs: null } });

test.each([
  ['an awaited payment', [pending], 'pending'],
  ['a payment that came through', [pending, paid(10)], 'active'],
  ['a refund', [pending, paid(10), refund(20)], 'refunded'],
  ['a refund that was reversed', [paid(10), refund(20), reversal(30)], 'active'],
  ['a second refund', [paid(10), refund(20), reversal(30), refund(40)], 'refunded'],
  ['a refund and a reversal signed at one instant', [refund(20), reversal(20)], 'refunded'],
  ['buying again after a refund', [paid(10), refund(20), paid(30)], 'active'],
  ['a final refund', [{ paidAtMs: null, ruling: FINAL_REFUND }, paid(9e12), reversal(9e12)], 'refunded'],
])('%s ends the same however its news is repeated and ordered', (_, news, state) => {
  const twice = [...news, ...news];
  assert(
    property(shuffledSubarray(twice, { minLength: twice.length }), (statuses) => {
      expect(purchaseStateOf(statuses.reduce(mergePaymentStatus))).toBe(state);
    }),
    { seed: 7, numRuns: 50 },
  );
});

test('a course stays open while any purchase of it is active', () => {
  expect(bestStateOf(['refunded', 'active', 'pending'])).toBe('active');
  expect(bestStateOf(['refunded', 'pending'])).toBe('pending');
  expect(bestStateOf(['refunded'])).toBe('refunded');
});
