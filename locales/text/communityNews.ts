import type { TFunction } from 'i18next';
import type { CommunityNews } from '@/core/community/notices';
import type { ToldNews } from '@/core/user/notices/notice';

export function tellCommunityNews(t: TFunction, news: CommunityNews): ToldNews {
  const href = news.postId ? `/post/${news.postId}` : '/me';
  if (news.kind === 'reply') return { title: t('reply.notice'), body: news.excerpt, href };
  const { outcome, reason } = news;
  return {
    title: t(`outcome.${outcome}.title`),
    body: reason ? t('writing.reason', { reason }) : t(`outcome.${outcome}.body`),
    href: outcome.startsWith('report') ? '/about/terms' : href,
  };
}
