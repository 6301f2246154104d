import type { Firestore } from 'firebase-admin/firestore';
import { groupBy } from '@/core/common/collections/groupBy';
import { indexAtOrBefore } from '@/core/common/collections/sorted';
import { epochDay, type EpochDay, type IsoDate } from '@/core/common/dates';
import { shortHash } from '@/core/common/documents/shortHash';
import type { Tenure } from '@/core/funds/managers/managerCurve';
import { fundMetricsOf, type FundMetrics, type MetricInputs } from '@/core/funds/scores/fundMetrics';
import type { Calendar } from '@/core/market/calendar';
import { growthCurve, onTradingDays } from '@/core/market/growth';
import { packCurve, type PackedCurve } from '@/core/market/packedCurve';
import { serverPaths } from '../../common/documents';
import { versionOf } from '../../common/hashes';
import { openStoredMap } from '../../common/storedMap';
import { markFundsChanged, readChangedFunds } from '../sources/changes';
import { runIfChanged } from '../../common/runIfChanged';
import type { ValidatedFund } from '../sources/fundSource';
import { updateFunds } from '../sources/updateFunds';
import { fundBenchmarksOf, type StoredBenchmarks } from './fundBenchmarks';

/** All that research needs of one fund's series. It is kept between runs, so that a run reads only the funds that changed. */
export interface MeasuredFund
  extends Omit<FundMetrics, 'isSilent'>, Pick<ValidatedFund, 'formerFundUntil' | 'lastTradingDate'> {
  /** Of the benchmark and the tenures that it was measured with. */
  inputsHash: string;
  /** Of its growth up to the settled day. */
  settledHash: string;
  /** Its growth on each trading day from then on. */
  recentGrowth: PackedCurve;
}

export interface MeasuringInputs extends StoredBenchmarks {
  calendar: Calendar;
  /** NAVs up to this day seldom change, so a curve that averages many funds is seldom worked out again that far. */
  settledDay: EpochDay;
}

const SETTLING_STEP_DAYS = 30;
const ALWAYS_RECENT_DAYS = 15;

export function settledDayOn(today: IsoDate): EpochDay {
  return Math.floor((epochDay(today) - ALWAYS_RECENT_DAYS) / SETTLING_STEP_DAYS) * SETTLING_STEP_DAYS;
}

function measure(
  { profile, series, formerFundUntil, lastTradingDate }: ValidatedFund,
  inputs: MetricInputs,
  settledDay: EpochDay,
): Omit<MeasuredFund, 'inputsHash'> {
  const growth = growthCurve(profile.type, series);
  const { days, values } = onTradingDays(growth, inputs.calendar);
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
export async function measureFunds(
  db: Firestore,
  inputs: MeasuringInputs,
  tenures: readonly Tenure[],
): Promise<MeasuredFund[]> {
  const { calendar, settledDay } = inputs;
  await runIfChanged(db, 'measuredFunds', [calendar, settledDay], async () =>
    markFundsChanged(db, await allFundCodes(db)),
  );
  const changed = await readChangedFunds(db);
  const stored = await openStoredMap<MeasuredFund>(db, serverPaths.measuredFunds, 2);
  const benchmarks = fundBenchmarksOf(inputs);
  const tenuresByFund = groupBy(tenures, (tenure) => tenure.fundCode);
  const inputsHashOf = ({ facts }: Pick<MeasuredFund, 'facts'>): string =>
    benchmarks.versionFor(facts) + shortHash(JSON.stringify(tenuresByFund.get(facts.code) ?? []));
  for (const [code, fund] of stored.entries)
    if (!changed.codes.has(code) && fund.inputsHash !== inputsHashOf(fund)) changed.codes.add(code);

  const measured: [string, MeasuredFund | null][] = [];
  await updateFunds(db, [...changed.codes], {
    calendar,
    inspect(code, _, fund) {
      if (!fund) return void measured.push([code, null]);
      const benchmark = benchmarks.of(fund.profile);
      const own = measure(fund, { calendar, benchmark, tenures: tenuresByFund.get(code) ?? [] }, settledDay);
      measured.push([code, { ...own, inputsHash: inputsHashOf(own) }]);
    },
  });
  await stored.update(measured);
  await changed.clear();
  return [...stored.entries.values()].sort((a, b) => Number(a.facts.code) - Number(b.facts.code));
}
