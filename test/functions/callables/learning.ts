import { randomUUID } from 'node:crypto';
import { EDIT_CONTENT } from '@/core/learning/edits';
import { ISSUE_ACCOUNT_TOKEN, VERIFY_RECEIPT } from '@/core/learning/purchase';
import { SANDBOX, SANDBOX_ORDERS } from '@/dev/learning/sandboxOrders';
import { MODERATORS, SIGNED_IN } from '../../rules/access';
import { COURSE_FIELDS, SESSION_FIELDS } from '../../support/learning';

export default [
  { call: ISSUE_ACCOUNT_TOKEN, allowed: SIGNED_IN, request: () => null },
  {
    call: VERIFY_RECEIPT,
    allowed: SIGNED_IN,
    async request({ db }) {
      const [id, { productId }] = [randomUUID(), COURSE_FIELDS];
      await db.doc('courses/unlisted').set({ ...COURSE_FIELDS, id: 'unlisted', isPublished: false });
      await db
        .doc(`${SANDBOX_ORDERS}/${id}`)
        .set({ id, shopper: '', productId, accountToken: null, state: 'paid', atMs: Date.now() });
      return { store: SANDBOX, productId, proof: id };
    },
  },
  {
    call: EDIT_CONTENT,
    allowed: MODERATORS,
    request: () => ({
      action: 'saveSession',
      id: randomUUID(),
      seenRevision: 0,
      fields: { ...SESSION_FIELDS, isPublished: false },
    }),
  },
];
