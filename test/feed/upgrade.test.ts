import { expect, test } from 'vitest';
import { sha256 } from '@/backend/common/hashes';
import { indexDaysTable } from '@/backend/market/feed/tables';
import { storedSources } from '@/backend/market/sources/sources';
import { paths } from '@/core/common/documents/paths';
import { unpackEstimates } from '@/core/market/estimate';
import { csv } from '../support/feeds';
import { storedFeed, storedInFirestore } from '../support/fixtures';
import { memoryMarket } from '../support/memoryMarket';

// What release 0.2.1 stored after importing this feed, whose files have columns that it did not read.
const [baseFiles, stored] = [storedFeed('market-0.2.1'), storedInFirestore('market-0.2.1')];

async function afterAllJobs(market) {
  for (const job of ['nightly', 'intraday', 'news']) await market.run({}, job);
  return market;
}

test('a server that 0.2.1 filled ends with a fresh import’s documents, though no file has changed', async () => {
  expect(JSON.stringify(stored)).toContain(sha256(baseFiles['funds.csv']));
  const market = await afterAllJobs(memoryMarket({ stored, baseFiles }));
  expect(market.publicDocs()).toEqual((await afterAllJobs(memoryMarket({ baseFiles }))).publicDocs());

  expect(await market.fundOf('000001')).toMatchObject({ category: '股票型', topHoldings: [{ industry: '食品' }] });
  expect(await market.seriesOf('000001')).toMatchObject({
    terms: { buyRateE8: 1_500_000 },
    series: { events: [{ dividendE8: 1e7 }, {}] },
  });
  expect(unpackEstimates(await market.read(paths.estimateShard('01')))['000001'].changePct).toBe(1);
  expect(await storedSources(market.db).rows(indexDaysTable)).toMatchObject([{ totalReturnClose: 5000 }, {}]);
});

test('while its files are read again over several runs, corrections stay in force and a new day does not wait', async () => {
  // 0.2.1 stored these two corrected values, with no note of the files that gave them.
  const files = {
    'nav/000001.csv': baseFiles['nav/000001.csv'].replace('01-02,1.5,1.5', '01-02,1.4,1.4'),
    'nav/again.csv': csv('fundCode,date,nav,accNav', '000001,2024-01-02,1.5,1.5'),
    'index_days.csv': baseFiles['index_days.csv'].replace('12.5', '125'),
    'index_days/fix.csv': csv('indexCode,date,close,pe', '000300,2024-03-04,4200,12.5'),
    'nav/today.csv': csv('fundCode,date,nav', '000001,2024-03-05,1.1'),
  };
  const market = memoryMarket({ stored, baseFiles });
  for (const filesLeft of [5, 3, 2, 1, 0]) {
    expect(await market.runOutOfTime(files)).toMatchObject({ filesLeft });
    expect(await market.navsOf('000001')).toEqual([12_000, 15_000, 15_000, 9000, 10_000, 11_000]);
    expect(await market.rowsOf(paths.valuations)).toMatchObject([{ pe: 12.5 }]);
  }
});

test('a series that 0.2.1 stopped stays stopped when its file has gone, until it is corrected', async () => {
  const market = memoryMarket({ stored, baseFiles: {} });
  await market.run({ 'nav/next.csv': csv('fundCode,date,nav', '000003,2024-03-05,1') });
  expect(await market.seriesOf('000003')).toMatchObject({ stoppedBefore: '2024-03-01' });
  await market.run({ 'nav/next.csv': csv('fundCode,date,nav,dividend', '000003,2024-03-01,1,0.1') });
  expect(await market.navsOf('000003')).toEqual([11_000, 10_000, 10_000, 10_000]);
});

test('the trading days that 0.2.1 stored stay when the feed lists only new ones', async () => {
  const market = memoryMarket({ stored, baseFiles: {} });
  await market.run({ 'calendar/2025.csv': csv('date', '2025-01-02') });
  expect((await market.read(paths.calendar)).packed).toBe(stored[paths.calendar].packed.replace(']', ',2]'));
});

test('a column that a later release adds has its table read again, and no other', async () => {
  const market = await afterAllJobs(memoryMarket({ baseFiles }));
  const { columns } = indexDaysTable;
  indexDaysTable.columns = [...columns, 'added'];
  const { filesRead } = await market.run().finally(() => (indexDaysTable.columns = columns));
  expect(filesRead).toBe(1);
});
