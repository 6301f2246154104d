import type { TFunction } from 'i18next';
import type { CommunityPayload } from '@/core/community/notices';
import type { NoticeText } from '@/core/user/notices/notice';

export function communityNoticeText(t: TFunction, news: CommunityPayload): NoticeText {
  const href = news.postId ? `/post/${news.postId}` : '/me';
  if (news.kind === 'reply') return { title: t('reply.notice'), body: news.excerpt, href };
  const { outcome, reason } = news;
  return {
    title: t(`outcome.${outcome}.title`),
    body: reason ? t('writing.reason', { reason }) : t(`outcome.${outcome}.body`),
    href: outcome.startsWith('report') ? '/about/terms' : href,
  };
}
