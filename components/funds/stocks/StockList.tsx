import type { ReactElement, ReactNode } from 'react';
import { formatPoints, formatWhole } from '@/core/common/format';
import type { StockSummary } from '@/core/funds/stocks/stocks';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useStockSearch, type StockOrder } from '@/hooks/funds/useStocks';
import { DataFrame } from '@/components/frame/DataFrame';
import { NoMatches } from '@/components/frame/Search';
import { openStock } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { EndFigure } from '@/components/ui/figures/Facts';
import { ItemLine } from '@/components/ui/ItemLine';
import { LIST_SKELETON } from '@/components/ui/Skeleton';

interface StockListProps {
  order: StockOrder;
  /** Without a search, the list is a ranking and its rows are numbered. */
  text?: string;
  children: ReactNode;
}

export function StockList({ order, text, children }: StockListProps): ReactElement {
  const { t } = useTranslation();
  const format = order === 'totalWeightPct' ? formatPoints : formatWhole;
  const render = (stock: StockSummary, _: unknown, place: number): ReactElement => (
    <Card onPress={() => openStock(stock.code)}>
      <ItemLine
        tileIcon={{ icon: text === undefined ? place + 1 : 'crosshair', tone: 'information' }}
        title={stock.name}
        detail={`${stock.code} · ${stock.reportDate}`}
      >
        <EndFigure label={t(`stocks.${order}`)} text={format(stock[order])} />
      </ItemLine>
    </Card>
  );
  return (
    <DataFrame
      source={useStockSearch(text ?? '', order)}
      skeleton={LIST_SKELETON}
      rows={{ of: (stocks) => stocks, keyOf: ({ code }) => code, render, query: text }}
    >
      {(stocks) => (stocks.length === 0 ? <NoMatches subject="stocks" /> : children)}
    </DataFrame>
  );
}
