import type { IsoDate } from '../../common/dates';
import { groupBy } from '../../common/collections/groupBy';
import type { Fund } from '../fund';
import { isCurrent, managerOf, type Manager, type ManagerProfile } from '../managers/manager';
import type { Tenure } from '../managers/managerCurve';
import { percentilesOf, peerRankingsOf, type FundMetrics } from './peerRankings';
import { topHoldingsOf, type StockHolding } from '../stocks/stocks';

interface People {
  managers: readonly ManagerProfile[];
  tenures: readonly Tenure[];
  holdingsByFund: ReadonlyMap<string, readonly StockHolding[]>;
}

/** Scores and ranks a whole market, and joins each fund to its managers and its largest holdings. */
export function researchOf(
  studied: readonly FundMetrics[],
  feed: People,
  marketDate: IsoDate,
): { funds: Fund[]; managers: Omit<Manager, 'curve'>[] } {
  const percentiles = percentilesOf(studied);
  const fundsByCode = new Map(studied.map((fund) => [fund.facts.code, fund]));
  const posts = feed.tenures.flatMap((tenure) => {
    const fund = fundsByCode.get(tenure.fundCode);
    return fund ? [{ ...tenure, fund }] : [];
  });
  const postsByManager = groupBy(posts, (post) => post.managerId);
  const managers = new Map(
    feed.managers.map((profile) => [
      profile.id,
      managerOf(profile, postsByManager.get(profile.id) ?? [], percentiles, marketDate),
    ]),
  );
  const currentByFund = groupBy(
    posts.filter((post) => isCurrent(post, marketDate)),
    (post) => post.fundCode,
  );

  const funds = peerRankingsOf(studied, percentiles).map((fund): Fund => {
    const team = (currentByFund.get(fund.code) ?? []).flatMap(({ managerId, from }) => {
      const manager = managers.get(managerId);
      return manager ? [{ manager, from }] : [];
    });
    const careers = team.flatMap(({ manager }) => manager.tenureYears ?? []);
    return {
      ...fund,
      managerIds: team.map(({ manager }) => manager.id),
      managers: team.map(({ manager: { id, name }, from }) => ({ id, name, from })),
      tenureYears: careers.length === 0 ? null : Math.max(...careers),
      topHoldings: topHoldingsOf(feed.holdingsByFund.get(fund.code) ?? []),
    };
  });
  return { funds, managers: [...managers.values()] };
}
