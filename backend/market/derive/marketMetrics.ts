import type { Firestore } from 'firebase-admin/firestore';
import { pMapIterable } from 'p-map';
import { chunksOf } from '@/core/common/collections/chunks';
import { groupBy } from '@/core/common/collections/groupBy';
import type { FundProfile } from '@/core/funds/fund';
import { growthCurve, onTradingDays } from '@/core/market/growth';
import { unpackFundSeries, type NavHistoryDoc, type NavRecentDoc, type NavSeries } from '@/core/market/navSeries';
import { paths } from '@/core/common/documents/paths';
import { addTenure, newCareer, type Career, type Tenure } from '@/core/funds/managers/managerCurve';
import { fundMetricsOf, type MarketFacts, type FundMetrics } from '@/core/funds/scores/peerRankings';
import { readDocs, serverPaths } from '../../common/documents';

export interface MarketMetrics {
  funds: FundMetrics[];
  /** By manager id. */
  careers: Map<string, Career>;
}

/** 500 funds are in hand at a time. */
const FUNDS_PER_READ = 100;
const PARALLEL_READS = 5;

/** Firestore hands a map's fields back in any order, which would change the hash of an unchanged document. */
function inFixedOrder(profile: FundProfile): FundProfile {
  return Object.fromEntries(Object.entries(profile).sort()) as unknown as FundProfile;
}

async function readProfiles(db: Firestore): Promise<FundProfile[]> {
  const { docs } = await db.collection(serverPaths.fundSources).select('profile').get();
  return docs.flatMap((doc) => (doc.get('profile') as FundProfile | null) ?? []).map(inFixedOrder);
}

async function withSeries(
  db: Firestore,
  profiles: FundProfile[],
): Promise<{ profile: FundProfile; series: NavSeries }[]> {
  const [histories, recents] = await Promise.all([
    readDocs<NavHistoryDoc>(
      db,
      profiles.map(({ code }) => paths.navHistory(code)),
    ),
    readDocs<NavRecentDoc>(
      db,
      profiles.map(({ code }) => paths.navRecent(code)),
    ),
  ]);
  return profiles.map((profile, place) => {
    const [history, recent] = [histories[place], recents[place]];
    if (!history || !recent) throw new Error(`The series of fund ${profile.code} is missing.`);
    return { profile, series: unpackFundSeries(history, recent).series };
  });
}

/** The one pass over every fund's series: its figures and measures, and its part in its managers' careers. */
export async function marketMetricsOf(
  db: Firestore,
  tenures: readonly Tenure[],
  facts: MarketFacts,
): Promise<MarketMetrics> {
  const { calendar } = facts;
  const tenuresByFund = groupBy(tenures, (tenure) => tenure.fundCode);
  const study: MarketMetrics = { funds: [], careers: new Map() };

  const groups = chunksOf(await readProfiles(db), FUNDS_PER_READ);
  for await (const group of pMapIterable(groups, (profiles) => withSeries(db, profiles), {
    concurrency: PARALLEL_READS,
  })) {
    for (const { profile, series } of group) {
      const growth = growthCurve(profile.type, series);
      study.funds.push(fundMetricsOf(profile, series, growth, facts));

      const traded = onTradingDays(growth, calendar);
      for (const tenure of tenuresByFund.get(profile.code) ?? []) {
        const career = study.careers.get(tenure.managerId) ?? newCareer(calendar);
        addTenure(career, tenure, traded, calendar);
        study.careers.set(tenure.managerId, career);
      }
    }
  }
  return study;
}
