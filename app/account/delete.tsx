import type { ReactElement } from 'react';
import { AccountDeletion } from '@/components/user/account/AccountDeletion';
import { BackHeader } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function DeleteAccountRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('accountDeletion.title')} parent="/me" />}>
      <Page>
        <AccountDeletion />
      </Page>
    </Screen>
  );
}
