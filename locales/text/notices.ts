import type { TFunction } from 'i18next';
import type { NoticePayload, RebalancePayload, NoticeText } from '@/core/user/notices/notice';
import { alertText } from './alerts';
import { communityNoticeText } from './communityNotices';

function rebalanceText(t: TFunction, { portfolioKey, seq, name, isClosing, note }: RebalancePayload): NoticeText {
  const event = isClosing ? 'closed' : 'rebalanced';
  return {
    title: t(`inbox.${event}.title`, { name: name || t('portfolio.hidden.name') }),
    body: note ?? t(`inbox.${event}.body`),
    href: `/portfolio/${portfolioKey}${seq === undefined ? '' : `?entry=${seq}`}`,
  };
}

export function noticeText(t: TFunction, payload: NoticePayload): NoticeText {
  if (payload.kind === 'rebalance') return rebalanceText(t, payload);
  return payload.kind === 'alert' ? alertText(t, payload) : communityNoticeText(t, payload);
}
