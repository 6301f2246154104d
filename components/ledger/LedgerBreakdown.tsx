import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import { formatMoney } from '@/core/common/format';
import type { Valuation } from '@/core/ledger/reports/valuation';
import { useTranslation } from '@/hooks/common/useTranslation';
import { MethodsButton } from '../frame/MethodsButton';
import { Card } from '../ui/Card';
import { FactList } from '../ui/figures/Facts';
import { moneyChange, type Fact } from '../ui/figures/figures';
import { profitFigure } from './profitFigure';

interface LedgerBreakdownProps {
  valuation: Valuation;
  leading?: (Fact | false)[];
}

/** Cost, the three parts that add up to P/L, and what it took to earn it. */
export function LedgerBreakdown({ valuation, leading = [] }: LedgerBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const { currency, holdingProfitFen, holdingReturn } = valuation;
  return (
    <Card style={styles.card}>
      <FactList
        facts={[
          ...leading,
          { label: t('ledger.cost'), text: formatMoney(valuation.costFen, currency) },
          { label: t('ledger.holdingProfit'), ...profitFigure(holdingProfitFen, holdingReturn, currency) },
          { label: t('ledger.realisedProfit'), ...moneyChange(valuation.realisedFen, currency) },
          { label: t('ledger.cashDividends'), ...moneyChange(valuation.cashDividendsFen, currency) },
          { label: t('ledger.fees'), text: formatMoney(valuation.feesFen, currency) },
          { label: t('ledger.mostInvested'), text: formatMoney(valuation.mostInvestedFen, currency) },
        ]}
      />
      <MethodsButton topics={['cost', 'profit', 'dividends', 'fees', 'dayProfit', 'pending', 'automatic']} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs },
});
