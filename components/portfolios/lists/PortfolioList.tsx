import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { portfolioKey, type PortfolioRef } from '@/core/portfolios/portfolio';
import type { Paged } from '@/hooks/common/usePaged';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { DataFrame } from '@/components/frame/DataFrame';
import { Button } from '@/components/ui/Button';

interface PortfolioListProps<Doc> {
  source: ScreenData<Paged<Doc>>;
  render: (doc: Doc) => ReactElement;
  /** Shown when there are none. */
  children: ReactNode;
}

export function MoreButton({ list }: { list: Paged<unknown> }): ReactElement {
  const { t } = useTranslation();
  return <Button look="outlined" label={t('portfolios.more')} onPress={list.loadMore} />;
}

export function PortfolioList<Doc extends PortfolioRef>({
  source,
  render,
  children,
}: PortfolioListProps<Doc>): ReactElement {
  return (
    <DataFrame
      source={source}
      skeleton={['card', 'card', 'card']}
      rows={{ of: ({ docs }) => docs, keyOf: portfolioKey, render, onEnd: source.data?.loadMore }}
    >
      {(list) => list.docs.length === 0 && (list.hasMore ? <MoreButton list={list} /> : children)}
    </DataFrame>
  );
}

export function RunBacktestButton(): ReactElement {
  const { t } = useTranslation();
  return <Button icon="play" label={t('drafts.runBacktest')} onPress={() => router.push('/backtest')} />;
}

export function DiscoverButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      look="outlined"
      icon="compass"
      label={t('portfolios.discoverAction')}
      onPress={() => router.navigate('/portfolios?list=discover')}
    />
  );
}
