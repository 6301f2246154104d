import type { TFunction } from 'i18next';
import type { NoticePayload, RebalancePayload, NoticeText } from '@/core/user/notices/notice';
import { alertText } from './alerts';
import { communityNoticeText } from './communityNotices';

function tellRebalance(t: TFunction, { portfolioKey, name, isClosing, note }: RebalancePayload): NoticeText {
  const event = isClosing ? 'closed' : 'rebalanced';
  return {
    title: t(`inbox.${event}.title`, { name }),
    body: note ?? t(`inbox.${event}.body`),
    href: `/portfolio/${portfolioKey}`,
  };
}

export function noticeText(t: TFunction, news: NoticePayload): NoticeText {
  if (news.kind === 'rebalance') return tellRebalance(t, news);
  return news.kind === 'alert' ? alertText(t, news) : communityNoticeText(t, news);
}
