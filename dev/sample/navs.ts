import { isoDate, type EpochDay, type IsoDate } from '@/core/common/dates';
import { E4, E8 } from '@/core/common/money';
import { decimalText } from '@/core/common/typedNumber';
import type { Timeline } from './calendar';
import type { Factors } from './factors';
import type { SampleFund } from './fund';
import { randomFor } from './random';

export const NAV_HEADER = 'fundCode,date,nav,accNav,dividend,split,incomePer10k,dailyReturnPct';

export interface SampleNav {
  code: string;
  day: EpochDay;
  date: IsoDate;
  navE4: number;
  accNavE4: number;
  dividendE4: number;
  splitE4: number;
  incomePer10kE4: number | null;
  returnBp: number | null;
}

export interface NavPath {
  rows: SampleNav[];
  /** The last two true NAVs up to the trading day that has opened, published or not, to make an estimate from. */
  latestE4: [before: number, now: number] | null;
}

function cellOf(scaled: number | null, decimals: number, blank: number | null = null): string {
  return scaled === null || scaled === blank ? '' : decimalText(scaled, decimals);
}

export function navLine({
  code,
  date,
  navE4,
  accNavE4,
  dividendE4,
  splitE4,
  incomePer10kE4,
  returnBp,
}: SampleNav): string {
  const navs = `${cellOf(navE4, 4)},${cellOf(accNavE4, 4)}`;
  const events = `${cellOf(dividendE4, 4, 0)},${cellOf(splitE4, 4, E4)}`;
  return `${code},${date},${navs},${events},${cellOf(incomePer10kE4, 4)},${cellOf(returnBp, 2)}`;
}

const TRADING_DAYS_BETWEEN_DIVIDENDS = 240;
const TRADING_DAYS_BETWEEN_SPLITS = 700;

function dailyReturns(fund: SampleFund, { market, sectors, overseas, bond }: Factors): (dayIndex: number) => number {
  const random = randomFor(`returns ${fund.family}`);
  const stockShare = {
    equity: fund.trait === 'defensive' ? 0.3 : 1,
    index: 0.97,
    hybrid: random.between(0.4, 0.85),
    bond: random.between(0, 0.1),
    qdii: 0,
    money: 0,
  }[fund.type];
  const overseasShare = fund.type === 'qdii' ? 1 : 0;
  const activeness = fund.type === 'index' ? 0.1 : stockShare + overseasShare;
  const yearlyEdge = activeness * (0.015 + 0.025 * random.normal()) - fund.yearlyFee;
  return (dayIndex) =>
    stockShare * (market[dayIndex] + sectors[fund.sector][dayIndex]) +
    overseasShare * overseas[dayIndex] +
    (1 - stockShare - overseasShare) * bond[dayIndex] +
    yearlyEdge / 252 +
    activeness * 0.004 * random.normal();
}

function pricedPath(
  fund: SampleFund,
  factors: Factors,
  { days, dates, openedDayIndex, publishedDayIndex }: Timeline,
): NavPath {
  const returnOn = fund.trait === 'flat' ? (): number => 0 : dailyReturns(fund, factors);
  const lastPublished = fund.type === 'qdii' ? publishedDayIndex - 1 : publishedDayIndex;
  const path: NavPath = { rows: [], latestE4: null };
  let navE4 = E4;
  let unitsPerOriginal = 1;
  let paidE4 = 0;
  const familyOffset = Number(fund.family);
  const isDue = (age: number, every: number): boolean => age > 0 && (age + familyOffset) % every === 0;

  for (let dayIndex = fund.firstDayIndex; dayIndex <= openedDayIndex; dayIndex++) {
    const age = dayIndex - fund.firstDayIndex;
    const grownE4 = age === 0 ? E4 : Math.round(navE4 * (1 + returnOn(dayIndex)));
    // A payout is part of the gain above par, and a conversion brings the NAV back to par.
    const dividendE4 =
      fund.trait === 'paysDividends' && isDue(age, TRADING_DAYS_BETWEEN_DIVIDENDS)
        ? Math.max(0, Math.round((grownE4 - E4) * 0.3))
        : 0;
    const splitE4 = fund.trait === 'splits' && isDue(age, TRADING_DAYS_BETWEEN_SPLITS) ? grownE4 : E4;
    const returnBp = age === 0 ? null : Math.round((grownE4 / navE4 - 1) * E4);

    path.latestE4 = [navE4, grownE4];
    navE4 = splitE4 === E4 ? grownE4 - dividendE4 : E4;
    unitsPerOriginal *= splitE4 / E4;
    paidE4 += dividendE4;
    if (dayIndex > lastPublished) continue;
    const accNavE4 = Math.round(navE4 * unitsPerOriginal) + paidE4;
    path.rows.push({
      code: fund.code,
      day: days[dayIndex],
      date: dates[dayIndex],
      navE4,
      accNavE4,
      dividendE4,
      splitE4,
      incomePer10kE4: null,
      returnBp,
    });
  }
  return path;
}

/** A money fund has a row for every calendar day. */
function incomePath(fund: SampleFund, { bondYieldPct }: Factors, { days, publishedDayIndex }: Timeline): NavPath {
  const { normal } = randomFor(`income ${fund.family}`);
  const rows: NavPath['rows'] = [];
  let dayIndex = fund.firstDayIndex;
  for (let day = days[dayIndex]; day <= days[publishedDayIndex]; day++) {
    if (day === days[dayIndex + 1]) dayIndex += 1;
    const yearlyRate = (0.7 * bondYieldPct[dayIndex] + 0.05 * normal()) / 100 - fund.yearlyFee / 2;
    rows.push({
      code: fund.code,
      day,
      date: isoDate(day),
      navE4: E4,
      accNavE4: E4,
      dividendE4: 0,
      splitE4: E4,
      incomePer10kE4: Math.round((yearlyRate * E8) / 365),
      returnBp: null,
    });
  }
  return { rows, latestE4: null };
}

export function navPath(fund: SampleFund, factors: Factors, timeline: Timeline): NavPath {
  const path = (fund.type === 'money' ? incomePath : pricedPath)(fund, factors, timeline);
  const lastDay = timeline.days[fund.lastDayIndex ?? timeline.openedDayIndex];
  return {
    rows: path.rows.filter((row) => row.day >= timeline.firstShownDay && row.day <= lastDay),
    latestE4: fund.lastDayIndex === undefined ? path.latestE4 : null,
  };
}
