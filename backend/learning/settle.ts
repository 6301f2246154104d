import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { HttpsError } from 'firebase-functions/https';
import type { Course } from '@/core/learning/course';
import {
  bestStateOf,
  entitlementPath,
  purchasePath,
  type Entitlement,
  type Purchase,
  type PurchaseState,
  type ReceiptRefusal,
} from '@/core/learning/purchase';
import { learningQueries } from '@/core/learning/queries';
import { combined, stateOf } from '@/core/learning/paymentStatus';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { isOpenAccount } from '@/core/user/user';
import { refusal } from '../common/calls';
import { docIn, docsIn, firstIn, type TransactionContext } from './reading';
import { readUser, storeAccountPath, transactionPath, type StoreAccount, type StoreTransaction } from './storeRecords';
import type { Sale, StoreReport } from './stores/verifier';

export const receiptRefusal: (reason: ReceiptRefusal, message: string) => HttpsError = refusal;

/** Its present owner, else the account that the store says bought it, else whoever claims it. Closed accounts give way. */
async function ownerOf(
  work: TransactionContext,
  { accountToken }: Sale,
  holder?: string | null,
  claimant?: string,
): Promise<string | null> {
  const buyer = accountToken ? await docIn<StoreAccount>(work, storeAccountPath(accountToken)) : { userId: null };
  // A token that this server never issued belongs to an account somewhere else.
  if (!buyer) return null;
  for (const uid of [holder, buyer.userId, claimant]) if (uid && isOpenAccount(await readUser(work, uid))) return uid;
  return null;
}

async function writePurchase(work: TransactionContext, purchase: Purchase<Timestamp>): Promise<void> {
  const { id, userId, productId } = purchase;
  const all = await docsIn<Purchase<Timestamp>>(
    work,
    bindQuery(learningQueries.purchasesOf, { productId }, paths.user(userId)),
  );
  const state = bestStateOf([purchase, ...all.filter((each) => each.id !== id)].map((each) => each.state));
  work.transaction.set(work.db.doc(purchasePath(userId, id)), purchase);
  work.transaction.set(work.db.doc(entitlementPath(userId, productId)), { productId, state } satisfies Entitlement);
}

async function record(
  work: TransactionContext,
  store: string,
  report: StoreReport,
  claimant?: string,
): Promise<StoreTransaction> {
  const { storeTxId } = report;
  const ref = work.db.doc(transactionPath(store, storeTxId));
  const known = await docIn<StoreTransaction>(work, ref.path);
  const sale =
    report.sale && report.sale.orderedAtMs > (known?.sale?.orderedAtMs ?? -1) ? report.sale : (known?.sale ?? null);
  const course = sale && (await firstIn<Course<Timestamp>>(work, bindQuery(learningQueries.coursesSelling, sale)));
  // Apple may reuse a refunded transaction's id when the same Apple ID buys again, for any of its accounts here.
  const isResold = !!sale?.accountToken && !!known?.sale && sale.accountToken !== known.sale.accountToken;
  const userId = sale && course ? await ownerOf(work, sale, isResold ? null : known?.userId, claimant) : null;
  if (claimant && !course) throw receiptRefusal('unknownProduct', 'No course is sold as this product.');
  if (claimant && claimant !== userId)
    throw receiptRefusal('anotherAccount', 'This purchase belongs to another account.');

  const standing = combined(known ?? report, report);
  const state = stateOf(standing);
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
    const former = known?.userId !== userId && known?.userId;
    const lost =
      former && isOpenAccount(await readUser(work, former))
        ? [{ ...purchase, userId: former, state: 'refunded' as const }]
        : [];
    await Promise.all([purchase, ...lost].map((each) => writePurchase(work, each)));
  }
  const isOpen = state === 'pending' || (state === 'active' && report.acknowledge !== undefined);
  const recorded: StoreTransaction = { ...standing, store, storeTxId, sale, userId, isOpen };
  work.transaction.set(ref, recorded);
  return recorded;
}

/**
 * Takes in a store's word on a transaction, and brings its owner's purchase and entitlement into line in one commit.
 * `claimant` is the user who sent the receipt, if one did.
 */
export async function settle(
  db: Firestore,
  store: string,
  report: StoreReport,
  claimant?: string,
): Promise<PurchaseState> {
  const recorded = await db.runTransaction((transaction) => record({ db, transaction }, store, report, claimant));
  // What nobody received is left unacknowledged, so that the store gives the money back.
  if (report.acknowledge && recorded.isOpen && recorded.userId) {
    await report.acknowledge();
    await db.doc(transactionPath(store, report.storeTxId)).update({ isOpen: false });
  }
  return stateOf(recorded);
}
