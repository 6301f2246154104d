import { chunksOf } from '@/core/common/collections/chunks';
import { groupBy } from '@/core/common/collections/groupBy';
import type { Benchmark } from '@/core/market/benchmark';
import { unpackCalendar, type CalendarDoc } from '@/core/market/calendar';
import { packCurve, unpackCurve, type PackedCurve } from '@/core/market/packedCurve';
import type { MarketStatus } from '@/core/market/status';
import { packRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import type { Manager, ManagerSummary } from '@/core/funds/managers/manager';
import { careerCurve, newCareer } from '@/core/funds/managers/managerCurve';
import { researchOf } from '@/core/funds/scores/research';
import type { MarketFacts } from '@/core/funds/scores/peerRankings';
import { HOLDERS_PER_PAGE, stocksOf, type FundReport } from '@/core/funds/stocks/stocks';
import { readDoc } from '../../common/documents';
import { holdingsTable, indicesTable, managersTable, tenuresTable } from '../feed/tables';
import type { ImportContext } from '../import/importer';
import { catalogueDocs } from './catalogue';
import type { Derivation, Derived } from './derivation';
import { marketMetricsOf } from './marketMetrics';

type Doc = Derived['docs'][number];

async function readFacts({ db, today }: ImportContext): Promise<MarketFacts> {
  const [calendar, status, benchmark] = await Promise.all([
    readDoc<CalendarDoc>(db, paths.calendar),
    readDoc<MarketStatus>(db, paths.status),
    readDoc<Benchmark<PackedCurve>>(db, paths.benchmark),
  ]);
  return {
    calendar: calendar ? unpackCalendar(calendar) : [],
    marketDate: status?.sets.nav?.latestDate ?? today,
    benchmark: benchmark ? unpackCurve(benchmark.closes) : null,
  };
}

function managerDocs(managers: readonly Manager<PackedCurve>[]): Doc[] {
  const summaries = managers.map(({ subScores, funds, curve, ...summary }): ManagerSummary => summary);
  return [
    ...managers.map((manager): Doc => [paths.manager(manager.id), manager]),
    [paths.managers, { packed: packRows(summaries) }],
  ];
}

function stockDocs(reports: readonly FundReport[]): Doc[] {
  const stocks = stocksOf(reports);
  const pages = stocks.flatMap(({ stock, holders }) =>
    chunksOf(holders, HOLDERS_PER_PAGE).map((own, page): Doc => [
      paths.stockHolders(stock.code, page),
      { ...stock, packed: packRows(own) },
    ]),
  );
  return [...pages, [paths.stocks, { packed: packRows(stocks.map(({ stock }) => stock)) }]];
}

export const researchDerivation: Derivation = {
  set: 'research',
  inputs: ['nav', 'indices', 'tenures', 'holdings'],
  async derive(sources, context) {
    const facts = await readFacts(context);
    const tenures = await sources(tenuresTable);
    const { funds: studied, careers } = await marketMetricsOf(context.db, tenures, facts);
    const holdingsByFund = groupBy(await sources(holdingsTable), (holding) => holding.fundCode);
    const { funds, managers } = researchOf(
      studied,
      { managers: await sources(managersTable), tenures, holdingsByFund },
      facts.marketDate,
    );

    const curveOf = (id: string): PackedCurve =>
      packCurve(careerCurve(careers.get(id) ?? newCareer([]), facts.calendar), 6);
    const catalogue = await catalogueDocs(funds, facts, {
      people: managers.map(({ name }) => name),
      others: [
        ...[...holdingsByFund.values()].flat().map(({ stockName }) => stockName),
        ...(await sources(indicesTable)).map(({ name }) => name),
      ],
    });
    const docs = [
      ...funds.map((fund): Doc => [paths.fund(fund.code), fund]),
      ...managerDocs(managers.map((manager) => ({ ...manager, curve: curveOf(manager.id) }))),
      ...stockDocs(funds.map((fund) => ({ fund, holdings: holdingsByFund.get(fund.code) ?? [] }))),
      ...catalogue.docs,
    ];
    return {
      docs,
      catalogueHashes: catalogue.catalogueHashes,
    };
  },
};
