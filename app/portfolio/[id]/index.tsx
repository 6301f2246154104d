import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { LogEntryCard } from '@/components/portfolios/detail/LogEntryCard';
import { hasAction, PortfolioAction } from '@/components/portfolios/detail/PortfolioAction';
import { PortfolioOverview } from '@/components/portfolios/detail/PortfolioOverview';
import { SharePortfolioButton } from '@/components/portfolios/detail/SharePortfolioButton';
import { PortfolioGone } from '@/components/portfolios/PortfolioGone';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePortfolio } from '@/hooks/portfolios/usePortfolio';

export default function PortfolioRoute(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; entry?: string }>();
  const source = usePortfolio(params.id, Number(params.entry) || undefined);
  const { data: view, freshness } = source;
  const header = (
    <BackHeader title={t('portfolio.title')} parent="/portfolios">
      {view && <SharePortfolioButton view={view} freshness={freshness} />}
    </BackHeader>
  );
  return (
    <Screen header={header} footer={view && hasAction(view) && <PortfolioAction view={view} />}>
      <DataFrame
        source={source}
        skeleton={['card', 'figure', 'chart']}
        absent={<PortfolioGone />}
        rows={{
          of: ({ log }) => log.docs,
          keyOf: (entry) => entry.id,
          render: (entry, shown) => <LogEntryCard entry={entry} view={shown} />,
          onEnd: view?.log.loadMore,
        }}
      >
        {(shown) => <PortfolioOverview view={shown} />}
      </DataFrame>
    </Screen>
  );
}
