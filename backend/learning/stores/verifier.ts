import type { Receipt, StoreEnvironment } from '@/core/learning/purchase';
import type { PaymentStatus } from '@/core/learning/paymentStatus';

export interface Sale {
  productId: string;
  orderedAtMs: number;
  /** The UUID of the account that bought. A code redeemed in the store, or a family's copy, has none. */
  accountToken: string | null;
  environment: StoreEnvironment;
}

/** What a store has confirmed about one of its transactions. */
export interface VerifiedPayment extends PaymentStatus {
  storeTxId: string;
  /** Null when the store gives only the transaction's id. */
  sale: Sale | null;
  /** Tells the store that the course was delivered. It is present only while the store is waiting for that. */
  acknowledge?: () => Promise<unknown>;
}

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/** A receipt or notification is not valid. Any other error means that the store could not be reached. */
export class UnverifiedError extends Error {}

export interface StoreVerifier {
  verify(receipt: Omit<Receipt, 'store'>): Promise<VerifiedPayment>;
  /** `productOf` tells what a transaction bought, if the server has seen it. */
  verifyNotification(
    notification: StoreNotification,
    productOf: (storeTxId: string) => Promise<string | undefined>,
  ): Promise<VerifiedPayment[]>;
  /** Only for a store with an API to query. Its transaction ids also work as receipts. */
  recentRefunds?(): Promise<VerifiedPayment[]>;
}

/** By name. A store that is not set up is absent. */
export type Stores = ReadonlyMap<string, StoreVerifier>;

/** Runs a check, and turns any error that it throws into an `UnverifiedError`. */
export async function orUnverified<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await check();
  } catch (cause) {
    throw new UnverifiedError('The proof does not hold', { cause });
  }
}
