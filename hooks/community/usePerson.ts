import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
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

function personQuery(uid: string): { queryKey: string[]; queryFn: () => Promise<User<number> | null> } {
  return { queryKey: personQueryKey(uid), queryFn: () => fetchPerson(uid) };
}

/** Null for a deleted user. Pass `isSubject` on their profile screen, to read their counts afresh. */
export function usePerson(uid: string, { isSubject = false } = {}): Loaded<User<number> | null | undefined> {
  return loadedOf(useQuery({ ...personQuery(uid), refetchOnMount: isSubject ? 'always' : true }));
}

function arrivedPeople(results: UseQueryResult<User<number> | null>[]): User<number>[] {
  return results.flatMap(({ data }) => data ?? []);
}

/** Those of these people who have been read so far. */
export function usePeople(uids: readonly string[]): User<number>[] {
  return useQueries({ queries: [...new Set(uids)].map(personQuery), combine: arrivedPeople });
}
