import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { portfolioPath, type Portfolio } from '@/core/portfolios/portfolio';
import { removeDoc } from '@/lib/common/firebase/writes';
import { changePortfolios } from '@/stores/portfolios/portfolios';
import { useAction } from '@/components/frame/useAction';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export function DeleteDraftSheet({ draft, onClose }: { draft: Portfolio<number>; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const removal = useAction((account) => changePortfolios(account, () => removeDoc(portfolioPath(draft))), {
    isInForm: true,
    onDone: onClose,
  });
  return (
    <ConfirmSheet
      title={t('drafts.deleteQuestion')}
      body={t('drafts.deleteBody', { name: draft.name })}
      confirmLabel={t('common.delete')}
      error={removal.failure}
      isBusy={removal.isBusy}
      onConfirm={removal.run}
      onClose={onClose}
    />
  );
}
