import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompareScreen } from '@/components/funds/compare/CompareScreen';
import { FundComparisonTable } from '@/components/funds/compare/FundComparisonTable';
import { useComparedFunds } from '@/hooks/funds/useComparedFunds';
import { useFundComparison } from '@/hooks/funds/useFundComparison';

export default function CompareFundsRoute(): ReactElement {
  const { codes, period } = useLocalSearchParams<{ codes?: string; period?: string }>();
  const tray = useComparedFunds(codes && String(codes));
  const source = useFundComparison(tray.items.map(({ id }) => id));
  return (
    <CompareScreen kind="funds" tray={tray} source={source} detailOf={(code) => code}>
      {(comparison) => <FundComparisonTable {...comparison} opensAt={period} />}
    </CompareScreen>
  );
}
