import type { QueryShape } from '../../common/documents/queryShape';
import type { CollectionName } from './stored';

function changedSince(collection: CollectionName): QueryShape<'rev'> {
  return { collection: collection, where: { rev: '>' }, order: { rev: 'asc' } };
}

export const ledgerQueries = {
  trades: changedSince('trades'),
  accounts: changedSince('accounts'),
  plans: changedSince('plans'),
  tradesInFund: { collection: 'trades', where: { fundCode: '==' } },
  alertSubscriptions: { collection: 'alertWishes', isGroup: true },
} satisfies Record<string, QueryShape>;

export const ledgerUnindexed = { alertMarks: ['*'] };
