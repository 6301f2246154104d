import { draftOf, mixOf } from '@/core/portfolios/portfolio';

export { followOf, published } from '@/dev/portfolios/documents';

export const SIXTY_FORTY = { '000001': 6000, '000002': 4000 };
export const ALL_IN = { '000001': 10_000 };

export const draftBy = (ownerId, now, { id = 'mix', name = 'Steady', target = SIXTY_FORTY } = {}) =>
  draftOf({ id, ownerId, name }, { mix: mixOf(target), from: '2024-01-02', to: '2024-03-04', rebalance: 'none' }, now);

const RELEASED_FIELDS =
  'id ownerId name isPublic seq status target effectiveDays drifted isFrozen curve valuedOn cumulativeReturn performance troughOverPeak publishedAtMs fundNames marketDate navsAtMs followerCount';

/** A record with only the fields that 0.2.1 stored. */
export const asReleased = (record) =>
  Object.fromEntries(RELEASED_FIELDS.split(' ').map((field) => [field, record[field]]));
