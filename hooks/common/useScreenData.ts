import { latestDate, shanghaiDateTime, type IsoDate } from '@/core/common/dates';
import type { Calendar } from '@/core/market/calendar';
import { lastDateOf } from '@/core/market/growth';
import type { FundSeries } from '@/core/market/navSeries';
import {
  hasFailed,
  isDayOverdue,
  isFundDelayed,
  isQuoteOverdue,
  type DataSet,
  type MarketStatus,
} from '@/core/market/status';
import { calendarResource, statusResource } from '@/lib/market/resources';
import { refreshShownData } from '@/lib/common/queries';
import { useIsOnline, useIsStalled } from './useIsOnline';
import { useNow } from './useNow';
import { useResource, type Loaded } from './useResources';

export interface Freshness {
  state: 'current' | 'delayed' | 'offline';
  /** The data's own date or time in Shanghai, never the time at which it was downloaded. */
  asOf: string | null;
  /** What the feed calls itself, such as "Sample data". */
  label: string | null;
}

/** What a data screen's hook gives the shared frame. */
export interface ScreenData<Data> extends Loaded<Data | undefined> {
  freshness: Freshness;
  refresh: () => Promise<void>;
}

/** What a screen shows. With nothing said, it is the NAVs of the whole market. */
export interface ShownData {
  /** The data sets whose failure makes it late. */
  sets?: readonly DataSet[];
  /** Its latest date, if it should gain one every trading day. Null for data that comes when it comes. */
  dailyDate?: IsoDate | null;
  quotedAtMs?: number;
  funds?: readonly FundSeries[];
  /** The time to show, when that is neither of the above. */
  asOf?: string | null;
}

function isLate(
  { sets = ['nav'], funds = [], quotedAtMs, ...subject }: ShownData,
  status: MarketStatus,
  calendar: Calendar,
  nowMs: number,
): boolean {
  const marketDate = status.sets.nav?.latestDate ?? null;
  const { dailyDate = marketDate } = subject;
  return (
    hasFailed(status, sets) ||
    (dailyDate !== null && isDayOverdue(dailyDate, calendar, nowMs)) ||
    (quotedAtMs !== undefined && isQuoteOverdue(quotedAtMs, calendar, nowMs)) ||
    (marketDate !== null && funds.some((fund) => isFundDelayed(fund, calendar, marketDate)))
  );
}

function asOfOf({ asOf, quotedAtMs, funds = [], dailyDate }: ShownData, marketDate: IsoDate | null): string | null {
  if (quotedAtMs !== undefined) return shanghaiDateTime(quotedAtMs);
  return (
    asOf ??
    latestDate(funds.map((fund) => lastDateOf(fund.series))) ??
    (dailyDate === undefined ? marketDate : dailyDate)
  );
}

export function useScreenData<Data>(loaded: Loaded<Data | undefined>, subject: ShownData = {}): ScreenData<Data> {
  const status = useResource(statusResource).data;
  const calendar = useResource(calendarResource).data;
  const isOnline = useIsOnline();
  const isStalled = useIsStalled();
  const nowMs = useNow();

  const isDelayed =
    loaded.hasFailed || isStalled || (!!status && !!calendar && isLate(subject, status, calendar, nowMs));
  const freshness: Freshness = {
    state: !isOnline ? 'offline' : isDelayed ? 'delayed' : 'current',
    asOf: asOfOf(subject, status?.sets.nav?.latestDate ?? null),
    label: status?.label ?? null,
  };
  return { ...loaded, freshness, refresh: refreshShownData };
}

/** For what people write, which has no market date to be late against. */
export function useUndatedData<Data>(loaded: Loaded<Data | undefined>): ScreenData<Data> {
  const isDelayed = useIsStalled() || (loaded.hasFailed && loaded.data !== undefined);
  const state = !useIsOnline() ? 'offline' : isDelayed ? 'delayed' : 'current';
  return { ...loaded, freshness: { state, asOf: null, label: null }, refresh: refreshShownData };
}
