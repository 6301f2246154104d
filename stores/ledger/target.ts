import type { LedgerAccount } from '@/core/ledger/model/account';
import { savedVersion } from '@/core/ledger/sync/merge';
import { withTarget, type AccountTarget } from '@/core/ledger/target/target';
import { refOfKey } from '@/core/portfolios/portfolio';
import { setFollowingPortfolio } from '../portfolios/portfolios';
import type { Account } from '../user/session';
import { commitLedger } from './commit';

/** Taking somebody else's portfolio as a target follows it too, so that its rebalances are announced. */
export async function setAccountTarget(
  user: Account,
  account: LedgerAccount,
  target: AccountTarget | null,
): Promise<void> {
  const key = target?.portfolioKey;
  if (key !== undefined && refOfKey(key)?.ownerId !== user.uid) await setFollowingPortfolio(user, key, true);
  // Choosing the same portfolio again must not restart the comparison with its record.
  if (key !== undefined && key === account.targetPortfolio) return;
  await commitLedger(user, { accounts: [savedVersion(withTarget(account, target, Date.now()))], shown: [account] });
}
