import { epochDay, isoDate, plusMonths, type EpochDay, type IsoDate } from '../../common/dates';
import type { Calendar } from '../calendar';
import { blankNavRow, NAV_RULES, type NavRow } from './navRow';
import { isInUnchangedFile, mergedByKey, placeOf, upserted, type FileId, type ListedFiles } from './upsert';

/** A bad dividend or split row whose date could not be read. It lies in this range, and its file's next version lifts it. */
export interface UndatedEvent {
  file: FileId;
  fromDay: EpochDay;
  untilDay: EpochDay;
}

/** Everything that the feed has said of one fund's NAVs. */
export interface NavSource {
  rows: NavRow[];
  undatedEvents: UndatedEvent[];
}

/** One file's rows for one fund, in the file's order. */
export interface NavFileRows {
  file: FileId;
  rows: NavRow[];
  hasUndatedEvent: boolean;
}

export const EMPTY_SOURCE: NavSource = { rows: [], undatedEvents: [] };

function undatedEventIn(delivery: NavFileRows, rows: readonly NavRow[], files: ListedFiles): UndatedEvent {
  const untilDay = (rows.findLast((row) => placeOf(row, files) <= placeOf(delivery, files))?.day ?? 0) + 1;
  return {
    file: delivery.file,
    fromDay: delivery.rows.reduce((first, row) => Math.min(first, row.day), untilDay),
    untilDay,
  };
}

/** An undated row can be no earlier than the first trading day in its range that has no row. */
function earliestDayOf({ fromDay, untilDay }: UndatedEvent, rows: readonly NavRow[], calendar: Calendar): EpochDay {
  const filled = new Set(rows.map((row) => row.day));
  return calendar.find((day) => day >= untilDay || (day >= fromDay && !filled.has(day))) ?? untilDay;
}

export function withFileRows(
  source: NavSource,
  deliveries: readonly NavFileRows[],
  files: ListedFiles,
  calendar: Calendar,
): NavSource {
  // A file that has left the feed can never be mended, so its undated event takes a date that another file can correct.
  const orphans = source.undatedEvents
    .filter(({ file }) => !files.places.has(file))
    .map((event) => blankNavRow(earliestDayOf(event, source.rows, calendar), 'lostEvent', null));
  const stored = orphans.length === 0 ? source.rows : orphans.concat(source.rows).sort(NAV_RULES.compareKeys);
  const rows = upserted(
    stored,
    ([] as NavRow[]).concat(...deliveries.map((delivery) => delivery.rows)),
    files,
    NAV_RULES,
  );
  return {
    rows,
    undatedEvents: [
      ...source.undatedEvents.filter((event) => isInUnchangedFile(event, files)),
      ...deliveries
        .filter((delivery) => delivery.hasUndatedEvent)
        .map((delivery) => undatedEventIn(delivery, rows, files)),
    ],
  };
}

/** Codes are reused. The last NAV before inception that is followed by a gap of over a year ends a former fund's. */
function formerRowCount(rows: readonly NavRow[], inceptionDay: EpochDay): number {
  const isBeforeGap = ({ day }: NavRow, place: number): boolean => {
    const nextDay = Math.min(rows.at(place + 1)?.day ?? Infinity, inceptionDay);
    return nextDay - day > 365 && nextDay > epochDay(plusMonths(isoDate(day), 12));
  };
  return rows.findLastIndex(isBeforeGap) + 1;
}

export interface CurrentNavs {
  /** One for each day. */
  rows: NavRow[];
  /** Those of an earlier fund that had the same code. */
  formerRows: NavRow[];
  /** The first day whose dividend or split was lost with a bad row. Infinity when there is none. */
  stopDay: EpochDay;
}

/** What all of a fund's files come to. */
export function currentNavs(source: NavSource, inception: IsoDate | null, calendar: Calendar): CurrentNavs {
  const rows = mergedByKey(source.rows, NAV_RULES).filter((row) => row.state !== 'withdrawn');
  const formerRows = rows.splice(0, inception === null ? 0 : formerRowCount(rows, epochDay(inception)));
  const stopDay = Math.min(
    rows.find((row) => row.state === 'lostEvent')?.day ?? Infinity,
    ...source.undatedEvents.map((event) => earliestDayOf(event, rows, calendar)),
  );
  return { rows, formerRows, stopDay };
}
