import { groupBy } from '@/core/common/collections/groupBy';
import type { Calendar } from '@/core/market/calendar';
import { withFileRows, type NavFileRows } from '@/core/market/feed/navSource';
import { packSource } from '@/core/market/feed/packedSource';
import { readNavFile } from '../feed/navFile';
import { fundsTable, navTable } from '../feed/tables';
import { markFundsChanged } from '../sources/changes';
import { findingsOf, type FundSource } from '../sources/fundSource';
import { packTableRows, readTableRows, upsertedRows, type TableRow } from '../sources/tableRows';
import { readCalendar, updateFunds } from '../sources/updateFunds';
import type { ImportContext, Importer } from './importer';

async function changeFunds<Rows>(
  rowsByFund: Map<string, Rows[]>,
  { db, report }: ImportContext,
  change: (source: FundSource, rows: Rows[], calendar: Calendar) => Partial<FundSource>,
): Promise<void> {
  const [codes, calendar] = [[...rowsByFund.keys()], await readCalendar(db)];
  await markFundsChanged(db, codes);
  await updateFunds(db, codes, {
    calendar,
    change: (code, source) => ({ ...source, ...change(source, rowsByFund.get(code) ?? [], calendar) }),
    inspect: (code, source, fund) => findingsOf(code, source, fund).forEach((finding) => report.add(finding)),
  });
}

export const fundsImporter: Importer<TableRow[]> = {
  set: 'nav',
  table: fundsTable,
  read(file, today) {
    const { rows, badRows } = readTableRows(file, fundsTable, today);
    return { rowsByDoc: groupBy(rows, (row) => row.key), badRows };
  },
  pack: (rows) => packTableRows(fundsTable, rows),
  write: ({ rowsByDoc, files }, context) =>
    changeFunds(rowsByDoc, context, ({ profileRows }, rows) => ({
      profileRows: upsertedRows(fundsTable, profileRows, rows.flat(), files).rows,
    })),
};

export const navImporter: Importer<NavFileRows> = {
  set: 'nav',
  table: navTable,
  read(file, today) {
    const { rowsByFund, badRows } = readNavFile(file, today);
    return { rowsByDoc: rowsByFund, badRows };
  },
  pack: ({ rows, hasUndatedEvent }) => packSource({ rows, undatedEvents: [] }) + String(hasUndatedEvent),
  write: ({ rowsByDoc, files }, context) =>
    changeFunds(rowsByDoc, context, ({ navs }, rows, calendar) => ({
      navs: withFileRows(navs, rows, files, calendar),
    })),
};
