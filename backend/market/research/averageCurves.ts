import type { Firestore } from 'firebase-admin/firestore';
import { pMapIterable } from 'p-map';
import { chunksOf } from '@/core/common/collections/chunks';
import { groupBy } from '@/core/common/collections/groupBy';
import { indexAtOrBefore } from '@/core/common/collections/sorted';
import { paths } from '@/core/common/documents/paths';
import { addFundReturns, averageCurve, newReturnSums, type Tenure } from '@/core/funds/managers/managerCurve';
import { growthCurve, onTradingDays, type Curve } from '@/core/market/growth';
import { unpackFundSeries, type FundSeries, type NavHistoryDoc, type NavRecentDoc } from '@/core/market/navSeries';
import { packCurve, unpackCurve, type PackedCurve } from '@/core/market/packedCurve';
import { readDocs } from '../../common/documents';
import { versionOf } from '../../common/hashes';
import type { MeasuredFund, MeasuringInputs } from './measuredFunds';

/** A fund, and the dates between which it counts towards an average. */
type Member = Omit<Tenure, 'managerId'>;

/** Curves that chain the mean daily return of some funds. Each comes in two parts, which `joinCurves` puts together. */
export interface AverageCurves {
  /** The part from the settled day on. It needs no reads. */
  recent(members: readonly Member[]): PackedCurve;
  /** Changes whenever the part up to the settled day would. */
  settledVersion(members: readonly Member[]): string;
  /** That part, for many groups at once. It reads each of their funds' series. */
  settled(groups: readonly (readonly Member[])[]): Promise<PackedCurve[]>;
}

/** 500 funds are in hand at a time. */
const FUNDS_PER_READ = 100;
const PARALLEL_READS = 5;

async function readSeries(db: Firestore, codes: readonly string[]): Promise<FundSeries[]> {
  const [histories, recents] = await Promise.all([
    readDocs<NavHistoryDoc>(db, codes.map(paths.navHistory)),
    readDocs<NavRecentDoc>(db, codes.map(paths.navRecent)),
  ]);
  return codes.map((code, place) => {
    const [history, recent] = [histories[place], recents[place]];
    if (!history || !recent) throw new Error(`The series of fund ${code} is missing.`);
    return unpackFundSeries(history, recent);
  });
}

function packed(curve: Curve): PackedCurve {
  return packCurve(curve, 7);
}

export function averageCurvesOf(
  db: Firestore,
  funds: ReadonlyMap<string, MeasuredFund>,
  { calendar, settledDay }: MeasuringInputs,
): AverageCurves {
  const settledPlace = indexAtOrBefore(calendar, settledDay);
  const [settledDays, recentDays] = [calendar.slice(0, settledPlace + 1), calendar.slice(Math.max(0, settledPlace))];
  const settledDaysHash = versionOf(settledDays.join());
  return {
    recent(members) {
      const sums = newReturnSums(recentDays);
      for (const member of members) {
        const growth = funds.get(member.fundCode)?.recentGrowth;
        if (growth) addFundReturns(sums, member, onTradingDays(unpackCurve(growth), recentDays), recentDays);
      }
      return packed(averageCurve(sums, recentDays));
    },

    settledVersion(members) {
      // A fund launched since the settled day has no part in it, so a launch has nothing worked out again.
      const settled = members.flatMap((member) => {
        const hash = funds.get(member.fundCode)?.settledHash;
        return hash ? [member, hash] : [];
      });
      return versionOf(JSON.stringify([settledDaysHash, settled]));
    },

    async settled(groups) {
      const sums = groups.map(() => newReturnSums(settledDays));
      const byFund = groupBy(
        groups.flatMap((members, group) => members.map((member) => ({ member, group }))),
        ({ member }) => member.fundCode,
      );
      // In a fixed order, so that the sums round alike whichever other groups are worked out beside them.
      const codes = chunksOf([...byFund.keys()].sort(), FUNDS_PER_READ);
      for await (const some of pMapIterable(codes, (each) => readSeries(db, each), { concurrency: PARALLEL_READS })) {
        for (const { code, type, series } of some) {
          const growth = onTradingDays(growthCurve(type, series), settledDays);
          for (const { member, group } of byFund.get(code) ?? [])
            addFundReturns(sums[group], member, growth, settledDays);
        }
      }
      return sums.map((each) => packed(averageCurve(each, settledDays)));
    },
  };
}
