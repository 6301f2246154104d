import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPoints } from '@/core/common/format';
import type { Holder } from '@/core/funds/stocks/stocks';
import { useStockHolders } from '@/hooks/funds/useStocks';
import { DataFrame } from '@/components/frame/DataFrame';
import { FundCard } from '../FundRow';
import { EndFigure } from '@/components/ui/Facts';
import { Prompt } from '@/components/ui/Prompt';
import { LIST_SKELETON } from '@/components/ui/Skeleton';
import { SubjectTitle } from '@/components/ui/SubjectTitle';

export function StockHolders({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const source = useStockHolders(code);
  const render = (holder: Holder): ReactElement => (
    <FundCard fund={holder} end={<EndFigure label={holder.reportDate} text={formatPoints(holder.weightPct)} />} />
  );
  return (
    <DataFrame
      source={source}
      skeleton={LIST_SKELETON}
      absent={<Prompt picture="crosshair" title={t('stocks.unheld.title')} body={t('stocks.unheld.body')} />}
      rows={{ of: ({ holders }) => holders, keyOf: (holder) => holder.code, render, onEnd: source.data?.loadMore }}
    >
      {({ stock }) => (
        <SubjectTitle
          title={stock.name}
          detail={`${stock.code} · ${t('stocks.heldBy', { count: stock.holderCount })}`}
        />
      )}
    </DataFrame>
  );
}
