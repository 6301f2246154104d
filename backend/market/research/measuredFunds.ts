import type { Firestore } from 'firebase-admin/firestore';
import { indexAtOrBefore } from '@/core/common/collections/sorted';
import { epochDay, type EpochDay, type IsoDate } from '@/core/common/dates';
import { fundMetricsOf, type FundMetrics, type MarketFacts } from '@/core/funds/scores/peerRankings';
import { growthCurve, onTradingDays, type Curve } from '@/core/market/growth';
import { packCurve, type PackedCurve } from '@/core/market/packedCurve';
import { serverPaths } from '../../common/documents';
import { versionOf } from '../../common/hashes';
import { openStoredMap } from '../../common/storedMap';
import { markFundsChanged, readChangedFunds } from '../sources/changes';
import { whenChanged } from '../../common/whenChanged';
import type { ValidatedFund } from '../sources/fundSource';
import { updateFunds } from '../sources/updateFunds';

/** All that research needs of one fund's series. It is kept between runs, so that a run reads only the funds that changed. */
export interface MeasuredFund
  extends Omit<FundMetrics, 'isSilent'>, Pick<ValidatedFund, 'formerFundUntil' | 'lastTradingDate'> {
  /** Of as much of the benchmark as it was measured against. */
  benchmarkHash: string;
  /** Of its growth up to the settled day. */
  settledHash: string;
  /** Its growth on each trading day from then on. */
  recentGrowth: PackedCurve;
}

export interface MeasuringInputs extends Omit<MarketFacts, 'marketDate'> {
  /** NAVs up to this day seldom change, so a curve that averages many funds is seldom worked out again that far. */
  settledDay: EpochDay;
}

const SETTLING_STEP_DAYS = 30;
const ALWAYS_RECENT_DAYS = 15;

export function settledDayOn(today: IsoDate): EpochDay {
  return Math.floor((epochDay(today) - ALWAYS_RECENT_DAYS) / SETTLING_STEP_DAYS) * SETTLING_STEP_DAYS;
}

/** Closes after a fund's last NAV do not enter its measures, so a new close alone has no fund measured again. */
function benchmarkHasher(benchmark: Curve | null): (navDate: IsoDate | null) => string {
  const hashes = new Map<IsoDate, string>();
  function hashUpTo({ days, values }: Curve, day: EpochDay): string {
    const end = indexAtOrBefore(days, day) + 1;
    return versionOf(
      JSON.stringify([days.slice(0, end), Array.from(values).slice(0, end), days[days.length - 1] >= day]),
    );
  }
  return (navDate) => {
    if (!benchmark || navDate === null) return '';
    const hash = hashes.get(navDate) ?? hashUpTo(benchmark, epochDay(navDate));
    hashes.set(navDate, hash);
    return hash;
  };
}

function measure(
  { profile, series, formerFundUntil, lastTradingDate }: ValidatedFund,
  inputs: MeasuringInputs,
): Omit<MeasuredFund, 'benchmarkHash'> {
  const { calendar, settledDay } = inputs;
  const growth = growthCurve(profile.type, series);
  const { days, values } = onTradingDays(growth, calendar);
  const settledRow = indexAtOrBefore(days, settledDay);
  const settledBytes = new Uint8Array(values.buffer, 0, (settledRow + 1) * values.BYTES_PER_ELEMENT);
  const firstRecentRow = Math.max(0, settledRow);
  return {
    ...fundMetricsOf(profile, series, growth, inputs),
    formerFundUntil,
    lastTradingDate,
    settledHash: settledRow < 0 ? '' : versionOf(settledBytes) + days[0],
    recentGrowth: packCurve({ days: days.slice(firstRecentRow), values: values.subarray(firstRecentRow) }, 9),
  };
}

async function allFundCodes(db: Firestore): Promise<string[]> {
  return (await db.collection(serverPaths.fundSources).select().get()).docs.map(({ id }) => id);
}

/** Every fund, in the order of their codes. Those that have changed since the last run are measured afresh. */
export async function measureFunds(db: Firestore, inputs: MeasuringInputs): Promise<MeasuredFund[]> {
  const { calendar, settledDay, benchmark } = inputs;
  await whenChanged(db, 'measuredFunds', [calendar, settledDay], async () =>
    markFundsChanged(db, await allFundCodes(db)),
  );
  const changed = await readChangedFunds(db);
  const stored = await openStoredMap<MeasuredFund>(db, serverPaths.measuredFunds, 2);
  const benchmarkHashOn = benchmarkHasher(benchmark);
  for (const [code, fund] of stored.entries)
    if (!changed.codes.has(code) && fund.benchmarkHash !== benchmarkHashOn(fund.facts.navDate)) changed.codes.add(code);

  const measured: [string, MeasuredFund | null][] = [];
  await updateFunds(db, [...changed.codes], {
    calendar,
    inspect(code, _, fund) {
      const own = fund && measure(fund, inputs);
      measured.push([code, own && { ...own, benchmarkHash: benchmarkHashOn(own.facts.navDate) }]);
    },
  });
  await stored.update(measured);
  await changed.clear();
  return [...stored.entries.values()].sort((a, b) => Number(a.facts.code) - Number(b.facts.code));
}
