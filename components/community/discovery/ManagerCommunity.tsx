import type { ReactElement } from 'react';
import { paths } from '@/core/common/documents/paths';
import { Appearances } from '@/components/learning/Appearances';
import { SubjectPosts } from './SubjectPosts';

/** What people say about a fund manager, and the manager's own interviews and courses. */
export function ManagerCommunity({ id }: { id: string }): ReactElement {
  return (
    <>
      <SubjectPosts kind="manager" id={id} />
      <Appearances profilePath={paths.manager(id)} />
    </>
  );
}
