import { ownListResource, type OwnList } from '@/stores/common/ownLists';
import { useSession } from '@/stores/user/session';
import { useResource, type Loaded } from './useResources';

const NONE: string[] = [];

/** A guest's is empty. */
export function useOwnList(list: OwnList): Loaded<string[] | undefined> {
  const account = useSession((session) => session.account);
  const loaded = useResource(account && ownListResource(list, account));
  return account ? loaded : { ...loaded, data: NONE };
}
