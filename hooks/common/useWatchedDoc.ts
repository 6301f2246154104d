import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { errorKindOf } from '@/lib/common/errors';
import { fetchIfVisible } from '@/lib/common/firebase/visibleDocs';
import { watchDoc } from '@/lib/common/live';
import { queryClient } from '@/lib/common/queries';
import { confirmAccount, userQueryKey, useSession } from '@/stores/user/session';
import { loadedOf, type Loaded } from './useResources';

/** A document as this user or guest may see it now, or null. It is dropped from memory when no screen shows it. */
export function usePublishedDoc<Doc>(path: string | null): Loaded<Doc | null | undefined> {
  const account = useSession((session) => session.account);
  return loadedOf(
    useQuery({
      queryKey: userQueryKey(account?.uid, path ?? ''),
      queryFn: path
        ? async () => {
            if (account) await confirmAccount(account);
            return fetchIfVisible<Doc>(path);
          }
        : skipToken,
      staleTime: 0,
      gcTime: 0,
    }),
  );
}

/** The same, kept current by a listener. The first answer does not wait for the listener's code to load. */
export function useWatchedDoc<Doc>(path: string | null): Loaded<Doc | null | undefined> {
  const uid = useSession((session) => session.account?.uid);
  useEffect(() => {
    if (!path) return undefined;
    const queryKey = userQueryKey(uid, path);
    // A read that is still on its way may be older than this.
    const show = (doc: Doc | null): void =>
      void queryClient.cancelQueries({ queryKey }).then(() => queryClient.setQueryData(queryKey, doc));
    return watchDoc<Doc>(path, { onValue: show, onLost: (error) => errorKindOf(error) === 'denied' && show(null) });
  }, [uid, path]);
  return usePublishedDoc<Doc>(path);
}
