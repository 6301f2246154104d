import type { TFunction } from 'i18next';
import type { CommunityPayload } from '@/core/community/notices';
import type { NoticeText } from '@/core/user/notices/notice';

export function communityNoticeText(t: TFunction, payload: CommunityPayload): NoticeText {
  const href = payload.postId ? `/post/${payload.postId}` : '/me';
  if (payload.kind === 'reply') return { title: t('reply.notice'), body: payload.excerpt, href };
  const { outcome, reason } = payload;
  return {
    title: t(`outcome.${outcome}.title`),
    body: reason ? t('writing.reason', { reason }) : t(`outcome.${outcome}.body`),
    href: outcome.startsWith('report') ? '/about/terms' : href,
  };
}
