import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Portfolio } from '@/core/portfolio/portfolio';
import { removeDraft } from '@/hooks/useDrafts';
import { failureOf } from '@/lib/failures';
import type { Account } from '@/stores/session';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DeleteDraftSheetProps {
  account: Account;
  draft: Portfolio<number>;
  onClose: () => void;
}

export function DeleteDraftSheet({ account, draft, onClose }: DeleteDraftSheetProps): ReactElement {
  const { t } = useTranslation();
  const removal = useMutation({ mutationFn: () => removeDraft(account, draft.id), onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('drafts.deleteQuestion')}
      body={t('drafts.deleteBody', { name: draft.name })}
      confirmLabel={t('common.delete')}
      error={removal.isError ? t(`failure.${failureOf(removal.error)}`) : undefined}
      isBusy={removal.isPending}
      onConfirm={() => removal.mutate()}
      onClose={onClose}
    />
  );
}
