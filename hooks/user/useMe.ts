import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE_MS } from '@/core/common/dates';
import type { User } from '@/core/user/user';
import { leaveDeletedAccount } from '@/stores/user/accountDeletion';
import { profileQuery, userQueryKey, useSession } from '@/stores/user/session';
import { loadedOf, type Loaded } from '../common/useResources';

/** The signed-in user's own document. */
export function useMe(isAsking = true): Loaded<User<number> | undefined> {
  const account = useSession((session) => session.account);
  return loadedOf(
    useQuery({
      queryKey: userQueryKey(account?.uid, 'profile'),
      queryFn: account ? profileQuery(account).queryFn : skipToken,
      staleTime: MINUTE_MS,
      enabled: isAsking,
    }),
  );
}

/** Signs out of an account as soon as a request finds it deleted. */
export function useExitIfDeleted(): void {
  const me = useMe(false).data;
  useEffect(() => {
    if (me?.deleted) void leaveDeletedAccount(me);
  }, [me]);
}
