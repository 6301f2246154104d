import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { portfolioPath, type Portfolio } from '@/core/portfolios/portfolio';
import { removeDoc } from '@/lib/common/firebase/writes';
import { changePortfolios } from '@/stores/portfolios/portfolios';
import { useWrite } from '@/hooks/common/useWrite';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export function DeleteDraftSheet({ draft, onClose }: { draft: Portfolio<number>; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const removal = useWrite((account) => changePortfolios(account, () => removeDoc(portfolioPath(draft))), {
    showsError: true,
    onDone: onClose,
  });
  return (
    <ConfirmSheet
      title={t('drafts.deleteQuestion')}
      body={t('drafts.deleteBody', { name: draft.name })}
      confirmLabel={t('common.delete')}
      error={removal.errorText}
      isBusy={removal.isBusy}
      onConfirm={removal.run}
      onClose={onClose}
    />
  );
}
