import { isDeepStrictEqual } from 'node:util';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { chunksOf } from '@/core/common/collections/chunks';
import { epochDay, latestDate } from '@/core/common/dates';
import { isTradingDay, packCalendar, unpackCalendar, withTradingDays, type CalendarDoc } from '@/core/market/calendar';
import { paths } from '@/core/common/documents/paths';
import { readDoc, readDocs, serverPaths } from '../../common/documents';
import { FUND_COLUMNS } from '../feed/fundTables';
import { fundDocuments, type FundDocuments, type FundSourceDoc } from './fundDocuments';
import { FUND_TABLES, FundRows } from './fundRows';
import type { ImportContext, Importer, Written } from './importer';

/** 500 funds are in hand at a time, in commits that stay well under Firestore's 10 MiB. */
const FUNDS_PER_COMMIT = 25;
const PARALLEL_COMMITS = 20;

/** A fund's documents go in one commit, so that no reader meets a history and a recent part that do not join. */
function stage(
  db: Firestore,
  commit: WriteBatch,
  code: string,
  before: FundSourceDoc | undefined,
  { source, published }: FundDocuments,
): void {
  if (isDeepStrictEqual(source, before)) return;
  commit.set(db.doc(serverPaths.fundSource(code)), source);
  if (!published) return;
  commit.set(db.doc(paths.navRecent(code)), published.recent);
  if (source.historyHash !== before?.historyHash) commit.set(db.doc(paths.navHistory(code)), published.history);
}

async function write(rows: FundRows, { db, today, report }: ImportContext): Promise<Written> {
  const calendarDoc = await readDoc<CalendarDoc>(db, paths.calendar);
  const storedCalendar = calendarDoc ? unpackCalendar(calendarDoc) : [];
  const addedDays = rows.tradingDays.filter((day) => !isTradingDay(storedCalendar, day));
  const calendar = withTradingDays(storedCalendar, addedDays);

  // NAVs past a lapsed calendar's end move the market date once it is extended, so every fund is looked at again.
  const hasPastChanged = addedDays.some((day) => day <= epochDay(today));
  const touchedByCalendar = hasPastChanged
    ? (await db.collection(serverPaths.fundSources).select().get()).docs.map(({ id }) => id)
    : [];
  const codes = [...new Set([...rows.profiles.keys(), ...rows.deliveries.keys(), ...touchedByCalendar])];

  const writeGroup = async (group: string[]): Promise<(string | null | undefined)[]> => {
    const stored = await readDocs<FundSourceDoc>(db, group.map(serverPaths.fundSource));
    const commit = db.batch();
    const dates = group.map((code, index) => {
      const documents = fundDocuments(code, stored[index], rows, calendar, report);
      stage(db, commit, code, stored[index], documents);
      return documents.published?.lastTradingDate;
    });
    await commit.commit();
    return dates;
  };
  const dates = await pMap(chunksOf(codes, FUNDS_PER_COMMIT), writeGroup, { concurrency: PARALLEL_COMMITS });

  // Last, so that a run that was cut off still sees which days are new.
  if (addedDays.length > 0) await db.doc(paths.calendar).set(packCalendar(calendar));
  return { latestDate: latestDate(dates.flat()) };
}

export const fundsImporter: Importer = {
  set: 'nav',
  tables: FUND_TABLES,
  dependsOn: (_, table) => (table === 'funds' ? FUND_COLUMNS.join() : ''),
  newBatch(context) {
    const rows = new FundRows(context.today, context.report);
    return { take: (file) => rows.take(file), write: () => write(rows, context) };
  },
};
