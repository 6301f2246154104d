import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BacktestEditor } from '@/components/portfolios/backtest/BacktestEditor';
import { entryOfLink, type BacktestLink } from '@/core/portfolios/backtest/backtestEntry';

export default function BacktestRoute(): ReactElement {
  const { t } = useTranslation();
  // A mix from the ledger comes with the number of holdings that it leaves out.
  const { leftOut, ...link } = useLocalSearchParams<BacktestLink & { leftOut?: string }>();
  const initial = entryOfLink(link);
  const count = Number(leftOut);
  const lead = count > 0 ? t('backtest.held.leftOut', { count }) : leftOut && t('backtest.held.all');
  // Coming back to this screen with another mix starts the form from that mix.
  return <BacktestEditor key={JSON.stringify(initial)} initial={initial} lead={lead} />;
}
