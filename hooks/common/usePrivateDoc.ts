import { skipToken, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@/core/common/dates';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { confirmAccount, userQueryKey, useSession } from '@/stores/user/session';
import { loadedOf, type Loaded } from './useResources';

/** A document that only some may read, kept under its path for as long as this user is signed in. */
export function usePrivateDoc<Doc>(pathOf: ((uid: string) => string) | null): Loaded<Doc | null | undefined> {
  const account = useSession((session) => session.account);
  const path = account && pathOf?.(account.uid);
  return loadedOf(
    useQuery({
      queryKey: userQueryKey(account?.uid, path ?? ''),
      queryFn: path ? () => confirmAccount(account).then(() => fetchDoc<Doc>(path)) : skipToken,
      staleTime: MINUTE_MS,
    }),
  );
}
