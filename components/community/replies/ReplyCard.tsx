import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { communityPaths } from '@/core/community/paths';
import type { Post } from '@/core/community/post';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useIsBanned } from '@/hooks/community/useWriteRestriction';
import type { ReplyWithLike } from '@/lib/community/replies';
import { deleteReply, startAnswer } from '@/stores/community/replies';
import { signInFirst } from '@/stores/user/signInFirst';
import { Card } from '@/components/ui/Card';
import { FinePrint } from '@/components/ui/Text';
import { ContentMenu } from '../ContentMenu';
import { LinkedText } from '../LinkedText';
import { Byline } from '../people/Byline';
import { LikeButton } from '../posts/LikeButton';
import { PostFooterButton } from '../posts/PostFooterButton';
import { AnsweringLine } from './AnsweringLine';

interface ReplyCardProps {
  reply: ReplyWithLike;
  post: Post<number>;
  /** The reply that it answers, if that is on screen. */
  parent: ReplyWithLike | undefined;
  isHighlighted: boolean;
}

export function ReplyCard({ reply, post, parent, isHighlighted }: ReplyCardProps): ReactElement {
  const { t } = useTranslation();
  const { accent, card } = usePalette();
  const isBanned = useIsBanned();
  const { id, postId, authorId, parentId, createdAt, text, isLiked, likeCount } = reply;
  return (
    <Card style={[styles.reply, !!parent && styles.answer, { borderColor: isHighlighted ? accent : card }]}>
      <Byline uid={authorId} atMs={createdAt} isPostAuthor={authorId === post.authorId}>
        <ContentMenu
          target={{ kind: 'reply', path: communityPaths.reply(postId, id), authorId }}
          onDelete={(account) => deleteReply(account, reply)}
        />
      </Byline>
      {parent ? (
        <AnsweringLine uid={parent.authorId} />
      ) : (
        !!parentId && <FinePrint>{t('reply.answeringEarlier')}</FinePrint>
      )}
      <LinkedText selectable text={text} />
      <View style={styles.foot}>
        {post.status === 'visible' && (
          <>
            <LikeButton postId={postId} replyId={id} isLiked={isLiked} likeCount={likeCount} />
            <PostFooterButton
              icon="corner-down-right"
              label={t('reply.answer')}
              isDisabled={isBanned}
              onPress={() => signInFirst((account) => startAnswer(account, reply))}
            />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  reply: { gap: space.xs, paddingTop: space.s, paddingBottom: 0, borderWidth: size.border },
  answer: { marginLeft: space.section },
  foot: { flexDirection: 'row', gap: space.s, minHeight: space.m },
});
