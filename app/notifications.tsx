import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { ExactAlarmNotice } from '@/components/user/notices/ExactAlarmNotice';
import { NoticeSwitches } from '@/components/user/notices/NoticeSwitches';
import { PermissionNotice } from '@/components/user/notices/PermissionNotice';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function NotificationsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('noticeSettings.title')} parent="/me" />}>
      <Page>
        <PermissionNotice />
        <NoticeSwitches />
        <ExactAlarmNotice />
      </Page>
    </Screen>
  );
}
