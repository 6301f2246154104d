import { latestDate, type IsoDate } from '@/core/common/dates';
import type { DataSet } from '@/core/market/status';
import { readTable } from '../feed/csv';
import { tableOf } from '../feed/feed';
import type { FeedTable } from '../feed/tables';
import type { Importer } from './importer';
import { storeRows } from './sources';

/** Keeps the rows of some tables, for the derivations to work from. */
export function tablesImporter(set: DataSet, ...tables: FeedTable[]): Importer {
  return {
    set,
    tables: tables.map((table) => table.name),
    newBatch({ db, today, report }) {
      const gathered = tables.map((table) => ({ table, files: [] as { date?: IsoDate }[][] }));
      return {
        take(file) {
          const { table, files } = gathered[tables.findIndex(({ name }) => name === tableOf(file))];
          const { rows, badRows } = readTable(file, table.schemaOn(today));
          report.skip(badRows);
          files.push(rows.map(({ row }) => row));
          return rows.length;
        },
        async write() {
          for (const { table, files } of gathered) await storeRows(db, table, files.flat());
          return { latestDate: latestDate(gathered.flatMap(({ files }) => files.flat().map(({ date }) => date))) };
        },
      };
    },
  };
}
