import type { Position } from '@/core/ledger/accounting/position';
import { replay, type ReplayCache, type ReplayInputs } from '@/core/ledger/accounting/replay';

// Each reads the other's, so a trade is replayed once for its form's preview, the check before saving and the screens.
const storedReplays: ReplayCache = new WeakMap();
const previewReplays: ReplayCache = new WeakMap();

export function replayStored(inputs: ReplayInputs): Position[] {
  return replay(inputs, storedReplays, previewReplays);
}

/** For a change that may never be stored, and so must not replace the stored ledger's replays. */
export function replayPreview(inputs: ReplayInputs): Position[] {
  return replay(inputs, previewReplays, storedReplays);
}
