import { paths } from '../../common/documents/paths';
import { bindQuery, type BoundQuery, type QueryShape } from '../../common/documents/queryShape';

export const noticeQueries = {
  all: { collection: 'inbox', order: { at: 'desc' } },
  unread: { collection: 'inbox', where: { isRead: '==' }, order: { at: 'desc' } },
  sentBy: { collection: 'inbox', isGroup: true, where: { fromId: '==' } },
  old: { collection: 'inbox', isGroup: true, where: { at: '<' }, order: { at: 'desc' } },
} satisfies Record<string, QueryShape>;

export const noticeUnindexed = { inbox: ['*'] };

export function unreadOf(uid: string): BoundQuery {
  return bindQuery(noticeQueries.unread, { isRead: false }, paths.user(uid));
}
