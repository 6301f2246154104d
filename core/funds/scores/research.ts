import { groupBy } from '../../common/collections/groupBy';
import { isSilent } from '../../market/status';
import type { Fund } from '../fund';
import { isCurrent, managerOf, type Manager, type ManagerProfile } from '../managers/manager';
import type { Tenure } from '../managers/managerCurve';
import { percentilesOf, peerRankingsOf, type FundMetrics, type MarketFacts } from './peerRankings';

export type RankedFund = Omit<Fund, 'topHoldings'>;

interface People {
  managers: readonly ManagerProfile[];
  tenures: readonly Tenure[];
}

/** Scores and ranks a whole market, and joins each fund to its managers. */
export function researchOf(
  measured: readonly Omit<FundMetrics, 'isSilent'>[],
  feed: People,
  { calendar, marketDate }: Omit<MarketFacts, 'benchmark'>,
): { funds: RankedFund[]; managers: Omit<Manager, 'curve'>[] } {
  const metrics = measured.map((fund) => ({ ...fund, isSilent: isSilent(fund.facts.navDate, calendar, marketDate) }));
  const percentiles = percentilesOf(metrics);
  const fundsByCode = new Map(metrics.map((fund) => [fund.facts.code, fund]));
  const tenures = feed.tenures.flatMap((tenure) => {
    const fund = fundsByCode.get(tenure.fundCode);
    return fund ? [{ ...tenure, fund }] : [];
  });
  const tenuresByManager = groupBy(tenures, (tenure) => tenure.managerId);
  const managers = new Map(
    feed.managers.map((profile) => [
      profile.id,
      managerOf(profile, tenuresByManager.get(profile.id) ?? [], percentiles, marketDate),
    ]),
  );
  const currentByFund = groupBy(
    tenures.filter((tenure) => isCurrent(tenure, marketDate)),
    (tenure) => tenure.fundCode,
  );

  const funds = peerRankingsOf(metrics, percentiles).map((fund): RankedFund => {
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
    };
  });
  return { funds, managers: [...managers.values()] };
}
