import type { ReactElement } from 'react';
import { Prompt } from '@/components/ui/Prompt';
import { useTranslation } from '@/hooks/common/useTranslation';
import { GuestSignInButton } from './GuestSignInButton';

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Prompt picture="user" title={t('account.guest.title')} body={t('account.guest.body')}>
      <GuestSignInButton look="filled" />
    </Prompt>
  );
}
