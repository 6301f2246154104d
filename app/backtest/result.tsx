import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BacktestReport } from '@/components/portfolios/backtest/BacktestReport';
import { SaveDraftButton } from '@/components/portfolios/backtest/SaveDraftButton';
import { ShareBacktestButton } from '@/components/portfolios/backtest/ShareBacktestButton';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/scales';
import type { BacktestLink } from '@/core/portfolios/backtest/backtestEntry';
import { useBacktestResult } from '@/hooks/portfolios/useBacktestResult';

export default function BacktestResultRoute(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<BacktestLink>();
  const source = useBacktestResult(params);
  const request = source.data?.outcome?.backtest && source.data.request;
  const form = { pathname: '/backtest', params };
  const header = (
    <BackHeader title={t('backtest.resultTitle')} parent={form}>
      <View style={styles.actions}>
        <IconButton icon="sliders" label={t('backtest.edit')} onPress={() => router.dismissTo(form)} />
        <ShareBacktestButton source={source} />
      </View>
    </BackHeader>
  );
  return (
    <Screen header={header} footer={request && <SaveDraftButton request={request} />}>
      <DataFrame source={source} skeleton={['line', 'figure', 'chart', 'card']}>
        {(result) => <BacktestReport result={result} />}
      </DataFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.xs },
});
