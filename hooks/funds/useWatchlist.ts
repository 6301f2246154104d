import type { Fund } from '@/core/funds/fund';
import { paths } from '@/core/common/documents/paths';
import { MAX_WATCHED } from '@/core/funds/watchlist';
import { fundResource } from '@/lib/market/resources';
import { useSession } from '@/stores/user/session';
import { ownListResource, setListed, type OwnList } from '@/stores/common/ownLists';
import { useOwnList } from '../common/useOwnList';
import { allOf, useResources } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { useWrite } from '../common/useWrite';

export interface Watched {
  funds: Fund[];
  count: number;
}

export interface WatchSwitch {
  isWatched: boolean;
  toggle: () => void;
}

const WATCHLIST: OwnList = {
  pathOf: paths.watchlist,
  field: 'codes',
  quota: 'watchlist',
  limit: { maxIds: MAX_WATCHED, textOf: (t) => t('watchlist.full') },
};

export async function restoreWatchlist(most: number): Promise<void> {
  const { account } = useSession.getState();
  const codes = account && (await ownListResource(WATCHLIST, account).restore())?.value;
  await Promise.all((codes ?? []).slice(0, most).map((code) => fundResource(code).restore()));
}

/** The funds last added, up to so many. Each is one read, so the catalogue is not needed. */
export function useWatchlist(most = MAX_WATCHED): ScreenData<Watched> {
  const codes = useOwnList(WATCHLIST);
  const docs = useResources(codes.data?.slice(0, most).map(fundResource) ?? []);
  const funds = docs.data.flatMap((fund) => fund ?? []);
  const isKnown = !docs.isLoading && (funds.length > 0 || !docs.hasFailed);
  return useScreenData(
    { ...allOf(codes, docs), data: codes.data && isKnown ? { funds, count: codes.data.length } : undefined },
    { sets: ['nav', 'research'] },
  );
}

export function useWatchSwitch(code: string): WatchSwitch {
  const codes = useOwnList(WATCHLIST).data ?? [];
  const change = useWrite((account, watches: boolean) => setListed(WATCHLIST, account, code, watches), {
    canOverlap: true,
  });
  const isWatched = change.pendingInput ?? codes.includes(code);
  return { isWatched, toggle: () => change.run(!isWatched) };
}
