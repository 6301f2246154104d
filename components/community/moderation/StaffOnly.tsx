import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignedInOnly } from '@/components/user/account/SignedInOnly';
import { BackHeader } from '@/components/frame/Headers';
import { ErrorScreen } from '@/components/shell/ErrorScreen';

/** A courtesy only. The rules and the functions are what keep others out. */
export function StaffOnly({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  return (
    <SignedInOnly header={<BackHeader title={t('staff.title')} parent="/me" />}>
      {(_, me) =>
        me.role === 'moderator' ? children : <ErrorScreen cause="staffOnly" onAction={() => router.dismissTo('/')} />
      }
    </SignedInOnly>
  );
}
