import type { QueryShape } from '../queryShape';
import type { BookName } from './stored';

function changedSince(book: BookName): QueryShape<'rev'> {
  return { collection: book, where: { rev: '>' }, order: { rev: 'asc' } };
}

export const ledgerQueries = {
  trades: changedSince('trades'),
  accounts: changedSince('accounts'),
  plans: changedSince('plans'),
} satisfies Record<string, QueryShape>;

export const ledgerUnindexed = {};
