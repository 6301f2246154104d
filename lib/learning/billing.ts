import type { Receipt } from '@/core/learning/purchase';

export type Checkout =
  | { outcome: 'bought'; receipt: Receipt }
  /** Awaiting a slow payment or a parent's approval. Google gives a receipt already, and Apple none. */
  | { outcome: 'pending'; receipt: Receipt | null }
  | { outcome: 'cancelled' };

/** All that the app needs of a store's billing client. docs/operator/stores.md shows how to supply one. */
export interface Billing {
  /** As the store writes it, in the buyer's currency. Null if the store does not sell the product. */
  priceOf(productId: string): Promise<string | null>;
  /** Shows the store's payment sheet. The store must stamp the purchase with `accountToken`. */
  buy(productId: string, accountToken: string): Promise<Checkout>;
  /** What the device's store account owns. */
  owned(): Promise<Receipt[]>;
  /** Called once the server has the purchase, so that the store stops delivering it. */
  finish(receipt: Receipt): Promise<void>;
  /** Tells of purchases that complete outside `buy`, or were never finished. Returns how to stop. */
  watch(onReceipt: (receipt: Receipt) => void): () => void;
}
