import { expect, test } from 'vitest';
import { paths } from '@/core/common/documents/paths';
import { calendarCsv, csv } from '../support/feeds';
import { memoryMarket } from '../support/memoryMarket';

const PLACES = [1, 2, 3, 4, 5];

/** Five funds that track one index. They gain 10% to 50% in September 2023, and then 10% each on the last day. */
const researchFeed = {
  'calendar.csv': calendarCsv('2023-01-02', '2024-12-31'),
  'funds.csv': csv(
    'code,name,type,category,indexCode,family,buyFeePct,sellFeePct,yearlyFeePct,buyStatus',
    '100001,松岳500指数A,index,指数型-股票,000905,100001,0.8,0:1.5;7:0.1;365:0.05;730:0,0.5,limited',
    '100002,松岳500指数C,index,指数型-股票,000905,100001,0,0:1.5;7:0.1;30:0,0.9,open',
    ...PLACES.slice(2).map((place) => `10000${place},柏川指数${place},index,指数型-股票,000905,,,,,`),
  ),
  'nav.csv': csv(
    'fundCode,date,nav',
    ...PLACES.flatMap((place) => [
      `10000${place},2023-03-01,1`,
      `10000${place},2023-09-01,1.${place}`,
      `10000${place},2024-03-04,${(1.1 + 0.11 * place).toFixed(2)}`,
    ]),
  ),
  'indices.csv': csv('code,name', '000300,样本300', '000905,样本500'),
  'index_days.csv': csv(
    'indexCode,date,close,totalReturnClose,pe',
    '000300,2023-03-01,100,,',
    '000300,2024-03-04,90,,',
    '000905,2023-03-01,100,100,20',
    '000905,2024-03-04,110,115,15',
  ),
  'managers.csv': csv('id,name', 'm1,王磊'),
  'tenures.csv': csv('managerId,fundCode,from', 'm1,100001,2023-03-01'),
};

async function importedMarket(files) {
  const market = memoryMarket({ baseFiles: researchFeed });
  expect((await market.run(files)).errors).toEqual([]);
  return market;
}

test("a tenure's return stands beside its peers' average over the same days, and follows a corrected date", async () => {
  const market = await importedMarket();
  const returns = async () => Object.values((await market.managerOf('m1')).tenureReturns);
  expect(await returns()).toEqual([{ fund: 0.21, peers: expect.closeTo(0.43, 5) }]);
  await market.run({ 'tenures/end.csv': csv('managerId,fundCode,from,to', 'm1,100001,2023-03-01,2023-12-29') });
  expect(await returns()).toEqual([{ fund: 0.1, peers: expect.closeTo(0.3, 5) }]);
});

test("an index's funds are measured against it with its dividends, and again when a past close is corrected", async () => {
  const market = await importedMarket();
  const first = async () => (await market.rowsOf(paths.indexFunds('000905')))[0];
  expect(await first()).toMatchObject({ code: '100001', yearlyFeePct: 0.5, excessReturn1y: 0.06 });
  await market.run({ 'index_days/fix.csv': csv('indexCode,date,close,totalReturnClose', '000905,2024-03-04,110,120') });
  expect(await first()).toMatchObject({ excessReturn1y: 0.01 });
});

test("a newly launched fund has no other fund's series read again", async () => {
  const market = await importedMarket();
  await market.run({
    'funds/new.csv': csv('code,name,type,category', '100009,新基金,index,指数型-股票'),
    'nav/new.csv': csv('fundCode,date,nav', '100009,2024-03-04,1'),
  });
  expect(market.db.log.reads.filter((path) => /^nav/.test(path))).toEqual([]);
});

test('a feed with no categories, tracked indices or fees still has peers, by type', async () => {
  const plain = csv('code,name,type', ...[1, 2, 3, 4, 5].map((place) => `10000${place},基金,index`));
  expect(await (await importedMarket({ 'funds.csv': plain })).fundOf('100001')).toMatchObject({
    peerCategory: null,
    benchmarkCode: null,
    ranks: { '1y': { rank: 5, of: 5 } },
  });
});
