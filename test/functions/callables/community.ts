import { randomUUID } from 'node:crypto';
import { DELETE_POST, MODERATE } from '@/core/community/moderation';
import { DELETE_ACCOUNT, ENSURE_USER } from '@/core/user/user';
import { MODERATORS, OWNER, SIGNED_IN } from '../../rules/support/access';
import { postOf } from '../../support/community';

export default [
  { call: { name: ENSURE_USER }, allowed: SIGNED_IN, request: () => ({ displayName: null }) },
  // It names no account, so each deletes only their own, and a deleted user finishes theirs.
  { call: DELETE_ACCOUNT, allowed: [...SIGNED_IN, 'deleted'], request: () => null },
  { call: MODERATE, allowed: MODERATORS, request: (_, userId) => ({ action: 'unban', userId }) },
  {
    call: DELETE_POST,
    allowed: OWNER,
    async request({ db }, uid) {
      const postId = randomUUID();
      await db.doc(`posts/${postId}`).set(postOf(postId, uid, new Date()));
      return { postId };
    },
  },
];
