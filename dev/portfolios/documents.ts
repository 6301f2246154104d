import { followPath, type Follow } from '@/core/user/follow';
import {
  portfolioKey,
  portfolioPath,
  type Portfolio,
  type PortfolioRef,
  type Target,
} from '@/core/portfolios/portfolio';
import { nextLogEntry, rebalancePath, statusAfter, type Rebalance } from '@/core/portfolios/rebalance';

export type Step<Instant> = [at: Instant, after: Target, note?: string | null];

export interface Published<Instant> {
  portfolio: Portfolio<Instant>;
  log: Rebalance<Instant>[];
  /** Both, by path. */
  docs: Record<string, object>;
}

/** A draft as it stands after the steps of a log, at any dates. The rules let no client write such a past. */
export function published<Instant>(
  draft: Portfolio<Instant>,
  steps: readonly Step<Instant>[],
  isPublic = true,
): Published<Instant> {
  let portfolio = draft;
  const log = steps.map(([at, after, note = null]) => {
    const entry = nextLogEntry(portfolio, { after, note }, at);
    portfolio = { ...portfolio, isPublic, status: statusAfter(entry), seq: entry.seq, target: after };
    return entry;
  });
  const entries = log.map((entry) => [rebalancePath(draft, entry.seq), entry] as const);
  return { portfolio, log, docs: { [portfolioPath(draft)]: portfolio, ...Object.fromEntries(entries) } };
}

export function followOf<Instant>(
  userId: string,
  portfolio: PortfolioRef,
  createdAt: Instant,
): [path: string, Follow<Instant>] {
  const targetId = portfolioKey(portfolio);
  return [followPath(userId, 'portfolio', targetId), { userId, targetType: 'portfolio', targetId, createdAt }];
}
