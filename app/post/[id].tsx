import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { postShareContent } from '@/components/community/posts/postShareContent';
import { ReplyBar } from '@/components/community/replies/ReplyBar';
import { Thread } from '@/components/community/replies/Thread';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { ShareButton } from '@/components/share/ShareButton';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePost } from '@/hooks/community/usePosts';
import { useSession } from '@/stores/user/session';

export default function PostRoute(): ReactElement {
  const { t } = useTranslation();
  const { id, reply } = useLocalSearchParams<{ id: string; reply?: string }>();
  const [showsAll, setShowsAll] = useState(false);
  const account = useSession((session) => session.account);
  const source = usePost(id);
  const visiblePost = source.data?.status === 'visible' && source.data;
  const showAll = (): void => setShowsAll(true);
  const header = (
    <BackHeader title={t('content.kind.post')} parent="/circles">
      {visiblePost && <ShareButton {...postShareContent(t, visiblePost)} />}
    </BackHeader>
  );
  const footer = account ? <ReplyBar account={account} postId={id} onNewThread={showAll} /> : <GuestSignInButton />;
  return (
    <Screen header={header} footer={visiblePost && footer}>
      <Thread source={source} replyId={showsAll ? undefined : reply} onShowAll={showAll} />
    </Screen>
  );
}
