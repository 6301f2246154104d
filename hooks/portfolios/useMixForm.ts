import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { mixOfEntry, weightEntriesOf, weightError, type WeightEntry } from '@/core/portfolios/backtest/backtestEntry';
import { currencyError, mixError, type Mix } from '@/core/portfolios/mix';
import { backtestErrorText } from '@/locales/text/errors';
import { useLeaveGuard, type LeaveGuard } from '../common/useLeaveGuard';
import { useTranslation } from '../common/useTranslation';
import { useFundMarkets } from '../market/useFundMarkets';

type MixEntry<Fields> = Fields & { weights: WeightEntry[] };

interface MixFormStart<Fields> {
  /** Names what is being edited. */
  key: string;
  mix: Mix;
  /** The form's other fields. */
  fields: Fields;
  /** Funds whose currency the mix must keep. */
  heldCodes?: readonly string[];
}

export interface MixForm<Fields = object> {
  entry: MixEntry<Fields>;
  hasTried: boolean;
  /** A fund's terms are still on their way. */
  isLoading: boolean;
  /** What is wrong with the mix, once the user has tried it. */
  error: string | undefined;
  guard: LeaveGuard;
  nameOf: (fundCode: string) => string;
  errorOf: (weight: WeightEntry) => string | undefined;
  setWeights: (weights: WeightEntry[]) => void;
  change: (typed: Partial<Fields>) => void;
  submit: () => void;
}

// A browser's back button closes a form without asking, so its input is kept here until it is reopened.
const unsavedEntries = new Map<string, object>();

export function useMixForm<Fields extends object>(
  { key, mix: startMix, fields, heldCodes = [] }: MixFormStart<Fields>,
  onValid: (mix: Mix, fields: Fields) => void,
): MixForm<Fields> {
  const { t } = useTranslation();
  const blank: MixEntry<Fields> = { ...fields, weights: weightEntriesOf(startMix) };
  const formKey = JSON.stringify([key, blank]);
  const [initialValues] = useState({ ...blank, ...unsavedEntries.get(formKey) });
  const formik = useFormik({
    initialValues,
    onSubmit(typed): void {
      if (!error) onValid(mix, typed);
    },
  });
  const entry = formik.values;
  useEffect(() => void unsavedEntries.set(formKey, entry), [formKey, entry]);
  const mix = mixOfEntry(entry.weights);
  const { data: markets, isLoading } = useFundMarkets([...mix.map(({ fundCode }) => fundCode), ...heldCodes]);
  const error = mixError(mix) ?? currencyError([...markets.values()]);

  const guard = useLeaveGuard(JSON.stringify(entry) !== JSON.stringify(blank), () => unsavedEntries.delete(formKey));
  const change = (typed: object): void => void formik.setValues((before) => ({ ...before, ...typed }), false);
  const hasTried = formik.submitCount > 0;
  return {
    ...{ entry, hasTried, isLoading, change },
    error: error && hasTried ? backtestErrorText(t, error) : undefined,
    guard,
    nameOf: (code) => markets.get(code)?.fund.name ?? code,
    errorOf(weight) {
      const kind = hasTried && weightError(weight);
      return kind ? t(`error.${kind}`, { decimals: 2 }) : undefined;
    },
    setWeights: (weights) => change({ weights }),
    submit: () => void formik.submitForm(),
  };
}
