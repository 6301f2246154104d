import type { EpochDay } from '../../common/dates';
import { fromDeltas, toDeltas } from '../../common/documents/deltas';
import { blankNavRow, NAV_RULES, type NavRow, type NavRowState } from './navRow';
import type { NavSource, UndatedEvent } from './navSource';
import { fileIdOf, type FileId } from './upsert';

/** A column that seldom changes, as the rows where it does. */
type Changes<Value> = [row: number, value: Value][];

interface PackedSource {
  days: number[];
  nav: number[];
  /** accNav − nav, or null where there is no accNav. */
  paid: Changes<number | null>;
  dividend: Changes<number | null>;
  split: Changes<number>;
  /** These two are empty when no row has one. */
  incomes: (number | null)[];
  returns: (number | null)[];
  file: Changes<FileId | null>;
  state: Changes<NavRowState>;
  columns: Changes<number>;
  undatedEvents: UndatedEvent[];
}

/** As releases up to 0.2.1 stored it, with no note of which file a row came from. */
interface PackedSourceV1 extends Pick<PackedSource, 'days' | 'nav' | 'dividend' | 'split'> {
  acc: number[];
  income: Changes<number | null>;
  published: Changes<number | null>;
  stops: { day: EpochDay; undatedIn: string | null }[];
}

function toChanges<Value>(column: readonly Value[]): Changes<Value> {
  const changes: Changes<Value> = [];
  for (let row = 0; row < column.length; row++)
    if (row === 0 || column[row] !== column[row - 1]) changes.push([row, column[row]]);
  return changes;
}

function fromChanges<Value>(changes: Changes<Value>, rowCount: number): Value[] {
  const column = new Array<Value>(rowCount);
  changes.forEach(([row, value], index) => column.fill(value, row, changes[index + 1]?.[0]));
  return column;
}

function unlessBlank(column: (number | null)[]): (number | null)[] {
  return column.some((value) => value !== null) ? column : [];
}

export function packSource({ rows, undatedEvents }: NavSource): string {
  const packed: PackedSource = {
    days: toDeltas(rows.map((row) => row.day)),
    nav: toDeltas(rows.map((row) => row.navE4)),
    paid: toChanges(rows.map((row) => (row.accNavE4 === 0 ? null : row.accNavE4 - row.navE4))),
    dividend: toChanges(rows.map((row) => row.dividendE8)),
    split: toChanges(rows.map((row) => row.splitE9)),
    incomes: unlessBlank(rows.map((row) => row.incomePer10kE4)),
    returns: unlessBlank(rows.map((row) => row.publishedReturnBp)),
    file: toChanges(rows.map((row) => row.file)),
    state: toChanges(rows.map((row) => row.state)),
    columns: toChanges(rows.map((row) => row.columnBits)),
    undatedEvents,
  };
  return JSON.stringify(packed);
}

function sourceOfV1(packed: PackedSourceV1): NavSource {
  const [days, nav, acc] = [packed.days, packed.nav, packed.acc].map(fromDeltas);
  const [dividend, income, published] = [packed.dividend, packed.income, packed.published].map((changes) =>
    fromChanges(changes, days.length),
  );
  const split = fromChanges(packed.split, days.length);
  const rows = days.map((day, row): NavRow => ({
    ...blankNavRow(day, 'good', null),
    navE4: nav[row],
    accNavE4: acc[row],
    // That format stored 0 for a file with neither column, which would now hide a dividend that accNav implies.
    dividendE8: dividend[row] === 0 && acc[row] === 0 ? null : dividend[row],
    splitE9: split[row],
    incomePer10kE4: income[row],
    publishedReturnBp: published[row] && published[row] * 10_000,
  }));
  const lostEvents = packed.stops
    .filter((stop) => stop.undatedIn === null)
    .map(({ day }) => blankNavRow(day, 'lostEvent', null));
  return {
    rows: rows.concat(lostEvents).sort(NAV_RULES.compareKeys),
    undatedEvents: packed.stops.flatMap(({ day, undatedIn }) =>
      undatedIn === null ? [] : { file: fileIdOf(undatedIn), fromDay: day, untilDay: day },
    ),
  };
}

export function unpackSource(text: string): NavSource {
  const packed = JSON.parse(text) as PackedSource | PackedSourceV1;
  if ('stops' in packed) return sourceOfV1(packed);

  const { incomes, returns, undatedEvents } = packed;
  const [days, nav] = [packed.days, packed.nav].map(fromDeltas);
  const expanded = <Value>(changes: Changes<Value>): Value[] => fromChanges(changes, days.length);
  const [file, state, columns] = [expanded(packed.file), expanded(packed.state), expanded(packed.columns)];
  const [paid, dividend, split] = [expanded(packed.paid), expanded(packed.dividend), expanded(packed.split)];
  const rows = days.map((day, row): NavRow => ({
    file: file[row],
    day,
    state: state[row],
    columnBits: columns[row],
    navE4: nav[row],
    accNavE4: paid[row] === null ? 0 : nav[row] + paid[row],
    dividendE8: dividend[row],
    splitE9: split[row],
    incomePer10kE4: incomes.length === 0 ? null : incomes[row],
    publishedReturnBp: returns.length === 0 ? null : returns[row],
    origin: null,
  }));
  return { rows, undatedEvents };
}
