import { Timestamp, type Firestore, type Query } from 'firebase-admin/firestore';
import { fundCodeOfCircle, newFundCircle, type Circle } from '@/core/community/circle';
import { communityPaths } from '@/core/community/paths';
import { hotAtMs, type Post } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import type { Fund } from '@/core/funds/fund';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import type { User } from '@/core/user/user';
import { queryOf } from '../common/queries';
import { recount } from '../common/recount';

const status = 'visible';

function recountOnPost(postId: string, field: 'likeCount' | 'replyCount', query: Query): Promise<void> {
  return recount<Post<Timestamp>>(communityPaths.post(postId), field, query, (post) => ({
    hotAt: Timestamp.fromMillis(hotAtMs(post.createdAt.toMillis(), post)),
  }));
}

async function recountOnCircle(circleId: string, field: 'memberCount' | 'postCount', query: Query): Promise<void> {
  const [db, path, fundCode] = [query.firestore, communityPaths.circle(circleId), fundCodeOfCircle(circleId)];
  if (fundCode) {
    await db.runTransaction(async (transaction) => {
      const [circle, fund] = await transaction.getAll(db.doc(path), db.doc(paths.fund(fundCode)));
      if (!circle.exists && fund.exists) transaction.create(circle.ref, newFundCircle(fund.data() as Fund));
    });
  }
  await recount<Circle>(path, field, query);
}

export function countLikes(db: Firestore, postId: string): Promise<void> {
  return recountOnPost(postId, 'likeCount', queryOf(db, bindQuery(communityQueries.likesOf, { postId })));
}

export function countReplies(db: Firestore, postId: string): Promise<void> {
  const replies = bindQuery(communityQueries.replies, { status }, communityPaths.post(postId));
  return recountOnPost(postId, 'replyCount', queryOf(db, replies));
}

export function countMembers(db: Firestore, circleId: string): Promise<void> {
  return recountOnCircle(
    circleId,
    'memberCount',
    queryOf(db, bindQuery(communityQueries.members, { circleIds: circleId })),
  );
}

export async function countPosts(db: Firestore, post: Pick<Post<never>, 'circleId' | 'authorId'>): Promise<void> {
  const { circleId, authorId } = post;
  await recountOnCircle(circleId, 'postCount', queryOf(db, bindQuery(communityQueries.newest, { circleId, status })));
  const authorPosts = queryOf(db, bindQuery(communityQueries.postsOf, { authorId: [authorId], status }));
  await recount<User<never>>(paths.user(authorId), 'postCount', authorPosts);
}

export function countFollowers(db: Firestore, uid: string): Promise<void> {
  const followers = queryOf(db, bindQuery(communityQueries.followers, { targetType: 'user', targetId: uid }));
  return recount<User<never>>(paths.user(uid), 'followerCount', followers);
}
