import { useQuery } from '@tanstack/react-query';
import { ID_PATTERN } from '@/core/community/paths';
import { paths } from '@/core/common/documents/paths';
import type { User } from '@/core/user/user';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { personQueryKey } from '@/stores/community/people';
import { loadedOf, type Loaded } from '../common/useResources';

async function fetchPerson(uid: string): Promise<User<number> | null> {
  const user = ID_PATTERN.test(uid) ? await fetchDoc<User<number>>(paths.user(uid)) : null;
  return user?.deleted ? null : user;
}

/** Null for a deleted user. Pass `isSubject` on their profile screen, to read their counts afresh. */
export function usePerson(uid: string, { isSubject = false } = {}): Loaded<User<number> | null | undefined> {
  return loadedOf(
    useQuery({
      queryKey: personQueryKey(uid),
      queryFn: () => fetchPerson(uid),
      refetchOnMount: isSubject ? 'always' : true,
    }),
  );
}
