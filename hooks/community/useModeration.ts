import type { ModerationLogEntry } from '@/core/community/log';
import type { Application, Ban } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { communityQueries } from '@/core/community/queries';
import type { Review } from '@/core/community/report';
import type { BlockedWords } from '@/core/community/words';
import type { ImportReport } from '@/core/market/feed/importReport';
import { marketQueries } from '@/core/market/queries';
import { healthOf, type DataSet, type DataSetStatus, type SetHealth } from '@/core/market/status';
import { bindQuery } from '@/core/common/documents/queryShape';
import { keysOf } from '@/core/common/collections/records';
import type { User } from '@/core/user/user';
import { calendarResource, statusResource } from '@/lib/market/resources';
import { useNow } from '../common/useNow';
import { usePrivateList, type Paged } from '../common/usePaged';
import { usePrivateDoc } from '../common/usePrivateDoc';
import { allOf, useResource, type Loaded } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

type List<Doc> = Loaded<Paged<Doc> | undefined>;

export function useReviews(state: Review<never>['state']): List<Review<number>> {
  return usePrivateList(`reviews/${state}`, () => bindQuery(communityQueries.reviews, { state }));
}

export function useBans(): List<Ban<number>> {
  return usePrivateList('bans', () => bindQuery(communityQueries.bans, { until: new Date() }));
}

export function useApplications(): List<Application<number>> {
  return usePrivateList('applications', () => bindQuery(communityQueries.applications, { state: 'pending' }));
}

export function usePlanners(): List<User<number>> {
  return usePrivateList('planners', () => bindQuery(communityQueries.inRole, { role: 'planner' }));
}

export function useModerationLog(): List<ModerationLogEntry<number>> {
  return usePrivateList('log', () => bindQuery(communityQueries.log, {}));
}

export function useBlockedWords(): Loaded<string[] | undefined> {
  const { data, ...state } = usePrivateDoc<BlockedWords>(() => communityPaths.blockedWords);
  return { ...state, data: data === null ? [] : data?.words };
}

type SetReport = DataSetStatus & { set: DataSet; health: SetHealth };

export function useFeedHealth(): ScreenData<{ sets: SetReport[]; reports: Paged<ImportReport> }> {
  const status = useResource(statusResource);
  const calendar = useResource(calendarResource);
  const nowMs = useNow();
  const list = usePrivateList<ImportReport>('importReports', () => bindQuery(marketQueries.importReports, {}));
  const known = status.data?.sets ?? {};
  const sets = keysOf(known).flatMap((set) =>
    known[set] ? { ...known[set], set, health: healthOf(known[set], calendar.data ?? [], nowMs) } : [],
  );
  const isLoaded = status.data !== undefined && calendar.data !== undefined;
  const data = list.data && isLoaded ? { sets, reports: list.data } : undefined;
  return useScreenData({ ...allOf(status, calendar, list), data });
}
