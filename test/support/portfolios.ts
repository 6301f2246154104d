import { draftOf, mixOf } from '@/core/portfolios/portfolio';

export { followOf, published } from '@/dev/portfolios/documents';

export const SIXTY_FORTY = { '000001': 6000, '000002': 4000 };
export const ALL_IN = { '000001': 10_000 };

export const draftBy = (ownerId, now, { id = 'mix', name = 'Steady', target = SIXTY_FORTY } = {}) =>
  draftOf({ id, ownerId, name }, { mix: mixOf(target), from: '2024-01-02', to: '2024-03-04', rebalance: 'none' }, now);
