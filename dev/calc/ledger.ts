import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { shanghaiDate } from '@/core/common/dates';
import { DEFAULT_ACCOUNT_ID, shownAccounts } from '@/core/ledger/model/account';
import { replay } from '@/core/ledger/accounting/replay';
import { MAX_TRADES, type LedgerTrade } from '@/core/ledger/model/trade';
import { marketsByCode } from '@/core/market/dealing';
import { ledgerOf, type Holding } from '@/core/ledger/reports/holdings';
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

export const LEDGER_USAGE = `ledger FILE… [--sheet NAME] [--column FIELD=NUMBER] [--all buy|opening] [--dates ${DATE_ORDERS.join('|')}] [--decimal .|,] [--mixed ${MIXED_READINGS.join('|')}]`;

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

function holdingFigures(holding: Holding): object {
  const whole = (hundredths: number | null): number | null => hundredths && hundredths / E2;
  return {
    units: whole(holding.unitsE2),
    cost: whole(holding.costFen),
    marketValue: whole(holding.marketValueFen),
    profit: whole(holding.profitFen),
    cashDividends: whole(holding.cashDividendsFen),
    fees: whole(holding.feesFen),
    mostInvested: whole(holding.mostInvestedFen),
  };
}

export async function ledger(args: string[]): Promise<object> {
  const { values, positionals: files } = parseArgs({ args, allowPositionals: true, options: OPTIONS });
  if (files.length === 0) throw new Error('ledger takes one or more files.');
  const answers: Answers = {
    sheet: values.sheet,
    columns: Object.fromEntries(values.column?.map(columnOf) ?? []),
    kind: values.all ? oneOf('--all', ['buy', 'opening'] as const, values.all) : undefined,
    dateOrder: values.dates ? oneOf('--dates', DATE_ORDERS, values.dates) : undefined,
    decimalMark: values.decimal ? oneOf('--decimal', ['.', ','] as const, values.decimal) : undefined,
    mixed: values.mixed ? oneOf('--mixed', MIXED_READINGS, values.mixed) : undefined,
  };
  const parsedFiles = await Promise.all(files.map((file) => readTrades(typedPath(file), answers)));
  const found = await findFunds(values.feed, [...new Set(parsedFiles.flatMap(({ fundCodes }) => fundCodes))]);
  const markets = marketsByCode(found.map((market) => ({ ...market, estimate: undefined })));

  const [trades, accounts] = [new Array<LedgerTrade>(), shownAccounts([], new Set())];
  const refused = parsedFiles.flatMap((parsed, place) => {
    const nowMs = Date.now() + place * MAX_TRADES;
    const { rows, ...added } = reviewOf(parsed, { trades, accounts, markets, accountId: DEFAULT_ACCOUNT_ID, nowMs });
    trades.push(...added.trades);
    accounts.push(...added.accounts);
    const warnings = rows.map(
      (row) => row.status === 'new' && row.warning && `Line ${row.line.number}. ${warningText(t, row.warning)}.`,
    );
    for (const remark of [passedOverText(t, parsed), ...warnings]) if (remark) console.error(remark);
    const source = files.length > 1 && { file: files[place] };
    return rows.flatMap((row) =>
      row.status === 'refused' ? { ...source, row: row.line.number, reason: rowErrorText(t, row.error) } : [],
    );
  });

  const { holdings } = ledgerOf(trades, replay({ trades, accounts, markets }), markets);
  return {
    holdings: Object.fromEntries(holdings.map((holding) => [holding.fund.code, holdingFigures(holding)])),
    refused,
  };
}
