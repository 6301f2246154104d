import { Timestamp, type Firestore, type Query } from 'firebase-admin/firestore';
import { fundCodeOfCircle, newFundCircle, type Circle } from '@/core/community/circle';
import { communityPaths } from '@/core/community/paths';
import { hotAtMs, type Post } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import type { Reply } from '@/core/community/reply';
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

export function countReplyLikes(db: Firestore, postId: string, replyId: string): Promise<void> {
  const likes = queryOf(db, bindQuery(communityQueries.likesOfReply, { postId, replyId }));
  return recount<Reply<never>>(communityPaths.reply(postId, replyId), 'likeCount', likes);
}

export async function countReplies(db: Firestore, postId: string): Promise<void> {
  const postPath = communityPaths.post(postId);
  const replies = bindQuery(communityQueries.replies, { status }, postPath);
  const byPlanners = bindQuery(communityQueries.plannerReplies, { status, isByPlanner: true }, postPath);
  await recountOnPost(postId, 'replyCount', queryOf(db, replies));
  await recount<Post<never>>(postPath, 'plannerReplyCount', queryOf(db, byPlanners));
}

export function countMembers(db: Firestore, circleId: string): Promise<void> {
  return recountOnCircle(
    circleId,
    'memberCount',
    queryOf(db, bindQuery(communityQueries.members, { circleIds: circleId })),
  );
}

/** Recounts the posts of a post's author, of its circle, and of each fund's circle that lists it. */
export async function countPosts(
  db: Firestore,
  { circleId, authorId, listedIn = [circleId] }: Pick<Post<never>, 'circleId' | 'authorId' | 'listedIn'>,
): Promise<void> {
  if (fundCodeOfCircle(circleId) === null)
    await recountOnCircle(circleId, 'postCount', queryOf(db, bindQuery(communityQueries.newest, { circleId, status })));
  for (const id of listedIn.filter(fundCodeOfCircle))
    await recountOnCircle(
      id,
      'postCount',
      queryOf(db, bindQuery(communityQueries.newestListedIn, { listedIn: id, status })),
    );
  const authorPosts = queryOf(db, bindQuery(communityQueries.postsOf, { authorId: [authorId], status }));
  await recount<User<never>>(paths.user(authorId), 'postCount', authorPosts);
}

export function countFollowers(db: Firestore, uid: string): Promise<void> {
  const followers = queryOf(db, bindQuery(communityQueries.followers, { targetType: 'user', targetId: uid }));
  return recount<User<never>>(paths.user(uid), 'followerCount', followers);
}
