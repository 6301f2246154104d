import type { ImportUpdate } from '@/core/ledger/import/history';
import { storedOnDevice } from '../common/storedOnDevice';

/** About half a megabyte. */
const MAX_REMEMBERED_UPDATES = 1000;

/** What each user's imports on this device did to the trades that they had, the latest last, for an undo to put back. */
export const useImportUpdates = storedOnDevice<{ byUid: Partial<Record<string, ImportUpdate[]>> }>('importUpdates', {
  byUid: {},
});

function update(uid: string, change: (updates: ImportUpdate[]) => ImportUpdate[] | undefined): void {
  useImportUpdates.setState(({ byUid }) => ({ byUid: { ...byUid, [uid]: change(byUid[uid] ?? []) } }));
}

export function rememberUpdates(uid: string, added: readonly ImportUpdate[]): void {
  if (added.length > 0) update(uid, (updates) => [...updates, ...added].slice(-MAX_REMEMBERED_UPDATES));
}

export function forgetUpdates(uid: string, importedAtMs: number): void {
  update(uid, (updates) => updates.filter(({ atMs }) => atMs !== importedAtMs));
}

export function forgetAllUpdates(uid: string): void {
  if (useImportUpdates.getState().byUid[uid]) update(uid, () => undefined);
}
