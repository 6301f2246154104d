import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shanghaiDate } from '@/core/common/dates';
import { DEFAULT_ACCOUNT_ID } from '@/core/ledger/model/account';
import { kept, removed } from '@/core/ledger/sync/merge';
import { closedByEdit, MAX_PLANS, type RegularPlan } from '@/core/ledger/plans/plan';
import {
  blankPlanEntry,
  planEntryOf,
  readPlanEntry,
  type PlanEntry,
  type PlanErrors,
} from '@/core/ledger/plans/planEntry';
import type { FundSeries } from '@/core/market/navSeries';
import { newId } from '@/lib/common/ids';
import { useAccountScope } from './useAccountScope';
import { useCollectionWrite } from './useCollectionWrite';
import { useFundMarkets } from '../market/useFundMarkets';
import { useNow } from '../common/useNow';
import { useTradeCommit, type Refusal } from './useTradeCommit';
import type { Trades } from './useTrades';

export interface PlanForm {
  entry: PlanEntry;
  fund: FundSeries | undefined;
  fundError: string | undefined;
  errorOf: (field: keyof PlanErrors) => string | undefined;
  refusal: string | undefined;
  isDirty: boolean;
  isBusy: boolean;
  change: (typed: Partial<PlanEntry>) => void;
  /** True once the plan is stored. */
  submit: () => Promise<boolean>;
}

export function usePlanForm(ledger: Trades, existing: RegularPlan | undefined): PlanForm {
  const { t } = useTranslation();
  const today = shanghaiDate(useNow());
  const { accountId = DEFAULT_ACCOUNT_ID } = useAccountScope();
  const [commit, write] = [useTradeCommit(), useCollectionWrite()];
  const [identity] = useState(() => ({ id: existing?.id ?? newId(), createdAt: existing?.createdAt ?? Date.now() }));
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const formik = useFormik({
    initialValues: existing ? planEntryOf(existing) : blankPlanEntry(accountId, today),
    async onSubmit() {
      const refused = await save();
      setRefusal(refused);
      return !refused;
    },
  });
  const { values: entry, submitCount } = formik;
  const markets = useFundMarkets([entry.fundCode]);
  const market = markets.data.get(entry.fundCode);
  const { figures, errors } = readPlanEntry(entry, market);

  async function save(): Promise<Refusal | null> {
    if (!figures || !market) return { text: t('error.checkFields') };
    if (!existing && ledger.plans.length >= MAX_PLANS) return { text: t('plans.tooMany') };
    const { isPaused, ...fields } = entry;
    const plan = { ...fields, ...figures, ...identity, pausedOn: isPaused ? (existing?.pausedOn ?? today) : null };
    const closed = closedByEdit(plan, ledger, market.calendar, today);
    return (await commit(closed.map(removed))) ?? write('plans', [kept(plan)]);
  }

  function errorOf(field: keyof PlanErrors): string | undefined {
    const error = submitCount > 0 ? errors[field] : undefined;
    return error === 'beforeHistory' ? t('plans.beforeHistory') : error && t(`error.${error}`, { decimals: 2 });
  }
  const noFund = entry.fundCode ? t('error.fundNotAtHand', { code: entry.fundCode }) : t('error.noFund');
  return {
    entry,
    fund: market?.fund,
    fundError: submitCount > 0 && !market && !markets.isLoading ? noFund : undefined,
    errorOf,
    refusal: refusal?.text,
    isDirty: formik.dirty,
    isBusy: formik.isSubmitting || markets.isLoading,
    change(typed) {
      setRefusal(null);
      void formik.setValues((before) => ({ ...before, ...typed }), false);
    },
    submit: () => formik.submitForm().then(Boolean),
  };
}
