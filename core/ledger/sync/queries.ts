import type { QueryShape } from '../../common/documents/queryShape';
import type { CollectionName } from './stored';

function changedSince(collection: CollectionName): QueryShape<'rev'> {
  return { collection, where: { rev: '>' }, order: { rev: 'asc' } };
}

function byId(collection: CollectionName): QueryShape<'id'> {
  return { collection, where: { id: 'in' } };
}

function live(collection: CollectionName): QueryShape<'deleted'> {
  return { collection, where: { deleted: '==' } };
}

export const ledgerQueries = {
  trades: changedSince('trades'),
  accounts: changedSince('accounts'),
  plans: changedSince('plans'),
  tradesById: byId('trades'),
  accountsById: byId('accounts'),
  plansById: byId('plans'),
  tradesLive: live('trades'),
  accountsLive: live('accounts'),
  plansLive: live('plans'),
  tradesInFund: { collection: 'trades', where: { fundCode: '==' } },
  alertSubscriptions: { collection: 'alertWishes', isGroup: true },
} satisfies Record<string, QueryShape>;

export const ledgerUnindexed = { alertMarks: ['*'], counters: ['addedIds'] };
