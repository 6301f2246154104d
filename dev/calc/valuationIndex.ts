import { readIndices } from '@/backend/market/derive/indices';
import { fundsTable } from '@/backend/market/feed/tables';
import { benchmarkCodeOf } from '@/core/funds/ownBenchmark';
import { valuationCurves } from '@/core/market/gauges/valuation';
import type { Curve } from '@/core/market/growth';
import { withFeed } from './feedFolder';

/** The PE percentiles of the chosen index, or else of the fund's own benchmark. Empty for a fund that has none. */
export function loadPePercentiles(feed: string | undefined, fundCode: string, chosenCode?: string): Promise<Curve> {
  return withFeed(feed, async ({ sources, manifest }) => {
    const indices = await readIndices(sources);
    const fund = (await sources.rows(fundsTable)).find(({ code }) => code === fundCode);
    const known = { indexCodes: indices.map(({ code }) => code), marketCode: manifest.benchmark ?? null };
    const indexCode = chosenCode ?? (fund && benchmarkCodeOf(fund, known));
    const index = indices.find(({ code }) => code === indexCode);
    if (index) return valuationCurves(index.curves).pePct;
    if (chosenCode !== undefined) throw new Error(`The feed has no index ${chosenCode}.`);
    console.error(
      `Fund ${fundCode} has no benchmark, so every instalment is the plain amount. Choose one with --index.`,
    );
    return { days: [], values: [] };
  });
}
