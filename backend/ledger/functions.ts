import { z } from 'zod';
import { keysOf } from '@/core/common/collections/records';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { guardedCall } from '../common/calls';
import type { Server } from '../common/server';
import type { FunctionGroup } from '../common/triggers';
import { recountRoom } from './room';

export function ledgerFunctions(server: Server): FunctionGroup {
  const schema = z.object({ collection: z.enum(keysOf(COLLECTIONS)) });
  return {
    recount: guardedCall(server, { access: 'writer', schema }, ({ collection }, caller) =>
      recountRoom(server.db, caller.id, collection),
    ),
  };
}
