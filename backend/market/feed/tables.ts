import { z } from 'zod';
import type { IsoDate } from '@/core/common/dates';
import * as cell from './cells';

/** A table of the feed that is kept row by row, for the jobs to work from. */
export interface FeedTable<Row = object> {
  name: string;
  schemaOn(today: IsoDate): z.ZodObject<Record<string, z.ZodType>> & z.ZodType<Row>;
  /** The first of them says whose row it is. One owner's rows are stored together. */
  key: readonly [owner: string, ...others: string[]];
  /** Enough that no shard nears a document's 1 MiB in a market of 20,000 funds. */
  shardCount: number;
  /** How many of each owner's latest reports are kept, for a table of reports. */
  reportsKept?: number;
}

function table<Row>(definition: FeedTable<Row>): FeedTable<Row> {
  return definition;
}

const ratio = cell.orNull(cell.decimal(-1e6, 1e6));
const stock = { stockCode: cell.securityCode, stockName: cell.name };
const ONE_EACH = 2 ** 32;

export const managersTable = table({
  name: 'managers',
  key: ['id'],
  shardCount: 4,
  schemaOn: () =>
    z.object({ id: cell.id, name: cell.name, company: cell.orNull(cell.name), careerStart: cell.orNull(cell.date) }),
});

export const tenuresTable = table({
  name: 'tenures',
  key: ['managerId', 'fundCode', 'from'],
  shardCount: 16,
  schemaOn: () =>
    z.object({ managerId: cell.id, fundCode: cell.fundCode, from: cell.orNull(cell.date), to: cell.orNull(cell.date) }),
});

export const holdingsTable = table({
  name: 'holdings',
  key: ['fundCode', 'reportDate', 'stockCode'],
  shardCount: 1024,
  reportsKept: 1,
  schemaOn: (today) =>
    z.object({ fundCode: cell.fundCode, reportDate: cell.dateUpTo(today), ...stock, weightPct: cell.decimal(0, 100) }),
});

export const institutionsTable = table({
  name: 'institutions',
  key: ['id'],
  shardCount: 1,
  schemaOn: () => z.object({ id: cell.id, name: cell.name }),
});

export const institutionHoldingsTable = table({
  name: 'institution_holdings',
  key: ['institutionId', 'reportDate', 'stockCode'],
  shardCount: ONE_EACH,
  reportsKept: 2,
  schemaOn: (today) =>
    z.object({ institutionId: cell.id, reportDate: cell.dateUpTo(today), ...stock, shares: cell.decimal(0, 1e13) }),
});

export const indicesTable = table({
  name: 'indices',
  key: ['code'],
  shardCount: 1,
  schemaOn: () => z.object({ code: cell.securityCode, name: cell.name }),
});

export const indexDaysTable = table({
  name: 'index_days',
  key: ['indexCode', 'date'],
  shardCount: ONE_EACH,
  schemaOn: (today) =>
    z.object({
      indexCode: cell.securityCode,
      date: cell.dateUpTo(today),
      close: cell.decimal(0.0001, 1e7),
      turnoverBn: cell.orNull(cell.decimal(0, 1e6)),
      pe: ratio,
      pb: ratio,
      divYield: cell.orNull(cell.decimal(0, 100)),
    }),
});

export const bondYieldsTable = table({
  name: 'bond_yields',
  key: ['date'],
  shardCount: 1,
  schemaOn: (today) => z.object({ date: cell.dateUpTo(today), bond10y: cell.decimal(-10, 100) }),
});

export const quotesTable = table({
  name: 'quotes',
  key: ['code', 'kind'],
  shardCount: 4,
  schemaOn: (today) =>
    z.object({
      kind: z.enum(['index', 'stock'], 'is not index or stock'),
      code: cell.securityCode,
      price: cell.decimal(0, 1e7),
      changePct: cell.decimal(-100, 1e5),
      at: cell.instantUpTo(today),
    }),
});
