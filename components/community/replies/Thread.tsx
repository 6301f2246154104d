import type { ReactElement } from 'react';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useReplies } from '@/hooks/community/useReplies';
import type { PostWithLike } from '@/lib/community/posts';
import { DataFrame } from '@/components/frame/DataFrame';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { DeletedContent } from '../posts/DeletedContent';
import { FeedPlaceholder } from '../posts/FeedState';
import { PostCard } from '../posts/PostCard';
import { PostPreview } from '../posts/PostPreview';
import { ReplyCard } from './ReplyCard';

interface ThreadProps {
  source: ScreenData<PostWithLike | null>;
  /** The reply that a notice opened. The post then shrinks to a preview, so that the reply is in view at once. */
  replyId: string | undefined;
  onShowAll: () => void;
}

export function Thread({ source, replyId, onShowAll }: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const replies = useReplies(source.data, replyId);
  const { docs = [], hasMore = true, loadMore } = replies.data ?? {};
  return (
    <DataFrame
      source={source}
      skeleton={['chart', 'row', 'row']}
      absent={<DeletedContent what="post" />}
      rows={{
        of: () => docs,
        keyOf: ({ id }) => id,
        render: (reply, post) => (
          <ReplyCard
            reply={reply}
            post={post}
            parent={docs.find(({ id }) => id === reply.parentId)}
            isHighlighted={reply.id === replyId}
          />
        ),
        onEnd: loadMore,
      }}
    >
      {(post) => (
        <>
          {replyId ? <PostPreview post={post} onPress={onShowAll} /> : <PostCard isDetail post={post} />}
          {replyId ? (
            <SectionTitle title={t('reply.conversation')}>
              <Button look="plain" label={t('reply.showAll')} onPress={onShowAll} />
            </SectionTitle>
          ) : (
            <SectionTitle title={t('reply.count', { count: hasMore ? post.replyCount : docs.length })} />
          )}
          <FeedPlaceholder feed={replies}>
            <Text tone="supporting">{t(replyId ? 'writing.gone.reply' : 'reply.none')}</Text>
          </FeedPlaceholder>
        </>
      )}
    </DataFrame>
  );
}
