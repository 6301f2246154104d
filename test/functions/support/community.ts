import { randomUUID } from 'node:crypto';
import { runModerationCommand, commandSchema } from '@/backend/community/commands';
import { countReports } from '@/backend/community/reviews';
import { readDoc } from '@/backend/common/documents';
import { newUser } from '@/backend/user/ensureUser';
import { communityPaths } from '@/core/community/paths';
import { quotaPath } from '@/core/community/quota';
import { newReport } from '@/core/community/report';
import { CIRCLE, PHOTO, postDocs } from '../../support/community';
import { serverOf } from './clients';

/** A database of its own, where no trigger fires, so that a test delivers each event itself. Ann wrote the post `p`. */
export async function newCommunity() {
  const server = serverOf(`demo-${randomUUID()}`);
  const { db } = server;
  const put = (docs) => Promise.all(Object.entries(docs).map(([path, doc]) => db.doc(path).set(doc)));
  await put({
    ...Object.fromEntries(['ann', 'bo', 'cy', 'di', 'ed', 'flo', 'gil'].map((id) => [`users/${id}`, newUser(id, id)])),
    'users/mod': { ...newUser('mod', 'mod'), role: 'moderator' },
    [`circles/${CIRCLE.id}`]: CIRCLE,
    ...postDocs('p', 'ann', new Date(), { photos: [PHOTO] }),
  });
  const all = async (path) => (await db.collection(path).get()).docs.map((doc) => doc.data());
  return {
    ...server,
    put,
    all,
    read: (path) => readDoc(db, path),
    moderate: async (command) => runModerationCommand(server, 'mod', commandSchema.parse(command)),
    outcomesFor: async (uid) => (await all(`users/${uid}/inbox`)).map(({ news }) => news.outcome).sort(),
    async report(targetPath, ...reporters) {
      for (const uid of reporters) {
        const lastPath = communityPaths.report(uid, targetPath);
        const report = newReport(uid, targetPath, { reason: 'spam', note: '' }, new Date());
        await put({ [lastPath]: report, [quotaPath(uid, 'reports')]: { count: 1, lastPath, times: {} } });
        await countReports(db, targetPath);
      }
    },
  };
}

/** Every document in a database, by path, those under a missing parent too. */
export async function everythingIn(parent) {
  const collections = await parent.listCollections();
  const refs = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  const found = await Promise.all(
    refs.map(async (ref) => {
      const doc = (await ref.get()).data();
      return { ...(doc && { [ref.path]: doc }), ...(await everythingIn(ref)) };
    }),
  );
  return Object.assign({}, ...found);
}
