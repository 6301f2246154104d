import type { Receipt, StoreEnvironment } from '@/core/learning/purchase';
import type { PaymentStatus } from '@/core/learning/paymentStatus';

export interface Sale {
  productId: string;
  orderedAtMs: number;
  /** The UUID of the account that bought. A code redeemed in the store, or a family's copy, has none. */
  accountToken: string | null;
  environment: StoreEnvironment;
}

/** What a store vouches for about one of its transactions. */
export interface VerifiedPayment extends PaymentStatus {
  storeTxId: string;
  /** Null when the store names the transaction and no more. */
  sale: Sale | null;
  /** Present while the store waits to hear that the buyer has the goods. */
  acknowledge?: () => Promise<unknown>;
}

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/** Proof that does not hold up. Any other error means that the store could not be asked. */
export class UnverifiedError extends Error {}

export interface StoreVerifier {
  verify(receipt: Omit<Receipt, 'store'>): Promise<VerifiedPayment>;
  /** `productOf` tells what a transaction bought, if the server has seen it. */
  verifyNotification(
    notification: StoreNotification,
    productOf: (storeTxId: string) => Promise<string | undefined>,
  ): Promise<VerifiedPayment[]>;
  /** For a store that can be asked. Its transaction ids then serve as proofs. */
  recentRefunds?(): Promise<VerifiedPayment[]>;
}

/** By name. A store that is not set up is absent. */
export type Stores = ReadonlyMap<string, StoreVerifier>;

/** For a check whose every failure counts against the proof. */
export async function orUnverified<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await check();
  } catch (cause) {
    throw new UnverifiedError('The proof does not hold', { cause });
  }
}
