import { paths } from '../../common/documents/paths';
import { ask, type Ask, type QueryShape } from '../../common/documents/queryShape';

export const noticeQueries = {
  all: { collection: 'inbox', order: { at: 'desc' } },
  unread: { collection: 'inbox', where: { isRead: '==' }, order: { at: 'desc' } },
  sentBy: { collection: 'inbox', isGroup: true, where: { fromId: '==' } },
} satisfies Record<string, QueryShape>;

export const noticeUnindexed = { inbox: ['*'] };

export function unreadOf(uid: string): Ask {
  return ask(noticeQueries.unread, { isRead: false }, paths.user(uid));
}
