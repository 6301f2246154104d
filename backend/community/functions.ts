import type { Timestamp } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { z } from 'zod';
import type { Hideable, Post } from '@/core/community/post';
import type { Report } from '@/core/community/report';
import type { Follow } from '@/core/user/follow';
import type { User } from '@/core/user/user';
import { syncClaims } from '../user/claims';
import { deleteAccount, resumeDeletions } from '../user/deletion';
import { guardedCall } from '../common/calls';
import type { Server } from '../common/server';
import { onShanghaiSchedule, onWrite, USUAL_OPTIONS, type FunctionGroup } from '../common/triggers';
import { countFollowers, countLikes, countMembers, countPosts, countReplies } from './counts';
import { runModerationCommand, id, commandSchema } from './commands';
import { notifyOfReply } from './notify';
import { deletePost } from './posts';
import { countReports, dropReports } from './reviews';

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
    deleteAccount: onCall({ ...USUAL_OPTIONS, ...LONG_RUNNING }, ({ auth }) => deleteAccount(server, auth)),
    resumeDeletions: onShanghaiSchedule('*/15 * * * *', () => resumeDeletions(server)),

    onUser: onWrite<User<Timestamp>>('users/{uid}', async ({ params, before, after }) => {
      const isSame = before?.role === after?.role && before?.bannedUntil?.toMillis() === after?.bannedUntil?.toMillis();
      if (before && !isSame) await syncClaims(server, params.uid);
    }),
    onPost: onWrite<Post<Timestamp>>('posts/{id}', async ({ path, before, after }) => {
      const post = after ?? before;
      if (post && before?.status !== after?.status) await countPosts(db, post);
      if (!after) await dropReports(db, path);
    }),
    onReply: onWrite<Hideable>('posts/{postId}/replies/{id}', async ({ path, params, after }) => {
      await countReplies(db, params.postId);
      await notifyOfReply(db, params.postId, params.id);
      if (!after) await dropReports(db, path);
    }),
    onComment: onWrite<Hideable>('liveSessions/{sessionId}/comments/{id}', async ({ path, after }) => {
      if (!after) await dropReports(db, path);
    }),
    onLike: onWrite('users/{uid}/likes/{postId}', ({ params }) => countLikes(db, params.postId)),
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
