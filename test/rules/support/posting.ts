import { doc, serverTimestamp, Timestamp, writeBatch } from 'firebase/firestore';
import { beforeEach } from 'vitest';
import { CIRCLE, postDocs } from '../../support/community';
import { rulesDatabase } from './database';

export const NOW = serverTimestamp();
export const minutesAgo = (minutes) => Timestamp.fromMillis(Date.now() - minutes * 60_000);

/** A database with a circle, in which someone else has a visible post and a hidden one. */
export function postingDatabase() {
  const database = rulesDatabase();
  beforeEach(() =>
    database.seedAll({
      [`circles/${CIRCLE.id}`]: CIRCLE,
      ...postDocs('theirs', 'other', minutesAgo(5)),
      ...postDocs('hidden', 'other', minutesAgo(5), { status: 'hidden' }),
    }),
  );
  const commit = (docs) => {
    const batch = writeBatch(database.as('owner'));
    for (const [path, data] of Object.entries(docs)) batch.set(doc(database.as('owner'), path), data);
    return batch.commit();
  };
  const commitWithQuota = (kind, docs) => database.writeWithQuota('owner', kind, docs);
  return { ...database, commit, commitWithQuota };
}
