import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/frame/Headers';
import { DraftEditor } from '@/components/portfolios/editors/DraftEditor';
import { OwnPortfolioLoader } from '@/components/portfolios/editors/OwnPortfolioLoader';

export default function EditDraftRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <BackHeader title={t('drafts.editTitle')} parent="/portfolios" />;
  return <OwnPortfolioLoader needs="draft" header={header} Editor={DraftEditor} />;
}
