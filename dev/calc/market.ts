import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { filesOf, readListedFile, readManifest, tableOf, type Feed, type FeedFile } from '@/backend/feed/feed';
import { fundDocuments } from '@/backend/import/fundDocuments';
import { FUND_TABLES, FundRows } from '@/backend/import/fundRows';
import { describeProblem, Report } from '@/backend/import/report';
import { shanghaiDate } from '@/core/dates';
import { withTradingDays, type Calendar } from '@/core/market/calendar';
import { unpackFundSeries, type FundSeries } from '@/core/market/navSeries';

export interface LoadedFunds {
  calendar: Calendar;
  funds: FundSeries[];
}

/** Blanks the NAV lines of other funds, which keeps the line numbers and spares parsing a whole market. */
function withOnly(codes: readonly string[], file: FeedFile): FeedFile {
  if (tableOf(file) !== 'nav') return file;
  const wanted = new RegExp(`\\b0*(${codes.map(Number).join('|')})\\b`);
  const lines = file.text
    .split('\n')
    .map((line, index) => (index === 0 || line.includes('"') || wanted.test(line) ? line : ''));
  return { ...file, text: lines.join('\n') };
}

/** The funds as a phone would get them, through the import's own steps. Rows left out go to standard error. */
export async function loadFunds(folder: string, codes: readonly string[]): Promise<LoadedFunds> {
  const feed: Feed = { read: (file) => readFile(path.join(folder, file)) };
  const manifest = await readManifest(feed).catch((cause: unknown) => {
    throw new Error(`Cannot read the manifest in ${folder}`, { cause });
  });
  const report = new Report();
  const rows = new FundRows(shanghaiDate(Date.now()), report);
  for (const entry of filesOf(manifest, FUND_TABLES)) {
    try {
      rows.take(withOnly(codes, await readListedFile(feed, entry)));
    } catch (cause) {
      throw new Error(`Cannot read ${entry.path}`, { cause });
    }
  }

  const calendar = withTradingDays([], rows.tradingDays);
  const published = codes.map((code) => fundDocuments(code, undefined, rows, calendar, report).published);
  for (const problem of report.problems()) if (problem.outcome !== 'loaded') console.error(describeProblem(problem));
  const funds = published.map((fund, index) => {
    if (!fund) throw new Error(`The feed has no fund ${codes[index]}.`);
    return unpackFundSeries(fund.history, fund.recent);
  });
  return { calendar, funds };
}
