import type { ReactElement } from 'react';
import { isIsoDate } from '@/core/common/dates';
import { REBALANCE_RULES, type BacktestSettings, type RebalanceRule } from '@/core/portfolios/backtest/backtest';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { BacktestRun } from '@/hooks/portfolios/useBacktest';
import { backtestErrorText } from '@/locales/text/errors';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { DateField } from '@/components/ui/forms/DateField';
import { Notice } from '@/components/ui/Notice';

interface SettingsProps {
  run: BacktestRun;
  /** Errors show only once the user has tried the form. */
  hasTried: boolean;
  onChange: (settings: Partial<BacktestSettings>) => void;
}

export function BacktestSettingsFields({
  run,
  hasTried,
  rebalance,
  onChange,
}: SettingsProps & { rebalance: RebalanceRule }): ReactElement {
  const { t } = useTranslation();
  const { range, common, today } = run;
  return (
    <>
      {(['from', 'to'] as const).map((end) => (
        <DateField
          key={end}
          label={t(`backtest.${end}`)}
          hint={common ? t(`backtest.bound.${end}`, { date: common[end] }) : undefined}
          error={hasTried && !isIsoDate(range[end]) ? t('error.notADate') : undefined}
          value={range[end]}
          latest={today}
          onChange={(date) => onChange({ [end]: date })}
        />
      ))}
      <ChoiceField
        label={t('backtest.rebalance')}
        options={REBALANCE_RULES}
        labelOf={(rule) => t(`backtest.rule.${rule}`)}
        value={rebalance}
        onChange={(rule) => onChange({ rebalance: rule })}
      />
    </>
  );
}

/** Says what blocks the run. Dates outside the funds' history are mended with one tap. */
export function BacktestErrorNotice({ run, hasTried, onChange }: SettingsProps): ReactElement | null {
  const { t } = useTranslation();
  const error = run.outcome?.error;
  if (!hasTried || !error) return null;
  return (
    <Notice tone="danger" text={backtestErrorText(t, error)}>
      {error.kind === 'outsideHistory' && (
        <Button look="outlined" label={t('backtest.useCommonDates')} onPress={() => onChange(error.nearest)} />
      )}
    </Notice>
  );
}
