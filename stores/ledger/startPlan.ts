import { shanghaiDate } from '@/core/common/dates';
import { DEFAULT_ACCOUNT_ID } from '@/core/ledger/model/account';
import { MAX_PLANS, type RegularPlan } from '@/core/ledger/plans/plan';
import { savedVersion, liveItems } from '@/core/ledger/sync/merge';
import { WriteError } from '@/lib/common/errors';
import { newId } from '@/lib/common/ids';
import type { Account } from '../user/session';
import { commitLedger } from './commit';
import { showStoredLedger } from './ledger';

type NewPlan = Pick<RegularPlan, 'fundCode' | 'amount' | 'every'>;

/** Adds a regular plan from today, in the default account. False if the same plan is running already. */
export async function startPlan(account: Account, { fundCode, amount, every }: NewPlan): Promise<boolean> {
  const plans = liveItems((await showStoredLedger(account.uid)).plans.versions);
  const running = plans.filter((plan) => plan.pausedOn === null && plan.fundCode === fundCode);
  if (running.some((plan) => plan.amount === amount && plan.every === every)) return false;
  if (plans.length >= MAX_PLANS) throw new WriteError((t) => t('plans.tooMany'));
  const createdAt = Date.now();
  const terms = { accountId: DEFAULT_ACCOUNT_ID, fee: null, from: shanghaiDate(createdAt), pausedOn: null };
  await commitLedger(account, { plans: [savedVersion({ id: newId(), createdAt, fundCode, amount, every, ...terms })] });
  return true;
}
