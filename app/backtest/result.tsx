import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BacktestReport } from '@/components/backtest/BacktestReport';
import { SaveDraftButton } from '@/components/backtest/SaveDraftButton';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { IconButton } from '@/components/ui/IconButton';
import type { BacktestLink } from '@/core/portfolio/backtestEntry';
import { useBacktestResult } from '@/hooks/useBacktestResult';

export default function BacktestResultRoute(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<BacktestLink>();
  const source = useBacktestResult(params);
  const request = source.data?.outcome?.backtest && source.data.request;
  const form = { pathname: '/backtest', params };
  const header = (
    <BackHeader title={t('backtest.resultTitle')} parent={form}>
      <IconButton icon="sliders" label={t('backtest.edit')} onPress={() => router.dismissTo(form)} />
    </BackHeader>
  );
  return (
    <Screen header={header} footer={request && <SaveDraftButton request={request} />}>
      <DataFrame source={source} bones={['line', 'figure', 'chart', 'card']}>
        {(result) => <BacktestReport result={result} />}
      </DataFrame>
    </Screen>
  );
}
