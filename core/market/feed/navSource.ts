import type { EpochDay } from '../../common/dates';
import { fromDeltas, toDeltas } from '../../common/documents/deltas';
import type { Calendar } from '../calendar';
import { JUMP_RETURN, PUBLISHED_TOLERANCE, type NavRow } from './navRow';

/** A bad row that carried a dividend or a split. Every return across it would be wrong, so the series ends there. */
export interface Stop {
  day: EpochDay;
  /** Null when the row's date was readable, and a good row of that date lifts it. Otherwise its file's next version does. */
  undatedIn: string | null;
}

/** Everything that the feed has said of one fund's NAVs. What is published is a function of this alone. */
export interface NavSource {
  rows: NavRow[];
  stops: Stop[];
}

/** One file's rows for one fund, in the file's order. */
export interface NavFileRows {
  file: string;
  rows: NavRow[];
  /** The days of its bad dividend and split rows, null where that is what was wrong. */
  lostEventDays: (EpochDay | null)[];
}

export const EMPTY_SOURCE: NavSource = { rows: [], stops: [] };

/** The sort is stable, so of rows with one day the one read last comes last, and wins. */
function upserted(stored: readonly NavRow[], delivered: readonly NavRow[]): NavRow[] {
  const rows = stored.concat(delivered).sort((a, b) => a.day - b.day);
  return rows.filter((row, index) => index === rows.length - 1 || rows[index + 1].day !== row.day);
}

/** An undated row can be no earlier than the first trading day that its file's rows leave open. */
function firstGap(rows: readonly NavRow[], delivered: readonly NavRow[], calendar: Calendar): EpochDay {
  const afterLast = (rows.at(-1)?.day ?? 0) + 1;
  const from = delivered.reduce((first, row) => Math.min(first, row.day), afterLast);
  const filled = new Set(rows.map((row) => row.day));
  return calendar.find((day) => day >= from && !filled.has(day)) ?? afterLast;
}

export function withFileRows(source: NavSource, delivery: NavFileRows, calendar: Calendar): NavSource {
  const rows = upserted(source.rows, delivery.rows);
  const isLifted = ({ day, undatedIn }: Stop): boolean =>
    undatedIn === null ? delivery.rows.some((row) => row.day === day) : undatedIn === delivery.file;
  const added = [...new Set(delivery.lostEventDays)].map((day): Stop =>
    day === null
      ? { day: firstGap(rows, delivery.rows, calendar), undatedIn: delivery.file }
      : { day, undatedIn: null },
  );
  const kept = source.stops.filter((stop) => !isLifted(stop) && !delivery.lostEventDays.includes(stop.day));
  return { rows, stops: [...kept, ...added] };
}

/** A column that seldom changes, as the rows where it does. */
type Changes<Value> = [row: number, value: Value][];

interface PackedSource {
  days: number[];
  nav: number[];
  acc: number[];
  dividend: Changes<number | null>;
  split: Changes<number>;
  income: Changes<number | null>;
  published: Changes<number | null>;
  stops: Stop[];
}

function toChanges<Value>(rows: readonly NavRow[], valueOf: (row: NavRow) => Value): Changes<Value> {
  const changes: Changes<Value> = [];
  let last: Value | undefined;
  rows.forEach((row, index) => {
    const value = valueOf(row);
    if (value !== last) changes.push([index, value]);
    last = value;
  });
  return changes;
}

function fromChanges<Value>(changes: Changes<Value>, rowCount: number): Value[] {
  const column = new Array<Value>(rowCount);
  changes.forEach(([row, value], index) => column.fill(value, row, changes[index + 1]?.[0]));
  return column;
}

/** A published return matters later only if it can confirm a jump. */
function jumpReturn({ publishedReturn }: NavRow): number | null {
  return Math.abs(publishedReturn ?? 0) >= JUMP_RETURN - PUBLISHED_TOLERANCE ? publishedReturn : null;
}

export function packSource({ rows, stops }: NavSource): string {
  const packed: PackedSource = {
    days: toDeltas(rows.map((row) => row.day)),
    nav: toDeltas(rows.map((row) => row.navE4)),
    acc: toDeltas(rows.map((row) => row.accNavE4)),
    dividend: toChanges(rows, (row) => row.dividendE8),
    split: toChanges(rows, (row) => row.splitE9),
    income: toChanges(rows, (row) => row.incomePer10kE4),
    published: toChanges(rows, jumpReturn),
    stops,
  };
  return JSON.stringify(packed);
}

export function unpackSource(text: string): NavSource {
  const packed = JSON.parse(text) as PackedSource;
  const [days, nav, acc] = [packed.days, packed.nav, packed.acc].map(fromDeltas);
  const [dividend, income, published] = [packed.dividend, packed.income, packed.published].map((changes) =>
    fromChanges(changes, days.length),
  );
  const split = fromChanges(packed.split, days.length);
  const rows = days.map((day, row) => ({
    day,
    navE4: nav[row],
    accNavE4: acc[row],
    dividendE8: dividend[row],
    splitE9: split[row],
    incomePer10kE4: income[row],
    publishedReturn: published[row],
    origin: null,
  }));
  return { rows, stops: packed.stops };
}
