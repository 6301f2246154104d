import type { IsoDate } from '@/core/common/dates';
import type { DiscoverOrder } from '@/core/portfolios/queries';
import type { AgeStep } from '@/core/portfolios/record/listing';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import type { Cursor, Page } from '@/lib/common/firebase/pages';
import {
  fetchDiscoverPage,
  fetchFollowed,
  fetchOwnPortfolios,
  fetchPublicRecords,
  searchRecords,
  type OwnPortfolio,
} from '@/lib/portfolios/reads';
import { portfoliosQueryKey } from '@/stores/portfolios/portfolios';
import { confirmAccount, useSession, type Account } from '@/stores/user/session';
import { useBlockedIds } from '../community/useBlocks';
import { usePaged, type Paged } from '../common/usePaged';
import { useScreenData, type ScreenData } from '../common/useScreenData';

export type RecordList = ScreenData<Paged<PortfolioRecord>>;

type Fetch<Viewer, Doc> = (viewer: Viewer, after: Cursor) => Promise<Page<Doc>>;

/** A list's as-of date is the oldest among its live portfolios. */
function useList<Doc extends OwnPortfolio>(name: string[], fetch: Fetch<Account | null, Doc>): ScreenData<Paged<Doc>> {
  const account = useSession((session) => session.account);
  const list = usePaged(portfoliosQueryKey(account?.uid, 'list', ...name), (after) => fetch(account, after));
  const live = list.data?.docs.flatMap((each: OwnPortfolio) => (each.status === 'live' ? each : [])) ?? [];
  const oldest = (field: 'marketDate' | 'valuedOn'): IsoDate | undefined =>
    live.flatMap((record) => record[field] ?? []).sort()[0];
  return useScreenData(list, { dailyDate: oldest('marketDate'), asOf: oldest('valuedOn') });
}

/** A guest's own list is empty. */
function ownOnly<Doc>(fetch: Fetch<string, Doc>): Fetch<Account | null, Doc> {
  return async (account, after) =>
    account ? confirmAccount(account).then(() => fetch(account.uid, after)) : { docs: [], next: null };
}

export function useOwnPortfolios(): ScreenData<Paged<OwnPortfolio>> {
  return useList(['mine'], ownOnly(fetchOwnPortfolios));
}

export function useFollowedPortfolios(): RecordList {
  return useList(['followed'], ownOnly(fetchFollowed));
}

export function usePublicPortfolios(ownerId: string): RecordList {
  return useList(['owner', ownerId], (_, after) => fetchPublicRecords(ownerId, after));
}

/** A search finds portfolios of any age. */
export function useDiscover({
  order,
  minAgeDays,
  search,
}: {
  order: DiscoverOrder;
  minAgeDays: AgeStep;
  search: string;
}): RecordList {
  const { data, ...list } = useList(
    search === '' ? ['discover', order, String(minAgeDays)] : ['search', search],
    async (_, after) =>
      search === '' ? fetchDiscoverPage(order, minAgeDays, after) : { docs: await searchRecords(search), next: null },
  );
  const blockedIds = useBlockedIds();
  return { ...list, data: data && { ...data, docs: data.docs.filter(({ ownerId }) => !blockedIds.includes(ownerId)) } };
}
