import type { NamedFund } from '@/core/funds/names';
import { MAX_WATCHED, watchedFundOf, type WatchedFund, type WatchEntry } from '@/core/funds/watchlist';
import { memoize } from '@/lib/common/memoize';
import { seriesResource } from '@/lib/market/resources';
import { unwatchFund, watchFund, watchlistResource } from '@/stores/funds/watchlist';
import { useSession } from '@/stores/user/session';
import { allOf, useResource, useResources, type Loaded } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { useWrite } from '../common/useWrite';

export interface WatchSwitch {
  isWatched: boolean;
  toggle: () => void;
}

const NONE: WatchEntry[] = [];

const sharedWatchedFund = memoize(watchedFundOf);

/** A guest has none. */
function useWatchEntries(): Loaded<WatchEntry[] | undefined> {
  const account = useSession((session) => session.account);
  const loaded = useResource(account && watchlistResource(account));
  return account ? loaded : { ...loaded, data: NONE };
}

export async function restoreWatchlist(): Promise<void> {
  const { account } = useSession.getState();
  if (account) await watchlistResource(account).restore();
}

/** Every watched fund, latest first. Figures are loaded for the first `maxLoaded`, and no row waits for its own. */
export function useWatchlist(maxLoaded = MAX_WATCHED): ScreenData<WatchedFund[]> {
  const entries = useWatchEntries();
  const series = useResources(entries.data?.slice(0, maxLoaded).map(({ code }) => seriesResource(code)) ?? []);
  const data = entries.data?.map((entry, index) => sharedWatchedFund(entry, series.data[index] ?? null));
  return useScreenData({ ...allOf(entries, series), data });
}

export function useWatchSwitch({ code, name }: Pick<NamedFund, 'code' | 'name'>): WatchSwitch {
  const entries = useWatchEntries().data ?? NONE;
  const change = useWrite(
    (account, watches: boolean) => (watches ? watchFund(account, { code, name }) : unwatchFund(account, code)),
    { canOverlap: true },
  );
  const isWatched = change.pendingInput ?? entries.some((entry) => entry.code === code);
  return { isWatched, toggle: () => change.run(!isWatched) };
}
