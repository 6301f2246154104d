import type { Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import pMap from 'p-map';
import type { PurchaseState, Receipt } from '@/core/learning/purchase';
import { learningQueries } from '@/core/learning/queries';
import { bindQuery } from '@/core/common/documents/queryShape';
import { readDoc } from '../common/documents';
import { messageOf } from '../common/errors';
import { queryOf } from '../common/queries';
import { receiptError, recordPayment } from './recordPayment';
import { transactionPath, type StoreTransaction } from './storeRecords';
import {
  UnverifiedError,
  type StoreNotification,
  type VerifiedPayment,
  type Stores,
  type StoreVerifier,
} from './stores/verifier';

// An error does not stop the other items. The run still fails at its end.
const CONTINUE_ON_ERROR = { concurrency: 4, stopOnError: false };

/** Null if the store says that the receipt is not valid. */
function verifyOrNull(verifier: StoreVerifier, receipt: Receipt): Promise<VerifiedPayment | null> {
  return verifier.verify(receipt).catch((error: unknown) => {
    if (!(error instanceof UnverifiedError)) throw error;
    warn(`A receipt from ${receipt.store} was refused. ${messageOf(error)}`);
    return null;
  });
}

export async function redeemReceipt(
  db: Firestore,
  stores: Stores,
  receipt: Receipt,
  uid: string,
): Promise<PurchaseState> {
  const verifier = stores.get(receipt.store);
  if (!verifier) throw receiptError('storeNotSetUp', 'This server cannot verify receipts from that store.');
  const payment = await verifyOrNull(verifier, receipt);
  if (payment?.sale?.productId !== receipt.productId)
    throw receiptError('badReceipt', 'The store does not vouch for this receipt.');
  return recordPayment(db, receipt.store, payment, uid);
}

/** Gives the HTTP status to answer with. The stores send again whatever is not answered with 200. */
export async function handleStoreNotification(
  db: Firestore,
  stores: Stores,
  store: string,
  notification: StoreNotification,
): Promise<number> {
  const verifier = stores.get(store);
  if (!verifier) return 404;
  const productOf = async (storeTxId: string): Promise<string | undefined> =>
    (await readDoc<StoreTransaction>(db, transactionPath(store, storeTxId)))?.sale?.productId;
  try {
    for (const payment of await verifier.verifyNotification(notification, productOf))
      await recordPayment(db, store, payment);
    return 200;
  } catch (error) {
    warn(`A notification from ${store} was not taken. ${messageOf(error)}`);
    return error instanceof UnverifiedError ? 401 : 503;
  }
}

async function sweepRefunds(db: Firestore, store: string, verifier: StoreVerifier): Promise<void> {
  await pMap(
    (await verifier.recentRefunds?.()) ?? [],
    (payment) => recordPayment(db, store, payment),
    CONTINUE_ON_ERROR,
  );
}

async function sweepOpen(db: Firestore, store: string, verifier: StoreVerifier): Promise<void> {
  const recheck = async ({ sale, storeTxId }: StoreTransaction): Promise<unknown> => {
    const payment = sale && (await verifyOrNull(verifier, { store, productId: sale.productId, proof: storeTxId }));
    // One that the store has forgotten would fail every sweep from now on.
    return payment
      ? recordPayment(db, store, payment)
      : db.doc(transactionPath(store, storeTxId)).update({ isOpen: false });
  };
  const { docs } = await queryOf(db, bindQuery(learningQueries.openTransactions, { store, isOpen: true })).get();
  await pMap(docs, (open) => recheck(open.data() as StoreTransaction), CONTINUE_ON_ERROR);
}

/** Catches what notifications missed: refunds, payments that came through, and acknowledgements that failed. */
export async function sweepStores(db: Firestore, stores: Stores): Promise<void> {
  const sweeps = [...stores]
    .filter(([, verifier]) => 'recentRefunds' in verifier)
    .flatMap((store) => [sweepRefunds, sweepOpen].map((sweep) => () => sweep(db, ...store)));
  await pMap(sweeps, (sweep) => sweep(), { ...CONTINUE_ON_ERROR, concurrency: 1 });
}
