import { groupBy } from '@/core/common/collections/groupBy';
import { isoDate } from '@/core/common/dates';
import { packRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import type { ManagerSummary, ScoredManager } from '@/core/funds/managers/manager';
import type { Tenure } from '@/core/funds/managers/managerCurve';
import type { ManagerDoc, ManagerFiguresRow } from '@/core/funds/managers/managerDocs';
import { tenureReturnsOf, type TenureRecord } from '@/core/funds/managers/tenureReturns';
import { versionOf } from '../../common/hashes';
import { writeDocs } from '../../common/writeDocs';
import type { DerivationContext } from '../derive/derivation';
import { rowsDocs } from '../derive/publisher';
import type { AverageCurves } from './averageCurves';
import type { MeasuringInputs } from './measuredFunds';

interface ManagerInputs extends Pick<MeasuringInputs, 'calendar' | 'settledDay'> {
  managers: readonly ScoredManager[];
  tenures: readonly Tenure[];
  curves: AverageCurves;
  records: ReadonlyMap<string, TenureRecord>;
}

export async function publishManagers(
  { managers, tenures, curves, records, calendar, settledDay }: ManagerInputs,
  { db, publisher }: DerivationContext,
): Promise<void> {
  const tenuresByManager = groupBy(tenures, (tenure) => tenure.managerId);
  const all = managers.map(({ score, subScores, tenureYears, sizeBn, marketDate, ...lasting }) => {
    const { id } = lasting;
    const own = tenuresByManager.get(id) ?? [];
    const doc: Omit<ManagerDoc, 'curve'> = { ...lasting, settledDate: isoDate(settledDay) };
    const returns = { tenureReturns: tenureReturnsOf(own, records, calendar), recentCurve: curves.recent(own) };
    const row: ManagerFiguresRow = { id, score, subScores, tenureYears, sizeBn, marketDate, ...returns };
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

  const summaries = managers.map(({ subScores, sizeBn, funds, ...summary }): ManagerSummary => summary);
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
