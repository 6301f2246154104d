import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BacktestEditor } from '@/components/portfolios/backtest/BacktestEditor';
import { entryOfLink, type BacktestLink } from '@/core/portfolios/backtest/backtestEntry';

export default function BacktestRoute(): ReactElement {
  const initial = entryOfLink(useLocalSearchParams<BacktestLink>());
  // Coming back to this screen with another mix starts the form from that mix.
  return <BacktestEditor key={JSON.stringify(initial)} initial={initial} />;
}
