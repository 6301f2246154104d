import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import type { Valuation } from '@/core/ledger/accounting/holdings';
import { MethodsButton } from '../frame/MethodsButton';
import { Card } from '../ui/Card';
import { FactList } from '../ui/Facts';
import type { Fact } from '../ui/figures';
import { profitFacts } from './profitFacts';

export function LedgerBreakdown({
  valuation,
  leading = [],
}: {
  valuation: Valuation;
  leading?: (Fact | false)[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <FactList facts={[...leading, ...profitFacts(t, valuation)]} />
      <MethodsButton topics={['cost', 'profit', 'dayProfit', 'pending', 'automatic']} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs },
});
