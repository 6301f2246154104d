import { z } from 'zod';
import { epochDay, isIsoDate, type IsoDate } from '@/core/common/dates';
import type { NavFileRows } from '@/core/market/feed/navSource';
import { FUND_TYPES, isFundCode, type FundProfile } from '@/core/funds/fund';
import { E2, E4, E8, E9, roundScaled } from '@/core/common/money';
import { BUY_STATUSES } from '@/core/funds/terms';
import * as cell from './cells';
import { readTable, type BadRow } from './csv';
import type { FeedFile } from './feed';

export interface Read<Value> {
  value: Value;
  badRows: BadRow[];
}

const calendarRow = z.object({ date: cell.date });

const fundRow = z.object({
  code: cell.fundCode,
  name: cell.name,
  type: z.enum(FUND_TYPES, `is not one of ${FUND_TYPES.join(', ')}`),
  inception: cell.date,
  sizeBn: cell.orNull(cell.decimal(0, 100_000)),
  company: cell.orNull(cell.name),
  initials: cell.orNull(cell.name),
  family: cell.orNull(cell.id),
  category: cell.orNull(cell.name),
  tracks: cell.orNull(cell.name),
  indexCode: cell.orNull(cell.securityCode),
  buyFeePct: cell.orNull(cell.feePct),
  sellFeePct: cell.orNull(cell.sellSchedule),
  yearlyFeePct: cell.orNull(cell.feePct),
  lockDays: cell.orNull(cell.days),
  buyStatus: cell.orNull(z.enum(BUY_STATUSES, `is not one of ${BUY_STATUSES.join(', ')}`)),
  currency: cell.orNull(cell.currency),
  formerNames: cell.orNull(cell.oneLine(500)),
});

export const FUND_COLUMNS = Object.keys(fundRow.shape);

const navColumns = {
  fundCode: cell.fundCode,
  nav: cell.nav,
  accNav: cell.nav.optional(),
  dividend: cell.decimal(0, 100_000).optional(),
  split: cell.decimal(0.0001, 10_000).optional(),
  incomePer10k: cell.decimal(-1000, 1000).optional(),
  dailyReturnPct: cell.decimal(-100, 100_000).optional(),
};

export function readCalendar(file: FeedFile): Read<number[]> {
  const { rows, badRows } = readTable(file, calendarRow);
  return { value: rows.map(({ row }) => epochDay(row.date)), badRows };
}

export function readProfiles(file: FeedFile): Read<FundProfile[]> {
  const { rows, badRows } = readTable(file, fundRow);
  return { value: rows.map(({ row }) => row), badRows };
}

function carriedEvent({ cells }: BadRow): boolean {
  return Number(cells.dividend ?? 0) !== 0 || Number(cells.split ?? 1) !== 1;
}

/** A NAV file's rows, by fund code. */
export function readNavRows(file: FeedFile, today: IsoDate): Read<Map<string, NavFileRows>> {
  const { columns, rows, badRows } = readTable(file, z.object({ ...navColumns, date: cell.dateUpTo(today) }));
  const impliesDividends = columns.includes('accNav') && !columns.includes('dividend');
  const deliveries = new Map<string, NavFileRows>();
  const deliveryOf = (code: string): NavFileRows => {
    const delivery = deliveries.get(code) ?? { file: file.path, rows: [], lostEventDays: [] };
    deliveries.set(code, delivery);
    return delivery;
  };

  for (const { row, line } of rows) {
    deliveryOf(row.fundCode).rows.push({
      day: epochDay(row.date),
      navE4: roundScaled(row.nav, E4),
      accNavE4: roundScaled(row.accNav ?? 0, E4),
      dividendE8: impliesDividends ? null : roundScaled(row.dividend ?? 0, E8),
      splitE9: roundScaled(row.split ?? 1, E9),
      incomePer10kE4: row.incomePer10k === undefined ? null : roundScaled(row.incomePer10k, E4),
      publishedReturn: row.dailyReturnPct === undefined ? null : row.dailyReturnPct / E2,
      origin: { file: file.path, line },
    });
  }
  for (const { cells } of badRows.filter(carriedEvent)) {
    // A code that lost its leading zeros still tells whose series must stop.
    const code = cells.fundCode?.padStart(6, '0') ?? '';
    const date = cells.date ?? '';
    if (isFundCode(code)) deliveryOf(code).lostEventDays.push(isIsoDate(date) && date <= today ? epochDay(date) : null);
  }
  return { value: deliveries, badRows };
}
