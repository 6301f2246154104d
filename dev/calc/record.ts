import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import Papa from 'papaparse';
import { groupBy } from '@/core/common/collections/groupBy';
import { isIsoDate } from '@/core/common/dates';
import { readTypedNumber } from '@/core/common/typedNumber';
import { fundCodeOf } from '@/core/ledger/import/cells/fundCells';
import { keyword } from '@/core/ledger/import/cells/text';
import { lineOf, type Line } from '@/core/ledger/import/sheet';
import { marketsByCode } from '@/core/market/dealing';
import { currencyError, mixError, type PortfolioPosition } from '@/core/portfolios/mix';
import { targetOf } from '@/core/portfolios/portfolio';
import type { LogEntry } from '@/core/portfolios/record/replayLog';
import { resultsOf } from '@/core/portfolios/record/results';
import { withGrowth } from '@/core/portfolios/record/timing';
import { textOf } from '@/lib/ledger/readText';
import { backtestErrorText } from '@/locales/text/errors';
import { typedPath } from '../common/folders';
import { findMarket } from './funds';
import { t, TEXT } from './options';

export const RECORD_USAGE = 'record FILE';

const COLUMNS = ['at', 'fundCode', 'weight'];

interface LogRow extends PortfolioPosition {
  line: number;
  at: number;
}

/** A time with no offset is Shanghai's. */
function instantOf(text: string): number {
  const [, date = '', time = '00:00', offset = '+08:00'] =
    /^(.{10})(?:[T ]([\d:.]+))?(Z|[+-][\d:]+)?$/.exec(text) ?? [];
  return isIsoDate(date) ? Date.parse(`${date}T${time}${offset}`) : NaN;
}

function rowOf([time = '', code = '', percent = '']: string[], line: number): LogRow {
  const at = instantOf(time);
  if (Number.isNaN(at)) throw new Error(`Line ${line}: "${time}" is not a time such as 2024-03-01T21:00:00+08:00.`);
  const weight = readTypedNumber(percent, 2, 'percent').scaled;
  if (code === '' && (percent === '' || weight === 0)) return { line, at, fundCode: code, weight: 0 };
  const fundCode = fundCodeOf(code);
  if (fundCode !== null && weight !== undefined) return { line, at, fundCode, weight };
  throw new Error(`Line ${line}: it needs a six-digit fund code, and a percentage with up to two decimals.`);
}

function rowsOf(text: string): LogRow[] {
  const { data } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').trimEnd());
  const lines = data.flatMap((cells, place) => lineOf(place + 1, cells) ?? []);
  const placesIn = ({ cells }: Line): number[] => COLUMNS.map((name) => cells.map(keyword).indexOf(keyword(name)));
  const header = lines.findIndex((line) => !placesIn(line).includes(-1));
  if (header < 0) throw new Error(`A log needs the header ${COLUMNS.join()}.`);
  const places = placesIn(lines[header]);
  return lines.slice(header + 1).map(({ number, cells }) =>
    rowOf(
      places.map((place) => cells[place]),
      number,
    ),
  );
}

/** The rows of one time are one entry. An entry with no weights closes the portfolio. */
function logOf(rows: readonly LogRow[]): LogEntry[] {
  const entries = [...groupBy(rows, (row) => row.at)].sort(([a], [b]) => a - b);
  return entries.map(([at, own], place) => {
    const mix = own.filter(({ weight }) => weight > 0);
    const isClosing = mix.length === 0 && place > 0 && place === entries.length - 1;
    const error = isClosing ? null : mixError(mix);
    if (error) throw new Error(`Line ${own[0].line}: ${backtestErrorText(t, error)}`);
    return { at, after: targetOf(mix) };
  });
}

export async function record(args: string[]): Promise<object> {
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options: { feed: TEXT } });
  if (positionals.length !== 1) throw new Error('record takes one file.');
  const log = logOf(rowsOf(textOf(await readFile(typedPath(positionals[0])))));
  if (log.length === 0) throw new Error('The log has no entries.');
  const codes = [...new Set(log.flatMap(({ after }) => Object.keys(after)))];
  const { markets, ...dates } = await findMarket(values.feed, codes);
  const error = currencyError(markets);
  if (error) throw new Error(backtestErrorText(t, error));

  const funds = marketsByCode(markets.map(withGrowth));
  for (const code of codes) if (!funds.has(code)) console.error(`The feed has no fund ${code}, so it counts as cash.`);
  const results = resultsOf(log, { ...dates, funds });
  const { valuedOn, feesPaid, turnover, codesWithoutFees, contributions } = results;
  return {
    return: results.cumulativeReturn,
    afterFees: results.returnAfterFees,
    ...{ valuedOn, feesPaid, turnover, codesWithoutFees, contributions },
    added: log.map((_, place) => results.addedBySeq[place + 1] ?? null),
  };
}
