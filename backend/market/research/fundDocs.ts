import { chunksOf } from '@/core/common/collections/chunks';
import { groupBy } from '@/core/common/collections/groupBy';
import type { IsoDate } from '@/core/common/dates';
import { packRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { fundFiguresRowOf, withoutDailyFigures, type FundDoc } from '@/core/funds/fundDocs';
import type { RankedFund } from '@/core/funds/scores/research';
import {
  HOLDERS_PER_PAGE,
  latestReports,
  stocksOf,
  topHoldingsOf,
  type FundReport,
  type StockHolding,
} from '@/core/funds/stocks/stocks';
import type { DerivationContext } from '../derive/derivation';
import { rowsDocs, type PublicDoc } from '../derive/publisher';
import { holdingsTable } from '../feed/tables';
import { revisionsOf } from '../sources/changes';
import { whenChanged } from '../../common/whenChanged';

/** For each reused code, the date of its former fund's last NAV. Reports and tenures up to then are that fund's. */
export type FormerFundEnds = ReadonlyMap<string, IsoDate>;

function latestHoldings(rows: readonly StockHolding[], formerFundEnds: FormerFundEnds): StockHolding[] {
  const own = rows.filter(({ fundCode, reportDate }) => reportDate > (formerFundEnds.get(fundCode) ?? ''));
  return [...groupBy(own, (holding) => holding.fundCode).values()].flatMap((reports) => latestReports(reports, 1));
}

function stockDocs(reports: readonly FundReport[]): PublicDoc[] {
  const stocks = stocksOf(reports);
  const pages = stocks.flatMap(({ stock, holders }) =>
    chunksOf(holders, HOLDERS_PER_PAGE).map((own, page): PublicDoc => [
      paths.stockHolders(stock.code, page),
      { ...stock, packed: packRows(own) },
    ]),
  );
  return [...pages, [paths.stocks, { packed: packRows(stocks.map(({ stock }) => stock)) }]];
}

export async function publishFundsAndStocks(
  funds: readonly RankedFund[],
  formerFundEnds: FormerFundEnds,
  { db, sources, publisher }: DerivationContext,
): Promise<void> {
  await publisher.publish(
    rowsDocs(funds.map(fundFiguresRowOf), ({ code }) => paths.fundFigures(code)),
    ['fundFigures/'],
  );

  // Holdings are the largest table after the NAVs, so they are read only when something here has changed.
  const profiles = funds.map((fund) => ({ ...withoutDailyFigures(fund), isSilent: fund.scoreBasis === 'silent' }));
  const inputs = [await revisionsOf(db, [holdingsTable]), profiles, [...formerFundEnds]];
  await whenChanged(db, 'fundsAndStocks', inputs, async () => {
    const holdings = await sources.rows<StockHolding>(holdingsTable, (rows) => latestHoldings(rows, formerFundEnds));
    const holdingsByFund = groupBy(holdings, (holding) => holding.fundCode);
    const fundDocs = profiles.map((profile): [string, FundDoc] => [
      paths.fund(profile.code),
      { ...profile, topHoldings: topHoldingsOf(holdingsByFund.get(profile.code) ?? []) },
    ]);
    const reports = funds.map((fund) => ({ fund, holdings: holdingsByFund.get(fund.code) ?? [] }));
    await publisher.publish([...fundDocs, ...stockDocs(reports)], ['funds/', 'stockHolders/', paths.stocks]);
  });
}
