import type { QueryShape } from '../common/documents/queryShape';

export const learningQueries = {
  // "live" sorts before "scheduled", so whatever is on air leads the first page.
  schedule: {
    collection: 'liveSessions',
    where: { isPublished: '==', state: '>=' },
    order: { state: 'asc', startAt: 'asc' },
  },
  recordings: {
    collection: 'liveSessions',
    where: { isPublished: '==', state: '==', kind: '==' },
    order: { startAt: 'desc' },
  },
  allSessions: { collection: 'liveSessions', order: { startAt: 'desc' } },
  sessionsWith: {
    collection: 'liveSessions',
    where: { isPublished: '==', profilePath: '==' },
    order: { startAt: 'desc' },
  },
  sessionsLinkedTo: { collection: 'liveSessions', where: { profilePath: '==' } },
  lastComments: { collection: 'comments', where: { status: '==' }, order: { at: 'desc' } },
  commentsBy: { collection: 'comments', isGroup: true, where: { userId: '==' } },
  catalogue: { collection: 'courses', where: { isPublished: '==' }, order: { createdAt: 'desc' } },
  allCourses: { collection: 'courses', order: { createdAt: 'desc' } },
  coursesByTitle: {
    collection: 'courses',
    where: { isPublished: '==', searchKey: 'startsWith' },
    order: { searchKey: 'asc' },
  },
  coursesBy: { collection: 'courses', where: { isPublished: '==', profilePath: '==' }, order: { createdAt: 'desc' } },
  coursesLinkedTo: { collection: 'courses', where: { profilePath: '==' } },
  coursesSelling: { collection: 'courses', where: { productId: '==' } },
  lessons: { collection: 'lessons', order: { place: 'asc' } },
  purchases: { collection: 'purchases', order: { at: 'desc' } },
  purchasesOf: { collection: 'purchases', where: { productId: '==' } },
  entitlementsTo: { collection: 'entitlements', where: { productId: 'in' } },
  storeAccountsOf: { collection: 'storeAccounts', where: { userId: '==' } },
  transactionsOwnedBy: { collection: 'storeTransactions', where: { userId: '==' } },
  transactionsOf: { collection: 'storeTransactions', where: { 'sale.productId': '==' } },
  openTransactions: { collection: 'storeTransactions', where: { store: '==', isOpen: '==' } },
} satisfies Record<string, QueryShape>;

export const learningUnindexed = {
  liveSessions: ['summary', 'streamUrl', 'replayUrl'],
  comments: ['text'],
  courses: ['summary', 'lessons'],
  lessons: ['bodyMd', 'videoUrl'],
};
