import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { latestDate } from '@/core/common/dates';
import type { DataSet, DataSetStatus, MarketStatus } from '@/core/market/status';
import { paths } from '@/core/common/documents/paths';

export type StatusUpdate = Partial<DataSetStatus & Pick<MarketStatus, 'label' | 'catalogueHashes'>>;

const NO_STATUS: MarketStatus = { label: null, catalogueHashes: [], sets: {} };
const NO_DATA: DataSetStatus = { latestDate: null, lastGoodAtMs: null, failed: false };

/** A transaction, since the two jobs share the document. A correction of an old row never moves a set's date back. */
export async function updateStatus(db: Firestore, set: DataSet, news: StatusUpdate): Promise<void> {
  const ref = db.doc(paths.status);
  await db.runTransaction(async (transaction) => {
    const before = ((await transaction.get(ref)).data() as MarketStatus | undefined) ?? NO_STATUS;
    const { label = before.label, catalogueHashes = before.catalogueHashes, ...ofSet } = news;
    const known = before.sets[set] ?? NO_DATA;
    const updated = { ...known, ...ofSet, latestDate: latestDate([known.latestDate, ofSet.latestDate]) };
    const sets = updated.lastGoodAtMs === null ? before.sets : { ...before.sets, [set]: updated };
    const after: MarketStatus = { label, catalogueHashes, sets };
    if (!isDeepStrictEqual(before, after)) transaction.set(ref, after);
  });
}
