import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import { communityPaths } from '@/core/community/paths';
import type { Reply } from '@/core/community/post';
import { useReplies } from '@/hooks/community/usePosts';
import type { ScreenData } from '@/hooks/common/useScreenData';
import type { PostWithLike } from '@/lib/community/posts';
import { deleteReply } from '@/stores/community/posts';
import { DataFrame } from '@/components/frame/DataFrame';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Byline } from '../people/Byline';
import { ContentMenu } from '../ContentMenu';
import { FeedPlaceholder } from './FeedState';
import { DeletedContent } from './DeletedContent';
import { PostCard } from './PostCard';

function ReplyCard({ reply }: { reply: Reply<number> }): ReactElement {
  const { id, postId, authorId, createdAt, text } = reply;
  return (
    <Card style={styles.reply}>
      <Byline uid={authorId} atMs={createdAt}>
        <ContentMenu
          target={{ kind: 'reply', path: communityPaths.reply(postId, id), authorId }}
          onDelete={(account) => deleteReply(account, reply)}
        />
      </Byline>
      <Text selectable>{text}</Text>
    </Card>
  );
}

export function Thread({ source }: { source: ScreenData<PostWithLike | null> }): ReactElement {
  const { t } = useTranslation();
  const replies = useReplies(source.data?.id);
  const { docs = [], hasMore = true, loadMore } = replies.data ?? {};
  return (
    <DataFrame
      source={source}
      skeleton={['chart', 'row', 'row']}
      absent={<DeletedContent what="post" />}
      rows={{ of: () => docs, keyOf: ({ id }) => id, render: (reply) => <ReplyCard reply={reply} />, onEnd: loadMore }}
    >
      {(post) => (
        <>
          <PostCard isDetail post={post} />
          <SectionTitle title={t('reply.count', { count: hasMore ? post.replyCount : docs.length })} />
          <FeedPlaceholder feed={replies}>
            <Text tone="supporting">{t('reply.none')}</Text>
          </FeedPlaceholder>
        </>
      )}
    </DataFrame>
  );
}

const styles = StyleSheet.create({
  reply: { gap: space.s, paddingTop: space.m },
});
