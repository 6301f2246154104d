import type { TFunction } from 'i18next';
import type { AlertPayload } from '@/core/user/alerts/alert';
import { isAtOrAbove } from '@/core/user/alerts/conditions';
import type { IndexLevel } from '@/core/user/alerts/subscriptions';
import { formatPercentile, formatPoints } from '@/core/common/format';
import { bandOf } from '@/core/market/gauges/fearGreed';
import type { IndexValuation } from '@/core/market/gauges/valuation';
import type { NoticeText } from '@/core/user/notices/notice';
import { decimalText } from '@/core/common/typedNumber';

export function alertText(t: TFunction, news: AlertPayload): NoticeText {
  switch (news.about) {
    case 'manager':
      return {
        title: t('alertNews.manager', { name: news.fundName }),
        body: (['joined', 'left'] as const)
          .flatMap((move) =>
            news[move].length > 0 ? t(`alertNews.${move}`, { names: news[move].join(t('alertNews.and')) }) : [],
          )
          .join(' '),
        href: `/fund/${news.fundCode}`,
      };
    case 'dividend':
      return {
        title: t('alertNews.dividend', { name: news.fundName }),
        body: t('alertNews.perUnit', { date: news.date, yuan: decimalText(news.dividendE8, 8).replace(/0{1,6}$/, '') }),
        href: `/fund/${news.fundCode}`,
      };
    case 'fearGreed':
      return {
        title: t('alertNews.fearGreed', { band: t(`band.${bandOf(news.reading)}`) }),
        body: t('alertNews.reading', { reading: news.reading, date: news.date }),
        href: '/fear-greed',
      };
    case 'index':
      return {
        title: t(isAtOrAbove(news, news.reading) ? 'alertNews.rose' : 'alertNews.fell', {
          name: news.indexName,
          figure: t(`valuation.figure.${news.measure}Pct`),
          percentile: news.percentile,
        }),
        body: t('alertNews.reading', { reading: formatPoints(news.reading), date: news.date }),
        href: `/valuation/${encodeURIComponent(news.indexCode)}`,
      };
  }
}

export function levelNowText(
  t: TFunction,
  { indexCode, measure }: Omit<IndexLevel, 'percentile'>,
  valuations: readonly IndexValuation[],
): string {
  const reading = valuations.find((each) => each.indexCode === indexCode)?.[`${measure}Pct`] ?? null;
  return t('alerts.now', { reading: formatPercentile(reading) });
}
