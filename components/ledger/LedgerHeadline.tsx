import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '@/core/format';
import type { Ledger } from '@/core/ledger/holdings';
import { sum } from '@/core/sum';
import { yuanChange } from '../ui/figures';
import { Headline, HeadlineNote } from '../ui/Headline';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export function LedgerHeadline({ ledger: { total, day, holdings, unvaluedCount } }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const pendingCount = sum(holdings, (holding) => holding.pendingCount);
  return (
    <Headline label={t('ledger.marketValue')} text={formatYuan(total.marketValueFen)}>
      <HeadlineNote label={t('ledger.totalProfit')} {...yuanChange(total.profitFen)} />
      {day && (
        <HeadlineNote label={t('ledger.onDay', { date: day.date })} {...yuanChange(day.changeFen)}>
          {day.estimated && <Tag tone="warning" label={t('ledger.estimate')} />}
          {day.leftOutCount > 0 && <Tag label={t('ledger.leftOut', { count: day.leftOutCount })} />}
        </HeadlineNote>
      )}
      {pendingCount > 0 && (
        <Text kind="note" tone="information">
          {t('ledger.pendingLeftOut', { count: pendingCount })}
        </Text>
      )}
      {unvaluedCount > 0 && (
        <Text kind="note" tone="warning">
          {t('ledger.unvalued', { count: unvaluedCount })}
        </Text>
      )}
    </Headline>
  );
}
