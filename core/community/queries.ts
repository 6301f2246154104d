import type { QueryShape } from '../queryShape';

export const communityQueries = {} satisfies Record<string, QueryShape>;

export const communityUnindexed = {};
