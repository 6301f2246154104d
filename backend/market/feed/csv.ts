import Papa from 'papaparse';
import type { z } from 'zod';
import type { Origin } from '@/core/market/feed/navRow';
import type { FeedFile } from './feed';

export type Cells = Partial<Record<string, string>>;

type RowSchema = z.ZodObject<Record<string, z.ZodType>>;

export interface BadRow extends Origin {
  reason: string;
  cells: Cells;
}

export interface Table<Row> {
  columns: string[];
  rows: { row: Row; line: number }[];
  badRows: BadRow[];
}

const QUOTED_CELL_LENGTH = 40;

/** Were "Dividend" or "acc_nav" taken for unknown columns and ignored, every return would be wrong without a word. */
function plainName(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** The schema's columns that the header has, and where. */
function columnsIn(header: readonly string[], schema: RowSchema): { name: string; place: number }[] {
  const headings = header.map(plainName);
  const columns = Object.keys(schema.shape).map((name) => ({ name, place: headings.indexOf(plainName(name)) }));
  const missing = columns.filter(({ name, place }) => place < 0 && !schema.shape[name].safeParse(undefined).success);
  if (missing.length > 0)
    throw new Error(`its first line is not a header with ${missing.map(({ name }) => name).join(', ')}`);
  const repeated = columns.find(({ name, place }) => place !== headings.lastIndexOf(plainName(name)));
  if (repeated) throw new Error(`its header has ${repeated.name} twice`);
  return columns.filter(({ place }) => place >= 0);
}

function reasonOf({ issues: [issue] }: z.ZodError, cells: Cells): string {
  const column = String(issue.path[0]);
  const cell = cells[column];
  return cell === undefined
    ? `${column} is blank`
    : `${column} "${cell.slice(0, QUOTED_CELL_LENGTH)}" ${issue.message}`;
}

/** Reads a file row by row, setting the bad rows aside. It throws when none of the file can be trusted. */
export function readTable<Schema extends RowSchema>(file: FeedFile, schema: Schema): Table<z.output<Schema>> {
  const { data, errors } = Papa.parse<string[]>(file.text.replace(/\r\n?/g, '\n').replace(/\n+$/, ''));
  const [header = []] = data;
  const columns = columnsIn(header, schema);
  const hasQuotes = file.text.includes('"');
  const misquotedRow = errors.find((error) => error.type === 'Quotes')?.row;
  const table: Table<z.output<Schema>> = { columns: columns.map(({ name }) => name), rows: [], badRows: [] };

  let nextLine = 1;
  data.forEach((values, index) => {
    const line = nextLine;
    nextLine += hasQuotes ? values.join().split('\n').length : 1;
    // A stray quote swallows the rows after it, so skipping only this one would lose them unseen.
    if (index === misquotedRow) throw new Error(`line ${line} has a quotation mark that is not closed properly`);
    if (index === 0 || values.every((value) => value.trim() === '')) return;

    const cells: Cells = {};
    for (const { name, place } of columns) cells[name] = values[place]?.trim() || undefined;
    const parsed = values.length === header.length ? schema.safeParse(cells) : undefined;
    if (parsed?.success) table.rows.push({ row: parsed.data, line });
    else {
      const reason = parsed
        ? reasonOf(parsed.error, cells)
        : `it has ${values.length} cells, and the header ${header.length}`;
      table.badRows.push({ file: file.path, line, reason, cells });
    }
  });
  return table;
}
