import { isoDate, periodStartsBetween, shanghaiDay, type IsoDate } from '@/core/common/dates';
import type { Timeline } from './calendar';
import type { SampleFund } from './fund';
import { quoteOf, type SampleIndex } from './indices';
import { randomFor } from './random';
import type { Row } from './table';
import { PLACES, SECTORS, TRADES, TREES } from './words';

const STOCKS = Array.from({ length: 150 }, (_, place) => {
  const sector = place % SECTORS.length;
  const trade = TRADES[sector][Math.floor(place / SECTORS.length) % TRADES[sector].length];
  const stem = PLACES[place % PLACES.length].text + TREES[Math.floor(place / PLACES.length)].text;
  return { sector, stockCode: String(660_001 + place * 7), stockName: stem + trade };
});

export const INSTITUTIONS = [
  { id: 'linhai', name: '林海养老投资' },
  { id: 'qingshan', name: '青杉保险资管' },
  { id: 'yuanye', name: '原野大学基金会' },
];

const REPORT_DELAY_DAYS = 20;

/** The last two quarter ends whose reports are out by a day, which is today unless given. */
function reportDates({ nowMs, firstShownDay }: Timeline, byDay = shanghaiDay(nowMs)): IsoDate[] {
  return periodStartsBetween(firstShownDay, byDay - REPORT_DELAY_DAYS, 3)
    .slice(-2)
    .map((day) => isoDate(day - 1));
}

/** A holder's tastes last, and shift a little from one report to the next. Everybody likes the first few stocks. */
function favourites(
  holder: string,
  reportDate: IsoDate,
  count: number,
  sector?: number,
): { stock: Row; industry: string; liking: number }[] {
  const [taste, mood] = [randomFor(`taste ${holder}`), randomFor(`mood ${holder} ${reportDate}`)];
  return STOCKS.map(({ sector: own, ...stock }, place) => ({
    stock,
    industry: SECTORS[own].text,
    liking: taste.between(0, 1) ** 4 + mood.between(0, 0.25) + (own === sector ? 0.5 : 0) + 0.6 / (place + 1),
  }))
    .sort((a, b) => b.liking - a.liking)
    .slice(0, count);
}

export function fundHoldings(funds: SampleFund[], timeline: Timeline): Row[] {
  const holders = funds.filter((fund) => ['equity', 'hybrid', 'index'].includes(fund.type));
  const latest = reportDates(timeline);
  return holders.flatMap((fund) =>
    (fund.lastDayIndex === undefined ? latest : reportDates(timeline, timeline.days[fund.lastDayIndex])).flatMap(
      (reportDate) =>
        favourites(fund.family, reportDate, 10, fund.sector).map(({ stock, industry, liking }) => ({
          fundCode: fund.code,
          reportDate,
          ...stock,
          weightPct: (liking ** 2 * (fund.type === 'hybrid' ? 2.2 : 3.2)).toFixed(2),
          industry,
        })),
    ),
  );
}

export function institutionHoldings(timeline: Timeline): Row[] {
  return reportDates(timeline).flatMap((reportDate) =>
    INSTITUTIONS.flatMap(({ id }) =>
      favourites(id, reportDate, 15).map(({ stock, liking }) => ({
        institutionId: id,
        reportDate,
        ...stock,
        shares: Math.round(liking * 12) * 2_500_000,
      })),
    ),
  );
}

/** A stock trades at its own multiple of its sector's index. */
export function stockQuotes([, ...sectorIndices]: SampleIndex[], timeline: Timeline): Row[] {
  const dayIndex = timeline.openedDayIndex;
  return STOCKS.map(({ sector, stockCode }) => {
    const { closes, returns } = sectorIndices[sector];
    const closeBefore = closes[dayIndex - 1] * randomFor(`price ${stockCode}`).between(0.002, 0.03);
    return quoteOf(
      'stock',
      stockCode,
      closeBefore,
      returns[dayIndex] + 0.012 * randomFor(`move ${stockCode} ${dayIndex}`).normal(),
      timeline,
    );
  });
}
