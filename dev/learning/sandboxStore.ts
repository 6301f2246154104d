import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { z } from 'zod';
import { handleStoreNotification } from '@/backend/learning/purchases';
import {
  orUnverified,
  UnverifiedError,
  type VerifiedPayment,
  type Stores,
  type StoreVerifier,
} from '@/backend/learning/stores/verifier';
import { DEFAULT_FUNCTION_OPTIONS } from '@/backend/common/triggers';
import { FINAL_REFUND } from '@/core/learning/paymentStatus';
import { ordersPage } from './ordersPage';
import { SANDBOX, SANDBOX_ORDERS, type SandboxOrder } from './sandboxOrders';

const named = z.object({ id: z.uuid() });
const state = z.enum(['pending', 'paid', 'refunded']);
const ordered = z.object({ shopper: z.string(), productId: z.string(), accountToken: z.string(), state });

export function sandboxStores(db: Firestore): Stores {
  async function paymentOf(sent: unknown): Promise<VerifiedPayment> {
    const { id } = await orUnverified(() => named.parse(sent));
    const order = (await db.collection(SANDBOX_ORDERS).doc(id).get()).data() as SandboxOrder | undefined;
    if (!order) throw new UnverifiedError('The sandbox store has no such order.');
    return {
      storeTxId: id,
      paidAtMs: order.state === 'pending' ? null : order.atMs,
      ruling: order.state === 'refunded' ? FINAL_REFUND : null,
      sale: {
        productId: order.productId,
        orderedAtMs: order.atMs,
        accountToken: order.accountToken,
        environment: 'test',
      },
    };
  }
  const verifier: StoreVerifier = {
    verify: ({ proof }) => paymentOf({ id: proof }),
    verifyNotification: async ({ body }) => [await paymentOf(body)],
  };
  return new Map([[SANDBOX, verifier]]);
}

/** The store's own side: it takes orders from the sandbox billing client, and has a page to approve and refund them. */
export function sandboxStoreFront(db: Firestore): HttpsFunction {
  const orders = db.collection(SANDBOX_ORDERS);
  const all = async (): Promise<SandboxOrder[]> =>
    (await orders.orderBy('atMs', 'desc').get()).docs.map((order) => order.data() as SandboxOrder);

  return onRequest({ ...DEFAULT_FUNCTION_OPTIONS, cors: true }, async (request, response) => {
    const body = request.body as unknown;
    switch (`${request.method} ${request.path}`) {
      case 'POST /order': {
        const order: SandboxOrder = { ...ordered.parse(body), id: randomUUID(), atMs: Date.now() };
        await orders.doc(order.id).set(order);
        return void response.json(order);
      }
      case 'POST /owned': {
        const { shopper } = ordered.pick({ shopper: true }).parse(body);
        return void response.json(
          (await all()).filter((order) => order.shopper === shopper && order.state !== 'refunded'),
        );
      }
      case 'POST /': {
        const change = named.extend({ state }).parse(body);
        await orders.doc(change.id).update(change);
        await handleStoreNotification(db, sandboxStores(db), SANDBOX, { body, authorization: undefined });
      }
    }
    return void response.send(ordersPage(await all()));
  });
}
