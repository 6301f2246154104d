import { epochDay, isoDate } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import { packCalendar } from '@/core/market/calendar';
import { calendarTable } from '../feed/tables';
import { unlistedRow } from '../sources/tableRows';
import { readCalendar } from '../sources/updateFunds';
import { tableImporter } from './tableImporter';

export const calendarImporter = tableImporter('nav', calendarTable, {
  shardOf: () => '0',
  publish: (_, rows) => [paths.calendar, packCalendar(rows.map(({ date }) => epochDay(date)))],
  earlierRows: async (db) => (await readCalendar(db)).map((day) => unlistedRow(calendarTable, { date: isoDate(day) })),
});
