import type { FeedFile } from '@/backend/market/feed/feed';
import { chunksOf } from '@/core/common/collections/chunks';
import { epochDay, isoDate } from '@/core/common/dates';
import { groupBy } from '@/core/common/collections/groupBy';
import { decimalText } from '@/core/common/typedNumber';
import { writeFeed } from '../market/feedFolder';
import { timelineAt, type Timeline } from './calendar';
import { factorsOver, type Factors } from './factors';
import type { SampleFund } from './fund';
import { sampleFund } from './funds';
import { BENCHMARK_CODE, bondYields, indexDays, quoteOf, sampleIndices, styleIndices } from './indices';
import { sampleManagers } from './managers';
import { NAV_HEADER, navLine, navPath, type NavPath } from './navs';
import { sampleNews } from './news';
import { latestSession } from './session';
import { fundHoldings, institutionHoldings, INSTITUTIONS, stockQuotes } from './stocks';
import { tableFile, type Row } from './table';
import { sampleTerms } from './terms';

export interface SampleMarket {
  nowMs: number;
  fundCount?: number;
  /** False leaves out the NAVs from before the last trading day. */
  hasNavHistory?: boolean;
}

export const USUAL_FUND_COUNT = 300;
export const MAX_SAMPLE_FUNDS = 30_000;

const FUNDS_PER_HISTORY_FILE = 25;

/** Estimates fall a little short of the real move, as the ones made from last quarter's holdings do. */
const ESTIMATED_SHARE = 0.9;

function navFile(name: string, rows: NavPath['rows']): FeedFile {
  return { path: `nav/${name}.csv`, text: `${NAV_HEADER}\n${rows.map(navLine).join('\n')}\n` };
}

/** History comes by fund and the latest weeks by day, as a large market delivers them, so a new day is one new file. */
function* navAndEstimateFiles(
  funds: SampleFund[],
  factors: Factors,
  timeline: Timeline,
  hasHistory: boolean,
): Generator<FeedFile> {
  const { days, dates, publishedDayIndex } = timeline;
  const firstDailyDay = hasHistory
    ? epochDay(`${dates[publishedDayIndex - 2].slice(0, 7)}-01`)
    : days[publishedDayIndex];
  const { at, progress } = latestSession(timeline);
  const latestRows: NavPath['rows'] = [];
  const estimates: Row[] = [];

  for (const [place, group] of chunksOf(funds, FUNDS_PER_HISTORY_FILE).entries()) {
    const history = group.flatMap((fund) => {
      const { rows, latestE4 } = navPath(fund, factors, timeline);
      latestRows.push(...rows.filter((row) => row.day >= firstDailyDay));
      if (latestE4) {
        const changeE4 = Math.round((latestE4[1] - latestE4[0]) * progress * ESTIMATED_SHARE);
        const nav = decimalText(latestE4[0] + changeE4, 4);
        const changePct = ((changeE4 / latestE4[0]) * 100).toFixed(2);
        estimates.push({ fundCode: fund.code, date: timeline.dates[timeline.openedDayIndex], nav, at, changePct });
      }
      return rows.filter((row) => row.day < firstDailyDay);
    });
    if (hasHistory) yield navFile(`history-${String(place).padStart(3, '0')}`, history);
  }
  const byDay = [...groupBy(latestRows, (row) => row.day)].sort(([a], [b]) => a - b);
  for (const [day, rows] of byDay) yield navFile(isoDate(day), rows);
  yield tableFile('estimates', estimates);
}

function profileRow(fund: SampleFund, { dates }: Timeline): Row {
  const { code, name, type, firstDayIndex, sizeBn, company, family, category, tracks, isBeforeLaunch } = fund;
  return {
    code,
    name: name.text,
    type,
    inception: isBeforeLaunch ? '' : dates[firstDayIndex],
    sizeBn: isBeforeLaunch ? '' : sizeBn.toFixed(3),
    company,
    initials: fund.lacksInitials ? '' : name.initials,
    family,
    category,
    tracks: tracks?.name ?? '',
    indexCode: tracks?.code ?? '',
    formerNames: fund.formerName ?? '',
    ...sampleTerms(fund),
  };
}

export function fundsFile(funds: SampleFund[], timeline: Timeline): FeedFile {
  const rows = funds.map((fund) => profileRow(fund, timeline));
  return tableFile('funds', rows);
}

export function* sampleFiles({
  nowMs,
  fundCount = USUAL_FUND_COUNT,
  hasNavHistory = true,
}: SampleMarket): Generator<FeedFile> {
  const timeline = timelineAt(nowMs);
  const { days, firstShownDay, openedDayIndex, publishedDayIndex } = timeline;
  const factors = factorsOver(openedDayIndex + 1);
  const listed = Array.from({ length: fundCount }, (_, place) => sampleFund(place)).filter(
    (fund) => fund.firstDayIndex < publishedDayIndex,
  );
  const funds = listed.filter((fund) => !fund.isBeforeLaunch);
  const mainIndices = sampleIndices(factors);
  const indices = [...mainIndices, ...styleIndices(factors)];
  const { managers, tenures } = sampleManagers(funds, timeline);
  const indexQuotes = indices.map(({ code, closes, returns }) =>
    quoteOf('index', code, closes[openedDayIndex - 1], returns[openedDayIndex], timeline),
  );

  yield tableFile(
    'calendar',
    days.filter((day) => day >= firstShownDay).map((day) => ({ date: isoDate(day) })),
  );
  yield fundsFile(listed, timeline);
  yield* navAndEstimateFiles(funds, factors, timeline, hasNavHistory);
  yield tableFile('managers', managers);
  yield tableFile('tenures', tenures);
  yield tableFile('holdings', fundHoldings(funds, timeline));
  yield tableFile('institutions', INSTITUTIONS);
  yield tableFile('institution_holdings', institutionHoldings(timeline));
  yield tableFile(
    'indices',
    indices.map(({ code, name }) => ({ code, name })),
  );
  for (const index of indices) yield tableFile(`index_days/${index.code}`, indexDays(index, timeline));
  yield tableFile('bond_yields', bondYields(factors, timeline));
  yield tableFile('quotes', [...indexQuotes, ...stockQuotes(mainIndices, timeline)]);
  yield tableFile('news', sampleNews(mainIndices, factors, timeline));
}

export function writeSampleFeed(folder: string, market: SampleMarket): void {
  writeFeed(folder, { benchmark: BENCHMARK_CODE, label: 'Sample data' }, sampleFiles(market));
}
