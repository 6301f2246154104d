import { groupBy } from '../../common/collections/groupBy';
import type { IsoDate } from '../../common/dates';
import type { Calendar } from '../../market/calendar';
import { isSilent } from '../../market/status';
import { alternativesTo } from '../analysis/shareClassCosts';
import { withoutOutdatedYtd } from '../figures';
import type { Fund } from '../fund';
import { indexFundsOf, type IndexFund } from '../indexFunds';
import { fundTeamOf } from '../managers/fundTeam';
import { managerOf, type ManagerProfile, type ScoredManager } from '../managers/manager';
import type { Tenure } from '../managers/managerCurve';
import type { TopHoldings } from '../stocks/topHoldings';
import type { FundMetrics } from './fundMetrics';
import { peerRankingsOf } from './peerRankings';
import { isActiveFund, peerGroupsOf, type PeerGroup } from './peers';
import { percentilesOf } from './scores';

export type RankedFund = Omit<Fund, keyof TopHoldings>;

export interface Research {
  funds: RankedFund[];
  managers: ScoredManager[];
  peerGroups: PeerGroup[];
  indexFunds: IndexFund[];
}

interface People {
  managers: readonly ManagerProfile[];
  tenures: readonly Tenure[];
}

interface MarketDay {
  calendar: Calendar;
  marketDate: IsoDate;
}

function onMarketDate(fund: Omit<FundMetrics, 'isSilent'>, { calendar, marketDate }: MarketDay): FundMetrics {
  const { facts } = fund;
  return {
    ...fund,
    facts: withoutOutdatedYtd(facts, marketDate),
    isSilent: isSilent(facts.navDate, calendar, marketDate),
  };
}

/** Scores and ranks a whole market, and joins each fund to its managers and its other share classes. */
export function researchOf(
  measured: readonly Omit<FundMetrics, 'isSilent'>[],
  people: People,
  market: MarketDay,
): Research {
  const metrics = measured.map((fund) => onMarketDate(fund, market));
  const peerGroups = peerGroupsOf(metrics);
  const percentiles = percentilesOf(peerGroups);

  const fundsByCode = new Map(metrics.map((fund) => [fund.facts.code, fund]));
  const tenures = people.tenures.flatMap((tenure) => {
    const fund = fundsByCode.get(tenure.fundCode);
    return fund ? [{ fund, ...tenure }] : [];
  });
  const tenuresByManager = groupBy(tenures, (tenure) => tenure.managerId);
  const managers = new Map(
    people.managers.map((profile) => [
      profile.id,
      managerOf(profile, tenuresByManager.get(profile.id) ?? [], percentiles, market.marketDate),
    ]),
  );

  const tenuresByFund = groupBy(tenures, (tenure) => tenure.fundCode);
  const liveProfiles = metrics.filter(isActiveFund).map(({ facts }) => facts);
  const families = groupBy(liveProfiles, ({ family, code }) => family ?? code);
  const funds = peerGroups.flatMap((group) =>
    peerRankingsOf(group, percentiles).map((ranking, place): RankedFund => {
      const { facts } = group.funds[place];
      // An object this large takes V8 far more memory if it starts with a spread.
      return {
        peerCategory: group.peerCategory,
        otherClasses: alternativesTo(facts, families.get(facts.family ?? facts.code) ?? []),
        ...facts,
        ...ranking,
        ...fundTeamOf(tenuresByFund.get(facts.code) ?? [], managers, market.marketDate),
      };
    }),
  );
  return { funds, managers: [...managers.values()], peerGroups, indexFunds: indexFundsOf(metrics) };
}
