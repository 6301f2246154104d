import { keysOf } from '@/core/common/collections/records';
import { epochDay, isIsoDate, type IsoDate } from '@/core/common/dates';
import { sum } from '@/core/common/math/sum';
import { E2, E4, E8, E9, roundScaled } from '@/core/common/money';
import { isFundCode } from '@/core/funds/fund';
import { blankNavRow, LOST_SPLIT_E9, NAV_COLUMN_BITS } from '@/core/market/feed/navRow';
import type { NavFileRows } from '@/core/market/feed/navSource';
import { fileIdOf } from '@/core/market/feed/upsert';
import { readTable, type BadRow } from './csv';
import type { FeedFile } from './feed';
import { navTable } from './tables';

function carriedSplit({ split = '1' }: BadRow['cells']): boolean {
  return Number(split) !== 1;
}

function carriedEvent({ cells }: BadRow): boolean {
  return Number(cells.withdrawn) !== 1 && (Number(cells.dividend ?? 0) !== 0 || carriedSplit(cells));
}

export function readNavFile(
  file: FeedFile,
  today: IsoDate,
): { rowsByFund: Map<string, NavFileRows>; badRows: BadRow[] } {
  const { columns, rows, badRows } = readTable(file, navTable, today);
  const fileId = fileIdOf(file.path);
  const columnBits = sum(keysOf(NAV_COLUMN_BITS), (column) => (columns.includes(column) ? NAV_COLUMN_BITS[column] : 0));
  const hasDividends = columns.includes('dividend');
  const rowsByFund = new Map<string, NavFileRows>();
  const rowsOf = (code: string): NavFileRows => {
    let own = rowsByFund.get(code);
    if (!own) rowsByFund.set(code, (own = { file: fileId, rows: [], hasUndatedEvent: false }));
    return own;
  };

  for (const { row, line } of rows) {
    const { fundCode, date } = row as Required<typeof row>;
    rowsOf(fundCode).rows.push({
      file: fileId,
      day: date,
      state: row.withdrawn ? 'withdrawn' : 'good',
      columnBits,
      navE4: roundScaled(row.nav ?? 0, E4),
      accNavE4: roundScaled(row.accNav ?? 0, E4),
      dividendE8: hasDividends ? roundScaled(row.dividend ?? 0, E8) : null,
      splitE9: roundScaled(row.split ?? 1, E9),
      incomePer10kE4: row.incomePer10k === undefined ? null : roundScaled(row.incomePer10k, E4),
      publishedReturnBp: row.dailyReturnPct === undefined ? null : roundScaled(row.dailyReturnPct, E4) / E2,
      origin: { file: file.path, line },
    });
  }
  for (const { cells } of badRows.filter(carriedEvent)) {
    // A code that lost its leading zeros still tells whose series must stop.
    const code = cells.fundCode?.padStart(6, '0') ?? '';
    const date = cells.date ?? '';
    if (!isFundCode(code)) continue;
    const splitE9 = carriedSplit(cells) ? LOST_SPLIT_E9 : E9;
    if (isIsoDate(date) && date <= today)
      rowsOf(code).rows.push({ ...blankNavRow(epochDay(date), 'lostEvent', fileId), splitE9 });
    else rowsOf(code).hasUndatedEvent = true;
  }
  return { rowsByFund, badRows };
}
