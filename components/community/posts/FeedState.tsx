import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Paged } from '@/hooks/common/usePaged';
import type { Feed } from '@/hooks/community/usePosts';
import type { ScreenData } from '@/hooks/common/useScreenData';
import type { PostWithLike } from '@/lib/community/posts';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import type { Rows } from '@/components/frame/DataFrame';
import { Button } from '@/components/ui/Button';
import { PostCard } from './PostCard';

export function postRows({ data }: Feed, isInCircle = false): Rows<unknown, PostWithLike> {
  return {
    of: () => data?.docs ?? [],
    keyOf: ({ id }) => id,
    render: (post) => <PostCard post={post} isInCircle={isInCircle} />,
    onEnd: data?.loadMore,
  };
}

/** Shown while a list of posts or replies has no rows. `children` is its empty state. */
export function FeedPlaceholder({
  feed,
  children,
}: {
  feed: ScreenData<Paged<unknown>>;
  children: ReactElement;
}): ReactNode {
  const { t } = useTranslation();
  if (!feed.data) return <DataPlaceholder source={feed} skeleton={['card', 'card']} />;
  if (feed.data.docs.length > 0) return null;
  // Whole pages can be by people whom the reader has blocked.
  return feed.data.hasMore ? (
    <Button look="outlined" label={t('post.earlier')} onPress={feed.data.loadMore} />
  ) : (
    children
  );
}
