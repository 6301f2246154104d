import type { GoogleAuth } from 'google-auth-library';
import { z } from 'zod';
import { FINAL_REFUND } from '@/core/learning/paymentStatus';
import { UnverifiedError, type VerifiedPayment } from './verifier';

export interface PlayApiSettings {
  packageName: string;
  apiUrl: string;
  credentials: Pick<GoogleAuth, 'getRequestHeaders'>;
}

const TIMEOUT_MS = 20_000;
const [BOUGHT, CANCELLED, PENDING] = [0, 1, 2];

/** How Google answers a token that is made up, expired, or for another app or product. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const purchaseSchema = z.object({
  purchaseState: z.literal([BOUGHT, CANCELLED, PENDING]),
  purchaseTimeMillis: z.coerce.number(),
  acknowledgementState: z.number().default(0),
  productId: z.string().optional(),
  purchaseType: z.number().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

const voidedSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

async function callPlayApi(
  { apiUrl, packageName, credentials }: PlayApiSettings,
  path: string,
  method = 'GET',
): Promise<Response> {
  return fetch(`${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
    method,
    headers: await credentials.getRequestHeaders(),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
}

function requireOk(response: Response): Response {
  if (!response.ok) throw new Error(`Google Play answered ${response.status}.`);
  return response;
}

/** A receipt and its notification often arrive together, and Google answers the second acknowledgement with 409. */
async function acknowledge(settings: PlayApiSettings, path: string): Promise<void> {
  const response = await callPlayApi(settings, `${path}:acknowledge`, 'POST');
  if (response.ok) return;
  const purchase = purchaseSchema.parse(await requireOk(await callPlayApi(settings, path)).json());
  if (purchase.acknowledgementState === 0) requireOk(response);
}

export async function fetchPurchase(
  settings: PlayApiSettings,
  productId: string,
  token: string,
): Promise<VerifiedPayment> {
  // The token goes into an address, and is also the transaction's id, so it must have only one spelling.
  if (!/^\w[\w.-]*$/.test(token)) throw new UnverifiedError('This is not a purchase token.');
  const path = `products/${encodeURIComponent(productId)}/tokens/${token}`;
  const response = await callPlayApi(settings, path);
  if (UNKNOWN_TOKEN_STATUSES.includes(response.status))
    throw new UnverifiedError('Google Play knows no such purchase.');

  const purchase = purchaseSchema.parse(await requireOk(response).json());
  const isBought = purchase.purchaseState === BOUGHT;
  return {
    storeTxId: token,
    paidAtMs: isBought ? purchase.purchaseTimeMillis : null,
    ruling: purchase.purchaseState === CANCELLED ? FINAL_REFUND : null,
    sale: {
      productId: purchase.productId ?? productId,
      orderedAtMs: purchase.purchaseTimeMillis,
      accountToken: purchase.obfuscatedExternalAccountId || null,
      environment: purchase.purchaseType === 0 ? 'test' : 'production',
    },
    acknowledge: isBought && purchase.acknowledgementState === 0 ? () => acknowledge(settings, path) : undefined,
  };
}

/** The last 30 days' refunds and chargebacks, which is as far as Google reaches. */
export async function fetchVoided(settings: PlayApiSettings, pageToken?: string): Promise<VerifiedPayment[]> {
  const response = await callPlayApi(
    settings,
    `voidedpurchases${pageToken ? `?token=${encodeURIComponent(pageToken)}` : ''}`,
  );
  const { voidedPurchases, tokenPagination } = voidedSchema.parse(await requireOk(response).json());
  const next = tokenPagination?.nextPageToken;
  return [
    ...voidedPurchases.map(({ purchaseToken }) => ({
      storeTxId: purchaseToken,
      paidAtMs: null,
      ruling: FINAL_REFUND,
      sale: null,
    })),
    ...(next ? await fetchVoided(settings, next) : []),
  ];
}
