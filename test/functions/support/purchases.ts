import { randomUUID } from 'node:crypto';
import { newUser } from '@/backend/user/ensureUser';
import { handleStoreNotification, redeemReceipt, sweepStores } from '@/backend/learning/purchases';
import { accountTokenOf } from '@/backend/learning/storeRecords';
import { entitlementPath } from '@/core/learning/purchase';
import { SANDBOX, SANDBOX_ORDERS } from '@/dev/learning/sandboxOrders';
import { COURSE_FIELDS } from '../../support/learning';
import { serverOf } from './clients';

/** An empty database with two users and two paid courses, and the server's side of one store. */
export async function newPurchaseServer(store, verifier) {
  const { db } = serverOf(`demo-purchases-${randomUUID().slice(0, 8)}`);
  const stores = new Map([[store, verifier]]);
  await Promise.all([
    ...['ann', 'bo'].map((uid) => db.doc(`users/${uid}`).set(newUser(uid, uid))),
    ...['one', 'two'].map((id) => db.doc(`courses/${id}`).set({ ...COURSE_FIELDS, id, productId: `course.${id}` })),
  ]);
  return {
    db,
    annToken: await accountTokenOf(db, 'ann'),
    /** The purchase's state, or the reason for refusing it. */
    send: (uid, proof, fields) =>
      redeemReceipt(db, stores, { store, productId: 'course.one', proof, ...fields }, uid).catch(
        (error) => error.details?.reason ?? Promise.reject(error),
      ),
    notify: (notification) => handleStoreNotification(db, stores, store, notification),
    sweep: () => sweepStores(db, stores),
    access: async (uid) => (await db.doc(entitlementPath(uid, 'course.one')).get()).get('state'),
    purchases: async (uid) => (await db.collection(`users/${uid}/purchases`).get()).docs.map((each) => each.data()),
  };
}

/** A receipt that the running functions accept, for a course outside the catalogue. */
export async function sandboxReceipt({ db }) {
  const [id, { productId }] = [randomUUID(), COURSE_FIELDS];
  await db.doc('courses/unlisted').set({ ...COURSE_FIELDS, id: 'unlisted', isPublished: false });
  await db
    .doc(`${SANDBOX_ORDERS}/${id}`)
    .set({ id, shopper: '', productId, accountToken: null, state: 'paid', atMs: Date.now() });
  return { store: SANDBOX, productId, proof: id };
}
