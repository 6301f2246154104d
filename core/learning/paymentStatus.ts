import type { PurchaseState } from './purchase';

/** A store's decision on a refund. */
export interface RefundDecision {
  signedAtMs: number;
  /** Payments up to this time are void. Null when the refund was reversed. */
  revokedAtMs: number | null;
}

/** What is known of one store transaction. `ruling` is the store's latest decision on a refund. */
export interface PaymentStatus {
  /** Null while the payment is awaited. */
  paidAtMs: number | null;
  ruling: RefundDecision | null;
}

/** For a store that never revives a refunded transaction. */
export const FINAL_REFUND: RefundDecision = {
  signedAtMs: Number.MAX_SAFE_INTEGER,
  revokedAtMs: Number.MAX_SAFE_INTEGER,
};

function laterDecision(a: RefundDecision | null, b: RefundDecision | null): RefundDecision | null {
  if (!a || !b) return a ?? b;
  return (a.signedAtMs - b.signedAtMs || (a.revokedAtMs ?? 0) - (b.revokedAtMs ?? 0)) > 0 ? a : b;
}

/** Receipts and notifications repeat and arrive in any order, and every order gives the same result. */
export function mergePaymentStatus(a: PaymentStatus, b: PaymentStatus): PaymentStatus {
  return { paidAtMs: Math.max(a.paidAtMs ?? 0, b.paidAtMs ?? 0) || null, ruling: laterDecision(a.ruling, b.ruling) };
}

/** A refund holds until the store reverses it or the user pays again. */
export function purchaseStateOf({ paidAtMs, ruling }: PaymentStatus): PurchaseState {
  if (ruling?.revokedAtMs && ruling.revokedAtMs >= (paidAtMs ?? 0)) return 'refunded';
  return paidAtMs === null ? 'pending' : 'active';
}
