import type { LogEntry } from '@/core/community/log';
import type { Application, Ban } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { communityQueries } from '@/core/community/queries';
import type { Review } from '@/core/community/report';
import type { BlockedWords } from '@/core/community/words';
import type { ImportReport } from '@/core/feed/importReport';
import { marketQueries } from '@/core/market/queries';
import type { MarketStatus } from '@/core/market/status';
import { ask } from '@/core/queryShape';
import type { User } from '@/core/user';
import { statusResource } from '@/lib/market/resources';
import { usePrivateList, type Paged } from './usePaged';
import { usePrivateDoc } from './usePrivateDoc';
import { allOf, useResource, type Loaded } from './useResources';
import { useScreenData, type ScreenData } from './useScreenData';

type List<Doc> = Loaded<Paged<Doc> | undefined>;

export function useReviews(state: Review<never>['state']): List<Review<number>> {
  return usePrivateList(`reviews/${state}`, () => ask(communityQueries.reviews, { state }));
}

export function useBans(): List<Ban<number>> {
  return usePrivateList('bans', () => ask(communityQueries.bans, { until: new Date() }));
}

export function useApplications(): List<Application<number>> {
  return usePrivateList('applications', () => ask(communityQueries.applications, { state: 'pending' }));
}

export function usePlanners(): List<User<number>> {
  return usePrivateList('planners', () => ask(communityQueries.inRole, { role: 'planner' }));
}

export function useModerationLog(): List<LogEntry<number>> {
  return usePrivateList('log', () => ask(communityQueries.log, {}));
}

export function useBlockedWords(): Loaded<string[] | undefined> {
  const { data, ...state } = usePrivateDoc<BlockedWords>(() => communityPaths.blockedWords);
  return { ...state, data: data === null ? [] : data?.words };
}

export function useFeedHealth(): ScreenData<{ sets: MarketStatus['sets']; reports: Paged<ImportReport> }> {
  const status = useResource(statusResource);
  const list = usePrivateList<ImportReport>('importReports', () => ask(marketQueries.importReports, {}));
  const data =
    list.data && status.data !== undefined ? { sets: status.data?.sets ?? {}, reports: list.data } : undefined;
  return useScreenData({ ...allOf(status, list), data });
}
