import { isoDate, latestDate } from '@/core/common/dates';
import { unpackRows, type RowsDoc } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { researchOf } from '@/core/funds/scores/research';
import type { StockSummary } from '@/core/funds/stocks/stocks';
import { unpackMarketBenchmark, type MarketBenchmarkDoc } from '@/core/market/benchmark';
import { readDoc } from '../../common/documents';
import { catalogueDocs } from '../derive/catalogue';
import type { Derivation, DerivationContext } from '../derive/derivation';
import * as feed from '../feed/tables';
import type { ImportContext } from '../import/importer';
import { readCalendar } from '../sources/updateFunds';
import { setLatestDate, updateStatus } from '../status';
import { averageCurvesOf } from './averageCurves';
import { publishFundsAndStocks } from './fundDocs';
import { publishManagers } from './managerDocs';
import { measureFunds, settledDayOn, type MeasuringInputs } from './measuredFunds';

async function readMeasuringInputs({ db, today }: ImportContext): Promise<MeasuringInputs> {
  const [calendar, benchmark] = await Promise.all([readCalendar(db), readDoc<MarketBenchmarkDoc>(db, paths.benchmark)]);
  return {
    calendar,
    settledDay: settledDayOn(today),
    benchmark: benchmark ? unpackMarketBenchmark(benchmark).growth : null,
  };
}

async function readStockAndIndexNames({ db, sources }: DerivationContext): Promise<string[]> {
  const [stocks, indices] = await Promise.all([readDoc<RowsDoc>(db, paths.stocks), sources.rows(feed.indicesTable)]);
  return [...(stocks ? unpackRows<StockSummary>(stocks.packed) : []), ...indices].map(({ name }) => name);
}

async function derive(context: DerivationContext): Promise<void> {
  const { db, sources, publisher, today } = context;
  const inputs = await readMeasuringInputs(context);
  const measured = await measureFunds(db, inputs);
  const latestNavDate = latestDate(measured.map((fund) => fund.lastTradingDate));
  await setLatestDate('nav', latestNavDate, context);

  const market = { calendar: inputs.calendar, marketDate: latestNavDate ?? today };
  const measuredByCode = new Map(measured.map((fund) => [fund.facts.code, fund]));
  const formerFundEnds = new Map(
    measured.flatMap(({ facts, formerFundUntil }) => (formerFundUntil ? [[facts.code, formerFundUntil]] : [])),
  );
  const tenures = (await sources.rows(feed.tenuresTable)).filter(
    ({ fundCode, from, to }) =>
      measuredByCode.has(fundCode) && (from ?? to ?? today) > (formerFundEnds.get(fundCode) ?? ''),
  );
  const { funds, managers } = researchOf(
    measured,
    { managers: await sources.rows(feed.managersTable), tenures },
    market,
  );

  await publishFundsAndStocks(funds, formerFundEnds, context);
  const names = { people: managers.map(({ name }) => name), others: await readStockAndIndexNames(context) };
  const { docs, catalogueHashes } = await catalogueDocs(funds, market, names);
  await publisher.publish(docs, ['catalogue/']);
  await updateStatus(db, (status) => Object.assign(status, { catalogueHashes }));

  const curves = averageCurvesOf(db, measuredByCode, inputs);
  await publishManagers({ managers, tenures, curves, settledDate: isoDate(inputs.settledDay) }, context);
}

export const researchDerivation: Derivation = {
  set: 'research',
  tables: [
    feed.calendarTable,
    feed.fundsTable,
    feed.navTable,
    feed.managersTable,
    feed.tenuresTable,
    feed.holdingsTable,
    feed.indicesTable,
  ],
  otherInputs: readMeasuringInputs,
  derive,
};
