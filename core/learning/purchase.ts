import type { Call } from '../common/documents/call';

export type PurchaseState = 'pending' | 'active' | 'refunded';

/** The stores' reviewers and testers buy without paying, against the real server. */
export type StoreEnvironment = 'production' | 'test';

/** What a store gives the buyer to show to the server. */
export interface Receipt {
  /** The name that the server knows the store's verifier by. */
  store: string;
  productId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  proof: string;
}

/** `users/{userId}/purchases/{id}` */
export interface Purchase<Instant> {
  id: string;
  userId: string;
  productId: string;
  store: string;
  storeTxId: string;
  environment: StoreEnvironment;
  state: PurchaseState;
  at: Instant;
  courseId: string;
  courseTitle: string;
}

/** `users/{uid}/entitlements/{productId}`: the best state among the user's purchases of it, which the rules look up. */
export interface Entitlement {
  productId: string;
  state: PurchaseState;
}

export type ReceiptErrorReason = 'badReceipt' | 'anotherAccount' | 'unknownProduct' | 'storeNotSetUp';

/** Gives the UUID that the stores stamp on this user's purchases. */
export const ISSUE_ACCOUNT_TOKEN: Call<null, string> = { name: 'learning-issueAccountToken' };

/** Confirms that a product is still on sale, just before the store takes the money. */
export const BEGIN_CHECKOUT: Call<{ productId: string }> = { name: 'learning-beginCheckout' };

export const VERIFY_RECEIPT: Call<Receipt, PurchaseState> = { name: 'learning-verifyReceipt' };

export function purchasePath(uid: string, id: string): string {
  return `users/${uid}/purchases/${id}`;
}

export function entitlementPath(uid: string, productId: string): string {
  return `users/${uid}/entitlements/${productId}`;
}

export function bestStateOf(states: readonly PurchaseState[]): PurchaseState {
  return (['active', 'pending'] as const).find((state) => states.includes(state)) ?? 'refunded';
}
