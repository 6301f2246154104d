import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REBALANCE_RULES } from '@/core/portfolios/backtest/backtest';
import { linkOf, type BacktestEntry } from '@/core/portfolios/backtest/backtestEntry';
import { useBacktestForm } from '@/hooks/portfolios/useBacktestForm';
import { backtestErrorText } from '@/locales/text/errors';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { DateField } from '@/components/ui/forms/DateField';
import { Notice } from '@/components/ui/Notice';
import { MixEditor } from './MixEditor';

export function BacktestEditor({ initial }: { initial: BacktestEntry }): ReactElement {
  const { t } = useTranslation();
  const source = useBacktestForm(initial, (request) =>
    router.push({ pathname: '/backtest/result', params: linkOf(request) }),
  );
  const { entry, range, common, today, error, nameOf, weightError, dateError, change, submit } = source.data;

  const footer = (
    <>
      {error && (
        <Notice tone="danger" text={backtestErrorText(t, error)}>
          {error.kind === 'outsideHistory' && (
            <Button look="outlined" label={t('backtest.useCommonDates')} onPress={() => change(error.nearest)} />
          )}
        </Notice>
      )}
      <Button icon="play" label={t('backtest.run')} isBusy={source.isLoading} onPress={submit} />
    </>
  );
  return (
    <Screen header={<BackHeader title={t('backtest.title')} parent="/tools" />} footer={footer}>
      <DataFrame source={source}>
        {() => (
          <>
            <MixEditor
              weights={entry.weights}
              nameOf={nameOf}
              errorOf={weightError}
              onChange={(weights) => change({ weights })}
            />
            {(['from', 'to'] as const).map((end) => (
              <DateField
                key={end}
                label={t(`backtest.${end}`)}
                hint={common ? t(`backtest.bound.${end}`, { date: common[end] }) : undefined}
                error={dateError(end)}
                value={range[end]}
                latest={today}
                onChange={(date) => change({ [end]: date })}
              />
            ))}
            <ChoiceField
              label={t('backtest.rebalance')}
              options={REBALANCE_RULES}
              labelOf={(rule) => t(`backtest.rule.${rule}`)}
              value={entry.rebalance}
              onChange={(rebalance) => change({ rebalance })}
            />
          </>
        )}
      </DataFrame>
    </Screen>
  );
}
