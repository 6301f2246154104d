import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { communityPaths } from '@/core/community/paths';
import type { Post } from '@/core/community/post';
import { deletePost } from '@/stores/community/posts';
import { goBack } from '@/components/frame/Headers';
import { useModerationCommand } from '../moderation/useModerationCommand';
import { ContentMenu } from '../ContentMenu';

export function PostMenu({ post, isDetail }: { post: Post<number>; isDetail?: boolean }): ReactElement {
  const { t } = useTranslation();
  const moderation = useModerationCommand();
  const [targetPath, isHidden] = [communityPaths.post(post.id), post.status === 'hidden'];
  const action = post.pinned ? 'unpin' : 'pin';
  return (
    <ContentMenu
      target={{ kind: 'post', path: targetPath, authorId: post.authorId }}
      isHidden={isHidden}
      onDelete={(account) => deletePost(account, post).then(() => isDetail && goBack('/circles'))}
      staffItems={[
        isHidden
          ? {
              icon: 'eye',
              label: t('staff.action.restore'),
              onPress: () => moderation.run({ action: 'restore', targetPath }),
            }
          : {
              icon: 'arrow-up',
              label: t(`staff.action.${action}`),
              onPress: () => moderation.run({ action, postId: post.id }),
            },
      ]}
    />
  );
}
