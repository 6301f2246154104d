import { latestDate } from '@/core/common/dates';
import { unpackRows, type RowsDoc } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { researchOf, type Research } from '@/core/funds/scores/research';
import type { StockSummary } from '@/core/funds/stocks/stocks';
import { readDoc } from '../../common/documents';
import { catalogueDocs } from '../derive/catalogue';
import type { Derivation, DerivationContext } from '../derive/derivation';
import { rowsDocs } from '../derive/publisher';
import * as feed from '../feed/tables';
import type { ImportContext } from '../import/importer';
import { readCalendar } from '../sources/updateFunds';
import { setLatestDate, updateStatus } from '../status';
import { averageCurvesOf } from './averageCurves';
import { readBenchmarks } from './fundBenchmarks';
import { publishFundsAndStocks, type FormerFundEnds } from './fundDocs';
import { publishManagers } from './managerDocs';
import { measureFunds, settledDayOn, type MeasuringInputs } from './measuredFunds';
import { publishPeerAverages } from './peerAverages';

async function readMeasuringInputs(context: ImportContext): Promise<MeasuringInputs> {
  const [calendar, benchmarks] = await Promise.all([readCalendar(context.db), readBenchmarks(context)]);
  return { calendar, settledDay: settledDayOn(context.today), ...benchmarks };
}

async function readStockAndIndexNames({ db, sources }: DerivationContext): Promise<string[]> {
  const [stocks, indices] = await Promise.all([readDoc<RowsDoc>(db, paths.stocks), sources.rows(feed.indicesTable)]);
  return [...(stocks ? unpackRows<StockSummary>(stocks.packed) : []), ...indices].map(({ name }) => name);
}

/** The ranked funds are a quarter of the job's memory, so they are not kept once their documents are written. */
async function rankAndPublishFunds(
  [measured, people, market]: Parameters<typeof researchOf>,
  formerFundEnds: FormerFundEnds,
  context: DerivationContext,
): Promise<Omit<Research, 'funds'>> {
  const { funds, ...others } = researchOf(measured, people, market);
  await publishFundsAndStocks(funds, formerFundEnds, context);
  const names = { people: others.managers.map(({ name }) => name), others: await readStockAndIndexNames(context) };
  const { docs, catalogueHashes } = await catalogueDocs(funds, market, names);
  await context.publisher.publish(docs, ['catalogue/']);
  await updateStatus(context.db, (status) => Object.assign(status, { catalogueHashes }));
  return others;
}

async function derive(context: DerivationContext): Promise<void> {
  const { db, sources, publisher, today } = context;
  const inputs = await readMeasuringInputs(context);
  const allTenures = await sources.rows(feed.tenuresTable);
  const measured = await measureFunds(db, inputs, allTenures);
  const latestNavDate = latestDate(measured.map((fund) => fund.lastTradingDate));
  await setLatestDate('nav', latestNavDate, context);

  const market = { calendar: inputs.calendar, marketDate: latestNavDate ?? today };
  const measuredByCode = new Map(measured.map((fund) => [fund.facts.code, fund]));
  const formerFundEnds = new Map(
    measured.flatMap(({ facts, formerFundUntil }) => (formerFundUntil ? [[facts.code, formerFundUntil]] : [])),
  );
  const tenures = allTenures.filter(
    ({ fundCode, from, to }) =>
      measuredByCode.has(fundCode) && (from ?? to ?? today) > (formerFundEnds.get(fundCode) ?? ''),
  );
  const people = { managers: await sources.rows(feed.managersTable), tenures };
  const { managers, peerGroups, indexFunds } = await rankAndPublishFunds(
    [measured, people, market],
    formerFundEnds,
    context,
  );

  const curves = averageCurvesOf(db, measuredByCode, inputs);
  const records = await publishPeerAverages(peerGroups, curves, context);
  await publishManagers({ managers, tenures, curves, records, ...inputs }, context);

  const indexFundDocs = rowsDocs(indexFunds, ({ indexCode }) => paths.indexFunds(indexCode));
  await publisher.publish(indexFundDocs, ['indexFunds/']);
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
