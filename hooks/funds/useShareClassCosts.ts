import { useMemo, useState } from 'react';
import { E4, type Fen } from '@/core/common/money';
import { readTypedNumber } from '@/core/common/typedNumber';
import {
  cheapestRanges,
  holdingCostFen,
  MAX_HOLDING_DAYS,
  pricedClassOf,
  type CheapestRange,
  type ShareClassFees,
} from '@/core/funds/analysis/shareClassCosts';
import type { Fund } from '@/core/funds/fund';
import { readNumber } from '@/core/ledger/model/entryNumbers';
import { useTranslation } from '../common/useTranslation';

interface CostEntry {
  amount: string;
  days: string;
  paysListRate: boolean;
}

export interface ShareClassCosts {
  entry: CostEntry;
  change: (fields: Partial<CostEntry>) => void;
  errors: Record<'amount' | 'days', string | undefined>;
  /** These two are empty unless at least two classes have all their fees. Costs come cheapest first. */
  ranges: CheapestRange[];
  costs: (ShareClassFees & { costFen: Fen })[];
  unpriced: ShareClassFees[];
}

export function useShareClassCosts(fund: Fund): ShareClassCosts {
  const { t } = useTranslation();
  const [entry, setEntry] = useState<CostEntry>({ amount: '10000', days: '365', paysListRate: false });
  const { compared, ...classes } = useMemo(() => {
    const all = [fund, ...fund.otherClasses];
    const priced = all.flatMap((each) => pricedClassOf(each, entry.paysListRate ? E4 : undefined) ?? []);
    const unpriced = all.filter((each) => !pricedClassOf(each));
    return priced.length < 2
      ? { compared: [], ranges: [], unpriced }
      : { compared: priced, ranges: cheapestRanges(priced), unpriced };
  }, [fund, entry.paysListRate]);

  const amountFen = readNumber('amount', entry.amount) ?? 'required';
  const days = readTypedNumber(entry.days, 0, 'plain').scaled ?? 0;
  const areDaysValid = days >= 1 && days <= MAX_HOLDING_DAYS;
  const costs =
    typeof amountFen === 'number' && areDaysValid
      ? compared.map((each) => ({ ...each, costFen: holdingCostFen(each, amountFen, days) }))
      : [];
  return {
    ...classes,
    entry,
    change: (fields) => setEntry({ ...entry, ...fields }),
    errors: {
      amount: typeof amountFen === 'string' ? t(`error.${amountFen}`, { decimals: 2 }) : undefined,
      days: areDaysValid ? undefined : t('shareClass.badDays', { max: MAX_HOLDING_DAYS }),
    },
    costs: costs.sort((a, b) => a.costFen - b.costFen),
  };
}
