import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { LogEntryCard } from '@/components/portfolios/detail/LogEntryCard';
import { hasAction, PortfolioAction } from '@/components/portfolios/detail/PortfolioAction';
import { DiscoverButton } from '@/components/portfolios/lists/PortfolioList';
import { PortfolioOverview } from '@/components/portfolios/detail/PortfolioOverview';
import { SharePortfolioButton } from '@/components/portfolios/detail/SharePortfolioButton';
import { Prompt } from '@/components/ui/Prompt';
import { usePortfolio } from '@/hooks/portfolios/usePortfolio';

export default function PortfolioRoute(): ReactElement {
  const { t } = useTranslation();
  const source = usePortfolio(useLocalSearchParams<{ id: string }>().id);
  const { data: view, freshness } = source;
  const header = (
    <BackHeader title={t('portfolio.title')} parent="/portfolios">
      {view && <SharePortfolioButton view={view} freshness={freshness} />}
    </BackHeader>
  );
  const absent = (
    <Prompt picture="eye-off" title={t('portfolio.gone.title')} body={t('portfolio.gone.body')}>
      <DiscoverButton />
    </Prompt>
  );
  return (
    <Screen header={header} footer={view && hasAction(view) && <PortfolioAction view={view} />}>
      <DataFrame
        source={source}
        skeleton={['card', 'figure', 'chart']}
        absent={absent}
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
