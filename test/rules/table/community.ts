import { communityPaths as at } from '@/core/community/paths';
import { quotaPath } from '@/core/community/quota';
import { newReport } from '@/core/community/report';
import { blockedWordsOf } from '@/core/community/words';
import { followPath } from '@/core/user/follow';
import { reservedNamePath } from '@/core/user/reservedNames';
import { paths } from '@/core/common/documents/paths';
import { CIRCLE, PHOTO, postOf, replyOf } from '../../support/community';
import { EVERYONE, firstQuotaStep, MODERATORS, OWNER, READING_OWNERS, SIGNED_IN } from '../support/access';

const OWNERS_AND_STAFF = [...READING_OWNERS, ...MODERATORS];
const HIDDEN = { status: 'hidden' };
const circle = () => ({ [at.circle(CIRCLE.id)]: CIRCLE });
const post = (fields) => (uid, now) => ({ 'posts/p': postOf('p', uid, now, fields) });
const visibleOnly = () => [['status', '==', 'visible']];
const stranger = () => ({ 'users/stranger': { id: 'stranger', deleted: false } });
const ownList = { get: READING_OWNERS, create: OWNER, update: OWNER };

export default [
  {
    path: () => paths.user('stranger'),
    when: "(one's own is in users.test.ts)",
    doc: () => ({ id: 'stranger', displayName: 'Stranger', avatarUrl: null, bannedUntil: null, deleted: false }),
    get: EVERYONE,
    list: MODERATORS,
  },
  {
    path: () => paths.user('stranger'),
    when: 'in a search, which leaves out closed accounts',
    doc: () => stranger()['users/stranger'],
    where: () => [['deleted', '==', false]],
    get: EVERYONE,
    list: EVERYONE,
  },
  { path: () => reservedNamePath('Zhou Heng'), doc: (userId) => ({ userId }), get: SIGNED_IN },
  {
    path: (uid) => at.portfolioEvent(`${uid}~mix~0`),
    doc: (authorId, createdAt) => ({ authorId, createdAt }),
    list: EVERYONE,
  },
  { path: () => at.circle(CIRCLE.id), doc: () => CIRCLE, get: EVERYONE, list: EVERYONE },
  { path: () => at.topics, doc: () => ({ topics: [] }), get: EVERYONE },
  { path: () => at.blockedWords, doc: () => blockedWordsOf(['scam']), get: SIGNED_IN },
  {
    path: () => 'posts/p',
    doc: (uid, now) => postOf('p', uid, now),
    given: circle,
    beside: (uid) => firstQuotaStep(uid, 'posts', 'posts/p'),
    change: (_, now) => ({ corrections: { 0: { text: 'A correction', at: now } } }),
    where: visibleOnly,
    get: EVERYONE,
    list: EVERYONE,
    create: OWNER,
    update: OWNER,
  },
  {
    path: () => 'posts/hidden',
    doc: (uid, now) => postOf('hidden', uid, now, HIDDEN),
    given: circle,
    beside: (uid) => firstQuotaStep(uid, 'posts', 'posts/hidden'),
    change: () => ({ status: 'visible' }),
    where: (uid) => [['authorId', '==', uid]],
    get: OWNERS_AND_STAFF,
    list: OWNERS_AND_STAFF,
  },
  { path: () => at.image('p', 0), doc: () => ({ jpeg: PHOTO.full }), given: post({ photos: [PHOTO] }), get: EVERYONE },
  {
    path: () => at.thumbnails('p'),
    when: 'of a hidden post',
    doc: () => ({ jpegs: [PHOTO.thumbnail] }),
    given: post({ ...HIDDEN, photos: [PHOTO] }),
    get: OWNERS_AND_STAFF,
  },
  {
    path: () => at.reply('p', 'r'),
    doc: (uid, now) => replyOf('p', 'r', uid, now),
    given: post(),
    beside: (uid) => firstQuotaStep(uid, 'replies', at.reply('p', 'r')),
    where: visibleOnly,
    get: EVERYONE,
    list: EVERYONE,
    create: OWNER,
    remove: OWNER,
  },
  {
    path: () => at.reply('p', 'r'),
    when: 'of a hidden post',
    doc: (uid, now) => replyOf('p', 'r', uid, now),
    given: post(HIDDEN),
    beside: (uid) => firstQuotaStep(uid, 'replies', at.reply('p', 'r')),
    where: visibleOnly,
    get: OWNERS_AND_STAFF,
    list: OWNERS_AND_STAFF,
    remove: OWNER,
  },
  {
    path: () => at.reply('p', 'hidden'),
    doc: (uid, now) => replyOf('p', 'hidden', uid, now, HIDDEN),
    given: post(),
    get: OWNERS_AND_STAFF,
    list: MODERATORS,
    remove: OWNER,
  },
  {
    path: (uid) => at.like(uid, 'p'),
    quota: 'likes',
    doc: (_, now) => ({ postId: 'p', at: now }),
    given: post(),
    list: READING_OWNERS,
    create: OWNER,
    update: OWNER,
    remove: OWNER,
  },
  {
    path: (uid) => at.replyLike(uid, 'p', 'r'),
    quota: 'likes',
    doc: (_, now) => ({ postId: 'p', replyId: 'r', at: now }),
    given: (uid, now) => ({ ...post()(uid, now), [at.reply('p', 'r')]: replyOf('p', 'r', uid, now) }),
    list: READING_OWNERS,
    create: OWNER,
    update: OWNER,
    remove: OWNER,
  },
  { path: at.saved, doc: () => ({ postIds: ['p'] }), ...ownList },
  { path: at.memberships, doc: () => ({ circleIds: [CIRCLE.id] }), given: circle, quota: 'memberships', ...ownList },
  { path: at.following, doc: () => ({ followedIds: ['stranger'] }), ...ownList },
  { path: at.blocks, doc: () => ({ userIds: ['stranger'] }), given: stranger, quota: 'blocks', ...ownList },
  {
    path: (uid) => followPath(uid, 'user', 'stranger'),
    doc: (userId, createdAt) => ({ userId, targetType: 'user', targetId: 'stranger', createdAt }),
    given: (uid) => ({ ...stranger(), [at.following(uid)]: { followedIds: ['stranger'] } }),
    quota: 'follows',
    get: READING_OWNERS,
    list: READING_OWNERS,
    create: OWNER,
    remove: OWNER,
  },
  {
    path: (uid) => quotaPath(uid, 'posts'),
    doc: (_, now) => ({ count: 1, lastPath: 'posts/p', times: { 0: now } }),
    change: (_, now) => ({ count: 2, 'times.1': now }),
    ...ownList,
  },
  {
    path: (uid) => at.report(uid, 'users/stranger'),
    doc: (uid, now) => newReport(uid, 'users/stranger', { reason: 'spam', note: '' }, now),
    given: stranger,
    beside: (uid) => firstQuotaStep(uid, 'reports', at.report(uid, 'users/stranger')),
    change: () => ({ state: 'resolved' }),
    get: OWNERS_AND_STAFF,
    create: OWNER,
  },
  {
    path: at.application,
    quota: 'applications',
    doc: (userId, createdAt) => ({
      userId,
      statement: 'A certified planner since 2015.',
      state: 'pending',
      reason: '',
      createdAt,
    }),
    get: OWNERS_AND_STAFF,
    list: MODERATORS,
    create: OWNER,
    update: OWNER,
  },
  {
    path: at.ban,
    doc: (userId, until) => ({ userId, reason: 'Spam', until }),
    get: OWNERS_AND_STAFF,
    list: MODERATORS,
  },
  { path: (uid) => at.review(paths.user(uid)), doc: (uid) => ({ targetPath: paths.user(uid) }), list: MODERATORS },
  { path: () => 'moderationLog/one', doc: (uid) => ({ moderatorId: uid, subjectId: uid }), list: MODERATORS },
];
