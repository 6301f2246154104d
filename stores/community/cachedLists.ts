import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@/lib/common/firebase/pages';
import { queryClient } from '@/lib/common/queries';
import { userQueryKey } from '../user/session';

export function postsQueryKey(uid: string | undefined, ...name: string[]): string[] {
  return [...userQueryKey(uid, 'posts'), ...name];
}

/**
 * Changes a post or a reply in every list that has it, since the server's counts follow a moment later. Return an empty
 * array to remove it.
 */
export function updateCached<Doc extends { id: string }>(
  uid: string,
  subject: 'posts' | 'replies',
  id: string,
  change: (doc: Doc) => Doc | [],
): void {
  const changePage = (page: Page<Doc>): Page<Doc> => ({
    ...page,
    docs: page.docs.flatMap((doc) => (doc.id === id ? change(doc) : doc)),
  });
  queryClient.setQueriesData<InfiniteData<Page<Doc>>>(
    { queryKey: userQueryKey(uid, subject) },
    (list) => list && { ...list, pages: list.pages.map(changePage) },
  );
}
