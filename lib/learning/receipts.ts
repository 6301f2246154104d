import type { PurchaseState, Receipt } from '@/core/learning/purchase';
import { serverReasonOf } from '../common/errors';
import { newQueue } from '../common/taskQueue';
import type { KeyValue } from '../common/device/keyValue';

export interface ReceiptUploader {
  uid: string;
  storage: KeyValue;
  verify: (receipt: Receipt) => Promise<PurchaseState>;
  finish: (receipt: Receipt) => Promise<void>;
}

/** Sending the receipt again would get the same answer. */
const FINAL_REASONS = ['anotherAccount', 'unknownProduct'];

const enqueue = newQueue();

export function receiptsKeyOf(uid: string): string {
  return `receipts/v1/${uid}`;
}

async function pendingReceipts({ uid, storage }: ReceiptUploader): Promise<Receipt[]> {
  const [stored] = await storage.get([receiptsKeyOf(uid)]);
  return JSON.parse(stored ?? '[]') as Receipt[];
}

function setPending(uploader: ReceiptUploader, receipt: Receipt, isPending: boolean): Promise<void> {
  return enqueue(async () => {
    const others = (await pendingReceipts(uploader)).filter(({ proof }) => proof !== receipt.proof);
    const [key, pending] = [receiptsKeyOf(uploader.uid), isPending ? [...others, receipt] : others];
    await (pending.length > 0
      ? uploader.storage.set([[key, JSON.stringify(pending)]])
      : uploader.storage.remove([key]));
  });
}

/** The receipt stays on the device until the server has a settled purchase for it, or has rejected it for good. */
export async function uploadReceipt(uploader: ReceiptUploader, receipt: Receipt): Promise<PurchaseState> {
  // The receipt is sent even if the device has no room to store it.
  await setPending(uploader, receipt, true).catch(() => undefined);
  const state = await uploader.verify(receipt).catch(async (error: unknown) => {
    if (FINAL_REASONS.includes(serverReasonOf(error) ?? '')) await setPending(uploader, receipt, false);
    throw error;
  });
  // If this fails the purchase is still recorded, and the receipt is just sent again later.
  if (state !== 'pending')
    await Promise.allSettled([uploader.finish(receipt).then(() => setPending(uploader, receipt, false))]);
  return state;
}

/** Sends these receipts and those waiting on the device, each once. Returns the errors of those that failed. */
export async function uploadPendingReceipts(
  uploader: ReceiptUploader,
  owned: readonly Receipt[] = [],
): Promise<unknown[]> {
  const receipts = new Map([...owned, ...(await pendingReceipts(uploader))].map((receipt) => [receipt.proof, receipt]));
  const errors: unknown[] = [];
  for (const receipt of receipts.values()) await uploadReceipt(uploader, receipt).catch((error) => errors.push(error));
  return errors;
}
