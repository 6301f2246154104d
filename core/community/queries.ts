import type { QueryShape } from '../common/documents/queryShape';
import { MODERATION_LOG } from './log';

const NEWEST = { createdAt: 'desc' } as const;
const IN_CIRCLE = { collection: 'posts', where: { circleId: '==', status: '==' } } as const;
const LISTED_IN = { collection: 'posts', where: { listedIn: 'array-contains', status: '==' } } as const;
const BY_SEARCH_KEY = { searchKey: 'asc' } as const;

export const communityQueries = {
  popularCircles: { collection: 'circles', where: { isClosed: '==' }, order: { memberCount: 'desc' } },
  newest: { ...IN_CIRCLE, order: { pinned: 'desc', ...NEWEST } },
  hot: { ...IN_CIRCLE, order: { pinned: 'desc', hotAt: 'desc' } },
  pinnedIn: { collection: 'posts', where: { circleId: '==', status: '==', pinned: '==' }, order: NEWEST },
  newestListedIn: { ...LISTED_IN, order: NEWEST },
  hotListedIn: { ...LISTED_IN, order: { hotAt: 'desc' } },
  hotEverywhere: { collection: 'posts', where: { status: '==' }, order: { hotAt: 'desc' } },
  featured: { collection: 'posts', where: { status: '==', isFeatured: '==' }, order: NEWEST },
  postsByTitle: { collection: 'posts', where: { status: '==', searchKey: 'startsWith' }, order: BY_SEARCH_KEY },
  postsOfPortfolios: { collection: 'posts', where: { 'evidence.ownerId': '==' } },
  portfolioEventsOf: { collection: 'portfolioEvents', where: { authorId: 'in' }, order: NEWEST },
  postsOf: { collection: 'posts', where: { authorId: 'in', status: '==' }, order: NEWEST },
  allPostsOf: { collection: 'posts', where: { authorId: '==' }, order: NEWEST },
  replies: { collection: 'replies', where: { status: '==' }, order: NEWEST },
  threads: { collection: 'replies', where: { status: '==' }, order: { threadAt: 'desc', createdAt: 'asc' } },
  thread: { collection: 'replies', where: { status: '==', threadAt: '==' }, order: { createdAt: 'asc' } },
  plannerReplies: { collection: 'replies', where: { status: '==', isByPlanner: '==' } },
  repliesOf: { collection: 'replies', isGroup: true, where: { authorId: '==' } },
  likesAmong: { collection: 'likes', where: { postId: 'in' } },
  likesOf: { collection: 'likes', isGroup: true, where: { postId: '==' } },
  replyLikesAmong: { collection: 'replyLikes', where: { postId: '==', replyId: 'in' } },
  likesOfReply: { collection: 'replyLikes', isGroup: true, where: { postId: '==', replyId: '==' } },
  replyLikesUnder: { collection: 'replyLikes', isGroup: true, where: { postId: '==' } },
  noticesAboutPost: { collection: 'inbox', isGroup: true, where: { 'news.postId': '==' } },
  noticesWithId: { collection: 'inbox', isGroup: true, where: { id: '==' } },
  savedLists: { collection: 'lists', isGroup: true, where: { postIds: 'array-contains' } },
  members: { collection: 'lists', isGroup: true, where: { circleIds: 'array-contains' } },
  blockers: { collection: 'lists', isGroup: true, where: { userIds: 'array-contains' } },
  followingLists: { collection: 'lists', isGroup: true, where: { followedIds: 'array-contains' } },
  followers: { collection: 'follows', isGroup: true, where: { targetType: '==', targetId: '==' } },
  reportsOn: { collection: 'reports', isGroup: true, where: { targetPath: '==' } },
  reportsInState: { collection: 'reports', isGroup: true, where: { targetPath: '==', state: '==' } },
  reportsBy: { collection: 'reports', where: { state: '==' } },
  reviews: { collection: 'reviews', where: { state: '==' }, order: { openCount: 'desc', at: 'desc' } },
  applications: { collection: 'applications', where: { state: '==' }, order: { createdAt: 'asc' } },
  bans: { collection: 'bans', where: { until: '>' }, order: { until: 'asc' } },
  inRole: { collection: 'users', where: { role: '==' } },
  planners: { collection: 'users', where: { deleted: '==', role: '==' }, order: { followerCount: 'desc' } },
  peopleByName: { collection: 'users', where: { deleted: '==', searchKey: 'startsWith' }, order: BY_SEARCH_KEY },
  namesReservedBy: { collection: 'reservedNames', where: { userId: '==' } },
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
