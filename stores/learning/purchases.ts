import {
  BEGIN_CHECKOUT,
  ISSUE_ACCOUNT_TOKEN,
  VERIFY_RECEIPT,
  type Purchase,
  type PurchaseState,
  type Receipt,
} from '@/core/learning/purchase';
import { learningQueries } from '@/core/learning/queries';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { callServer } from '@/lib/common/firebase/calls';
import { userStorage } from '@/lib/common/device/deviceStorage';
import { serverReasonOf } from '@/lib/common/errors';
import type { Billing } from '@/lib/learning/billing';
import { uploadPendingReceipts, uploadReceipt, type ReceiptUploader } from '@/lib/learning/receipts';
import { fetchPage, type Cursor } from '@/lib/common/firebase/pages';
import { refreshShownData } from '@/lib/common/queries';
import { surroundings } from '@/lib/surroundings';
import { actAs, type Account } from '../user/session';

/** Why a payment has not opened its course. */
export type PurchaseError = 'unconfirmed' | 'unverified' | 'anotherAccount' | 'unknownProduct';

export type BuyOutcome = PurchaseState | PurchaseError | 'cancelled';

export interface RestoreResult {
  courseCount: number;
  error: PurchaseError | undefined;
  /** The store also has a purchase of a course that no longer exists. */
  hasUnknownProduct: boolean;
}

function uploaderOf(account: Account): ReceiptUploader {
  return {
    uid: account.uid,
    storage: userStorage,
    verify: (receipt) => actAs(account, () => callServer(VERIFY_RECEIPT, receipt)),
    finish: async (receipt) => surroundings.billing?.finish(receipt),
  };
}

function purchaseErrorOf(error: unknown): PurchaseError {
  const reason = serverReasonOf(error);
  return reason === 'anotherAccount' || reason === 'unknownProduct' ? reason : reason ? 'unverified' : 'unconfirmed';
}

export async function buyCourse(account: Account, billing: Billing, productId: string): Promise<BuyOutcome> {
  const accountToken = await actAs(account, () => callServer(ISSUE_ACCOUNT_TOKEN, null));
  const upload = (receipt: Receipt): Promise<BuyOutcome> =>
    uploadReceipt(uploaderOf(account), receipt).catch(purchaseErrorOf);

  // Nobody is asked to pay for what the store says that they have already paid for.
  const owned = (await billing.owned()).find((receipt) => receipt.productId === productId);
  const earlier = owned && (await upload(owned));
  if (earlier && earlier !== 'refunded') return earlier;

  await actAs(account, () => callServer(BEGIN_CHECKOUT, { productId }));
  const checkout = await billing.buy(productId, accountToken);
  if (checkout.outcome === 'cancelled') return 'cancelled';
  return checkout.receipt ? upload(checkout.receipt) : 'pending';
}

/** Sends these receipts, and any that the server has not confirmed yet. */
export async function sendReceipts(account: Account, receipts?: Receipt[]): Promise<PurchaseError[]> {
  return (await uploadPendingReceipts(uploaderOf(account), receipts)).map(purchaseErrorOf);
}

async function fetchOwnedCourseIds(uid: string, after: Cursor = null): Promise<string[]> {
  const { docs, next } = await fetchPage<Purchase<number>>(
    bindQuery(learningQueries.purchases, {}, paths.user(uid)),
    after,
  );
  const ids = docs.flatMap(({ state, courseId }) => (state === 'active' ? courseId : []));
  return next ? [...ids, ...(await fetchOwnedCourseIds(uid, next))] : ids;
}

export async function restorePurchases(account: Account): Promise<RestoreResult> {
  const errors = await sendReceipts(account, await surroundings.billing?.owned());
  const courseIds = await actAs(account, () => fetchOwnedCourseIds(account.uid));
  void refreshShownData();
  return {
    courseCount: new Set(courseIds).size,
    error: errors.find((error) => error !== 'unknownProduct'),
    hasUnknownProduct: errors.includes('unknownProduct'),
  };
}
