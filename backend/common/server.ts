import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

/** What every function works with. */
export interface Server {
  db: Firestore;
  auth: Auth;
  clock: () => number;
}
