import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { newUser } from '@/backend/user/ensureUser';
import { CIRCLE, postDocs } from '../../support/community';

const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, randomUUID());

export const auth = getAuth(app);
export const db = getFirestore(app);

/** An account made past the sign-up form, for journeys that are about something else. */
export async function newLogin(displayName) {
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { uid } = await auth.createUser(login);
  await auth.setCustomUserClaims(uid, { role: 'investor' });
  await db.doc(`users/${uid}`).set(newUser(uid, displayName));
  return { ...login, uid };
}

/** A circle that no other journey touches. */
export async function ownCircle() {
  const id = randomUUID();
  await db.doc(`circles/${id}`).set({ ...CIRCLE, id });
  return {
    id,
    posts: async () => (await db.collection('posts').where('circleId', '==', id).get()).docs.map((doc) => doc.data()),
    async add(authorId, fields, createdAt = new Date()) {
      const postId = randomUUID();
      const docs = postDocs(postId, authorId, createdAt, { circleId: id, ...fields });
      await Promise.all(Object.entries(docs).map(([path, doc]) => db.doc(path).set(doc)));
      return postId;
    },
  };
}
