import type { ReactElement } from 'react';
import { CompareScreen } from '@/components/funds/compare/CompareScreen';
import { FundComparisonTable } from '@/components/funds/compare/FundComparisonTable';
import { useFundComparison } from '@/hooks/funds/useFundComparison';
import { useTrays } from '@/stores/funds/trays';

export default function CompareFundsRoute(): ReactElement {
  const source = useFundComparison(useTrays((trays) => trays.funds).map(({ id }) => id));
  return (
    <CompareScreen kind="funds" source={source} detailOf={(code) => code}>
      {(comparison) => <FundComparisonTable {...comparison} />}
    </CompareScreen>
  );
}
