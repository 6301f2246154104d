import type { Timestamp } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { z } from 'zod';
import type { Hideable, Post } from '@/core/community/post';
import type { ReplyLike } from '@/core/community/reply';
import type { Report } from '@/core/community/report';
import type { Follow } from '@/core/user/follow';
import type { User } from '@/core/user/user';
import { syncClaims } from '../user/claims';
import { deleteAccount, resumeDeletions } from '../user/deletion';
import { guardedCall } from '../common/calls';
import type { Server } from '../common/server';
import { onShanghaiSchedule, onWrite, DEFAULT_FUNCTION_OPTIONS, type FunctionGroup } from '../common/triggers';
import { countFollowers, countLikes, countMembers, countPosts, countReplies, countReplyLikes } from './counts';
import { runModerationCommand, id, commandSchema } from './commands';
import { addCard } from './evidence';
import { listPost } from './listing';
import { notifyOfReply } from './notify';
import { indexPerson, updateCommentBadges } from './people';
import { copyLogEntry } from './portfolioEvents';
import { deletePost } from './posts';
import { dropReplyLikes, markPlannerReply } from './replies';
import { countReports, dropReports } from './reviews';
import { upgradeCommunity } from './upgrade';

const LONG_RUNNING = { timeoutSeconds: 540 };

export function communityFunctions(server: Server): FunctionGroup {
  const { db } = server;
  return {
    moderate: guardedCall(server, { access: 'moderator', schema: commandSchema }, (command, caller) =>
      runModerationCommand(server, caller.id, command),
    ),
    deletePost: guardedCall(
      server,
      { access: 'writer', schema: z.object({ postId: id }), ...LONG_RUNNING },
      ({ postId }, caller) => deletePost(db, caller.id, postId),
    ),
    deleteAccount: onCall({ ...DEFAULT_FUNCTION_OPTIONS, ...LONG_RUNNING }, ({ auth }) => deleteAccount(server, auth)),
    resumeDeletions: onShanghaiSchedule('*/15 * * * *', () => resumeDeletions(server)),
    upgrade: onShanghaiSchedule('*/5 * * * *', () => upgradeCommunity(db), { concurrency: 1 }),

    onUser: onWrite<User<Timestamp>>('users/{uid}', async ({ params, before, after }) => {
      const isSame = before?.role === after?.role && before?.bannedUntil?.toMillis() === after?.bannedUntil?.toMillis();
      if (before && !isSame) await syncClaims(server, params.uid);
      const [isRenamed, hasNewRole] = [before?.displayName !== after?.displayName, before?.role !== after?.role];
      if (isRenamed || hasNewRole) await indexPerson(db, params.uid, { isRenamed: !!before && isRenamed });
      if (before && hasNewRole) await updateCommentBadges(db, params.uid);
    }),
    onPost: onWrite<Post<Timestamp>>('posts/{id}', async ({ path, params, before, after }) => {
      if (!before && after) await addCard(db, after);
      const post = before ? (after ?? before) : await listPost(db, params.id);
      if (post && before?.status !== after?.status) await countPosts(db, post);
      if (!after) await dropReports(db, path);
    }),
    onReply: onWrite<Hideable>('posts/{postId}/replies/{id}', async ({ path, params, before, after }) => {
      if (before?.status === after?.status) return;
      if (!before) await markPlannerReply(db, params.postId, params.id);
      await countReplies(db, params.postId);
      await notifyOfReply(db, params.postId, params.id);
      if (!after) await Promise.all([dropReports(db, path), dropReplyLikes(db, params.postId, params.id)]);
    }),
    onComment: onWrite<Hideable>('liveSessions/{sessionId}/comments/{id}', async ({ path, after }) => {
      if (!after) await dropReports(db, path);
    }),
    onLike: onWrite('users/{uid}/likes/{postId}', ({ params }) => countLikes(db, params.postId)),
    onReplyLike: onWrite<ReplyLike<Timestamp>>('users/{uid}/replyLikes/{id}', async ({ before, after = before }) => {
      if (after) await countReplyLikes(db, after.postId, after.replyId);
    }),
    onLogEntry: onWrite('users/{uid}/portfolios/{id}/rebalances/{seq}', ({ path }) => copyLogEntry(db, path)),
    onReport: onWrite<Report<Timestamp>>('users/{uid}/reports/{id}', async ({ before, after = before }) => {
      if (after) await countReports(db, after.targetPath);
    }),
    onFollow: onWrite<Follow<Timestamp>>('users/{uid}/follows/{id}', async ({ before, after = before }) => {
      if (after?.targetType === 'user') await countFollowers(db, after.targetId);
    }),
    onMemberships: onWrite<{ circleIds: string[] }>('users/{uid}/lists/memberships', async ({ before, after }) => {
      const [was, now] = [before?.circleIds ?? [], after?.circleIds ?? []];
      for (const circleId of new Set([...was, ...now]))
        if (was.includes(circleId) !== now.includes(circleId)) await countMembers(db, circleId);
    }),
  };
}
