import { FieldValue, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { bindQuery, DOC_ID } from '@/core/common/documents/queryShape';
import { fundCodeOfCircle } from '@/core/community/circle';
import { communityPaths } from '@/core/community/paths';
import { missingThreadOf, type Reply } from '@/core/community/reply';
import { searchKeyOf } from '@/core/community/text';
import { blockedWordsOf } from '@/core/community/words';
import type { Follow } from '@/core/user/follow';
import { readDoc } from '../common/documents';
import { batchesOf, queryOf } from '../common/queries';
import { countPosts } from './counts';
import { listPost } from './listing';
import { indexPerson, updateCommentBadges } from './people';
import { copyLogEntry } from './portfolioEvents';

const PROGRESS_PATH = 'jobs/communityUpgrade';
const DONE = 'done';

/** For each collection, the path of the last document that was upgraded, or `DONE`. */
type Progress = Partial<Record<string, string>>;

/** What each document of a collection needs if 0.2.1 stored it. Each step is safe to repeat, and on a newer document. */
const STEPS: Record<string, (db: Firestore, doc: QueryDocumentSnapshot) => Promise<unknown>> = {
  async replies(_, doc) {
    const thread = missingThreadOf(doc.data() as Reply<unknown>);
    if (thread) await doc.ref.update(thread);
  },
  async posts(db, doc) {
    const post = await listPost(db, doc.id);
    if (post?.listedIn?.some(fundCodeOfCircle)) await countPosts(db, post);
  },
  follows: (db, { ref }) =>
    db.runTransaction(async (transaction) => {
      const follow = (await transaction.get(ref)).data() as Follow<unknown> | undefined;
      if (follow?.targetType !== 'user') return;
      const list = db.doc(communityPaths.following(follow.userId));
      transaction.set(list, { followedIds: FieldValue.arrayUnion(follow.targetId) }, { merge: true });
    }),
  async users(db, doc) {
    await indexPerson(db, doc.id);
    if (doc.get('role') !== 'investor') await updateCommentBadges(db, doc.id);
  },
  rebalances: (db, { ref }) => copyLogEntry(db, ref.path),
  courses: (_, doc) => doc.ref.update({ searchKey: searchKeyOf(doc.get('title') as string) }),
  async directories(_, doc) {
    if (doc.ref.path === communityPaths.blockedWords) await doc.ref.set(blockedWordsOf(doc.get('words') as string[]));
  },
};

/** Gives what 0.2.1 stored the fields that today's queries need. It resumes if cut off, and once done costs one read. */
export async function upgradeCommunity(db: Firestore): Promise<void> {
  const progress = (await readDoc<Progress>(db, PROGRESS_PATH)) ?? {};
  for (const [collection, upgrade] of Object.entries(STEPS)) {
    const lastPath = progress[collection];
    if (lastPath === DONE) continue;
    const saveProgress = (mark: string): Promise<unknown> =>
      db.doc(PROGRESS_PATH).set({ [collection]: mark }, { merge: true });
    const all = queryOf(db, bindQuery({ collection, isGroup: true, order: { [DOC_ID]: 'asc' } }, {}));
    for await (const docs of batchesOf(lastPath ? all.startAfter(db.doc(lastPath)) : all)) {
      // One at a time, because neighbouring documents often change the same circle or list.
      for (const doc of docs) await upgrade(db, doc);
      await saveProgress(docs[docs.length - 1].ref.path);
    }
    await saveProgress(DONE);
  }
}
