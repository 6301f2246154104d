import type { Timeline } from './calendar';
import type { Factors } from './factors';
import { randomFor } from './random';
import { latestSession } from './session';
import type { Row } from './table';
import { SECTORS } from './words';

export interface SampleIndex {
  code: string;
  name: string;
  returns: number[];
  closes: number[];
}

export const BENCHMARK_CODE = '900300';

type IndexName = Pick<SampleIndex, 'code' | 'name'>;

export function sectorIndex(sector: number): IndexName {
  return { code: `90090${sector}`, name: `样本${SECTORS[sector].text}` };
}

function indexOf({ code, name }: IndexName, returns: number[]): SampleIndex {
  let close = 2000;
  return { code, name, returns, closes: returns.map((dayReturn) => (close *= 1 + dayReturn)) };
}

/** The benchmark comes first. */
export function sampleIndices({ market, sectors }: Factors): SampleIndex[] {
  const bySector = SECTORS.map((_, place) =>
    indexOf(
      sectorIndex(place),
      market.map((dayReturn, dayIndex) => dayReturn + sectors[place][dayIndex]),
    ),
  );
  return [indexOf({ code: BENCHMARK_CODE, name: '样本300' }, market), ...bySector];
}

/** Each style's swing against the market, and its leaning towards each sector. */
const STYLES = [
  { code: '900500', name: '样本500', beta: 1.1, tilts: [0, 0.3, 0.2, 0.1, -0.4, 0.4] },
  { code: '900600', name: '样本红利', beta: 0.75, tilts: [0.2, -0.2, 0, -0.2, 0.5, 0.2] },
  { code: '900700', name: '样本成长', beta: 1.25, tilts: [0, 0.5, 0.3, 0.4, -0.3, 0] },
];

export function styleIndices({ market, sectors }: Factors): SampleIndex[] {
  return STYLES.map(({ beta, tilts, ...naming }) =>
    indexOf(
      naming,
      market.map((dayReturn, dayIndex) =>
        tilts.reduce((total, tilt, sector) => total + tilt * sectors[sector][dayIndex], beta * dayReturn),
      ),
    ),
  );
}

/** Earnings and book value grow steadily, so valuations rise and fall with the price. */
export function indexDays({ code, returns, closes }: SampleIndex, timeline: Timeline): Row[] {
  const random = randomFor(`index ${code}`);
  const usualPe = code === BENCHMARK_CODE ? 13 : random.between(10, 32);
  let unitsWithDividends = 1;
  const rows = closes.slice(0, timeline.publishedDayIndex + 1).map((close, dayIndex) => {
    const pe = (usualPe * close) / closes[0] / Math.exp((0.06 * dayIndex) / 252);
    const yieldPct = 32 / pe;
    unitsWithDividends *= 1 + yieldPct / 100 / 252;
    return {
      indexCode: code,
      date: timeline.dates[dayIndex],
      close: close.toFixed(2),
      turnoverBn: ((close / 15) * Math.exp(0.15 * random.normal() + 20 * Math.abs(returns[dayIndex]))).toFixed(2),
      pe: pe.toFixed(2),
      pb: (pe * (0.115 + 0.01 * Math.sin(dayIndex / 300))).toFixed(2),
      divYield: yieldPct.toFixed(2),
      // Vendors give total-return closes for only some indices.
      totalReturnClose: code === BENCHMARK_CODE ? (close * unitsWithDividends).toFixed(2) : '',
    };
  });
  return rows.filter((_, dayIndex) => timeline.days[dayIndex] >= timeline.firstShownDay);
}

export function bondYields(
  { bondYieldPct }: Factors,
  { days, dates, firstShownDay, publishedDayIndex }: Timeline,
): Row[] {
  const rows = bondYieldPct.map((yieldPct, dayIndex) => ({ date: dates[dayIndex], bond10y: yieldPct.toFixed(4) }));
  return rows.filter((_, dayIndex) => days[dayIndex] >= firstShownDay && dayIndex <= publishedDayIndex);
}

export function quoteOf(
  kind: 'index' | 'stock',
  code: string,
  closeBefore: number,
  dayReturn: number,
  timeline: Timeline,
): Row {
  const { at, progress } = latestSession(timeline);
  const change = dayReturn * progress;
  return { kind, code, price: (closeBefore * (1 + change)).toFixed(2), changePct: (change * 100).toFixed(2), at };
}
