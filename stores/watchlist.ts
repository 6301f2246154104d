import { MINUTE_MS } from '@/core/dates';
import { paths } from '@/core/paths';
import type { Watchlist } from '@/core/research/watchlist';
import { fetchDoc } from '@/lib/firebase';
import { RANK } from '@/lib/market/cache';
import { defineResource, type Resource } from '@/lib/market/resource';
import { queryClient } from '@/lib/queries';
import { writeWatched } from '@/lib/watchlist';
import { confirmAccount, type Account } from './session';

/** The codes that a user watches, latest first. The cloud has the list, and the device a copy to show offline. */
export function watchlistResource(account: Account): Resource<string[]> {
  const path = paths.watchlist(account.uid);
  return defineResource<string[], [Watchlist | null]>({
    name: path,
    rank: RANK.essential,
    freshMs: MINUTE_MS,
    fetch: () => confirmAccount(account).then(async () => [await fetchDoc<Watchlist>(path)]),
    decode: ([watchlist]) => [...(watchlist?.codes ?? [])].reverse(),
  });
}

export async function setWatched(account: Account, code: string, isWatched: boolean): Promise<void> {
  await confirmAccount(account);
  await writeWatched(account.uid, code, isWatched);
  await queryClient.invalidateQueries({ queryKey: watchlistResource(account).queryKey });
}
