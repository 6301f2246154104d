import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BacktestReport } from '@/components/portfolios/backtest/BacktestReport';
import { SaveDraftButton } from '@/components/portfolios/backtest/SaveDraftButton';
import { ShareBacktestButton } from '@/components/portfolios/backtest/ShareBacktestButton';
import { portfolioHref } from '@/components/portfolios/links';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/scales';
import type { BacktestLink } from '@/core/portfolios/backtest/backtestEntry';
import { refOfKey } from '@/core/portfolios/portfolio';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useBacktestResult } from '@/hooks/portfolios/useBacktestResult';

export default function BacktestResultRoute(): ReactElement {
  const { t } = useTranslation();
  const { draft: draftKey = '', ...params } = useLocalSearchParams<
    BacktestLink & { draft?: string; leftOut?: string }
  >();
  const source = useBacktestResult(params);
  const request = source.data?.figures?.request;
  const form = { pathname: '/backtest', params };
  // A draft's backtest is changed in that draft, so that mending it makes no second one.
  const draft = refOfKey(draftKey);
  const edit = (): void => (draft ? router.replace(portfolioHref(draft, '/edit')) : router.dismissTo(form));
  const footer = draft ? (
    <Button look="outlined" icon="edit-2" label={t('drafts.editTitle')} onPress={edit} />
  ) : (
    request && <SaveDraftButton request={request} />
  );
  const header = (
    <BackHeader title={t('backtest.resultTitle')} parent={form}>
      <View style={styles.actions}>
        <IconButton icon="sliders" label={t('backtest.edit')} onPress={edit} />
        <ShareBacktestButton source={source} />
      </View>
    </BackHeader>
  );
  return (
    <Screen header={header} footer={footer}>
      <DataFrame source={source} skeleton={['line', 'figure', 'chart', 'card']}>
        {(result) => <BacktestReport result={result} isFromLedger={params.leftOut !== undefined} />}
      </DataFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.xs },
});
