import { FirebaseError } from 'firebase/app';
import { expect, test, vi } from 'vitest';
import { uploadPendingReceipts, uploadReceipt } from '@/lib/learning/receipts';
import { memoryStorage } from '../support/memoryStorage';

const receipt = (proof) => ({ store: 'apple', productId: 'course.one', proof });
const refused = (reason) =>
  Object.assign(new FirebaseError('functions/failed-precondition', reason), { details: { reason } });
const newCourier = (fields) => ({
  uid: 'ann',
  storage: memoryStorage(),
  verify: vi.fn(async () => 'active'),
  finish: vi.fn(async () => {}),
  ...fields,
});

async function sentAtLaunch({ storage }, uid = 'ann') {
  const courier = newCourier({ storage, uid });
  await uploadPendingReceipts(courier);
  return courier.verify.mock.calls.map(([{ proof }]) => proof);
}

test('a confirmed receipt is finished with the store, and forgotten', async () => {
  const courier = newCourier();
  expect(await uploadReceipt(courier, receipt('a'))).toBe('active');
  expect(courier.finish).toHaveBeenCalledWith(receipt('a'));
  expect(await sentAtLaunch(courier)).toEqual([]);
});

test.each([
  ['unanswered', () => Promise.reject(new Error('offline'))],
  ['refused by a server that is set up wrongly', () => Promise.reject(refused('badReceipt'))],
  ['pending', async () => 'pending'],
])('receipts that are %s stay unfinished, and are sent again for their own user until confirmed', async (_, verify) => {
  const courier = newCourier({ verify });
  await Promise.allSettled(['a', 'b', 'a'].map((proof) => uploadReceipt(courier, receipt(proof))));
  expect(courier.finish).not.toHaveBeenCalled();
  expect([await sentAtLaunch(courier, 'bo'), await sentAtLaunch(courier), await sentAtLaunch(courier)]).toEqual([
    [],
    ['b', 'a'],
    [],
  ]);
});

test("another account's receipt is dropped, and does not hold up the rest", async () => {
  const courier = newCourier();
  courier.verify.mockRejectedValueOnce(refused('anotherAccount'));
  expect(await uploadPendingReceipts(courier, [receipt('a'), receipt('b')])).toHaveLength(1);
  expect(courier.finish.mock.calls).toEqual([[receipt('b')]]);
  expect(await sentAtLaunch(courier)).toEqual([]);
});

test('a purchase goes through on a full device, and when the store cannot be told', async () => {
  const fail = () => Promise.reject(new Error('no'));
  expect(await uploadReceipt(newCourier({ storage: { ...memoryStorage(), set: fail } }), receipt('a'))).toBe('active');
  const untold = newCourier({ finish: fail });
  expect([await uploadReceipt(untold, receipt('a')), await sentAtLaunch(untold)]).toEqual(['active', ['a']]);
});
