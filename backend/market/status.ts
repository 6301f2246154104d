import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import type { IsoDate } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import type { DataSet, MarketStatus } from '@/core/market/status';
import type { ImportContext } from './import/importer';

const NO_STATUS: MarketStatus = { label: null, catalogueHashes: [], sets: {} };

/** A transaction, since the jobs share the document. */
export async function updateStatus(db: Firestore, edit: (status: MarketStatus) => void): Promise<void> {
  const ref = db.doc(paths.status);
  await db.runTransaction(async (transaction) => {
    const before = ((await transaction.get(ref)).data() as MarketStatus | undefined) ?? NO_STATUS;
    const after = structuredClone(before);
    edit(after);
    if (!isDeepStrictEqual(before, after)) transaction.set(ref, after);
  });
}

export function markImported(set: DataSet, { db, clock, manifest }: ImportContext): Promise<void> {
  return updateStatus(db, (status) => {
    status.label = manifest.label ?? null;
    status.sets[set] = { latestDate: null, failed: false, ...status.sets[set], lastGoodAtMs: clock() };
  });
}

/** The date is worked out from all of the set's rows, so it goes back when the latest are withdrawn. */
export function setLatestDate(set: DataSet, latestDate: IsoDate | null, { db, clock }: ImportContext): Promise<void> {
  return updateStatus(db, ({ sets }) => {
    const before = sets[set];
    if (before && before.latestDate !== latestDate) sets[set] = { ...before, latestDate, lastGoodAtMs: clock() };
  });
}
