import type { QueryShape } from '../common/documents/queryShape';
import { MODERATION_LOG } from './log';

const NEWEST = { createdAt: 'desc' } as const;
const IN_CIRCLE = { collection: 'posts', where: { circleId: '==', status: '==' } } as const;

export const communityQueries = {
  popularCircles: { collection: 'circles', where: { isClosed: '==' }, order: { memberCount: 'desc' } },
  newest: { ...IN_CIRCLE, order: { pinned: 'desc', ...NEWEST } },
  hot: { ...IN_CIRCLE, order: { pinned: 'desc', hotAt: 'desc' } },
  postsOf: { collection: 'posts', where: { authorId: 'in', status: '==' }, order: NEWEST },
  allPostsOf: { collection: 'posts', where: { authorId: '==' }, order: NEWEST },
  replies: { collection: 'replies', where: { status: '==' }, order: NEWEST },
  repliesOf: { collection: 'replies', isGroup: true, where: { authorId: '==' } },
  likesAmong: { collection: 'likes', where: { postId: 'in' } },
  likesOf: { collection: 'likes', isGroup: true, where: { postId: '==' } },
  members: { collection: 'lists', isGroup: true, where: { circleIds: 'array-contains' } },
  blockers: { collection: 'lists', isGroup: true, where: { userIds: 'array-contains' } },
  followingLists: { collection: 'lists', isGroup: true, where: { followedIds: 'array-contains' } },
  followers: { collection: 'follows', isGroup: true, where: { targetType: '==', targetId: '==' } },
  reportsOn: { collection: 'reports', isGroup: true, where: { targetPath: '==' } },
  reportsInState: { collection: 'reports', isGroup: true, where: { targetPath: '==', state: '==' } },
  reviews: { collection: 'reviews', where: { state: '==' }, order: { openCount: 'desc', at: 'desc' } },
  applications: { collection: 'applications', where: { state: '==' }, order: { createdAt: 'asc' } },
  bans: { collection: 'bans', where: { until: '>' }, order: { until: 'asc' } },
  inRole: { collection: 'users', where: { role: '==' } },
  unfinishedDeletions: { collection: 'users', where: { isErasing: '==' } },
  log: { collection: MODERATION_LOG, order: { at: 'desc' } },
  loggedBy: { collection: MODERATION_LOG, where: { moderatorId: '==' } },
  loggedAbout: { collection: MODERATION_LOG, where: { subjectId: '==' } },
} satisfies Record<string, QueryShape>;

export const communityUnindexed = {
  users: ['avatarUrl', 'bio'],
  posts: ['*'],
  images: ['*'],
  replies: ['*'],
  directories: ['*'],
  quotas: ['*'],
  reviews: ['*'],
  applications: ['*'],
};
