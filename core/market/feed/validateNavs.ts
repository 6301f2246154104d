import { isoDate, type EpochDay } from '../../common/dates';
import { formatPercentChange } from '../../common/format';
import { tradingDayOnOrBefore, type Calendar } from '../calendar';
import type { FundType } from '../../funds/fund';
import { incomeRatio, unitsPerUnit, valueOn, type Curve } from '../growth';
import type { NavSeries } from '../navSeries';
import { E4, E9 } from '../../common/money';
import { impliedDividendOf, NO_PAYOUTS_YET } from './impliedDividend';
import type { NavRow, FileLocation } from './navRow';
import type { CurrentNavs } from './navSource';

/** A day's return beyond this is suspect until something confirms it. */
const JUMP_RETURN = 0.5;

/** How far our own daily return may stand from the published one, which is rounded. */
const PUBLISHED_TOLERANCE = 0.0005;

/** What became of a row that the operator should look at. */
export interface Finding extends FileLocation {
  outcome: 'loaded' | 'held' | 'skipped';
  reason: string;
}

export interface ValidatedNavs {
  series: NavSeries;
  stoppedBefore: EpochDay | null;
  findings: Finding[];
}

function dayRatio(type: FundType, before: NavRow, row: NavRow, dividendE8 = row.dividendE8 ?? 0): number {
  if (type === 'money') return incomeRatio(row.incomePer10kE4 ?? 0) * (row.navE4 / before.navE4);
  return (unitsPerUnit({ dividendE8, splitE9: row.splitE9 }, row.navE4) * row.navE4) / before.navE4;
}

function isJump(ratio: number): boolean {
  return Math.abs(ratio - 1) > JUMP_RETURN;
}

/** After a NAV dated on a holiday, funds measure their return from the trading day before it. Either base will do. */
function matchesPublished(row: NavRow, value: number, growth: Curve, calendar: Calendar): boolean {
  const matchesFrom = (base: number | null): boolean =>
    base !== null &&
    Math.abs(value / base - 1 - (row.publishedReturnBp ?? NaN) / E4) <= PUBLISHED_TOLERANCE + Number.EPSILON;
  return (
    matchesFrom(growth.values[growth.days.length - 1]) ||
    matchesFrom(valueOn(growth, tradingDayOnOrBefore(calendar, row.day - 1) ?? -Infinity))
  );
}

/** An unconfirmed jump is real if the next row stays near it, and a slip of the keyboard if that row jumps back. */
function jumpOutcome(type: FundType, row: NavRow, next: NavRow | undefined): Finding['outcome'] {
  if (!next || next.state === 'lostEvent') return 'held';
  return isJump(dayRatio(type, row, next)) ? 'skipped' : 'loaded';
}

function append(series: NavSeries, row: NavRow, dividendE8: number): void {
  series.days.push(row.day);
  series.navE4.push(row.navE4);
  series.accNavE4.push(row.accNavE4);
  series.incomePer10kE4.push(row.incomePer10kE4 ?? 0);
  if (dividendE8 > 0 || row.splitE9 !== E9) series.events.push({ day: row.day, dividendE8, splitE9: row.splitE9 });
}

/** The series that can be trusted, out of all the rows that the feed has given. */
export function validateNavs(navs: CurrentNavs, type: FundType, calendar: Calendar): ValidatedNavs {
  const { rows } = navs;
  const series: NavSeries = { days: [], navE4: [], accNavE4: [], incomePer10kE4: [], events: [] };
  const growth = { days: series.days, values: [] as number[] };
  const findings: Finding[] = [];
  const report = ({ origin }: NavRow, outcome: Finding['outcome'], reason: string): void => {
    if (origin) findings.push({ ...origin, outcome, reason });
  };
  let { stopDay } = navs;
  let trail = NO_PAYOUTS_YET;
  let before: NavRow | undefined;

  for (let index = 0; index < rows.length && rows[index].day < stopDay; index++) {
    const row = rows[index];
    const implied = impliedDividendOf(rows, index, before, trail);
    const ratio = before ? dayRatio(type, before, row, implied.dividendE8) : 1;
    const value = (growth.values.at(-1) ?? 1) * ratio;
    const isConfirmed = !before || (row.publishedReturnBp !== null && matchesPublished(row, value, growth, calendar));

    // An implied dividend would explain away any NAV typed too low, so a jump is judged without it.
    if (before && !isConfirmed && isJump(dayRatio(type, before, row))) {
      const outcome = jumpOutcome(type, row, rows[index + 1]);
      report(
        row,
        outcome,
        `the NAV moves by ${formatPercentChange(dayRatio(type, before, row) - 1)} in one day, and dailyReturnPct does not confirm it`,
      );
      if (outcome === 'skipped' && (row.dividendE8 || row.splitE9 !== E9)) stopDay = row.day;
      if (outcome !== 'loaded') continue;
    } else if (!isConfirmed && row.publishedReturnBp !== null) {
      report(
        row,
        'loaded',
        `dailyReturnPct is ${formatPercentChange(row.publishedReturnBp / E4)}, but the NAVs give ${formatPercentChange(ratio - 1)}`,
      );
    }
    if (implied.undeclaredSplit)
      report(row, 'loaded', 'accNav − nav fell, which means a split that the feed does not declare');
    if (type === 'money' && row.incomePer10kE4 === null) report(row, 'loaded', 'a money fund has no incomePer10k');

    append(series, row, type === 'money' ? 0 : implied.dividendE8);
    growth.values.push(value);
    trail = implied.trail;
    before = row;
  }
  const waiting = stopDay === Infinity ? undefined : rows.find((row) => row.day >= stopDay && row.origin);
  if (waiting)
    report(
      waiting,
      'held',
      `the series stops before ${isoDate(stopDay)}, until a bad dividend or split row is corrected or withdrawn`,
    );
  return { series, stoppedBefore: stopDay === Infinity ? null : stopDay, findings };
}
