import { parseArgs } from 'node:util';
import { readIndices } from '@/backend/market/derive/indices';
import { fundBenchmarksOf } from '@/backend/market/research/fundBenchmarks';
import { lastYearOf, spanReturn } from '@/core/funds/analysis/excess';
import { holdingExperienceOf } from '@/core/funds/analysis/holdingExperience';
import { isFundCode } from '@/core/funds/fund';
import { fundMetricsOf } from '@/core/funds/scores/fundMetrics';
import { researchOf } from '@/core/funds/scores/research';
import { packBenchmark } from '@/core/market/benchmark';
import { growthCurve } from '@/core/market/growth';
import { withFeed, type FeedFolder } from './feedFolder';
import { openFundTables } from './fundTables';
import { TEXT } from './options';

export const FUND_USAGE = 'fund CODE';

async function figuresOf(code: string, folder: FeedFolder): Promise<object> {
  const { profiles, fundsOf, calendar, marketDate } = await openFundTables(folder);
  const asked = profiles.find((profile) => profile.code === code);
  if (!asked) throw new Error(`The feed has no fund ${code}.`);

  const indices = (await readIndices(folder.sources)).map(packBenchmark);
  const benchmarks = fundBenchmarksOf({ indices, marketCode: folder.manifest.benchmark ?? null });
  // Peers are never of another type, so the other types' NAVs are not read.
  const sameType = profiles.filter((profile) => profile.type === asked.type && profile !== asked);
  const funds = fundsOf([asked, ...sameType]).map(({ profile, series }) => {
    const [growth, benchmark] = [growthCurve(profile.type, series), benchmarks.of(profile)];
    return { growth, benchmark, ...fundMetricsOf(profile, series, growth, { calendar, benchmark, tenures: [] }) };
  });
  const research = researchOf(funds, { managers: [], tenures: [] }, { calendar, marketDate });

  const [{ growth, benchmark, tracking, facts }] = funds;
  const ranked = research.funds.find((fund) => fund.code === code);
  const experience = holdingExperienceOf(growth, calendar);
  return {
    score: ranked?.score ?? null,
    scoreParts: ranked?.scoreParts ?? null,
    rank1y: ranked?.ranks['1y']?.rank ?? null,
    peers1y: ranked?.ranks['1y']?.of ?? null,
    return1y: facts.return1y,
    benchmark: facts.benchmarkCode,
    benchmarkReturn1y: benchmark && spanReturn(benchmark.growth, lastYearOf(growth), calendar),
    trackingError1y: tracking?.trackingError1y ?? null,
    gainOdds1y: experience?.gainOdds['1y'] ?? null,
    longestRecoveryDays: experience && experience.longestRecovery.end - experience.longestRecovery.start,
    sevenDayYield: facts.sevenDayYield,
  };
}

export function fund(args: string[]): Promise<object> {
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options: { feed: TEXT } });
  if (positionals.length !== 1 || !isFundCode(positionals[0])) throw new Error('fund takes one six-digit fund code.');
  return withFeed(values.feed, (folder) => figuresOf(positionals[0], folder));
}
