import type { TFunction } from 'i18next';
import type { CommunityNews } from '@/core/community/notices';
import type { ToldNews } from '@/core/notices/notice';

export function tellCommunityNews(t: TFunction, news: CommunityNews): ToldNews {
  return { title: t('common.appName'), body: news.kind, href: news.postId ? `/post/${news.postId}` : '/me' };
}
