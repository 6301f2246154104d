import type { QueryShape } from '../queryShape';

export const ledgerQueries = {
  changedSince: { collection: 'trades', where: { rev: '>' }, order: { rev: 'asc' } },
} satisfies Record<string, QueryShape>;

export const ledgerUnindexed = {};
