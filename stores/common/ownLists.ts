import { MINUTE_MS } from '@/core/common/dates';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { RANK } from '@/lib/market/cache';
import { defineResource, type Resource } from '@/lib/market/resource';
import { queryClient } from '@/lib/common/queries';
import { writeListed } from '@/lib/common/firebase/writes';
import { actAs, confirmAccount, type Account } from '../user/session';

/** One of a user's lists of ids, each of which is a single document. */
export interface OwnList {
  pathOf: (uid: string) => string;
  field: string;
}

/** Latest first. The cloud has the list, and the device a copy to show offline. */
export function ownListResource({ pathOf, field }: OwnList, account: Account): Resource<string[]> {
  const path = pathOf(account.uid);
  return defineResource<string[], [Record<string, string[]> | null]>({
    name: path,
    rank: RANK.essential,
    freshMs: 5 * MINUTE_MS,
    fetch: () => confirmAccount(account).then(async () => [await fetchDoc<Record<string, string[]>>(path)]),
    decode: ([doc]) => [...(doc?.[field] ?? [])].reverse(),
  });
}

export async function setListed(list: OwnList, account: Account, id: string, isListed: boolean): Promise<void> {
  await actAs(account, () => writeListed(list.pathOf(account.uid), list.field, id, isListed));
  await queryClient.invalidateQueries({ queryKey: ownListResource(list, account).queryKey });
}
