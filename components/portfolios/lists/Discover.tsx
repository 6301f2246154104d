import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiscoverOrder } from '@/core/portfolios/queries';
import { useDiscover } from '@/hooks/portfolios/usePortfolios';
import { Prompt } from '@/components/ui/Prompt';
import { PortfolioList, RunBacktestButton } from './PortfolioList';
import { RecordCard } from './RecordCard';

export function Discover({ order }: { order: DiscoverOrder }): ReactElement {
  const { t } = useTranslation();
  return (
    <PortfolioList key={order} source={useDiscover(order)} render={(record) => <RecordCard record={record} />}>
      <Prompt picture="compass" title={t('portfolios.nonePublic.title')} body={t('portfolios.nonePublic.body')}>
        <RunBacktestButton />
      </Prompt>
    </PortfolioList>
  );
}
