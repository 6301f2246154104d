import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { deleteAccount } from '@/stores/closing';
import { useSession } from '@/stores/session';
import { useAction } from '../frame/useAction';
import { ExportLedgerButton } from '../ledger/ExportLedgerButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TextField } from '../ui/Input';
import { ItemLine } from '../ui/ItemLine';
import { Prompt } from '../ui/Prompt';
import { SubmitButton } from '../ui/SubmitButton';
import { Text } from '../ui/Text';
import { GuestSignInButton } from './GuestSignInButton';

const FATES = [
  { fate: 'removed', emblem: { icon: 'trash-2', tone: 'danger' } },
  { fate: 'kept', emblem: { icon: 'message-circle', tone: 'information' } },
  { fate: 'released', emblem: { icon: 'shopping-bag', tone: 'paid' } },
] as const;

export function AccountDeletion(): ReactElement {
  const { t } = useTranslation();
  const email = useSession((session) => session.account?.email);
  const isOnline = useIsOnline();
  const [password, setPassword] = useState('');
  const [isDone, setIsDone] = useState(false);
  const deletion = useAction(({ uid }) => deleteAccount(uid, password), {
    isInForm: true,
    onDone: () => setIsDone(true),
  });
  if (isDone) {
    return (
      <Prompt picture="check-circle" title={t('closing.done.title')} body={t('closing.done.body')}>
        <Button label={t('deadEnd.goHome')} onPress={() => router.dismissTo('/')} />
      </Prompt>
    );
  }
  return (
    <>
      <Text tone="supporting">{t('closing.warning')}</Text>
      <Card>
        {FATES.map(({ fate, emblem }) => (
          <ItemLine key={fate} emblem={emblem} title={t(`closing.${fate}.title`)} detail={t(`closing.${fate}.body`)} />
        ))}
      </Card>
      <GuestSignInButton look="filled" />
      {email !== undefined && (
        <>
          <ExportLedgerButton />
          <TextField
            secureTextEntry
            label={t('login.password')}
            hint={t('closing.passwordHint', { email })}
            value={password}
            onChangeText={setPassword}
            autoComplete="current-password"
            autoCapitalize="none"
          />
          <SubmitButton
            look="danger"
            label={t('closing.action')}
            bar={isOnline ? undefined : t('writing.offline')}
            failure={deletion.failure}
            isDisabled={password === ''}
            isBusy={deletion.isBusy}
            onPress={deletion.run}
          />
        </>
      )}
    </>
  );
}
