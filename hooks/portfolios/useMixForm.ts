import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mixOfEntry, weightEntriesOf, weightError, type WeightEntry } from '@/core/portfolios/backtest/backtestEntry';
import { mixError } from '@/core/portfolios/mix';
import { mixOf, portfolioKey, targetOf, type Portfolio, type Target } from '@/core/portfolios/portfolio';
import { backtestErrorText } from '@/locales/text/errors';
import { useFundNames } from '../funds/useFundNames';
import { useLeaveGuard, type LeaveGuard } from '../common/useLeaveGuard';

interface MixEntry {
  weights: WeightEntry[];
  /** A draft's name, or a rebalance's note. */
  text: string;
}

export interface MixForm extends MixEntry {
  hasTried: boolean;
  /** What is wrong with the mix, once the user has tried it. */
  error: string | undefined;
  guard: LeaveGuard;
  nameOf: (fundCode: string) => string;
  errorOf: (weight: WeightEntry) => string | undefined;
  change: (typed: Partial<MixEntry>) => void;
  submit: () => void;
}

// A browser's back button closes a form without asking, so its input is kept here until it is reopened.
const unsavedEntries = new Map<string, MixEntry>();

export function useMixForm(
  portfolio: Portfolio<number>,
  text: string,
  onValid: (target: Target, text: string) => void,
): MixForm {
  const { t } = useTranslation();
  const blank = { weights: weightEntriesOf(mixOf(portfolio.target)), text };
  const formKey = JSON.stringify([portfolioKey(portfolio), portfolio.seq, blank]);
  const [initialValues] = useState(unsavedEntries.get(formKey) ?? blank);
  const formik = useFormik({
    initialValues,
    onSubmit(typed) {
      const mix = mixOfEntry(typed.weights);
      if (!mixError(mix)) onValid(targetOf(mix), typed.text.trim());
    },
  });
  const { values } = formik;
  useEffect(() => void unsavedEntries.set(formKey, values), [formKey, values]);

  const guard = useLeaveGuard(JSON.stringify(values) !== JSON.stringify(blank));
  const discardThen = (next: () => void) => (): void => {
    unsavedEntries.delete(formKey);
    next();
  };
  const hasTried = formik.submitCount > 0;
  const error = hasTried ? mixError(mixOfEntry(values.weights)) : null;
  return {
    ...values,
    hasTried,
    error: error ? backtestErrorText(t, error) : undefined,
    guard: { ...guard, leave: discardThen(guard.leave), release: discardThen(guard.release) },
    nameOf: useFundNames(true),
    errorOf(weight) {
      const kind = hasTried && weightError(weight);
      return kind ? t(`error.${kind}`, { decimals: 2 }) : undefined;
    },
    change: (typed) => void formik.setValues((before) => ({ ...before, ...typed }), false),
    submit: () => void formik.submitForm(),
  };
}
