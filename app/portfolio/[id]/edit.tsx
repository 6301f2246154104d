import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { DraftEditor } from '@/components/portfolios/editors/DraftEditor';
import { OwnPortfolioLoader } from '@/components/portfolios/editors/OwnPortfolioLoader';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function EditDraftRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <BackHeader title={t('drafts.editTitle')} parent="/portfolios" />;
  return <OwnPortfolioLoader needs="draft" header={header} Editor={DraftEditor} />;
}
