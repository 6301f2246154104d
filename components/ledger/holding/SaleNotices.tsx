import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { isoDate } from '@/core/common/dates';
import { formatUnits } from '@/core/common/format';
import { saleWarnings, type LotStatus } from '@/core/ledger/reports/saleQuote';
import type { FundMarket } from '@/core/market/dealing';
import { useTranslation } from '@/hooks/common/useTranslation';

/** Warns of units in a sell that are locked, or were bought in the last seven days. */
export function SaleNotices({
  market,
  soldLots,
}: {
  market: FundMarket;
  soldLots: readonly LotStatus[];
}): ReactElement {
  const { t } = useTranslation();
  const { locked, shortHeldE2 } = saleWarnings(market, soldLots);
  return (
    <>
      {locked && (
        <Notice
          tone="warning"
          text={t('sale.locked', { units: formatUnits(locked.unitsE2), date: isoDate(locked.unlockDay) })}
        />
      )}
      {shortHeldE2 > 0 && <Notice tone="warning" text={t('sale.shortHeld', { units: formatUnits(shortHeldE2) })} />}
    </>
  );
}
