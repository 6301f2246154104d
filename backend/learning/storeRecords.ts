import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { learningQueries } from '@/core/learning/queries';
import type { PaymentStatus } from '@/core/learning/paymentStatus';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { isOpenAccount } from '@/core/user/user';
import { accountClosedError, type Caller } from '../common/calls';
import { sha256 } from '../common/hashes';
import { getDoc, getFirstDoc, type TransactionContext } from './transactionReads';
import type { Sale } from './stores/verifier';

/** The server's record of a store transaction. It is kept, with any refund, after its owner's account is deleted. */
export interface StoreTransaction extends PaymentStatus {
  store: string;
  storeTxId: string;
  sale: Sale | null;
  /** Null until someone claims it, and again once their account is deleted. */
  userId: string | null;
  /** The payment or our acknowledgement is still outstanding, so the daily sweep checks it with the store. */
  isOpen: boolean;
}

export interface StoreAccount {
  token: string;
  userId: string | null;
}

export function transactionPath(store: string, storeTxId: string): string {
  return `storeTransactions/${store}-${sha256(storeTxId)}`;
}

export function storeAccountPath(token: string): string {
  return `storeAccounts/${sha256(token)}`;
}

/** Read in the transaction, so that nothing is written for an account whose deletion has begun. */
export function readUser(context: TransactionContext, uid: string): Promise<Caller | undefined> {
  return getDoc<Caller>(context, paths.user(uid));
}

export function accountTokenOf(db: Firestore, userId: string): Promise<string> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    if (!isOpenAccount(await readUser(context, userId))) throw accountClosedError();
    const issued = await getFirstDoc<StoreAccount>(context, bindQuery(learningQueries.storeAccountsOf, { userId }));
    if (issued) return issued.token;
    const token = randomUUID();
    transaction.create(db.doc(storeAccountPath(token)), { token, userId } satisfies StoreAccount);
    return token;
  });
}
