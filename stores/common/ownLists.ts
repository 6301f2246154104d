import { MINUTE_MS } from '@/core/common/dates';
import { WriteError } from '@/lib/common/errors';
import { newQueue } from '@/lib/common/taskQueue';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { CACHE_RANK } from '@/lib/market/cache';
import { defineResource, type Resource } from '@/lib/market/resource';
import { queryClient } from '@/lib/common/queries';
import { listChange, writeListed } from '@/lib/common/firebase/writes';
import type { QuotaKind } from '@/core/community/quota';
import { writeLimited } from './limitedWrites';
import { actAs, confirmAccount, type Account } from '../user/session';

/** One of a user's lists of ids, each of which is a single document. */
export interface OwnList {
  pathOf: (uid: string) => string;
  field: string;
  /** How many ids it can hold, and what the user is told when it is full. */
  limit?: { maxIds: number; textOf: WriteError['textOf'] };
  /** A change to a list that starts a function counts against this quota. */
  quota?: QuotaKind;
}

// Quick taps on a switch must reach the server in the order made.
const enqueue = newQueue();

/** Latest first. The cloud has the list, and the device a copy to show offline. */
export function ownListResource({ pathOf, field }: OwnList, account: Account): Resource<string[]> {
  const path = pathOf(account.uid);
  return defineResource<string[], [Record<string, string[]> | null]>({
    name: path,
    rank: CACHE_RANK.essential,
    freshMs: 5 * MINUTE_MS,
    fetch: () => confirmAccount(account).then(async () => [await fetchDoc<Record<string, string[]>>(path)]),
    decode: ([doc]) => [...(doc?.[field] ?? [])].reverse(),
  });
}

/** A guest's list is empty. With `isFresh`, it also has what the user has just done on another device. */
export async function fetchOwnList(
  list: OwnList,
  account: Account | null,
  { isFresh = false } = {},
): Promise<string[]> {
  if (!account) return [];
  return (await queryClient.fetchQuery({ ...ownListResource(list, account), ...(isFresh && { staleTime: 0 }) })).value;
}

function writeChange({ pathOf, field, quota }: OwnList, uid: string, id: string, isListed: boolean): Promise<unknown> {
  return quota
    ? writeLimited({ uid, kind: quota, docs: { [pathOf(uid)]: listChange(field, id, isListed) }, isUpdate: true })
    : writeListed(pathOf(uid), field, id, isListed);
}

/** Adds or removes an id, and says whether that changed the list. It may not have, for someone who was a guest. */
export function setListed(list: OwnList, account: Account, id: string, isListed: boolean): Promise<boolean> {
  const resource = ownListResource(list, account);
  return enqueue(async () => {
    const ids = (await queryClient.fetchQuery(resource)).value;
    const isChange = ids.includes(id) !== isListed;
    if (isListed && isChange && list.limit && ids.length >= list.limit.maxIds) throw new WriteError(list.limit.textOf);
    await actAs(account, () => writeChange(list, account.uid, id, isListed));
    await queryClient.invalidateQueries({ queryKey: resource.queryKey });
    return isChange;
  });
}
