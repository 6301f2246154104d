import type { ReactElement, ReactNode } from 'react';
import { listIdOf } from '@/core/community/listing';
import type { Tag } from '@/core/community/tags';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useBestPosts } from '@/hooks/community/usePosts';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { PostPreview } from '../posts/PostPreview';

/** The best few posts about a fund or a manager. `children` goes beside the title. */
export function SubjectPosts({
  children,
  ...subject
}: Pick<Tag, 'kind' | 'id'> & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading } = useBestPosts(listIdOf(subject));
  return (
    <>
      <SectionTitle title={t('discussion.title')}>{children}</SectionTitle>
      {data?.docs.map((post) => (
        <PostPreview key={post.id} post={post} />
      ))}
      {data?.docs.length === 0 && <Text tone="supporting">{t(`discussion.none.${subject.kind}`)}</Text>}
      {!data && (isLoading ? <Skeleton skeleton={['row']} /> : <Text tone="supporting">{t('discussion.failed')}</Text>)}
    </>
  );
}
