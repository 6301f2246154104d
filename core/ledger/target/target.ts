import type { Mix } from '../../portfolios/mix';
import type { LedgerAccount } from '../model/account';

/** What an account aims to hold: its owner's mix, or that of a live portfolio, by its key. */
export type AccountTarget = { mix: Mix; portfolioKey?: undefined } | { mix?: undefined; portfolioKey: string };

export function accountTargetOf({ targetMix, targetPortfolio }: LedgerAccount): AccountTarget | null {
  if (targetPortfolio !== undefined) return { portfolioKey: targetPortfolio };
  const pairs = targetMix?.split(',').map((pair) => pair.split(':'));
  return pairs ? { mix: pairs.map(([fundCode, weight]) => ({ fundCode, weight: Number(weight) })) } : null;
}

export function withTarget(account: LedgerAccount, target: AccountTarget | null, nowMs: number): LedgerAccount {
  return {
    ...account,
    targetMix: target?.mix?.map(({ fundCode, weight }) => `${fundCode}:${weight}`).join(),
    targetPortfolio: target?.portfolioKey,
    targetSinceMs: target ? nowMs : undefined,
  };
}
