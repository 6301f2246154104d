import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { DescriptionEditor } from '@/components/portfolios/editors/DescriptionEditor';
import { OwnPortfolioLoader } from '@/components/portfolios/editors/OwnPortfolioLoader';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function DescribeRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <BackHeader title={t('description.title')} parent="/portfolios" />;
  return <OwnPortfolioLoader needs="notClosed" header={header} Editor={DescriptionEditor} />;
}
