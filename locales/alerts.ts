import type { TFunction } from 'i18next';
import type { AlertNews } from '@/core/alerts/alert';
import type { ToldNews } from '@/core/notices/notice';

export function tellAlert(t: TFunction, news: AlertNews): ToldNews {
  return { title: t('common.appName'), body: news.kind, href: '/' };
}
