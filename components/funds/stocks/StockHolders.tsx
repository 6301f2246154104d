import { useState, type ReactElement } from 'react';
import { formatPoints } from '@/core/common/format';
import type { Holder } from '@/core/funds/stocks/stocks';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useStockHolders } from '@/hooks/funds/useStocks';
import { DataFrame } from '@/components/frame/DataFrame';
import { FundRow } from '../FundRow';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { Prompt } from '@/components/ui/Prompt';
import { LIST_SKELETON } from '@/components/ui/Skeleton';
import { SubjectTitle } from '@/components/ui/SubjectTitle';

export function StockHolders({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const source = useStockHolders(code);
  const [includesSilent, setIncludesSilent] = useState(false);
  const render = (holder: Holder): ReactElement => (
    <FundRow fund={holder} figure={{ label: holder.reportDate, text: formatPoints(holder.weightPct) }} />
  );
  return (
    <DataFrame
      source={source}
      skeleton={LIST_SKELETON}
      absent={<Prompt picture="crosshair" title={t('stocks.unheld.title')} body={t('stocks.unheld.body')} />}
      rows={{
        of: ({ holders }) => holders.filter(({ isSilent }) => includesSilent || !isSilent),
        keyOf: (holder) => holder.code,
        render,
        onEnd: source.data?.loadMore,
      }}
    >
      {({ stock, hasSilentHolders }) => (
        <>
          <SubjectTitle
            title={stock.name}
            detail={`${stock.code} · ${t('stocks.heldBy', { count: includesSilent ? stock.holderCount : stock.fundCount })}`}
          />
          {hasSilentHolders && (
            <CheckRow label={t('screener.includeSilent')} isChecked={includesSilent} onChange={setIncludesSilent} />
          )}
        </>
      )}
    </DataFrame>
  );
}
