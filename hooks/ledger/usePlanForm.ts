import { useFormik } from 'formik';
import { useState } from 'react';
import { shanghaiDate } from '@/core/common/dates';
import { DEFAULT_ACCOUNT_ID } from '@/core/ledger/model/account';
import { missedInPause } from '@/core/ledger/plans/drafts';
import { MAX_PLANS, withNewTerms, type RegularPlan } from '@/core/ledger/plans/plan';
import {
  blankPlanEntry,
  planEntryOf,
  readPlanEntry,
  type PlanEntry,
  type PlanErrors,
} from '@/core/ledger/plans/planEntry';
import { savedVersion, deletedVersion } from '@/core/ledger/sync/merge';
import type { FundSeries } from '@/core/market/navSeries';
import { WriteError } from '@/lib/common/errors';
import { newId } from '@/lib/common/ids';
import { calendarResource } from '@/lib/market/resources';
import { commitLedger } from '@/stores/ledger/commit';
import type { Account } from '@/stores/user/session';
import type { AsyncAction } from '../common/useAsyncAction';
import { useLeaveGuard, type LeaveGuard } from '../common/useLeaveGuard';
import { useNow } from '../common/useNow';
import { useResource } from '../common/useResources';
import { useTranslation } from '../common/useTranslation';
import { useWrite } from '../common/useWrite';
import { useFundMarkets } from '../market/useFundMarkets';
import { useAccountScope } from './useAccountScope';
import type { Trades } from './useTrades';

export interface PlanForm {
  entry: PlanEntry;
  fund: FundSeries | undefined;
  errorOf: (field: keyof PlanErrors) => string | undefined;
  error: string | undefined;
  guard: LeaveGuard;
  removal: AsyncAction<RegularPlan>;
  isBusy: boolean;
  change: (typed: Partial<PlanEntry>) => void;
  submit: () => void;
}

export function usePlanForm(
  ledger: Trades,
  existing: RegularPlan | undefined,
  onDone: (outcome: 'saved' | 'deleted', accountId: string) => void,
): PlanForm {
  const { t } = useTranslation();
  const today = shanghaiDate(useNow());
  const { accountId = DEFAULT_ACCOUNT_ID } = useAccountScope();
  const calendar = useResource(calendarResource).data;
  const [identity] = useState(() => ({ id: newId(), createdAt: Date.now() }));
  // Only what was typed is kept, so every other field follows an edit that arrives from another device.
  const formik = useFormik<Partial<PlanEntry>>({
    initialValues: {},
    onSubmit: () => void (figures && save.run(figures)),
  });
  const entry = { ...(existing ? planEntryOf(existing) : blankPlanEntry(accountId, today)), ...formik.values };
  const markets = useFundMarkets([entry.fundCode]);
  const market = markets.data.get(entry.fundCode);
  const { figures, errors } = readPlanEntry(entry, market);

  function store(account: Account, typed: Pick<RegularPlan, 'amount' | 'fee'>): Promise<void> {
    if (!existing && ledger.plans.length >= MAX_PLANS) throw new WriteError(() => t('plans.tooMany'));
    const { isPaused, ...fields } = entry;
    const terms = { ...typed, accountId: entry.accountId };
    const plan = existing ? withNewTerms(existing, terms, today) : { ...fields, ...terms, ...identity, pausedOn: null };
    return commitLedger(account, {
      plans: [savedVersion({ ...plan, pausedOn: isPaused ? (plan.pausedOn ?? today) : null })],
      trades: isPaused ? [] : missedInPause(plan, ledger.tradeVersions, calendar ?? [], today).map(deletedVersion),
      shown: existing && [existing],
    });
  }
  const guard = useLeaveGuard(formik.dirty);
  function finish(outcome: 'saved' | 'deleted'): void {
    guard.release();
    onDone(outcome, entry.accountId);
  }
  const save = useWrite(store, { showsError: true, onDoneIfMounted: () => finish('saved') });
  const removal = useWrite((account, plan: RegularPlan) => commitLedger(account, { plans: [deletedVersion(plan)] }), {
    showsError: true,
    onDoneIfMounted: () => finish('deleted'),
  });

  const wasSubmitted = formik.submitCount > 0;
  return {
    entry,
    fund: market?.fund,
    errorOf(field) {
      const error = wasSubmitted ? errors[field] : undefined;
      return error === 'beforeHistory' ? t('plans.beforeHistory') : error && t(`error.${error}`, { decimals: 2 });
    },
    error: wasSubmitted && !figures ? t('error.checkFields') : save.errorText,
    guard,
    removal,
    isBusy: save.isBusy || markets.isLoading,
    change(typed) {
      save.reset();
      void formik.setValues((before) => ({ ...before, ...typed }), false);
    },
    submit: () => void formik.submitForm(),
  };
}
