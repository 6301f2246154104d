import type { ReactElement } from 'react';
import { CompareScreen } from '@/components/compare/CompareScreen';
import { FundFindings } from '@/components/compare/FundFindings';
import { useFundComparison } from '@/hooks/useFundComparison';
import { useTrays } from '@/stores/trays';

export default function CompareFundsRoute(): ReactElement {
  const source = useFundComparison(useTrays((trays) => trays.funds).map(({ id }) => id));
  return (
    <CompareScreen kind="funds" source={source} detailOf={(code) => code}>
      {(comparison) => <FundFindings {...comparison} />}
    </CompareScreen>
  );
}
