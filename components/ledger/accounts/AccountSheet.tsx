import type { ReactElement } from 'react';
import { Sheet } from '@/components/onDemand';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/Input';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { MAX_ACCOUNT_NAME_LENGTH, DEFAULT_ACCOUNT_ID, type LedgerAccount } from '@/core/ledger/model/account';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useAccountForm } from '@/hooks/ledger/useAccountForm';

interface AccountSheetProps {
  /** The account being edited, if one is. */
  existing?: { account: LedgerAccount; canDelete: boolean };
  onSaved?: (account: LedgerAccount) => void;
  onClose: () => void;
}

export function AccountSheet({ existing, onSaved, onClose }: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useAccountForm(existing?.account, (account) => {
    onSaved?.(account);
    onClose();
  });
  return (
    <Sheet title={t(existing ? 'accounts.edit' : 'accounts.add')} onClose={onClose}>
      <TextField
        inSheet
        label={t('accounts.name')}
        placeholder={t(existing?.account.id === DEFAULT_ACCOUNT_ID ? 'accounts.default' : 'accounts.nameExample')}
        hint={existing?.canDelete === false ? t('accounts.cannotDelete') : undefined}
        error={form.errors.name}
        value={form.entry.name}
        onChangeText={(name) => form.change({ name })}
        onSubmitEditing={form.submit}
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
      />
      <TextField
        inSheet
        label={t('accounts.feeShare')}
        hint={t('accounts.feeShareHint')}
        error={form.errors.feeSharePct}
        value={form.entry.feeSharePct}
        onChangeText={(feeSharePct) => form.change({ feeSharePct })}
        onSubmitEditing={form.submit}
        inputMode="decimal"
      />
      <SubmitButton error={form.error} label={t('accounts.save')} isBusy={form.isBusy} onPress={form.submit} />
      {existing?.canDelete && <Button look="danger" label={t('accounts.delete')} onPress={form.remove} />}
    </Sheet>
  );
}
