import type { TFunction } from 'i18next';
import type { News, RebalanceNews, ToldNews } from '@/core/user/notices/notice';
import { tellAlert } from './alerts';
import { tellCommunityNews } from './communityNews';

function tellRebalance(t: TFunction, { portfolioKey, name, isClosing, note }: RebalanceNews): ToldNews {
  const event = isClosing ? 'closed' : 'rebalanced';
  return {
    title: t(`inbox.${event}.title`, { name }),
    body: note ?? t(`inbox.${event}.body`),
    href: `/portfolio/${portfolioKey}`,
  };
}

export function tellNews(t: TFunction, news: News): ToldNews {
  if (news.kind === 'rebalance') return tellRebalance(t, news);
  return news.kind === 'alert' ? tellAlert(t, news) : tellCommunityNews(t, news);
}
