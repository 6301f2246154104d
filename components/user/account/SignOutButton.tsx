import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/hooks/ledger/useTrades';
import { endSignIn } from '@/lib/user/auth';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { toast } from '@/lib/common/toast';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const unsentCount = useTrades().data?.unsentCount ?? 0;
  const [isWarning, setIsWarning] = useState(false);
  const { mutate: signOut, isPending } = useMutation({
    mutationFn: endSignIn,
    onError: () => toast(t('errorKind.unknown'), 'error'),
  });
  return (
    <>
      <Button
        look="danger"
        icon="log-out"
        label={t('account.signOut')}
        isBusy={isPending}
        onPress={() => (unsentCount > 0 ? setIsWarning(true) : signOut())}
      />
      {isWarning && (
        <ConfirmSheet
          title={t('account.unsynced.title')}
          body={t('account.unsynced.body', { count: unsentCount })}
          confirmLabel={t('account.unsynced.action')}
          onConfirm={() => signOut()}
          onClose={() => setIsWarning(false)}
        />
      )}
    </>
  );
}
