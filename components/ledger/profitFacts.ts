import type { TFunction } from 'i18next';
import { formatPercentChange, formatYuan } from '@/core/common/format';
import type { Valuation } from '@/core/ledger/accounting/holdings';
import { yuanChange, type Fact } from '../ui/figures';

/** Cost, then the three parts that add up to P/L. */
export function profitFacts(
  t: TFunction,
  { costFen, holdingProfitFen, holdingReturn, realisedFen, cashDividendsFen }: Valuation,
): Fact[] {
  const { text, tone } = yuanChange(holdingProfitFen);
  return [
    { label: t('ledger.cost'), text: formatYuan(costFen) },
    {
      label: t('ledger.holdingProfit'),
      text: holdingReturn === null ? text : `${text} (${formatPercentChange(holdingReturn)})`,
      tone,
    },
    { label: t('ledger.realisedProfit'), ...yuanChange(realisedFen) },
    { label: t('ledger.cashDividends'), ...yuanChange(cashDividendsFen) },
  ];
}
