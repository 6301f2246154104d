import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { formatWhole } from '@/core/common/format';
import { singleLine } from '@/core/community/text';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { PostWithLike } from '@/lib/community/posts';
import { openPost } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CircleLink } from '../circles/CircleLink';
import { PostEvidence } from '../evidence/PostEvidence';
import { PostImages } from '../images/PostImages';
import { LinkedText } from '../LinkedText';
import { Byline } from '../people/Byline';
import { Corrections } from './Corrections';
import { HiddenNotice } from './HiddenNotice';
import { LikeButton } from './LikeButton';
import { PostFooterButton } from './PostFooterButton';
import { PostMenu } from './PostMenu';
import { PostTags } from './PostTags';
import { SaveButton } from './SaveButton';

interface PostCardProps {
  post: PostWithLike;
  /** On the post's own screen, where its text is not shortened. */
  isDetail?: boolean;
  /** In the feed of the circle that it was posted in. */
  isInOwnCircle?: boolean;
}

const LINES_IN_LIST = 4;
const BLANK_LINES = /\n\s*\n/g;

function PostMarks({ post, isInOwnCircle }: PostCardProps): ReactElement | null {
  const { t } = useTranslation();
  const [isPinned, isAnswered] = [post.pinned && isInOwnCircle, !!post.plannerReplyCount];
  return isPinned || post.isFeatured || isAnswered ? (
    <TagRow>
      {isPinned && <Tag icon="arrow-up" tone="information" label={t('post.pinned')} />}
      {post.isFeatured && <Tag icon="star" tone="warning" label={t('post.featured')} />}
      {isAnswered && <Tag icon="check-circle" tone="accent" label={t('post.answered')} />}
    </TagRow>
  ) : null;
}

function PostWords({ post: { id, title = '', text }, isDetail }: PostCardProps): ReactElement | null {
  if (title + text === '') return null;
  if (isDetail) {
    return (
      <>
        {title !== '' && (
          <Text selectable role="heading" kind="section">
            {singleLine(title)}
          </Text>
        )}
        {text !== '' && <LinkedText selectable kind="reading" text={text} />}
      </>
    );
  }
  return (
    <Touchable onPress={() => openPost(id)} style={styles.words}>
      {title !== '' && <Text kind="row">{singleLine(title)}</Text>}
      {text !== '' && (
        <Text tone={title === '' ? 'main' : 'supporting'} numberOfLines={LINES_IN_LIST}>
          {text.replace(BLANK_LINES, '\n')}
        </Text>
      )}
    </Touchable>
  );
}

export function PostCard(props: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const { post, isDetail, isInOwnCircle } = props;
  const isVisible = post.status === 'visible';
  return (
    <Card style={styles.card}>
      <Byline uid={post.authorId} atMs={post.createdAt}>
        <PostMenu post={post} isDetail={isDetail} />
      </Byline>
      <PostMarks {...props} />
      <HiddenNotice {...post} />
      <PostWords {...props} />
      <Corrections post={post} />
      {post.evidence && <PostEvidence post={post} evidence={post.evidence} showsSincePosted={isDetail} />}
      {post.imageUrls.length > 0 && <PostImages key={post.id} post={post} />}
      <PostTags tags={post.tags} />
      <View style={styles.foot}>
        {isVisible && <LikeButton postId={post.id} isLiked={post.isLiked} likeCount={post.likeCount} />}
        {!isDetail && (
          <PostFooterButton
            icon="message-circle"
            label={formatWhole(post.replyCount)}
            spoken={t('reply.count', { count: post.replyCount })}
            onPress={() => openPost(post.id)}
          />
        )}
        <View style={styles.circle}>{!isInOwnCircle && <CircleLink post={post} />}</View>
        {isVisible && <SaveButton postId={post.id} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, paddingTop: space.m, paddingBottom: space.xs },
  words: { gap: space.xs },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  circle: { flex: 1, alignItems: 'flex-end' },
});
