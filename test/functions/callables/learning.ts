import { randomUUID } from 'node:crypto';
import { EDIT_CONTENT } from '@/core/learning/edits';
import { BEGIN_CHECKOUT, ISSUE_ACCOUNT_TOKEN, VERIFY_RECEIPT } from '@/core/learning/purchase';
import { MODERATORS, SIGNED_IN } from '../../rules/support/access';
import { COURSE_FIELDS, SESSION_FIELDS } from '../../support/learning';
import { sandboxReceipt } from '../support/purchases';

export default [
  { call: ISSUE_ACCOUNT_TOKEN, allowed: SIGNED_IN, request: () => null },
  {
    call: BEGIN_CHECKOUT,
    allowed: SIGNED_IN,
    async request({ db }) {
      const course = { ...COURSE_FIELDS, id: 'on-sale', productId: 'course.on_sale' };
      await db.doc(`courses/${course.id}`).set(course);
      return { productId: course.productId };
    },
  },
  { call: VERIFY_RECEIPT, allowed: SIGNED_IN, request: sandboxReceipt },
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
