import Papa from 'papaparse';
import type { z } from 'zod';
import type { IsoDate } from '@/core/common/dates';
import type { FileLocation } from '@/core/market/feed/navRow';
import { withdrawn } from './cells';
import type { FeedFile } from './feed';
import type { FeedTable } from './tables';

export interface BadRow extends FileLocation {
  reason: string;
  cells: Partial<Record<string, string>>;
}

/** A row has only the columns that its file has. One that is withdrawn has only its key. */
export type StatedRow<Row> = Partial<Row> & { withdrawn?: true };

export interface ParsedTable<Row> {
  columns: string[];
  rows: { row: StatedRow<Row>; line: number }[];
  badRows: BadRow[];
}

interface Column {
  name: string;
  /** In the header, or -1 for a required column that a file of withdrawals leaves out. */
  place: number;
  parse: (text: string) => z.ZodSafeParseResult<unknown>;
}

const WITHDRAWN = 'withdrawn';
const MAX_QUOTED_LENGTH = 40;

/** Were "Dividend" or "acc_nav" taken for unknown columns and ignored, every return would be wrong without a word. */
function plainName(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** Codes, dates and prices repeat from row to row, so each distinct cell is checked once. */
function columnOf(name: string, schema: z.ZodType, headings: readonly string[]): Column {
  const place = headings.indexOf(plainName(name));
  if (place !== headings.lastIndexOf(plainName(name))) throw new Error(`its header has ${name} twice`);
  const results = new Map<string, z.ZodSafeParseResult<unknown>>();
  const parse: Column['parse'] = (text) => {
    let result = results.get(text);
    if (!result) results.set(text, (result = schema.safeParse(text.trim() || undefined)));
    return result;
  };
  return { name, place, parse };
}

/** The row, or the reason why it is bad. */
function parseCells(values: readonly string[], columns: readonly Column[]): Record<string, unknown> | string {
  const row: Record<string, unknown> = {};
  for (const { name, place, parse } of columns) {
    const text = place < 0 ? '' : values[place];
    const result = parse(text);
    if (result.success) row[name] = result.data;
    else if (text.trim() === '') return `${name} is blank`;
    else return `${name} "${text.trim().slice(0, MAX_QUOTED_LENGTH)}" ${result.error.issues[0].message}`;
  }
  return row;
}

function readHeader<Row>(
  header: readonly string[],
  table: FeedTable<Row>,
  today: IsoDate,
): { columns: Column[]; parseRow: (values: readonly string[]) => object | string } {
  const headings = header.map(plainName);
  const known = Object.entries(table.schemaOn(today).shape).map(([name, schema]) => columnOf(name, schema, headings));
  const columns = known.filter(({ place, parse }) => place >= 0 || !parse('').success);
  const keyColumns = columns.filter(({ name }) => table.key.includes(name));
  const flag = columnOf(WITHDRAWN, withdrawn, headings);
  const missing = (flag.place < 0 ? columns : keyColumns).filter(({ place }) => place < 0);
  if (missing.length > 0)
    throw new Error(`its first line is not a header with ${missing.map(({ name }) => name).join(', ')}`);

  const checked = flag.place < 0 ? columns : [flag, ...columns];
  return {
    columns: checked.filter(({ place }) => place >= 0),
    parseRow(values) {
      if (values.length !== header.length) return `it has ${values.length} cells, and the header ${header.length}`;
      const flagged = flag.place < 0 ? undefined : parseCells(values, [flag]);
      if (typeof flagged === 'string') return flagged;
      if (!flagged?.withdrawn) return parseCells(values, columns);
      const key = parseCells(values, keyColumns);
      return typeof key === 'string' ? key : { ...key, withdrawn: true };
    },
  };
}

/** Reads a file row by row, setting the bad rows aside. It throws when none of the file can be trusted. */
export function readTable<Row>(file: FeedFile, table: FeedTable<Row>, today: IsoDate): ParsedTable<Row> {
  const { data, errors } = Papa.parse<string[]>(file.text.replace(/\r\n?/g, '\n').replace(/\n(?<!\n\n)\n*$/, ''), {
    newline: '\n',
  });
  const { columns, parseRow } = readHeader(data.at(0) ?? [], table, today);
  const hasQuotes = file.text.includes('"');
  const misquotedRow = errors.find((error) => error.type === 'Quotes')?.row;
  const parsed: ParsedTable<Row> = { columns: columns.map(({ name }) => name), rows: [], badRows: [] };

  let nextLine = 1;
  data.forEach((values, index) => {
    const line = nextLine;
    nextLine += hasQuotes ? values.join().split('\n').length : 1;
    // A stray quote swallows the rows after it, so skipping only this one would lose them unseen.
    if (index === misquotedRow) throw new Error(`line ${line} has a quotation mark that is not closed properly`);
    if (index === 0 || values.every((value) => value.trim() === '')) return;

    const row = parseRow(values);
    if (typeof row !== 'string') return void parsed.rows.push({ row, line });
    const cells = Object.fromEntries(columns.map(({ name, place }) => [name, values[place]?.trim() || undefined]));
    parsed.badRows.push({ file: file.path, line, reason: row, cells });
  });
  return parsed;
}
