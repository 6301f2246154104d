import type { ReactElement } from 'react';
import { formatWhole } from '@/core/common/format';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useIsBanned } from '@/hooks/community/useWriteRestriction';
import { setLiked, type LikeChange } from '@/stores/community/likes';
import { PostFooterButton } from './PostFooterButton';

export function LikeButton({ likeCount, isLiked, ...target }: LikeChange & { likeCount: number }): ReactElement {
  const { t } = useTranslation();
  const like = useWrite(setLiked, { canOverlap: true });
  const action = t(`${target.replyId ? 'reply' : 'post'}.${isLiked ? 'unlike' : 'like'}`);
  return (
    <PostFooterButton
      icon="thumbs-up"
      label={formatWhole(likeCount)}
      spoken={`${action}, ${t('post.likes', { count: likeCount })}`}
      isOn={isLiked}
      isDisabled={useIsBanned()}
      onPress={() => like.run({ ...target, isLiked: !isLiked })}
    />
  );
}
