import { MINUTE_MS, shanghaiDate } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import { recordOf } from '@/core/common/collections/records';
import {
  MAX_GROUP_NAME_LENGTH,
  MAX_WATCHED,
  MAX_WATCHED_NAME_LENGTH,
  storedName,
  watchEntriesOf,
  type WatchEntry,
  type WatchlistDoc,
} from '@/core/funds/watchlist';
import { WriteError } from '@/lib/common/errors';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { listChange, removedField } from '@/lib/common/firebase/writes';
import { queryClient } from '@/lib/common/queries';
import { newQueue } from '@/lib/common/taskQueue';
import { CACHE_RANK } from '@/lib/market/cache';
import { defineResource, type Resource } from '@/lib/market/resource';
import { writeLimited } from '../common/limitedWrites';
import { actAs, confirmAccount, type Account } from '../user/session';

// Quick taps must reach the server in the order made.
const enqueue = newQueue();

/** Latest first. The cloud has the list, and the device a copy to show offline. */
export function watchlistResource(account: Account): Resource<WatchEntry[]> {
  const path = paths.watchlist(account.uid);
  return defineResource<WatchEntry[], [WatchlistDoc | null]>({
    name: path,
    rank: CACHE_RANK.essential,
    freshMs: 5 * MINUTE_MS,
    fetch: () => confirmAccount(account).then(async () => [await fetchDoc<WatchlistDoc>(path)]),
    decode: ([doc]) => watchEntriesOf(doc),
  });
}

/** Merges fields into the list, given the codes that the server has now. Only they change, so devices cannot undo each other. */
function change(account: Account, fieldsFor: (watchedCodes: string[]) => object | null): Promise<void> {
  const { uid } = account;
  const resource = watchlistResource(account);
  return enqueue(async () => {
    const entries = (await queryClient.fetchQuery({ ...resource, staleTime: 0 })).value;
    const fields = fieldsFor(entries.map(({ code }) => code));
    if (!fields) return;
    const docs = { [paths.watchlist(uid)]: fields };
    await actAs(account, () => writeLimited({ uid, kind: 'watchlist', docs, isUpdate: true }));
    await queryClient.invalidateQueries({ queryKey: resource.queryKey });
  });
}

/** A fund that is watched already keeps its date. */
export function watchFund(
  account: Account,
  { code, name, group }: { code: string; name: string; group?: string },
): Promise<void> {
  return change(account, (watchedCodes) => {
    if (watchedCodes.includes(code)) return group ? { groups: { [code]: group } } : null;
    if (watchedCodes.length >= MAX_WATCHED) throw new WriteError((t) => t('watchlist.full'));
    return {
      ...listChange('codes', code, true),
      names: { [code]: storedName(name, MAX_WATCHED_NAME_LENGTH) },
      since: { [code]: shanghaiDate(Date.now()) },
      ...(group && { groups: { [code]: group } }),
    };
  });
}

export function unwatchFund(account: Account, code: string): Promise<void> {
  return change(account, () => ({
    ...listChange('codes', code, false),
    ...recordOf(['names', 'since', 'groups'], () => ({ [code]: removedField() })),
  }));
}

/** A blank name takes the funds out of their group. */
export function groupFunds(account: Account, { codes, group }: { codes: string[]; group: string }): Promise<void> {
  const name = storedName(group, MAX_GROUP_NAME_LENGTH);
  return change(account, (watchedCodes) => {
    const stillWatched = codes.filter((code) => watchedCodes.includes(code));
    return stillWatched.length === 0 ? null : { groups: recordOf(stillWatched, () => name || removedField()) };
  });
}
