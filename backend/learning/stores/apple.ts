import { z } from 'zod';
import { signedPayloadOf } from './appleSignature';
import { orUnverified, type VerifiedPayment, type StoreVerifier } from './verifier';

export interface AppleSettings {
  bundleId: string;
  /** Apple Root CA - G3, as base64 or PEM. */
  rootCertificate: string;
}

const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  originalTransactionId: z.string().min(1),
  environment: z.enum(['Production', 'Sandbox']),
  purchaseDate: z.number(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

const bodySchema = z.object({ signedPayload: z.string() });

const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: z.number(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

export function appleVerifier({ bundleId, rootCertificate }: AppleSettings): StoreVerifier {
  async function paymentOf(jws: string): Promise<VerifiedPayment> {
    const signed = transactionSchema.parse(await signedPayloadOf(jws, rootCertificate));
    if (signed.bundleId !== bundleId) throw new Error(`The transaction is for the app ${signed.bundleId}.`);
    const isReal = signed.environment === 'Production';
    return {
      // A restore may have an id of its own, and the two environments number theirs separately.
      storeTxId: `${isReal ? '' : 'test-'}${signed.originalTransactionId}`,
      paidAtMs: signed.purchaseDate,
      ruling: signed.revocationDate ? { signedAtMs: signed.signedDate, revokedAtMs: signed.revocationDate } : null,
      sale: {
        productId: signed.productId,
        orderedAtMs: signed.purchaseDate,
        accountToken: signed.appAccountToken?.toLowerCase() || null,
        environment: isReal ? 'production' : 'test',
      },
    };
  }

  async function paymentsIn(body: unknown): Promise<VerifiedPayment[]> {
    const payload = await signedPayloadOf(bodySchema.parse(body).signedPayload, rootCertificate);
    const { notificationType, signedDate: signedAtMs, data } = notificationSchema.parse(payload);
    if (!data?.signedTransactionInfo) return [];
    const payment = await paymentOf(data.signedTransactionInfo);
    switch (notificationType) {
      case 'REFUND':
      case 'REVOKE':
        return [{ ...payment, ruling: { signedAtMs, revokedAtMs: payment.ruling?.revokedAtMs ?? signedAtMs } }];
      case 'REFUND_REVERSED':
        return [{ ...payment, ruling: { signedAtMs, revokedAtMs: null } }];
      case 'ONE_TIME_CHARGE':
        return [payment];
      default:
        return [];
    }
  }

  return {
    verify: ({ proof }) => orUnverified(() => paymentOf(proof)),
    verifyNotification: ({ body }) => orUnverified(() => paymentsIn(body)),
  };
}
