import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { chunksOf } from '@/core/common/collections/chunks';
import { paths } from '@/core/common/documents/paths';
import { unpackCalendar, type Calendar, type CalendarDoc } from '@/core/market/calendar';
import { readDoc, readDocs, serverPaths } from '../../common/documents';
import { versionOf } from '../../common/hashes';
import { writeGroups, type DocWrite } from '../../common/writeDocs';
import {
  packFundSource,
  seriesDocsOf,
  unpackFundSource,
  validateFund,
  type FundSource,
  type PackedFundSource,
  type ValidatedFund,
} from './fundSource';

/** `fundSources/{code}`, with the hashes of the two documents last published from it. */
interface FundSourceDoc extends PackedFundSource {
  historyHash: string | null;
  recentHash?: string | null;
}

interface FundUpdate {
  calendar: Calendar;
  change?: (code: string, source: FundSource) => FundSource;
  inspect: (code: string, source: FundSource, fund: ValidatedFund | null) => void;
}

/** 400 funds are in hand at a time. */
const FUNDS_PER_GROUP = 50;
const PARALLEL_GROUPS = 8;

export async function readCalendar(db: Firestore): Promise<Calendar> {
  const doc = await readDoc<CalendarDoc>(db, paths.calendar);
  return doc ? unpackCalendar(doc) : [];
}

function writesFor(
  code: string,
  before: FundSourceDoc | undefined,
  { calendar, change, inspect }: FundUpdate,
): DocWrite[] {
  const stored = unpackFundSource(before);
  const source = change?.(code, stored) ?? stored;
  const fund = validateFund(source, calendar);
  inspect(code, source, fund);

  const packed = change ? packFundSource(source) : before;
  if (!packed) return [];
  const docs = fund && seriesDocsOf(fund);
  const after: FundSourceDoc = {
    ...packed,
    historyHash: docs && docs.history.hash,
    recentHash: docs && versionOf(JSON.stringify(docs.recent)),
  };

  const writes: DocWrite[] = [];
  if (after.historyHash !== before?.historyHash) writes.push([paths.navHistory(code), docs && docs.history]);
  if (after.recentHash !== before?.recentHash) writes.push([paths.navRecent(code), docs && docs.recent]);
  if (writes.length > 0 || after.packed !== before?.packed || after.profileRows !== before.profileRows)
    writes.push([serverPaths.fundSource(code), after]);
  return writes;
}

/** Works out each fund's series from its source, and writes what has changed. A fund's documents change together. */
export async function updateFunds(db: Firestore, codes: readonly string[], update: FundUpdate): Promise<void> {
  const updateGroup = async (group: string[]): Promise<void> => {
    const stored = await readDocs<FundSourceDoc>(db, group.map(serverPaths.fundSource));
    await writeGroups(
      db,
      group.map((code, place) => writesFor(code, stored[place], update)),
    );
  };
  await pMap(chunksOf(codes, FUNDS_PER_GROUP), updateGroup, { concurrency: PARALLEL_GROUPS });
}
