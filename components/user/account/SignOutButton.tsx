import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useTrades } from '@/hooks/ledger/useTrades';
import { signOutUser } from '@/lib/user/auth';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const unsyncedCount = useTrades().data?.unsyncedCount ?? 0;
  const [isWarning, setIsWarning] = useState(false);
  const { run: signOut, isBusy } = useAsyncAction(signOutUser);
  return (
    <>
      <Button
        look="danger"
        icon="log-out"
        label={t('account.signOut')}
        isBusy={isBusy}
        onPress={() => (unsyncedCount > 0 ? setIsWarning(true) : signOut())}
      />
      {isWarning && (
        <ConfirmSheet
          title={t('account.unsynced.title')}
          body={t('account.unsynced.body', { count: unsyncedCount })}
          confirmLabel={t('account.unsynced.action')}
          onConfirm={() => signOut()}
          onClose={() => setIsWarning(false)}
        />
      )}
    </>
  );
}
