import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SignedInOnly } from '@/components/user/account/SignedInOnly';
import { BackHeader } from '@/components/frame/Headers';
import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { useTranslation } from '@/hooks/common/useTranslation';

/** Hides the moderation screens from other users. The real protection is in the rules and the functions. */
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
