import type { Firestore } from 'firebase-admin/firestore';

/** Runs before everything under the user's own document is deleted, and may be run again. */
export function erasePortfolios(db: Firestore, uid: string): Promise<void> {
  return Promise.resolve(void [db, uid]);
}
