import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { formatWhole } from '@/core/common/format';
import type { PostWithLike } from '@/lib/community/posts';
import { setLiked } from '@/stores/community/posts';
import { useWrite } from '@/hooks/common/useWrite';
import { openPost } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Byline } from '../people/Byline';
import { CircleLink } from '../circles/CircleLink';
import { HiddenNotice } from './HiddenNotice';
import { PostImages } from '../images/PostImages';
import { PostMenu } from './PostMenu';
import { PostTags } from './PostTags';
import { PostFooterButton } from './PostFooterButton';

interface PostCardProps {
  post: PostWithLike;
  /** On the post's own screen, where its text is not shortened. */
  isDetail?: boolean;
  isInCircle?: boolean;
}

const LINES_IN_LIST = 6;
const BLANK_LINES = /\n\s*\n/g;

export function PostCard({ post, isDetail, isInCircle }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const like = useWrite(
    (account, { id, isLiked }: Pick<PostWithLike, 'id' | 'isLiked'>) => setLiked(account, id, isLiked),
    { canOverlap: true },
  );
  const open = (): void => openPost(post.id);
  return (
    <Card style={styles.card}>
      <Byline uid={post.authorId} atMs={post.createdAt}>
        <PostMenu post={post} isDetail={isDetail} />
      </Byline>
      {post.pinned && isInCircle && (
        <TagRow>
          <Tag icon="arrow-up" tone="warning" label={t('post.pinned')} />
        </TagRow>
      )}
      <HiddenNotice {...post} />
      {post.text !== '' &&
        (isDetail ? (
          <Text selectable kind="reading">
            {post.text}
          </Text>
        ) : (
          <Touchable onPress={open}>
            <Text numberOfLines={LINES_IN_LIST}>{post.text.replace(BLANK_LINES, '\n')}</Text>
          </Touchable>
        ))}
      {post.imageUrls.length > 0 && <PostImages key={post.id} post={post} />}
      <PostTags tags={post.tags} />
      <View style={styles.foot}>
        {post.status === 'visible' && (
          <PostFooterButton
            icon="thumbs-up"
            label={formatWhole(post.likeCount)}
            spoken={`${t(post.isLiked ? 'post.unlike' : 'post.like')}, ${t('post.likes', { count: post.likeCount })}`}
            isOn={post.isLiked}
            onPress={() => like.run({ id: post.id, isLiked: !post.isLiked })}
          />
        )}
        {!isDetail && (
          <PostFooterButton
            icon="message-circle"
            label={formatWhole(post.replyCount)}
            spoken={t('reply.count', { count: post.replyCount })}
            onPress={open}
          />
        )}
        <View style={styles.circle}>{!isInCircle && <CircleLink post={post} />}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, paddingTop: space.m, paddingBottom: space.xs },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  circle: { flex: 1, alignItems: 'flex-end' },
});
