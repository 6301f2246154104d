import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { isProductId } from '@/core/learning/edits';
import type { Receipt } from '@/core/learning/purchase';
import { guardedCall } from '../common/calls';
import type { Server } from '../common/server';
import { onShanghaiSchedule, DEFAULT_FUNCTION_OPTIONS, type FunctionGroup } from '../common/triggers';
import { beginCheckout } from './checkout';
import { editContent } from './editContent';
import { editSchema } from './editSchema';
import { handleStoreNotification, redeemReceipt, sweepStores } from './purchases';
import { accountTokenOf } from './storeRecords';
import type { Stores } from './stores/verifier';

const productId = z.string().refine(isProductId);

const receiptSchema: z.ZodType<Receipt> = z.object({
  store: z.string().max(20),
  productId,
  proof: z.string().min(1).max(20_000),
});

export function learningFunctions(server: Server, stores: Stores): FunctionGroup {
  const { db } = server;
  return {
    // A ban is on writing, so a banned user may still buy and restore.
    issueAccountToken: guardedCall(server, { access: 'reader', schema: z.null() }, (_, { id }) =>
      accountTokenOf(db, id),
    ),
    beginCheckout: guardedCall(server, { access: 'reader', schema: z.object({ productId }) }, (request) =>
      beginCheckout(server, request.productId),
    ),
    verifyReceipt: guardedCall(server, { access: 'reader', schema: receiptSchema }, (receipt, { id }) =>
      redeemReceipt(db, stores, receipt, id),
    ),
    // Each store posts to the path of its own name. Naming the invoker makes every deploy set it again.
    storeNotifications: onRequest({ ...DEFAULT_FUNCTION_OPTIONS, invoker: 'public' }, async (request, response) => {
      const notification = { body: request.body as unknown, authorization: request.headers.authorization };
      response.sendStatus(await handleStoreNotification(db, stores, request.path.replace(/.*\//, ''), notification));
    }),
    sweepStores: onShanghaiSchedule('30 4 * * *', () => sweepStores(db, stores)),
    editContent: guardedCall(server, { access: 'moderator', schema: editSchema }, (edit, { id }) =>
      editContent(db, edit, id),
    ),
  };
}
