import type { TFunction } from 'i18next';
import type { AlertPayload } from '@/core/user/alerts/alert';
import { isAtOrAbove } from '@/core/user/alerts/conditions';
import type { IndexLevel } from '@/core/user/alerts/subscriptions';
import { formatPoints } from '@/core/common/format';
import { bandOf } from '@/core/market/gauges/fearGreed';
import type { IndexValuation } from '@/core/market/gauges/valuation';
import type { NoticeText } from '@/core/user/notices/notice';
import { decimalText } from '@/core/common/typedNumber';

/** A reading just under a level is never rounded up to it. */
function readingText(level: Pick<IndexLevel, 'percentile'>, reading: number): string {
  return formatPoints(isAtOrAbove(level, reading) ? reading : Math.min(reading, level.percentile - 0.01));
}

export function alertText(t: TFunction, alert: AlertPayload): NoticeText {
  switch (alert.about) {
    case 'manager':
      return {
        title: t('alertText.manager', { name: alert.fundName }),
        body: (['joined', 'left'] as const)
          .flatMap((move) =>
            alert[move].length > 0 ? t(`alertText.${move}`, { names: alert[move].join(t('alertText.and')) }) : [],
          )
          .join(' '),
        href: `/fund/${alert.fundCode}`,
      };
    case 'dividend':
      return {
        title: t('alertText.dividend', { name: alert.fundName }),
        body: t('alertText.perUnit', {
          date: alert.date,
          yuan: decimalText(alert.dividendE8, 8).replace(/0{1,6}$/, ''),
        }),
        href: `/fund/${alert.fundCode}`,
      };
    case 'fearGreed':
      return {
        title: t('alertText.fearGreed', { band: t(`band.${bandOf(alert.reading)}`) }),
        body: t('alertText.reading', { reading: alert.reading, date: alert.date }),
        href: '/fear-greed',
      };
    case 'index':
      return {
        title: t(isAtOrAbove(alert, alert.reading) ? 'alertText.rose' : 'alertText.fell', {
          name: alert.indexName,
          figure: t(`valuation.figure.${alert.measure}Pct`),
          percentile: alert.percentile,
        }),
        body: t('alertText.reading', { reading: readingText(alert, alert.reading), date: alert.date }),
        href: `/valuation/${encodeURIComponent(alert.indexCode)}?view=${alert.measure}`,
      };
  }
}

export function levelNowText(
  t: TFunction,
  { indexCode, measure, percentile }: Omit<IndexLevel, 'percentile'> & Partial<IndexLevel>,
  valuations: readonly IndexValuation[],
): string {
  const reading = valuations.find((each) => each.indexCode === indexCode)?.[`${measure}Pct`] ?? null;
  if (reading === null || percentile === undefined) return t('alerts.now', { reading: formatPoints(reading) });
  return t(isAtOrAbove({ percentile }, reading) ? 'alerts.nowAbove' : 'alerts.nowBelow', {
    reading: readingText({ percentile }, reading),
  });
}
