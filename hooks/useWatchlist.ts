import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Fund } from '@/core/market/fund';
import { MOST_WATCHED } from '@/core/research/watchlist';
import { failureOf } from '@/lib/failures';
import { fundResource } from '@/lib/market/resources';
import { useSession } from '@/stores/session';
import { setWatched, watchlistResource } from '@/stores/watchlist';
import { allOf, useResource, useResources, type Loaded } from './useResources';
import { useScreenData, type ScreenData } from './useScreenData';

export interface Watched {
  funds: Fund[];
  count: number;
}

export interface WatchSwitch {
  isWatched: boolean;
  /** Undefined for a guest. */
  toggle: (() => void) | undefined;
}

function useWatchedCodes(): Loaded<string[] | undefined> {
  const account = useSession((session) => session.account);
  const loaded = useResource(account && watchlistResource(account));
  return account ? loaded : { ...loaded, data: [] };
}

/** The funds last added, up to so many. Each is one read, so the catalogue is not needed. */
export function useWatchlist(most = MOST_WATCHED): ScreenData<Watched> {
  const codes = useWatchedCodes();
  const docs = useResources(codes.data?.slice(0, most).map(fundResource) ?? []);
  const funds = docs.data.flatMap((fund) => fund ?? []);
  const isKnown = !docs.isLoading && (funds.length > 0 || !docs.hasFailed);
  return useScreenData(
    { ...allOf(codes, docs), data: codes.data && isKnown ? { funds, count: codes.data.length } : undefined },
    { sets: ['nav', 'research'] },
  );
}

export function useWatchSwitch(code: string, onRefused: (reason: string) => void): WatchSwitch {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  const codes = useWatchedCodes().data ?? [];
  const change = useMutation({
    mutationFn: async (isWatched: boolean) => account && setWatched(account, code, isWatched),
    onError: (error) => onRefused(t(`failure.${failureOf(error)}`)),
    // Taps reach the server in the order made.
    scope: { id: 'watchlist' },
  });
  const isWatched = change.isPending ? change.variables : codes.includes(code);
  const toggle = (): void =>
    !isWatched && codes.length >= MOST_WATCHED ? onRefused(t('watchlist.full')) : change.mutate(!isWatched);
  return { isWatched, toggle: account ? toggle : undefined };
}
