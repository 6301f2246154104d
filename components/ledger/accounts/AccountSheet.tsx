import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ACCOUNT_NAME_MAX_LENGTH,
  accountNamed,
  MAX_ACCOUNTS,
  newAccount,
  tidyName,
  type LedgerAccount,
} from '@/core/ledger/model/account';
import { kept, removed, type Version } from '@/core/ledger/sync/merge';
import { useCollectionWrite } from '@/hooks/ledger/useCollectionWrite';
import { useTrades } from '@/hooks/ledger/useTrades';
import { Sheet } from '@/components/onDemand';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/Input';

interface AccountSheetProps {
  /** The account being renamed, if one is. */
  existing?: { account: LedgerAccount; canDelete: boolean };
  onSaved?: (account: LedgerAccount) => void;
  onClose: () => void;
}

export function AccountSheet({ existing, onSaved, onClose }: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const others = useTrades().data?.accounts.filter(({ id }) => id !== existing?.account.id) ?? [];
  const write = useCollectionWrite();
  const change = useMutation({
    mutationFn: (version: Version<LedgerAccount>) => write('accounts', [version]),
    onSuccess(refusal, { item }) {
      if (refusal) return;
      onSaved?.(item);
      onClose();
    },
  });

  function errorOf(name: string): { name?: string } {
    if (name === '' || name.length > ACCOUNT_NAME_MAX_LENGTH) return { name: t('error.nameLength') };
    if (accountNamed(others, name)) return { name: t('accounts.nameTaken') };
    return !existing && others.length >= MAX_ACCOUNTS ? { name: t('accounts.tooMany') } : {};
  }
  const formik = useFormik({
    initialValues: { name: existing?.account.name ?? '' },
    validate: ({ name }) => errorOf(tidyName(name)),
    onSubmit(values) {
      const name = tidyName(values.name);
      return change.mutateAsync(kept(existing ? { ...existing.account, name } : newAccount(name, others, Date.now())));
    },
  });
  const save = (): void => void formik.submitForm();
  return (
    <Sheet title={t(existing ? 'accounts.edit' : 'accounts.add')} onClose={onClose}>
      <TextField
        inSheet
        label={t('accounts.name')}
        placeholder={t('accounts.nameExample')}
        hint={existing?.canDelete === false ? t('accounts.cannotDelete') : undefined}
        error={change.data?.text ?? (formik.submitCount > 0 ? formik.errors.name : undefined)}
        value={formik.values.name}
        onChangeText={formik.handleChange('name')}
        onSubmitEditing={save}
        maxLength={ACCOUNT_NAME_MAX_LENGTH}
      />
      <Button label={t('accounts.save')} isBusy={formik.isSubmitting} onPress={save} />
      {existing?.canDelete && (
        <Button look="danger" label={t('accounts.delete')} onPress={() => change.mutate(removed(existing.account))} />
      )}
    </Sheet>
  );
}
