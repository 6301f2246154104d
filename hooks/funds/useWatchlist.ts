import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Fund } from '@/core/funds/fund';
import { paths } from '@/core/common/documents/paths';
import { MAX_WATCHED } from '@/core/funds/watchlist';
import { errorKindOf } from '@/lib/common/errors';
import { fundResource } from '@/lib/market/resources';
import { useSession } from '@/stores/user/session';
import { ownListResource, setListed, type OwnList } from '@/stores/common/ownLists';
import { useOwnList } from '../common/useOwnList';
import { allOf, useResources } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

export interface Watched {
  funds: Fund[];
  count: number;
}

export interface WatchSwitch {
  isWatched: boolean;
  /** Undefined for a guest. */
  toggle: (() => void) | undefined;
}

const WATCHLIST: OwnList = { pathOf: paths.watchlist, field: 'codes' };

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

export function useWatchSwitch(code: string, onRefused: (reason: string) => void): WatchSwitch {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  const codes = useOwnList(WATCHLIST).data ?? [];
  const change = useMutation({
    mutationFn: async (isWatched: boolean) => account && setListed(WATCHLIST, account, code, isWatched),
    onError: (error) => onRefused(t(`errorKind.${errorKindOf(error)}`)),
    // Taps reach the server in the order made.
    scope: { id: 'watchlist' },
  });
  const isWatched = change.isPending ? change.variables : codes.includes(code);
  const toggle = (): void =>
    !isWatched && codes.length >= MAX_WATCHED ? onRefused(t('watchlist.full')) : change.mutate(!isWatched);
  return { isWatched, toggle: account ? toggle : undefined };
}
