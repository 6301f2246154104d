import { serverTimestamp } from 'firebase/firestore';
import { quotaPath } from '@/core/community/quota';

/** The banned and the deleted user act on their own document, and everyone else on the owner's. */
export const EVERYONE = ['guest', 'owner', 'other', 'banned', 'deleted', 'moderator', 'demoted'];
export const SIGNED_IN = ['owner', 'other', 'banned', 'moderator', 'demoted'];
export const OWNER = ['owner'];
export const READING_OWNERS = ['owner', 'banned'];
export const MODERATORS = ['moderator'];

/** The first step of a quota, to commit beside the document that it pays for. */
export const firstQuotaStep = (uid, kind, path) => ({
  [quotaPath(uid, kind)]: { count: 1, lastPath: path, times: { 0: serverTimestamp() } },
});
