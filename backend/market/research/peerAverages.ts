import { isoDate } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import type { TenureRecord } from '@/core/funds/managers/tenureReturns';
import { peerGroupId, type PeerAverageDoc, type PeerGroup } from '@/core/funds/scores/peers';
import { joinCurves } from '@/core/market/joinCurves';
import { unpackCurve } from '@/core/market/packedCurve';
import { readDocs } from '../../common/documents';
import { writeDocs } from '../../common/writeDocs';
import type { DerivationContext } from '../derive/derivation';
import type { AverageCurves } from './averageCurves';

const WHOLE_LIFE = { from: isoDate(0), to: null };

/** Publishes each group's average. Returns, by fund code, what that fund's tenures are judged by. */
export async function publishPeerAverages(
  groups: readonly PeerGroup[],
  curves: AverageCurves,
  { db, publisher }: DerivationContext,
): Promise<Map<string, TenureRecord>> {
  const all = groups.map((group) => {
    // A fund that is alone in its type would only be compared with itself.
    const peers = group.peers.length > 1 ? group.peers : [];
    const members = peers.map(({ facts }) => ({ fundCode: facts.code, ...WHOLE_LIFE }));
    const id = peerGroupId(group);
    return {
      id,
      funds: group.funds,
      members,
      settledPath: paths.peerAverage(id, 'settled'),
      recent: curves.recent(members),
    };
  });

  // These go first: a recent part joins a later settled one, but would leave a gap after an earlier one.
  const versions = new Map(all.map(({ settledPath, members }) => [settledPath, curves.settledVersion(members)]));
  await publisher.publishVersions(versions, [paths.peerAverage('', 'settled')], async (changedPaths) => {
    const changed = all.filter(({ settledPath }) => changedPaths.has(settledPath));
    const parts = await curves.settled(changed.map(({ members }) => members));
    await writeDocs(
      db,
      changed.map(({ settledPath }, place) => [settledPath, { curve: parts[place] }]),
    );
  });
  await publisher.publish(
    all.map(({ id, recent }) => [paths.peerAverage(id, 'recent'), { curve: recent }]),
    [paths.peerAverage('', 'recent')],
  );

  const settledDocs = await readDocs<PeerAverageDoc>(db, [...versions.keys()]);
  return new Map(
    all.flatMap(({ id, funds, recent }, place) => {
      const settled = settledDocs[place];
      if (!settled) throw new Error(`The average of ${id} is missing.`);
      const peerAverage = joinCurves(unpackCurve(settled.curve), unpackCurve(recent));
      return funds.map(({ facts, tenureSpans }) => [facts.code, { spans: tenureSpans, peerAverage }] as const);
    }),
  );
}
