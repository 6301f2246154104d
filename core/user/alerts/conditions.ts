import { isoDate, type EpochDay, type IsoDate } from '../../common/dates';
import { bandOf, type Band } from '../../market/gauges/fearGreed';
import type { IndexValuation } from '../../market/gauges/valuation';
import type { FundDoc } from '../../funds/fundDocs';
import { lastDateOf, lastValueOf, type Curve } from '../../market/growth';
import type { FundSeries } from '../../market/navSeries';
import { shortHash } from '../../common/documents/shortHash';
import type { AlertPayload } from './alert';
import { packLevel, type IndexLevel } from './subscriptions';

/**
 * The present state of something that a user subscribes to. A run compares it with the state that the last run saved,
 * so the first run raises no alert.
 */
export interface AlertCondition<State = unknown> {
  subject: string;
  /** Undefined while the data does not say. The last known state then stands. */
  state: State | undefined;
  alertsSince(before: State): AlertPayload[];
}

function unknownCondition(subject: string): AlertCondition<never> {
  return { subject, state: undefined, alertsSince: () => [] };
}

/** The keys that states are stored under. */
export const subjects = {
  manager: (code: string): string => `manager ${code}`,
  dividend: (code: string): string => `dividend ${code}`,
  fearGreed: 'fearGreed',
  index: (level: IndexLevel): string => `index ${packLevel(level)}`,
};

/** A backfill or a correction can bring a dividend of long ago. */
const MAX_DIVIDEND_AGE_DAYS = 30;

export function managerCondition({
  code,
  name,
  managers,
  isSilent,
}: FundDoc): AlertCondition<[id: string, name: string][]> {
  const subject = subjects.manager(code);
  // A silent fund lists no managers, though none of them has left.
  if (isSilent) return unknownCondition(subject);
  const state = managers.map((manager): [string, string] => [manager.id, manager.name]).sort();
  const namesOnlyIn = (these: typeof state, others: typeof state): string[] =>
    these.filter(([id]) => !others.some(([other]) => other === id)).map(([, each]) => each);
  return {
    subject,
    state,
    alertsSince(before) {
      const [joined, left] = [namesOnlyIn(state, before), namesOnlyIn(before, state)];
      const hasChanged = joined.length + left.length > 0;
      return hasChanged ? [{ kind: 'alert', about: 'manager', fundCode: code, fundName: name, joined, left }] : [];
    },
  };
}

export function dividendCondition({ code, name, series }: FundSeries, today: EpochDay): AlertCondition<EpochDay> {
  const dividends = series.events.filter((event) => event.dividendE8 > 0);
  const about = { kind: 'alert', about: 'dividend', fundCode: code, fundName: name } as const;
  return {
    subject: subjects.dividend(code),
    state: dividends.at(-1)?.day ?? 0,
    alertsSince: (before) =>
      dividends
        .filter(({ day }) => day > Math.max(before, today - MAX_DIVIDEND_AGE_DAYS))
        .map(({ day, dividendE8 }) => ({ ...about, date: isoDate(day), dividendE8 })),
  };
}

export function fearGreedCondition(readings: Curve): AlertCondition<Band> | null {
  const date = lastDateOf(readings);
  if (date === null) return null;
  const reading = lastValueOf(readings);
  const state = bandOf(reading);
  const isExtreme = state === 'extremeFear' || state === 'extremeGreed';
  return {
    subject: subjects.fearGreed,
    state,
    alertsSince: (before) =>
      isExtreme && before !== state ? [{ kind: 'alert', about: 'fearGreed', date, reading }] : [],
  };
}

export function isAtOrAbove({ percentile }: Pick<IndexLevel, 'percentile'>, reading: number): boolean {
  return reading >= percentile;
}

export function indexCondition(level: IndexLevel, valuations: readonly IndexValuation[]): AlertCondition<boolean> {
  const subject = subjects.index(level);
  const valuation = valuations.find((each) => each.indexCode === level.indexCode);
  const reading = valuation?.[`${level.measure}Pct`] ?? null;
  if (!valuation?.date || reading === null) return unknownCondition(subject);
  const alert: AlertPayload = {
    ...level,
    kind: 'alert',
    about: 'index',
    date: valuation.date,
    indexName: valuation.name,
    reading,
  };
  const state = isAtOrAbove(level, reading);
  return { subject, state, alertsSince: (before) => (before === state ? [] : [alert]) };
}

export type ConditionStates = Partial<Record<string, unknown>>;

/** Only these conditions' states are kept, so subscribing again later raises no outdated alert. */
export function alertsOf(
  conditions: readonly AlertCondition[],
  before: ConditionStates,
): { alerts: AlertPayload[]; states: ConditionStates } {
  return {
    alerts: conditions.flatMap((each) =>
      before[each.subject] === undefined ? [] : each.alertsSince(before[each.subject]),
    ),
    states: Object.fromEntries(conditions.map(({ subject, state }) => [subject, state ?? before[subject]])),
  };
}

/** The same alert always gets the same id, so a repeated run delivers it once. */
export function alertId(alert: AlertPayload, today: IsoDate): string {
  return `alert-${'date' in alert ? alert.date : today}-${shortHash(JSON.stringify(alert))}`;
}
