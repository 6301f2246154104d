import type { QueryShape } from '../queryShape';

export const learningQueries = {} satisfies Record<string, QueryShape>;

export const learningUnindexed = {};
