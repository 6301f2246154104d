import { create } from 'zustand';
import type { CollectionName } from '@/core/ledger/sync/stored';
import type { SyncProgress } from '@/lib/ledger/sync';

interface SyncStatus {
  /** Set while an outbox that takes several flushes is being sent. */
  progress: SyncProgress | null;
  /** The collection whose limit kept new items out of the cloud at the last sync. */
  fullCollection: CollectionName | null;
}

export const useSyncStatus = create<SyncStatus>(() => ({ progress: null, fullCollection: null }));
