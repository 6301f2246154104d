import type { Benchmark } from '@/core/market/benchmark';
import type { Calendar } from '@/core/market/calendar';
import type { Manager, ManagerSummary } from '@/core/funds/managers/manager';
import { managerResource, managersResource } from '@/lib/funds/research';
import { benchmarkResource, calendarResource } from '@/lib/market/resources';
import { allOf, useResource, useResources } from '../common/useResources';
import { useScreenData, type ScreenData, type ShownData } from '../common/useScreenData';
import { useListSearch, type SearchOptions } from '../common/useListSearch';
import { useSyllables } from './useCatalogue';

export interface Managers {
  managers: Manager[];
  calendar: Calendar;
  benchmark: Benchmark | null;
}

const LISTING: SearchOptions<ManagerSummary> = {
  textsOf: ({ name, company }) => [name, company],
  weightOf: ({ score }) => score,
};

function subjectOf(managers: readonly ManagerSummary[] | null | undefined): ShownData {
  return { sets: ['nav', 'tenures', 'research'], dailyDate: managers?.at(0)?.marketDate };
}

export function useManagerSearch(text: string): ScreenData<ManagerSummary[] | null> {
  const { data: all, ...state } = useResource(managersResource);
  return useScreenData({ ...state, data: useListSearch(all, LISTING, text, useSyllables()) }, subjectOf(all));
}

/** Its data is null when the server does not know one of them. */
export function useManagers(ids: readonly string[]): ScreenData<Managers | null> {
  const docs = useResources(ids.map(managerResource));
  const { data: calendar, ...calendarState } = useResource(calendarResource);
  const benchmark = useResource(benchmarkResource).data ?? null;
  const managers = docs.data.flatMap((manager) => manager ?? []);
  const known = managers.length < ids.length ? null : calendar && { managers, calendar, benchmark };
  return useScreenData(
    { ...allOf(docs, calendarState), data: docs.data.includes(undefined) ? undefined : known },
    subjectOf(managers),
  );
}
