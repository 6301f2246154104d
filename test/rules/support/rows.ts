import { firstQuotaStep } from './access';

/**
 * The access table, a file for each subject. A row has:
 * - `path(uid)` and `doc(uid, now)`: a valid document of that user's, with `now` for its timestamps;
 * - `given(uid, now)`: other documents that must exist, by path;
 * - `beside(uid, now)`: what its creation writes in the same commit;
 * - `quota`: instead of that, the kind of quota that each of its writes spends;
 * - `change(uid, now)`: a valid update, if it is not the whole document again;
 * - `where(uid)` and `pageSize`: the filters and the longest page of its list;
 * - `get`, `list`, `group`, `create`, `update` and `remove`: who may. Everyone else is denied.
 */
export const ROWS = Object.values(import.meta.glob('../table/*.ts', { eager: true, import: 'default' }))
  .flat()
  .map((row) => ({
    doc: () => ({ packed: '' }),
    given: () => ({}),
    beside: (uid) => (row.quota ? firstQuotaStep(uid, row.quota, row.path(uid)) : {}),
    where: () => [],
    ...row,
  }));
