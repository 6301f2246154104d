import { chunksOf } from '@/core/common/collections/chunks';
import { groupBy } from '@/core/common/collections/groupBy';
import type { IsoDate } from '@/core/common/dates';
import { packRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { packFundFigures, withoutDailyFigures, type FundDoc } from '@/core/funds/fundDocs';
import type { RankedFund } from '@/core/funds/scores/research';
import {
  HOLDERS_PER_PAGE,
  latestReports,
  stocksOf,
  type FundReport,
  type StockHolding,
} from '@/core/funds/stocks/stocks';
import { topHoldingsOf, type TopHoldings } from '@/core/funds/stocks/topHoldings';
import type { DerivationContext } from '../derive/derivation';
import type { PublicDoc } from '../derive/publisher';
import { holdingsTable } from '../feed/tables';
import { revisionsOf } from '../sources/changes';
import type { Sources } from '../sources/sources';
import { versionOf } from '../../common/hashes';
import { runIfChanged } from '../../common/runIfChanged';

/** For each reused code, the date of its former fund's last NAV. Reports and tenures up to then are that fund's. */
export type FormerFundEnds = ReadonlyMap<string, IsoDate>;

/** By fund: its latest report, and its top ten against the report before. Older rows are dropped as they are read. */
async function readReports(
  sources: Sources,
  formerFundEnds: FormerFundEnds,
): Promise<Map<string, { latest: StockHolding[]; top: TopHoldings }>> {
  const reports = new Map<string, { latest: StockHolding[]; top: TopHoldings }>();
  await sources.rows<StockHolding>(holdingsTable, (shard) => {
    const current = shard.filter(({ fundCode, reportDate }) => reportDate > (formerFundEnds.get(fundCode) ?? ''));
    for (const [code, rows] of groupBy(current, (holding) => holding.fundCode))
      reports.set(code, { latest: latestReports(rows, 1), top: topHoldingsOf(rows) });
    return [];
  });
  return reports;
}

function stockDocs(reports: readonly FundReport[]): PublicDoc[] {
  const stocks = stocksOf(reports);
  const pages = stocks.flatMap(({ stock, holders }) =>
    chunksOf(holders, HOLDERS_PER_PAGE).map((own, page): PublicDoc => [
      paths.stockHolders(stock.code, page),
      { ...stock, packed: packRows(own) },
    ]),
  );
  const heldNow = stocks.map(({ stock }) => stock).filter(({ fundCount }) => fundCount > 0);
  return [...pages, [paths.stocks, { packed: packRows(heldNow) }]];
}

function profileOf(fund: RankedFund): Required<Omit<FundDoc, keyof TopHoldings>> {
  return { isSilent: fund.scoreBasis === 'silent', ...withoutDailyFigures(fund) };
}

export async function publishFundsAndStocks(
  funds: readonly RankedFund[],
  formerFundEnds: FormerFundEnds,
  { db, sources, publisher }: DerivationContext,
): Promise<void> {
  const shards = [...groupBy(funds, ({ code }) => paths.fundFigures(code))];
  await publisher.publish(
    shards.map(([path, own]) => [path, { packed: packFundFigures(own) }]),
    ['fundFigures/'],
  );
  // Each copy of a fund is hashed as soon as it is made, since a whole market's would double the memory.
  const profileVersions = funds.map((fund) => versionOf(JSON.stringify(profileOf(fund))));

  // Holdings are the largest table after the NAVs, so they are read only when something here has changed.
  const inputs = [await revisionsOf(db, [holdingsTable]), profileVersions, [...formerFundEnds]];
  await runIfChanged(db, 'fundsAndStocks', inputs, async () => {
    const profiles = funds.map(profileOf);
    const reportsByFund = await readReports(sources, formerFundEnds);
    const fundDocs = profiles.map((profile): [string, FundDoc] => [
      paths.fund(profile.code),
      { ...profile, ...(reportsByFund.get(profile.code)?.top ?? topHoldingsOf([])) },
    ]);
    const reports = profiles.map((fund) => ({ fund, holdings: reportsByFund.get(fund.code)?.latest ?? [] }));
    await publisher.publish([...fundDocs, ...stockDocs(reports)], ['funds/', 'stockHolders/', paths.stocks]);
  });
}
