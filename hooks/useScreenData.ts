import { latestDate, isoDate, shanghaiDateTime } from '@/core/dates';
import type { FundSeries } from '@/core/market/navSeries';
import { isDelayed, isFundDelayed } from '@/core/market/status';
import { calendarResource, statusResource } from '@/lib/market/resources';
import { refreshShownData } from '@/lib/queries';
import { useIsOnline } from './useIsOnline';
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

interface Subject {
  /** The funds on screen. Without any, the whole market is judged. */
  funds?: readonly FundSeries[];
  /** When the estimates on screen were made, if any are. */
  estimatedAtMs?: number;
}

function lastNavDate({ series }: FundSeries): string | undefined {
  const day = series.days.at(-1);
  return day === undefined ? undefined : isoDate(day);
}

export function useScreenData<Data>(
  loaded: Loaded<Data | undefined>,
  { funds = [], estimatedAtMs }: Subject = {},
): ScreenData<Data> {
  const status = useResource(statusResource).data;
  const calendar = useResource(calendarResource).data;
  const isOnline = useIsOnline();
  const nowMs = useNow();

  const navs = status?.sets.nav;
  const marketDate = navs?.latestDate ?? null;
  const isLate =
    !!navs &&
    !!calendar &&
    (isDelayed(navs, calendar, nowMs) ||
      (marketDate !== null && funds.some((fund) => isFundDelayed(fund, calendar, marketDate))));
  const state = !isOnline ? 'offline' : loaded.hasFailed || isLate ? 'delayed' : 'current';
  const asOf =
    estimatedAtMs === undefined ? (latestDate(funds.map(lastNavDate)) ?? marketDate) : shanghaiDateTime(estimatedAtMs);
  return { ...loaded, freshness: { state, asOf, label: status?.label ?? null }, refresh: refreshShownData };
}
