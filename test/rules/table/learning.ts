import { storeAccountPath, transactionPath } from '@/backend/learning/storeRecords';
import { coursePath, lessonPath, progressPath } from '@/core/learning/course';
import { entitlementPath, purchasePath } from '@/core/learning/purchase';
import { commentPath, COMMENTS_SHOWN, sessionPath } from '@/core/learning/session';
import { commentOf, COURSE_FIELDS, LESSON_FIELDS, SESSION_FIELDS } from '../../support/learning';
import { EVERYONE, firstQuotaStep, MODERATORS, OWNER, READING_OWNERS } from '../support/access';

const ON_AIR = { ...SESSION_FIELDS, state: 'live' };
const COMMENT = commentPath({ sessionId: 's1', id: 'c1' });
const bought = (uid) => ({ [entitlementPath(uid, 'course.bought')]: { state: 'active' } });
const BOUGHT = { ...COURSE_FIELDS, productId: 'course.bought' };

const publishedAndDraft = (pathOf, doc) => [
  {
    path: () => pathOf('shown'),
    doc: () => doc,
    where: () => [['isPublished', '==', true]],
    get: EVERYONE,
    list: EVERYONE,
  },
  { path: () => pathOf('draft'), doc: () => ({ ...doc, isPublished: false }), get: MODERATORS, list: MODERATORS },
];

const lessonRow = (name, course, lesson, get, given = () => ({})) => ({
  path: () => lessonPath(name, 'one'),
  doc: () => ({ ...LESSON_FIELDS, ...lesson }),
  given: (uid) => ({ [coursePath(name)]: { ...COURSE_FIELDS, ...course }, ...given(uid) }),
  get,
  list: MODERATORS,
});

export default [
  ...publishedAndDraft(sessionPath, ON_AIR),
  {
    path: () => COMMENT,
    doc: commentOf,
    given: () => ({ [sessionPath('s1')]: ON_AIR }),
    beside: (uid) => firstQuotaStep(uid, 'comments', COMMENT),
    where: () => [['status', '==', 'visible']],
    pageSize: COMMENTS_SHOWN,
    get: EVERYONE,
    list: EVERYONE,
    create: OWNER,
    remove: OWNER,
  },
  {
    path: () => commentPath({ sessionId: 's1', id: 'hidden' }),
    doc: (uid, now) => commentOf(uid, now, { id: 'hidden', status: 'hidden' }),
    given: () => ({ [sessionPath('s1')]: ON_AIR }),
    pageSize: COMMENTS_SHOWN,
    get: [...READING_OWNERS, ...MODERATORS],
    list: MODERATORS,
    remove: OWNER,
  },
  ...publishedAndDraft(coursePath, COURSE_FIELDS),
  lessonRow('free', { isPaid: false, productId: null }, {}, EVERYONE),
  lessonRow('taster', {}, { free: true }, EVERYONE),
  lessonRow('paid', {}, {}, MODERATORS),
  lessonRow('bought', BOUGHT, {}, [...READING_OWNERS, ...MODERATORS], bought),
  { path: progressPath, doc: () => ({ doneIds: ['one'] }), get: READING_OWNERS, create: OWNER, update: OWNER },
  ...[(uid) => purchasePath(uid, 'one'), (uid) => entitlementPath(uid, 'course.one')].map((path) => ({
    path,
    doc: (userId) => ({ userId, productId: 'course.one', state: 'active' }),
    get: READING_OWNERS,
    list: READING_OWNERS,
  })),
  ...[transactionPath('apple', '1'), storeAccountPath('token')].map((path) => ({
    path: () => path,
    doc: (userId) => ({ userId }),
  })),
];
