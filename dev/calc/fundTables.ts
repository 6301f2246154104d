import { tableNameOf, type FeedFile } from '@/backend/market/feed/feed';
import { calendarTable, fundsTable } from '@/backend/market/feed/tables';
import type { ValidatedFund } from '@/backend/market/sources/fundSource';
import { epochDay, latestDate, type IsoDate } from '@/core/common/dates';
import type { FundProfile } from '@/core/funds/fund';
import { isTradingDay, type Calendar } from '@/core/market/calendar';
import { FUND_TABLES, importFunds } from '../market/importInMemory';
import type { FeedFolder } from './feedFolder';

export interface FundTables {
  profiles: FundProfile[];
  calendar: Calendar;
  marketDate: IsoDate;
  /** Imports the NAVs of only these funds. */
  fundsOf: (wanted: readonly Pick<FundProfile, 'code'>[]) => ValidatedFund[];
}

/** A code that has lost its leading zeros matches too, since its bad row must still be reported. */
const CODE_CELL = /(?<![\d.-])\d{1,6}(?![\d.-])/g;

/** Blanks the lines of other funds, which keeps the line numbers and spares parsing a whole market. */
export function withOnlyFunds(codes: readonly string[], file: FeedFile): FeedFile {
  const wanted = new Set(codes.map(Number));
  const isWanted = (line: string): boolean => !!line.match(CODE_CELL)?.some((cell) => wanted.has(Number(cell)));
  const lines = file.text
    .split('\n')
    .map((line, index) => (index === 0 || line.includes('"') || isWanted(line) ? line : ''));
  return { ...file, text: lines.join('\n') };
}

export function navDatesIn(file: FeedFile): IsoDate[] {
  return tableNameOf(file) === 'nav' ? [...new Set(file.text.match(/\d{4}-\d\d-\d\d/g))] : [];
}

export function marketDateOf(navDates: ReadonlySet<IsoDate>, calendar: Calendar, today: IsoDate): IsoDate | null {
  return latestDate([...navDates].filter((date) => date <= today && isTradingDay(calendar, epochDay(date))));
}

/** Every fund's profile, with the NAVs left unparsed until some funds are asked for. */
export async function openFundTables({ today, report, readFiles, sources }: FeedFolder): Promise<FundTables> {
  const files = await readFiles(FUND_TABLES);
  const calendar = (await sources.rows(calendarTable)).map(({ date }) => epochDay(date));
  return {
    profiles: await sources.rows(fundsTable),
    calendar,
    marketDate: marketDateOf(new Set(files.flatMap(navDatesIn)), calendar, today) ?? today,
    fundsOf(wanted) {
      const codes = wanted.map(({ code }) => code);
      const narrowed = files.map((file) => (tableNameOf(file) === 'calendar' ? file : withOnlyFunds(codes, file)));
      const { fundOf } = importFunds(narrowed, today, report);
      return codes.flatMap((code) => fundOf(code) ?? []);
    },
  };
}
