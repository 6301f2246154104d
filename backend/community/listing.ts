import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { fundCodeOfCircle, type Circle } from '@/core/community/circle';
import { listIdsOf } from '@/core/community/listing';
import { communityPaths } from '@/core/community/paths';
import type { Post } from '@/core/community/post';
import { searchKeyOf } from '@/core/community/text';
import { readDocs } from '../common/documents';

/** Lists a post under the funds and managers that it is about, and makes its title searchable. Returns the post. */
export function listPost(db: Firestore, postId: string): Promise<Post<Timestamp> | undefined> {
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(db.doc(communityPaths.post(postId)));
    const post = stored.data() as Post<Timestamp> | undefined;
    if (!post) return undefined;
    const [ownCircleId, ...otherIds] = listIdsOf(post);
    // A tag must not be a way to post in a closed circle.
    const circles = await readDocs<Circle>(db, otherIds.filter(fundCodeOfCircle).map(communityPaths.circle));
    const isOpen = (id: string): boolean => !circles.some((circle) => circle?.id === id && circle.isClosed);
    const fields = { listedIn: [ownCircleId, ...otherIds.filter(isOpen)], searchKey: searchKeyOf(post.title ?? '') };
    transaction.update(stored.ref, fields);
    return { ...post, ...fields };
  });
}
