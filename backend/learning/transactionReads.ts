import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { BoundQuery } from '@/core/common/documents/queryShape';
import { queryOf } from '../common/queries';

/** A transaction, with the database that its paths and queries belong to. */
export interface TransactionContext {
  db: Firestore;
  transaction: Transaction;
}

export async function getDoc<Doc>({ db, transaction }: TransactionContext, path: string): Promise<Doc | undefined> {
  return (await transaction.get(db.doc(path))).data() as Doc | undefined;
}

export async function getDocs<Doc>({ db, transaction }: TransactionContext, boundQuery: BoundQuery): Promise<Doc[]> {
  return (await transaction.get(queryOf(db, boundQuery))).docs.map((found) => found.data() as Doc);
}

export async function getFirstDoc<Doc>(
  { db, transaction }: TransactionContext,
  boundQuery: BoundQuery,
): Promise<Doc | undefined> {
  return (await transaction.get(queryOf(db, boundQuery).limit(1))).docs.at(0)?.data() as Doc | undefined;
}
