import { packRows } from '@/core/common/documents/packedRows';
import { partPaths } from '@/core/common/documents/parts';
import { paths } from '@/core/common/documents/paths';
import { packCurve } from '@/core/market/packedCurve';
import { storedInFirestore } from '../support/fixtures';
import { findText, launch } from './launch';

test("a fund shows its rank from its row of the day's figures", async () => {
  const rows = [
    ['100001', 3],
    ['000001', 17],
  ].map(([code, rank]) => ({ code, ranks: { '1m': { rank, of: 40 } } }));
  await launch('/fund/000001', { isGuest: true, docs: { [paths.fundFigures('000001')]: { packed: packRows(rows) } } });
  expect(await findText(/17.*40/)).toBeOnTheScreen();
});

test("a manager shows their score from their row of the day's figures", async () => {
  const row = {
    id: 'm1',
    score: 83,
    subScores: { return: 90, risk: 1, stability: 2, selection: 3, timing: 4 },
    recentCurve: packCurve({ days: [], values: [] }, 7),
  };
  await launch('/manager/m1', { isGuest: true, docs: { [paths.managerFigures('m1')]: { packed: packRows([row]) } } });
  expect(await findText('83')).toBeOnTheScreen();
});

test('an institution that is stored in parts opens whole', async () => {
  const [path, parted] = [paths.institution('linhai'), { partsHash: 'hash', partCount: 2 }];
  const [text, [first, second]] = [JSON.stringify(storedInFirestore('v1')[path]), partPaths(path, parted)];
  const docs = { [path]: parted, [first]: { text: text.slice(0, 99) }, [second]: { text: text.slice(99) } };
  await launch('/institution/linhai', { isGuest: true, docs });
  expect(await findText('岳松食品')).toBeOnTheScreen();
});
