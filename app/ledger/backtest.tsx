import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { HeldMixLoader } from '@/components/ledger/target/HeldMixLoader';
import { mixParamOf } from '@/core/portfolios/backtest/backtestEntry';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useAccountScope } from '@/hooks/ledger/useAccountScope';

export default function BacktestHoldingsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeldMixLoader title={t('backtest.title')} accountId={useAccountScope().accountId}>
      {(mix, leftOut) => <Redirect href={{ pathname: '/backtest', params: { mix: mixParamOf(mix), leftOut } }} />}
    </HeldMixLoader>
  );
}
