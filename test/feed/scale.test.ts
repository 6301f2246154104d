import { expect, test } from 'vitest';
import { readDocs } from '@/backend/common/documents';
import { writeDocs } from '@/backend/common/writeDocs';
import { DAY_MS, isoDate } from '@/core/common/dates';
import { unpackRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { csv } from '../support/feeds';
import { memoryFirestore } from '../support/memoryFirestore';
import { memoryMarket } from '../support/memoryMarket';

const codes = Array.from({ length: 70 }, (_, place) => String(100_000 + place));
const navsOn = (date, some) => some.map((code) => `${code},${date},${1 + ((code * Date.parse(date)) % 97) / 1000}`);
const navFile = (...rows) => csv('fundCode,date,nav', ...rows.flat());
const history = {
  'funds/more.csv': csv('code,name,type', ...codes.map((code) => `${code},基金,equity`)),
  'nav/history.csv': navFile(navsOn('2024-01-02', codes), navsOn('2024-03-04', codes)),
  'tenures/more.csv': csv('managerId,fundCode,from', ...codes.map((code) => `m1,${code},2024-01-02`)),
};

test.each([
  [
    'seven files',
    (part) => ({ [`nav/${part}.csv`]: navFile(navsOn('2024-03-05', codes.slice(10 * part - 10, 10 * part))) }),
  ],
  [
    'one file that grows seven times',
    (part) => ({ 'nav/today.csv': navFile(navsOn('2024-03-05', codes.slice(0, 10 * part))) }),
  ],
])(
  "a day's NAVs in %s cost each fund two reads and two writes of its own, and no holdings or manager's",
  async (_, filesOf) => {
    const market = memoryMarket();
    const [files, reads, writes] = [{ ...history }, [], []];
    await market.run(files);
    for (let part = 1; part <= 7; part++) {
      await market.run(Object.assign(files, filesOf(part)));
      reads.push(...market.db.log.reads);
      writes.push(...market.db.log.writes);
    }
    const own = (touched) => touched.filter((path) => /100003|^managers\/|^tableSources\/holdings/.test(path)).sort();
    expect(own(reads)).toEqual(['fundSources/100003', 'fundSources/100003']);
    expect(own(writes)).toEqual(['fundSources/100003', 'navRecent/100003']);
  },
);

test("a manager's curve is the same wherever its settled part ends", async () => {
  const market = memoryMarket();
  const ends = new Set();
  for (let month = 0; month < 3; month++, market.nowMs += 30 * DAY_MS) {
    await market.run();
    const { days, values } = (await market.managerOf('m1')).curve;
    expect([isoDate(days[0]), days.length, values[0], values.at(-1).toFixed(5)]).toEqual([
      '2024-01-02',
      45,
      1,
      '1.42222',
    ]);
    ends.add((await market.read(paths.manager('m1'))).settledDate);
  }
  expect(ends.size).toBe(3);
});

test('documents of any size are written within the limits of a document and a commit, and read back whole', async () => {
  const db = memoryFirestore();
  const docs = [`x${'😀'.repeat(1_200_000)}`, ...Array(8).fill('基'.repeat(250_000))].map((text) => ({ text }));
  const docPaths = docs.map((_, place) => `market/${place}`);
  await writeDocs(
    db,
    docs.map((doc, place) => [docPaths[place], doc]),
  );
  expect((await readDocs(db, docPaths)).every(({ text }, place) => text === docs[place].text)).toBe(true);
});

test('an institution whose holdings outgrow a document is imported and published', async () => {
  const market = memoryMarket();
  const rows = Array.from({ length: 4000 }, (_, place) => `linhai,2023-12-31,S${place},${'股'.repeat(90)},1`);
  const { errors } = await market.run({
    'institution_holdings.csv': csv('institutionId,reportDate,stockCode,stockName,shares', ...rows),
  });
  expect([errors, unpackRows((await market.read(paths.institution('linhai'))).holdings).length]).toEqual([[], 4000]);
});
