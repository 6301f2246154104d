import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { linkOf, type BacktestEntry } from '@/core/portfolios/backtest/backtestEntry';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useBacktestForm } from '@/hooks/portfolios/useBacktestForm';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { BacktestErrorNotice, BacktestSettingsFields } from './BacktestSettings';
import { MixEditor } from './MixEditor';

/** A mix from the ledger comes with `leftOut`, the number of holdings that it leaves out. */
export function BacktestEditor({ initial, leftOut }: { initial: BacktestEntry; leftOut?: string }): ReactElement {
  const { t } = useTranslation();
  const source = useBacktestForm(initial, (request) =>
    router.push({ pathname: '/backtest/result', params: { ...linkOf(request), ...(leftOut && { leftOut }) } }),
  );
  const { entry, hasTried, nameOf, weightError, change, submit } = source.data;
  const settings = { run: source.data, hasTried, onChange: change };
  const count = Number(leftOut);
  const lead = count > 0 ? t('backtest.held.leftOut', { count }) : leftOut && t('backtest.held.all');

  const footer = (
    <>
      <BacktestErrorNotice {...settings} />
      <Button icon="play" label={t('backtest.run')} isBusy={source.isLoading} onPress={submit} />
    </>
  );
  return (
    <Screen header={<BackHeader title={t('backtest.title')} parent="/tools" />} footer={footer}>
      <DataFrame source={source}>
        {() => (
          <>
            {lead !== undefined && <Notice tone="information" text={lead} />}
            <MixEditor
              weights={entry.weights}
              nameOf={nameOf}
              errorOf={weightError}
              onChange={(weights) => change({ weights })}
            />
            <BacktestSettingsFields {...settings} rebalance={entry.rebalance} />
          </>
        )}
      </DataFrame>
    </Screen>
  );
}
