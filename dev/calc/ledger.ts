import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { shanghaiDate } from '@/core/common/dates';
import { DEFAULT_ACCOUNT_ID, shownAccounts } from '@/core/ledger/model/account';
import { ledgerOf } from '@/core/ledger/accounting/holdings';
import { FIELDS } from '@/core/ledger/import/cells/columns';
import { MIXED_READINGS } from '@/core/ledger/import/read/conventions';
import { DATE_ORDERS } from '@/core/ledger/import/cells/dateCells';
import { readSheets, type Answers, type ParsedFile } from '@/core/ledger/import/read/reading';
import { reviewOf } from '@/core/ledger/import/review/review';
import { FileError } from '@/core/ledger/import/read/sheet';
import { E2 } from '@/core/common/money';
import { sheetsOf } from '@/lib/ledger/readFile';
import { askedQuestion, warningText, fileErrorText, passedOverText, rowErrorText } from '@/locales/text/importing';
import { typedPath } from '../common/folders';
import { findFunds } from './funds';
import { oneOf, t, TEXT } from './options';

export const LEDGER_USAGE = `ledger FILE [--sheet NAME] [--column FIELD=NUMBER] [--all buy|opening] [--dates ${DATE_ORDERS.join('|')}] [--decimal .|,] [--mixed ${MIXED_READINGS.join('|')}]`;

const OPTIONS = {
  feed: TEXT,
  sheet: TEXT,
  column: { ...TEXT, multiple: true },
  all: TEXT,
  dates: TEXT,
  decimal: TEXT,
  mixed: TEXT,
} as const;

function columnOf(pair: string): [field: string, place: number | null] {
  const [field, number] = pair.split('=');
  if (!/^\d+$/.test(number)) throw new Error('--column is FIELD=NUMBER, counted from 1, or 0 for none.');
  return [oneOf('The field of --column', FIELDS, field), Number(number) === 0 ? null : Number(number) - 1];
}

/** The option that gives an answer. */
function optionFor({ sheet, columns = {}, kind, dateOrder, decimalMark, mixed }: Answers): string {
  const [column] = Object.entries(columns).map(([field, place]) => `${field}=${(place ?? -1) + 1}`);
  return Object.entries({ sheet, column, all: kind, dates: dateOrder, decimal: decimalMark, mixed })
    .flatMap(([name, value]) => (value ? `--${name} ${value}` : []))
    .join();
}

async function readTrades(file: string, answers: Answers): Promise<ParsedFile> {
  try {
    const sheets = await sheetsOf({ name: file, size: (await stat(file)).size, bytes: () => readFile(file) });
    const reading = readSheets(sheets, answers, shanghaiDate(Date.now()));
    if (!reading.question) return reading;
    const { text, options } = askedQuestion(t, reading.question, reading.layout);
    throw new Error([text, ...options.map(({ label, answer }) => `  ${optionFor(answer)}  (${label})`)].join('\n'));
  } catch (error) {
    throw error instanceof FileError ? new Error(fileErrorText(t, error)) : error;
  }
}

export async function ledger(args: string[]): Promise<object> {
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options: OPTIONS });
  if (positionals.length !== 1) throw new Error('ledger takes one file.');
  const reading = await readTrades(typedPath(positionals[0]), {
    sheet: values.sheet,
    columns: Object.fromEntries(values.column?.map(columnOf) ?? []),
    kind: values.all ? oneOf('--all', ['buy', 'opening'] as const, values.all) : undefined,
    dateOrder: values.dates ? oneOf('--dates', DATE_ORDERS, values.dates) : undefined,
    decimalMark: values.decimal ? oneOf('--decimal', ['.', ','] as const, values.decimal) : undefined,
    mixed: values.mixed ? oneOf('--mixed', MIXED_READINGS, values.mixed) : undefined,
  });

  const found = await findFunds(values.feed, reading.fundCodes);
  const markets = new Map(found.map((market) => [market.fund.code, { ...market, estimate: undefined }]));
  const empty = { trades: [], accounts: shownAccounts([], new Set()), accountId: DEFAULT_ACCOUNT_ID };
  const { rows, trades } = reviewOf(reading, { ...empty, markets, nowMs: Date.now() });

  const warnings = rows.map(
    (row) => row.status === 'new' && row.warning && `Line ${row.line.number}. ${warningText(t, row.warning)}.`,
  );
  for (const remark of [passedOverText(t, reading), ...warnings]) if (remark) console.error(remark);

  const yuan = (fen: number | null): number | null => fen && fen / E2;
  return {
    holdings: Object.fromEntries(
      ledgerOf(trades, markets).holdings.map(({ fund, unitsE2, costFen, marketValueFen, profitFen }) => [
        fund.code,
        { units: unitsE2 / E2, cost: yuan(costFen), marketValue: yuan(marketValueFen), profit: yuan(profitFen) },
      ]),
    ),
    refused: rows.flatMap((row) =>
      row.status === 'refused' ? { row: row.line.number, reason: rowErrorText(t, row.error) } : [],
    ),
  };
}
