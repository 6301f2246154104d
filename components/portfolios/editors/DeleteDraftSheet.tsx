import type { ReactElement } from 'react';
import type { Portfolio } from '@/core/portfolios/portfolio';
import { useTranslation } from '@/hooks/common/useTranslation';
import { deleteDraft } from '@/stores/portfolios/portfolios';
import { Sheet } from '@/components/onDemand';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { usePortfolioWrite } from './usePortfolioWrite';

export function DeleteDraftSheet({ draft, onClose }: { draft: Portfolio<number>; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { run, button } = usePortfolioWrite(deleteDraft, { onDone: onClose });
  return (
    <Sheet title={t('drafts.deleteQuestion')} onClose={onClose}>
      <Text tone="supporting">{t('drafts.deleteBody', { name: draft.name })}</Text>
      <SubmitButton {...button} look="danger" label={t('common.delete')} onPress={() => run(draft)} />
    </Sheet>
  );
}
