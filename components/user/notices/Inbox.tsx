import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useInbox, useUnreadCount } from '@/hooks/user/useInbox';
import { useOpenNotice } from '@/hooks/user/useOpenNotice';
import { readAllNotices } from '@/stores/user/inbox';
import { useSession } from '@/stores/user/session';
import { GuestSignInButton } from '../account/GuestSignInButton';
import { BackHeader } from '@/components/frame/Headers';
import { PagedList } from '@/components/frame/PagedList';
import { Screen } from '@/components/frame/Screen';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { DiscoverButton } from '@/components/portfolios/lists/PortfolioList';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { NoticeCard } from './NoticeCard';

export function Inbox(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useSession((session) => session.account === null);
  const list = useInbox();
  const hasUnread = useUnreadCount() > 0;
  const openNotice = useOpenNotice();
  const readAll = useWrite(({ uid }) => readAllNotices(uid));

  const header = (
    <BackHeader title={t('inbox.title')} parent="/">
      <IconButton icon="settings" label={t('noticeSettings.title')} onPress={() => router.push('/notifications')} />
    </BackHeader>
  );
  const footer = hasUnread && (
    <Button look="outlined" icon="check" label={t('inbox.readAll')} isBusy={readAll.isBusy} onPress={readAll.run} />
  );
  const nextSteps = (
    <>
      <GuestSignInButton look="filled" />
      <DiscoverButton />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <PagedList
        list={list}
        keyOf={(notice) => notice.id}
        render={(notice) => (
          <NoticeCard notice={notice} onOpen={(href) => openNotice(href, notice.isRead ? null : notice.id)} />
        )}
        empty={{
          picture: 'bell',
          title: t('inbox.empty.title'),
          body: t(isGuest ? 'inbox.empty.guestBody' : 'inbox.empty.body'),
          children: nextSteps,
        }}
      />
    </Screen>
  );
}
