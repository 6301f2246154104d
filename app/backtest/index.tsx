import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BacktestEditor } from '@/components/portfolios/backtest/BacktestEditor';
import { entryOfLink, type BacktestLink } from '@/core/portfolios/backtest/backtestEntry';

export default function BacktestRoute(): ReactElement {
  const { leftOut, ...link } = useLocalSearchParams<BacktestLink & { leftOut?: string }>();
  const initial = entryOfLink(link);
  // Coming back to this screen with another mix starts the form from that mix.
  return <BacktestEditor key={JSON.stringify(initial)} initial={initial} leftOut={leftOut} />;
}
