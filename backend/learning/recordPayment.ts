import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { HttpsError } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import type { Course } from '@/core/learning/course';
import {
  bestStateOf,
  entitlementPath,
  purchasePath,
  type Entitlement,
  type Purchase,
  type PurchaseState,
  type ReceiptErrorReason,
} from '@/core/learning/purchase';
import { learningQueries } from '@/core/learning/queries';
import { mergePaymentStatus, purchaseStateOf } from '@/core/learning/paymentStatus';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { isOpenAccount } from '@/core/user/user';
import { callError } from '../common/calls';
import { messageOf } from '../common/errors';
import { getDoc, getDocs, getFirstDoc, type TransactionContext } from './transactionReads';
import { readUser, storeAccountPath, transactionPath, type StoreAccount, type StoreTransaction } from './storeRecords';
import type { Sale, VerifiedPayment } from './stores/verifier';

export const receiptError: (reason: ReceiptErrorReason, message: string) => HttpsError = callError;

/**
 * The first of these with an open account: the purchase's present owner, the buyer that the store names, and the user
 * who sent the receipt.
 */
async function ownerOf(
  context: TransactionContext,
  { accountToken }: Sale,
  currentOwnerId?: string | null,
  senderId?: string,
): Promise<string | null> {
  const buyer = accountToken ? await getDoc<StoreAccount>(context, storeAccountPath(accountToken)) : { userId: null };
  // A token that this server never issued belongs to an account somewhere else.
  if (!buyer) return null;
  for (const uid of [currentOwnerId, buyer.userId, senderId])
    if (uid && isOpenAccount(await readUser(context, uid))) return uid;
  return null;
}

async function writePurchase(context: TransactionContext, purchase: Purchase<Timestamp>): Promise<void> {
  const { id, userId, productId } = purchase;
  const all = await getDocs<Purchase<Timestamp>>(
    context,
    bindQuery(learningQueries.purchasesOf, { productId }, paths.user(userId)),
  );
  const state = bestStateOf([purchase, ...all.filter((each) => each.id !== id)].map((each) => each.state));
  context.transaction.set(context.db.doc(purchasePath(userId, id)), purchase);
  context.transaction.set(context.db.doc(entitlementPath(userId, productId)), {
    productId,
    state,
  } satisfies Entitlement);
}

async function writePayment(
  context: TransactionContext,
  store: string,
  payment: VerifiedPayment,
  senderId?: string,
): Promise<StoreTransaction> {
  const { storeTxId } = payment;
  const ref = context.db.doc(transactionPath(store, storeTxId));
  const stored = await getDoc<StoreTransaction>(context, ref.path);
  const sale =
    payment.sale && payment.sale.orderedAtMs > (stored?.sale?.orderedAtMs ?? -1)
      ? payment.sale
      : (stored?.sale ?? null);
  const course =
    sale && (await getFirstDoc<Course<Timestamp>>(context, bindQuery(learningQueries.coursesSelling, sale)));
  // Apple may reuse a refunded transaction's id when the same Apple ID buys again, for any of its accounts here.
  const isResold = !!sale?.accountToken && !!stored?.sale && sale.accountToken !== stored.sale.accountToken;
  const userId = sale && course ? await ownerOf(context, sale, isResold ? null : stored?.userId, senderId) : null;
  if (senderId && !course) throw receiptError('unknownProduct', 'No course is sold as this product.');
  if (senderId && senderId !== userId)
    throw receiptError('anotherAccount', 'This purchase belongs to another account.');

  const status = mergePaymentStatus(stored ?? payment, payment);
  const state = purchaseStateOf(status);
  if (sale && course && userId) {
    const purchase: Purchase<Timestamp> = {
      id: ref.id,
      userId,
      productId: sale.productId,
      store,
      storeTxId,
      environment: sale.environment,
      state,
      at: Timestamp.fromMillis(sale.orderedAtMs),
      courseId: course.id,
      courseTitle: course.title,
    };
    const formerOwnerId = stored?.userId !== userId && stored?.userId;
    const revoked =
      formerOwnerId && isOpenAccount(await readUser(context, formerOwnerId))
        ? [{ ...purchase, userId: formerOwnerId, state: 'refunded' as const }]
        : [];
    await Promise.all([purchase, ...revoked].map((each) => writePurchase(context, each)));
  }
  const isOpen = state === 'pending' || (state === 'active' && payment.acknowledge !== undefined);
  const recorded: StoreTransaction = { ...status, store, storeTxId, sale, userId, isOpen };
  context.transaction.set(ref, recorded);
  return recorded;
}

/**
 * Records what a store has confirmed about a transaction, and updates its owner's purchase and entitlement in the same
 * commit. `senderId` is the user who sent the receipt, if one did.
 */
export async function recordPayment(
  db: Firestore,
  store: string,
  payment: VerifiedPayment,
  senderId?: string,
): Promise<PurchaseState> {
  const recorded = await db.runTransaction((transaction) =>
    writePayment({ db, transaction }, store, payment, senderId),
  );
  // A purchase that no account received is not acknowledged, so that the store refunds it.
  if (payment.acknowledge && recorded.isOpen && recorded.userId) {
    try {
      await payment.acknowledge();
      await db.doc(transactionPath(store, payment.storeTxId)).update({ isOpen: false });
    } catch (error) {
      // The buyer has their course, and the daily sweep acknowledges what is still open.
      if (!senderId) throw error;
      warn(`A purchase from ${store} is not acknowledged yet. ${messageOf(error)}`);
    }
  }
  return purchaseStateOf(recorded);
}
