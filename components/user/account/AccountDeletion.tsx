import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useTranslation } from '@/hooks/common/useTranslation';
import { deleteAccount } from '@/stores/user/accountDeletion';
import { useSession } from '@/stores/user/session';
import { useWrite } from '@/hooks/common/useWrite';
import { ExportLedgerButton } from '@/components/ledger/ExportLedgerButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/forms/Input';
import { ItemLine } from '@/components/ui/ItemLine';
import { Prompt } from '@/components/ui/Prompt';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { GuestSignInButton } from './GuestSignInButton';

const CONSEQUENCES = [
  { consequence: 'removed', tileIcon: { icon: 'trash-2', tone: 'danger' } },
  { consequence: 'kept', tileIcon: { icon: 'message-circle', tone: 'information' } },
  { consequence: 'released', tileIcon: { icon: 'shopping-bag', tone: 'paid' } },
] as const;

export function AccountDeletion(): ReactElement {
  const { t } = useTranslation();
  const email = useSession((session) => session.account?.email);
  const isOnline = useIsOnline();
  const [password, setPassword] = useState('');
  const [isDone, setIsDone] = useState(false);
  const deletion = useWrite(({ uid }) => deleteAccount(uid, password), {
    showsError: true,
    onDone: () => setIsDone(true),
  });
  if (isDone) {
    return (
      <Prompt picture="check-circle" title={t('accountDeletion.done.title')} body={t('accountDeletion.done.body')}>
        <Button label={t('errorScreen.goHome')} onPress={() => router.dismissTo('/')} />
      </Prompt>
    );
  }
  return (
    <>
      <Text tone="supporting">{t('accountDeletion.warning')}</Text>
      <Card>
        {CONSEQUENCES.map(({ consequence, tileIcon }) => (
          <ItemLine
            key={consequence}
            tileIcon={tileIcon}
            title={t(`accountDeletion.${consequence}.title`)}
            detail={t(`accountDeletion.${consequence}.body`)}
          />
        ))}
      </Card>
      <GuestSignInButton look="filled" />
      {email !== undefined && (
        <>
          <ExportLedgerButton />
          <TextField
            secureTextEntry
            label={t('login.password')}
            hint={t('accountDeletion.passwordHint', { email })}
            value={password}
            onChangeText={setPassword}
            autoComplete="current-password"
            autoCapitalize="none"
          />
          <SubmitButton
            look="danger"
            label={t('accountDeletion.action')}
            restriction={isOnline ? undefined : t('writing.offline')}
            error={deletion.errorText}
            isDisabled={password === ''}
            isBusy={deletion.isBusy}
            onPress={deletion.run}
          />
        </>
      )}
    </>
  );
}
