import { z } from 'zod';
import { epochDay, type IsoDate } from '@/core/common/dates';
import { FUND_TYPES, type FundProfile } from '@/core/funds/fund';
import { BUY_STATUSES } from '@/core/funds/terms';
import * as cell from './cells';

export interface FeedTable<Row = unknown> {
  name: string;
  schemaOn(today: IsoDate): z.ZodObject<Record<string, z.ZodType>> & z.ZodType<Row>;
  /** The schema's. When a release adds one, the table's files are read again. */
  columns: readonly string[];
  /** The first of them says whose row it is. One owner's rows are stored together. */
  key: readonly [owner: string, ...others: string[]];
  /** How many of each owner's latest reports are kept, for a table of reports. */
  reportsKept?: number;
  /** For a table in which a row never replaces a later one: the columns that say when, in the order compared. */
  timeColumns?: readonly string[];
}

const ANY_DATE = '2000-01-01';

function table<Row>(definition: Omit<FeedTable<Row>, 'columns'>): FeedTable<Row> {
  return { ...definition, columns: Object.keys(definition.schemaOn(ANY_DATE).shape) };
}

const MAX_NEWS_LENGTH = 20_000;

const ratio = cell.orNull(cell.decimal(-1e6, 1e6));
const indexLevel = cell.decimal(0.0001, 1e7);
const stock = { stockCode: cell.securityCode, stockName: cell.name };

export const calendarTable = table({ name: 'calendar', key: ['date'], schemaOn: () => z.object({ date: cell.date }) });

export const fundsTable = table<FundProfile>({
  name: 'funds',
  key: ['code'],
  schemaOn: () =>
    z.object({
      code: cell.fundCode,
      name: cell.name,
      type: z.enum(FUND_TYPES, `is not one of ${FUND_TYPES.join(', ')}`),
      inception: cell.orNull(cell.date),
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
    }),
});

export const navTable = table({
  name: 'nav',
  key: ['fundCode', 'date'],
  schemaOn: (today) =>
    z.object({
      fundCode: cell.fundCode,
      date: cell.dateUpTo(today).transform(epochDay),
      nav: cell.nav,
      accNav: cell.nav.optional(),
      dividend: cell.decimal(0, 100_000).optional(),
      split: cell.decimal(0.0001, 10_000).optional(),
      incomePer10k: cell.decimal(-1000, 1000).optional(),
      dailyReturnPct: cell.decimal(-100, 100_000).optional(),
    }),
});

export const managersTable = table({
  name: 'managers',
  key: ['id'],
  schemaOn: () =>
    z.object({ id: cell.id, name: cell.name, company: cell.orNull(cell.name), careerStart: cell.orNull(cell.date) }),
});

export const tenuresTable = table({
  name: 'tenures',
  key: ['managerId', 'fundCode', 'from'],
  schemaOn: () =>
    z.object({ managerId: cell.id, fundCode: cell.fundCode, from: cell.orNull(cell.date), to: cell.orNull(cell.date) }),
});

export const holdingsTable = table({
  name: 'holdings',
  key: ['fundCode', 'reportDate', 'stockCode'],
  reportsKept: 4,
  schemaOn: (today) =>
    z.object({
      fundCode: cell.fundCode,
      reportDate: cell.dateUpTo(today),
      ...stock,
      weightPct: cell.decimal(0, 100),
      industry: cell.orNull(cell.name),
    }),
});

export const institutionsTable = table({
  name: 'institutions',
  key: ['id'],
  schemaOn: () => z.object({ id: cell.id, name: cell.name }),
});

export const institutionHoldingsTable = table({
  name: 'institution_holdings',
  key: ['institutionId', 'reportDate', 'stockCode'],
  reportsKept: 2,
  schemaOn: (today) =>
    z.object({ institutionId: cell.id, reportDate: cell.dateUpTo(today), ...stock, shares: cell.decimal(0, 1e13) }),
});

export const indicesTable = table({
  name: 'indices',
  key: ['code'],
  schemaOn: () => z.object({ code: cell.securityCode, name: cell.name }),
});

export const indexDaysTable = table({
  name: 'index_days',
  key: ['indexCode', 'date'],
  schemaOn: (today) =>
    z.object({
      indexCode: cell.securityCode,
      date: cell.dateUpTo(today),
      close: indexLevel,
      totalReturnClose: cell.orNull(indexLevel),
      turnoverBn: cell.orNull(cell.decimal(0, 1e6)),
      pe: ratio,
      pb: ratio,
      divYield: cell.orNull(cell.decimal(0, 100)),
    }),
});

export const bondYieldsTable = table({
  name: 'bond_yields',
  key: ['date'],
  schemaOn: (today) => z.object({ date: cell.dateUpTo(today), bond10y: cell.decimal(-10, 100) }),
});

export const quotesTable = table({
  name: 'quotes',
  key: ['code', 'kind'],
  timeColumns: ['at'],
  schemaOn: (today) =>
    z.object({
      kind: z.enum(['index', 'stock'], 'is not index or stock'),
      code: cell.securityCode,
      price: cell.decimal(0, 1e7),
      changePct: cell.decimal(-100, 1e5),
      at: cell.instantUpTo(today),
    }),
});

export const estimatesTable = table({
  name: 'estimates',
  key: ['fundCode'],
  timeColumns: ['date', 'at'],
  schemaOn: (today) =>
    z.object({
      fundCode: cell.fundCode,
      date: cell.dateUpTo(today),
      nav: cell.nav,
      at: cell.instantUpTo(today),
      changePct: cell.orNull(cell.decimal(-100, 100)),
    }),
});

export const newsTable = table({
  name: 'news',
  key: ['id'],
  schemaOn: (today) =>
    z.object({
      id: cell.id,
      title: cell.oneLine(200),
      body: z.string().max(MAX_NEWS_LENGTH, `is over ${MAX_NEWS_LENGTH} characters`),
      source: cell.name,
      publishedAt: cell.instantUpTo(today).transform((atMs) => new Date(atMs).toISOString()),
    }),
});
