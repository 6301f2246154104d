import type { Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import pMap from 'p-map';
import type { PurchaseState, Receipt } from '@/core/learning/purchase';
import { learningQueries } from '@/core/learning/queries';
import { bindQuery } from '@/core/common/documents/queryShape';
import { readDoc } from '../common/documents';
import { messageOf } from '../common/errors';
import { queryOf } from '../common/queries';
import { receiptRefusal, settle } from './settle';
import { transactionPath, type StoreTransaction } from './storeRecords';
import {
  UnverifiedError,
  type StoreNotification,
  type StoreReport,
  type Stores,
  type StoreVerifier,
} from './stores/verifier';

// One failure must not keep the rest from being done. The run still fails at its end.
const DOGGEDLY = { concurrency: 4, stopOnError: false };

/** Null if the store does not vouch for it. */
function reportOn(verifier: StoreVerifier, receipt: Receipt): Promise<StoreReport | null> {
  return verifier.verify(receipt).catch((error: unknown) => {
    if (!(error instanceof UnverifiedError)) throw error;
    warn(`A receipt from ${receipt.store} was refused. ${messageOf(error)}`);
    return null;
  });
}

export async function redeem(db: Firestore, stores: Stores, receipt: Receipt, uid: string): Promise<PurchaseState> {
  const verifier = stores.get(receipt.store);
  if (!verifier) throw receiptRefusal('storeNotSetUp', 'This server cannot verify receipts from that store.');
  const report = await reportOn(verifier, receipt);
  if (report?.sale?.productId !== receipt.productId)
    throw receiptRefusal('badReceipt', 'The store does not vouch for this receipt.');
  return settle(db, receipt.store, report, uid);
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
    for (const report of await verifier.hear(notification, productOf)) await settle(db, store, report);
    return 200;
  } catch (error) {
    warn(`A notification from ${store} was not taken. ${messageOf(error)}`);
    return error instanceof UnverifiedError ? 401 : 503;
  }
}

async function sweepRefunds(db: Firestore, store: string, verifier: StoreVerifier): Promise<void> {
  await pMap((await verifier.recentRefunds?.()) ?? [], (report) => settle(db, store, report), DOGGEDLY);
}

async function sweepOpen(db: Firestore, store: string, verifier: StoreVerifier): Promise<void> {
  const askAgain = async ({ sale, storeTxId }: StoreTransaction): Promise<unknown> => {
    const report = sale && (await reportOn(verifier, { store, productId: sale.productId, proof: storeTxId }));
    // One that the store has forgotten would fail every sweep from now on.
    return report ? settle(db, store, report) : db.doc(transactionPath(store, storeTxId)).update({ isOpen: false });
  };
  const { docs } = await queryOf(db, bindQuery(learningQueries.openTransactions, { store, isOpen: true })).get();
  await pMap(docs, (open) => askAgain(open.data() as StoreTransaction), DOGGEDLY);
}

/** Catches what notifications missed: refunds, payments that came through, and acknowledgements that failed. */
export async function sweepStores(db: Firestore, stores: Stores): Promise<void> {
  const sweeps = [...stores]
    .filter(([, verifier]) => 'recentRefunds' in verifier)
    .flatMap((store) => [sweepRefunds, sweepOpen].map((sweep) => () => sweep(db, ...store)));
  await pMap(sweeps, (sweep) => sweep(), { ...DOGGEDLY, concurrency: 1 });
}
