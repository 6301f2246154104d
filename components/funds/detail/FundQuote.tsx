import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shanghaiDateTime } from '@/core/common/dates';
import { formatNav } from '@/core/common/format';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { percentChange } from '@/components/ui/figures';
import { Headline, HeadlineNote } from '@/components/ui/Headline';
import { Tag } from '@/components/ui/Tag';

/** The latest price. A money fund's NAV never moves, so it leads with its income. */
export function FundQuote({ detail: { fund, figures, estimate } }: { detail: FundDetail }): ReactElement {
  const { t } = useTranslation();
  const date = figures.navDate ?? '';
  if (fund.type === 'money') {
    return (
      <Headline label={t('fund.incomeOn', { date })} text={formatNav(fund.series.incomePer10kE4.at(-1) ?? null)} />
    );
  }
  return (
    <Headline label={t('fund.unitNav')} text={formatNav(figures.navE4)}>
      <HeadlineNote label={date} {...percentChange(figures.dayReturn)} />
      {estimate && (
        <HeadlineNote label={shanghaiDateTime(estimate.atMs)} text={formatNav(estimate.navE4)}>
          <Tag tone="warning" label={t('ledger.estimate')} />
        </HeadlineNote>
      )}
    </Headline>
  );
}
