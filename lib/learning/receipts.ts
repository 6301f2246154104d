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

const inTurn = newQueue();

export function receiptsKeyOf(uid: string): string {
  return `receipts/v1/${uid}`;
}

async function keptReceipts({ uid, storage }: ReceiptUploader): Promise<Receipt[]> {
  const [stored] = await storage.get([receiptsKeyOf(uid)]);
  return JSON.parse(stored ?? '[]') as Receipt[];
}

function setKept(courier: ReceiptUploader, receipt: Receipt, isKept: boolean): Promise<void> {
  return inTurn(async () => {
    const others = (await keptReceipts(courier)).filter(({ proof }) => proof !== receipt.proof);
    const [key, kept] = [receiptsKeyOf(courier.uid), isKept ? [...others, receipt] : others];
    await (kept.length > 0 ? courier.storage.set([[key, JSON.stringify(kept)]]) : courier.storage.remove([key]));
  });
}

/** The receipt stays on the device until the server has a settled purchase for it, this user's or another's. */
export async function uploadReceipt(courier: ReceiptUploader, receipt: Receipt): Promise<PurchaseState> {
  // A full device must not stand between a buyer and the server.
  await setKept(courier, receipt, true).catch(() => undefined);
  const state = await courier.verify(receipt).catch(async (error: unknown) => {
    if (serverReasonOf(error) === 'anotherAccount') await setKept(courier, receipt, false);
    throw error;
  });
  // The purchase stands even if this fails, and the receipt is then simply sent again.
  if (state !== 'pending')
    await Promise.allSettled([courier.finish(receipt).then(() => setKept(courier, receipt, false))]);
  return state;
}

/** Sends these receipts and the kept ones, each once, and gives the errors of those that failed. */
export async function uploadPendingReceipts(
  courier: ReceiptUploader,
  owned: readonly Receipt[] = [],
): Promise<unknown[]> {
  const receipts = new Map([...owned, ...(await keptReceipts(courier))].map((receipt) => [receipt.proof, receipt]));
  const errors: unknown[] = [];
  for (const receipt of receipts.values()) await uploadReceipt(courier, receipt).catch((error) => errors.push(error));
  return errors;
}
