import { FirebaseError } from 'firebase/app';
import { expect, test, vi } from 'vitest';
import { uploadPendingReceipts, uploadReceipt } from '@/lib/learning/receipts';
import { memoryStorage } from '../support/memoryStorage';

const receipt = (proof) => ({ store: 'apple', productId: 'course.one', proof });
const refused = (reason) =>
  Object.assign(new FirebaseError('functions/failed-precondition', reason), { details: { reason } });
const newUploader = (fields) => ({
  uid: 'ann',
  storage: memoryStorage(),
  verify: vi.fn(async () => 'active'),
  finish: vi.fn(async () => {}),
  ...fields,
});

async function sentAtLaunch({ storage }, uid = 'ann') {
  const uploader = newUploader({ storage, uid });
  await uploadPendingReceipts(uploader);
  return uploader.verify.mock.calls.map(([{ proof }]) => proof);
}

test('a confirmed receipt is finished with the store, and forgotten', async () => {
  const uploader = newUploader();
  expect(await uploadReceipt(uploader, receipt('a'))).toBe('active');
  expect(uploader.finish).toHaveBeenCalledWith(receipt('a'));
  expect(await sentAtLaunch(uploader)).toEqual([]);
});

test.each([
  ['unanswered', () => Promise.reject(new Error('offline'))],
  ['refused by a server that is set up wrongly', () => Promise.reject(refused('badReceipt'))],
  ['pending', async () => 'pending'],
])('receipts that are %s stay unfinished, and are sent again for their own user until confirmed', async (_, verify) => {
  const uploader = newUploader({ verify });
  await Promise.allSettled(['a', 'b', 'a'].map((proof) => uploadReceipt(uploader, receipt(proof))));
  expect(uploader.finish).not.toHaveBeenCalled();
  expect([await sentAtLaunch(uploader, 'bo'), await sentAtLaunch(uploader), await sentAtLaunch(uploader)]).toEqual([
    [],
    ['b', 'a'],
    [],
  ]);
});

test("another account's receipt is dropped, and does not hold up the rest", async () => {
  const uploader = newUploader();
  uploader.verify.mockRejectedValueOnce(refused('anotherAccount'));
  expect(await uploadPendingReceipts(uploader, [receipt('a'), receipt('b')])).toHaveLength(1);
  expect(uploader.finish.mock.calls).toEqual([[receipt('b')]]);
  expect(await sentAtLaunch(uploader)).toEqual([]);
});

test('a purchase goes through on a full device, and when the store cannot be told', async () => {
  const fail = () => Promise.reject(new Error('no'));
  expect(await uploadReceipt(newUploader({ storage: { ...memoryStorage(), set: fail } }), receipt('a'))).toBe('active');
  const untold = newUploader({ finish: fail });
  expect([await uploadReceipt(untold, receipt('a')), await sentAtLaunch(untold)]).toEqual(['active', ['a']]);
});
