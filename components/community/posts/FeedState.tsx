import type { ReactElement, ReactNode } from 'react';
import type { Paged } from '@/hooks/common/usePaged';
import type { PostFeed, FeedItem } from '@/hooks/community/usePosts';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { isPost } from '@/lib/community/posts';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import type { Rows } from '@/components/frame/DataFrame';
import { Button } from '@/components/ui/Button';
import { PortfolioEventCard } from './PortfolioEventCard';
import { PostCard } from './PostCard';

/** `circleId` is the circle whose feed this is, if it is one's. */
export function postRows({ data }: PostFeed<FeedItem>, circleId?: string): Rows<unknown, FeedItem> {
  return {
    of: () => data?.docs ?? [],
    keyOf: ({ id }) => id,
    render: (item) =>
      isPost(item) ? (
        <PostCard post={item} isInOwnCircle={item.circleId === circleId} />
      ) : (
        <PortfolioEventCard event={item} />
      ),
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
