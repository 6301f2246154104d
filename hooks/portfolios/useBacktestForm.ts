import { useFormik } from 'formik';
import type { BacktestRequest } from '@/core/portfolios/backtest/backtest';
import { weightError, type BacktestEntry, type WeightEntry } from '@/core/portfolios/backtest/backtestEntry';
import { useBacktest, type BacktestRun } from './useBacktest';
import type { ScreenData } from '../common/useScreenData';
import { useTranslation } from '../common/useTranslation';

export interface BacktestForm extends BacktestRun {
  entry: BacktestEntry;
  hasTried: boolean;
  weightError: (weight: WeightEntry) => string | undefined;
  change: (typed: Partial<BacktestEntry>) => void;
  submit: () => void;
}

export function useBacktestForm(
  initial: BacktestEntry,
  onRun: (request: BacktestRequest) => void,
): ScreenData<BacktestForm> & { data: BacktestForm } {
  const { t } = useTranslation();
  const formik = useFormik({ initialValues: initial, onSubmit: () => Promise.resolve().then(runIfPossible) });
  const source = useBacktest(formik.values);
  const run = source.data;
  const hasTried = formik.submitCount > 0;

  function runIfPossible(): void {
    if (run.request && run.outcome?.backtest) onRun(run.request);
  }

  const data: BacktestForm = {
    ...run,
    entry: formik.values,
    hasTried,
    weightError(weight) {
      if (!source.isLoading && run.missingCodes.includes(weight.fundCode))
        return t('error.fundNotLoaded', { code: weight.fundCode });
      const error = weightError(weight);
      return hasTried && error ? t(`error.${error}`, { decimals: 2 }) : undefined;
    },
    change: (typed) => void formik.setValues((before) => ({ ...before, ...typed }), false),
    submit: () => void formik.submitForm(),
  };
  return { ...source, data };
}
