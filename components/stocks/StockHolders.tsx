import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPoints } from '@/core/format';
import type { Holder } from '@/core/research/stocks';
import { useStockHolders } from '@/hooks/useStocks';
import { DataFrame } from '../frame/DataFrame';
import { FundCard } from '../funds/FundRow';
import { EndFigure } from '../ui/Facts';
import { Prompt } from '../ui/Prompt';
import { LIST_BONES } from '../ui/Skeleton';
import { SubjectTitle } from '../ui/SubjectTitle';

export function StockHolders({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const source = useStockHolders(code);
  const render = (holder: Holder): ReactElement => (
    <FundCard fund={holder} end={<EndFigure label={holder.reportDate} text={formatPoints(holder.weightPct)} />} />
  );
  return (
    <DataFrame
      source={source}
      bones={LIST_BONES}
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
