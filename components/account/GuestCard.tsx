import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Prompt } from '../ui/Prompt';

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Prompt picture="user" title={t('account.guest.title')} body={t('account.guest.body')}>
      <Button icon="log-in" label={t('login.signIn.action')} onPress={() => router.push('/sign-in')} />
    </Prompt>
  );
}
