import { doc, serverTimestamp, Timestamp, writeBatch } from 'firebase/firestore';
import { beforeEach } from 'vitest';
import { quotaPath } from '@/core/community/quota';
import { CIRCLE, postDocs } from '../support/community';
import { firstQuotaStep } from './access';
import { rulesWorld } from './world';

export const NOW = serverTimestamp();
export const minutesAgo = (minutes) => Timestamp.fromMillis(Date.now() - minutes * 60_000);

/** A world with a circle, in which someone else has a visible post and a hidden one. */
export function writingWorld(name) {
  const world = rulesWorld(name);
  beforeEach(() =>
    world.seedAll({
      [`circles/${CIRCLE.id}`]: CIRCLE,
      ...postDocs('theirs', 'other', minutesAgo(5)),
      ...postDocs('hidden', 'other', minutesAgo(5), { status: 'hidden' }),
    }),
  );
  const commit = (docs) => {
    const batch = writeBatch(world.as('owner'));
    for (const [path, data] of Object.entries(docs)) batch.set(doc(world.as('owner'), path), data);
    return batch.commit();
  };
  /** Commits as the owner's first write of that kind. */
  const spend = async (kind, docs) => {
    await world.seed(quotaPath('owner', kind), null);
    return commit({ ...docs, ...firstQuotaStep('owner', kind, Object.keys(docs)[0]) });
  };
  return { ...world, commit, spend };
}
