import { isoDate, type EpochDay, type IsoDate } from '../../common/dates';
import { bandOf, type Band } from '../../market/gauges/fearGreed';
import type { IndexValuation } from '../../market/gauges/valuation';
import type { Fund } from '../../funds/fund';
import { lastDateOf, lastValueOf, type Curve } from '../../market/growth';
import type { FundSeries } from '../../market/navSeries';
import { shortHash } from '../../common/documents/shortHash';
import type { AlertPayload } from './alert';
import { packLevel, type IndexLevel } from './subscriptions';

/** How something that a user asked about stands now. The first look at it only marks it: old news is no alert. */
export interface AlertCondition<Mark = unknown> {
  subject: string;
  mark: Mark;
  newsSince(before: Mark): AlertPayload[];
}

/** A backfill or a correction can bring a dividend of long ago. */
const DIVIDEND_NEWS_DAYS = 30;

export function managerCondition({ code, name, managers }: Fund): AlertCondition<[id: string, name: string][]> {
  const mark = managers.map((manager): [string, string] => [manager.id, manager.name]).sort();
  const namesOnlyIn = (these: typeof mark, others: typeof mark): string[] =>
    these.filter(([id]) => !others.some(([other]) => other === id)).map(([, each]) => each);
  return {
    subject: `manager ${code}`,
    mark,
    newsSince(before) {
      const [joined, left] = [namesOnlyIn(mark, before), namesOnlyIn(before, mark)];
      const hasChanged = joined.length + left.length > 0;
      return hasChanged ? [{ kind: 'alert', about: 'manager', fundCode: code, fundName: name, joined, left }] : [];
    },
  };
}

export function dividendCondition({ code, name, series }: FundSeries, today: EpochDay): AlertCondition<EpochDay> {
  const dividends = series.events.filter((event) => event.dividendE8 > 0);
  const about = { kind: 'alert', about: 'dividend', fundCode: code, fundName: name } as const;
  return {
    subject: `dividend ${code}`,
    mark: dividends.at(-1)?.day ?? 0,
    newsSince: (before) =>
      dividends
        .filter(({ day }) => day > Math.max(before, today - DIVIDEND_NEWS_DAYS))
        .map(({ day, dividendE8 }) => ({ ...about, date: isoDate(day), dividendE8 })),
  };
}

export function fearGreedCondition(readings: Curve): AlertCondition<Band> | null {
  const date = lastDateOf(readings);
  if (date === null) return null;
  const reading = lastValueOf(readings);
  const mark = bandOf(reading);
  const isExtreme = mark === 'extremeFear' || mark === 'extremeGreed';
  return {
    subject: 'fearGreed',
    mark,
    newsSince: (before) => (isExtreme && before !== mark ? [{ kind: 'alert', about: 'fearGreed', date, reading }] : []),
  };
}

export function isAtOrAbove({ percentile }: IndexLevel, reading: number): boolean {
  return reading >= percentile;
}

export function indexCondition(
  level: IndexLevel,
  valuations: readonly IndexValuation[],
): AlertCondition<boolean> | null {
  const valuation = valuations.find((each) => each.indexCode === level.indexCode);
  const reading = valuation?.[`${level.measure}Pct`] ?? null;
  if (!valuation?.date || reading === null) return null;
  const news: AlertPayload = {
    ...level,
    kind: 'alert',
    about: 'index',
    date: valuation.date,
    indexName: valuation.name,
    reading,
  };
  const mark = isAtOrAbove(level, reading);
  return { subject: `index ${packLevel(level)}`, mark, newsSince: (before) => (before === mark ? [] : [news]) };
}

export type ConditionStates = Partial<Record<string, unknown>>;

/** What is no longer looked at loses its mark, so that asking again later brings nothing stale. */
export function alertsOf(
  conditions: readonly AlertCondition[],
  before: ConditionStates,
): { news: AlertPayload[]; marks: ConditionStates } {
  return {
    news: conditions.flatMap((each) => (each.subject in before ? each.newsSince(before[each.subject]) : [])),
    marks: Object.fromEntries(conditions.map(({ subject, mark }) => [subject, mark])),
  };
}

/** The same for the same news, so that a run which is repeated tells it once. */
export function alertId(news: AlertPayload, today: IsoDate): string {
  return `alert-${'date' in news ? news.date : today}-${shortHash(JSON.stringify(news))}`;
}
