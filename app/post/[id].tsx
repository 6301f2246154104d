import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { ReplyBar } from '@/components/community/posts/ReplyBar';
import { Thread } from '@/components/community/posts/Thread';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { usePost } from '@/hooks/community/usePosts';
import { useSession } from '@/stores/user/session';

export default function PostRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useSession((session) => session.account);
  const source = usePost(id);
  const footer = account ? <ReplyBar account={account} postId={id} /> : <GuestSignInButton />;
  return (
    <Screen
      header={<BackHeader title={t('content.kind.post')} parent="/circles" />}
      footer={source.data?.status === 'visible' && footer}
    >
      <Thread source={source} />
    </Screen>
  );
}
