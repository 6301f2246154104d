import { useState, type ReactElement } from 'react';
import { communityPaths } from '@/core/community/paths';
import type { Post } from '@/core/community/post';
import { useTranslation } from '@/hooks/common/useTranslation';
import { deletePost } from '@/stores/community/posts';
import { goBack } from '@/components/frame/Headers';
import { ShareSheet } from '@/components/onDemand';
import type { MenuItem } from '@/components/ui/Menu';
import { ContentMenu } from '../ContentMenu';
import { useModerationCommand } from '../moderation/useModerationCommand';
import { CorrectionSheet } from './CorrectionSheet';
import { postShareContent } from './postShareContent';

export function PostMenu({ post, isDetail }: { post: Post<number>; isDetail?: boolean }): ReactElement {
  const { t } = useTranslation();
  const moderation = useModerationCommand();
  // A list may reuse this row for another post, and an open sheet must keep the one that was tapped.
  const [opened, setOpened] = useState<{ sheet: 'share' | 'correction'; post: Post<number> } | null>(null);
  const close = (): void => setOpened(null);
  const [targetPath, isHidden] = [communityPaths.post(post.id), post.status === 'hidden'];

  const restore: MenuItem = {
    icon: 'eye',
    label: t('staff.action.restore'),
    onPress: () => moderation.run({ action: 'restore', targetPath, seenReason: post.hiddenReason }),
  };
  const promotion = (icon: MenuItem['icon'], action: 'pin' | 'unpin' | 'feature' | 'unfeature'): MenuItem => ({
    icon,
    label: t(`staff.action.${action}`),
    onPress: () => moderation.run({ action, postId: post.id }),
  });
  const promotions = [
    promotion('arrow-up', post.pinned ? 'unpin' : 'pin'),
    promotion('star', post.isFeatured ? 'unfeature' : 'feature'),
  ];
  return (
    <>
      <ContentMenu
        target={{ kind: 'post', path: targetPath, authorId: post.authorId }}
        isHidden={isHidden}
        onShare={isHidden ? undefined : () => setOpened({ sheet: 'share', post })}
        onCorrect={isHidden ? undefined : () => setOpened({ sheet: 'correction', post })}
        onDelete={(account) => deletePost(account, post).then(() => isDetail && goBack('/circles'))}
        staffItems={isHidden ? [restore] : promotions}
      />
      {opened?.sheet === 'share' && <ShareSheet content={postShareContent(t, opened.post)} onClose={close} />}
      {opened?.sheet === 'correction' && <CorrectionSheet postId={opened.post.id} onClose={close} />}
    </>
  );
}
