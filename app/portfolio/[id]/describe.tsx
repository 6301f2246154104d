import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/frame/Headers';
import { DescriptionEditor } from '@/components/portfolios/editors/DescriptionEditor';
import { OwnPortfolioLoader } from '@/components/portfolios/editors/OwnPortfolioLoader';

export default function DescribeRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <BackHeader title={t('description.title')} parent="/portfolios" />;
  return <OwnPortfolioLoader needs="notClosed" header={header} Editor={DescriptionEditor} />;
}
