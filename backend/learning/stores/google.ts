import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import { fetchPurchase, fetchVoided, type PlayApiSettings } from './playApi';
import { orUnverified, type StoreNotification, type StoreVerifier } from './verifier';

export interface GoogleSettings extends PlayApiSettings {
  /** The service account that Pub/Sub signs its pushes as. Their audience is the package name. */
  pushAccount: string | undefined;
  /** Where Google publishes the keys that it signs them with. */
  keysUrl: string;
}

const pushSchema = z.object({ message: z.object({ data: z.string() }) });

const playNotificationSchema = z.object({
  packageName: z.string(),
  oneTimeProductNotification: z.object({ purchaseToken: z.string(), sku: z.string() }).optional(),
  voidedPurchaseNotification: z.object({ purchaseToken: z.string() }).optional(),
});

export function googleVerifier(settings: GoogleSettings): StoreVerifier {
  const keys = createRemoteJWKSet(new URL(settings.keysUrl));

  async function verifyPush({
    body,
    authorization = '',
  }: StoreNotification): Promise<z.infer<typeof playNotificationSchema>> {
    const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ''), keys, {
      algorithms: ['RS256'],
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: settings.packageName,
      requiredClaims: ['email', 'exp'],
    });
    if (payload.email !== settings.pushAccount || payload.email_verified !== true)
      throw new Error('The push was signed for another account.');
    return playNotificationSchema.parse(
      JSON.parse(Buffer.from(pushSchema.parse(body).message.data, 'base64').toString()),
    );
  }

  return {
    verify: ({ productId, proof }) => fetchPurchase(settings, productId, proof),
    recentRefunds: () => fetchVoided(settings),

    // A notification only says which purchase changed. Its state comes from the API.
    async verifyNotification(notification, productOf) {
      const message = await orUnverified(() => verifyPush(notification));
      const { oneTimeProductNotification: changed, voidedPurchaseNotification: voided } = message;
      const token = (changed ?? voided)?.purchaseToken;
      if (message.packageName !== settings.packageName || !token) return [];

      const refunds = voided ? (await fetchVoided(settings)).filter(({ storeTxId }) => storeTxId === token) : [];
      if (refunds.length > 0) return refunds;
      const productId = changed?.sku ?? (await productOf(token));
      return productId ? [await fetchPurchase(settings, productId, token)] : [];
    },
  };
}
