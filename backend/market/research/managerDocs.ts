import { groupBy } from '@/core/common/collections/groupBy';
import type { IsoDate } from '@/core/common/dates';
import { packRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import type { Manager, ManagerSummary } from '@/core/funds/managers/manager';
import type { Tenure } from '@/core/funds/managers/managerCurve';
import type { ManagerDoc, ManagerFiguresRow } from '@/core/funds/managers/managerDocs';
import { versionOf } from '../../common/hashes';
import { writeDocs } from '../../common/writeDocs';
import type { DerivationContext } from '../derive/derivation';
import { rowsDocs } from '../derive/publisher';
import type { AverageCurves } from './averageCurves';

interface ManagerInputs {
  managers: readonly Omit<Manager, 'curve'>[];
  tenures: readonly Tenure[];
  curves: AverageCurves;
  settledDate: IsoDate;
}

export async function publishManagers(
  { managers, tenures, curves, settledDate }: ManagerInputs,
  { db, publisher }: DerivationContext,
): Promise<void> {
  const tenuresByManager = groupBy(tenures, (tenure) => tenure.managerId);
  const all = managers.map(({ score, subScores, tenureYears, marketDate, ...lasting }) => {
    const { id } = lasting;
    const own = tenuresByManager.get(id) ?? [];
    const doc: Omit<ManagerDoc, 'curve'> = { ...lasting, settledDate };
    const row: ManagerFiguresRow = { id, score, subScores, tenureYears, marketDate, recentCurve: curves.recent(own) };
    return { path: paths.manager(id), doc, row, own };
  });

  // These go first: a recent curve joins a later settled one, but would leave a gap after an earlier one.
  const versions = new Map(
    all.map(({ path, doc, own }) => [path, versionOf(JSON.stringify(doc) + curves.settledVersion(own))]),
  );
  await publisher.publishVersions(versions, ['managers/'], async (changedPaths) => {
    const changed = all.filter(({ path }) => changedPaths.has(path));
    const settled = await curves.settled(changed.map(({ own }) => own));
    await writeDocs(
      db,
      changed.map(({ path, doc }, place) => [path, { ...doc, curve: settled[place] }]),
    );
  });

  const summaries = managers.map(({ subScores, funds, ...summary }): ManagerSummary => summary);
  await publisher.publish(
    [
      [paths.managers, { packed: packRows(summaries) }],
      ...rowsDocs(
        all.map(({ row }) => row),
        ({ id }) => paths.managerFigures(id),
      ),
    ],
    [paths.managers, 'managerFigures/'],
  );
}
